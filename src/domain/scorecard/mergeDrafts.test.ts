import { createDraft } from './editScorecard';
import { mergeDrafts } from './mergeDrafts';

function createDrafts(fields) {
  return { 'decathlon-men': { ...createDraft('decathlon-men', '2027-06-09'), ...fields } };
}

test('keeps the entered inches of only the stored targets that remain', () => {
  const stored = createDrafts({
    targets: { 'long-jump': 704, 'high-jump': 155 },
    targetInches: { 'long-jump': 277, 'high-jump': 61 },
  });
  const unsaved = createDrafts({ targets: { 'long-jump': 720 } });

  expect(mergeDrafts(stored, unsaved)['decathlon-men'].targetInches).toEqual({ 'high-jump': 61 });
});
