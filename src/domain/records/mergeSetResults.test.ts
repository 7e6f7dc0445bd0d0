import fc from 'fast-check';
import uniqueId from 'lodash/uniqueId';
import { comparator, createBest, createResult, createTotal } from '../../../test/records';
import { mergeSetResults } from './mergeSetResults';
import { BEST_TYPES } from './types';

const EMPTY_RECORDS = { history: [], bests: [] };

function mergeSet(records, longJumpMark, total = 7000) {
  const resultSetId = 'set';
  const setResults = {
    resultSetId,
    marks: [createResult('long-jump', longJumpMark, { id: 'set:long-jump', resultSetId })],
    total: createTotal(total, { id: 'set:total', resultSetId }),
  };
  return mergeSetResults(records, setResults, comparator, () => uniqueId('best-'));
}

test('keeps a beaten best', () => {
  const beatenBest = createBest('long-jump', 690);

  expect(mergeSet({ history: [], bests: [beatenBest] }, 700).bests).toContain(beatenBest);
});

test('changes nothing on a second merge, whatever the bests', () => {
  const markArbitrary = fc.integer({ min: 695, max: 705 });
  const fieldsArbitrary = fc.record({
    mark: markArbitrary,
    type: fc.constantFrom(...BEST_TYPES),
    date: fc.constantFrom('2025-06-01', '2026-06-01', '2026-08-01'),
  });

  fc.assert(
    fc.property(fc.array(fieldsArbitrary), markArbitrary, (bestFields, mark) => {
      const bests = bestFields.map((fields) => createBest('long-jump', fields.mark, fields));
      const merged = mergeSet({ history: [], bests }, mark);

      expect(mergeSet(merged, mark)).toEqual({
        ...merged,
        report: { addedCount: 0, correctedCount: 0, newBests: [], bestTotal: null },
      });
    }),
  );
});

test('removes the bests of a mark that was corrected in the set', () => {
  const { bests } = mergeSet(mergeSet(EMPTY_RECORDS, 931), 731);

  expect(bests.map(({ mark }) => mark)).toEqual([731, 731, 731]);
});

test('reports a changed mark as corrected, not added', () => {
  const { report } = mergeSet(mergeSet(EMPTY_RECORDS, 931), 731);

  expect(report).toMatchObject({ addedCount: 0, correctedCount: 1 });
});

test('reports a total that beats the history', () => {
  const { report } = mergeSet({ history: [createTotal(7000)], bests: [] }, 700, 7001);

  expect(report.bestTotal.total).toBe(7001);
});

test('does not report an equalled total', () => {
  const { report } = mergeSet({ history: [createTotal(7000)], bests: [] }, 700, 7000);

  expect(report.bestTotal).toBeNull();
});
