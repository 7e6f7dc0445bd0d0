import { getRowParameters } from '../../../test/parameters';
import { summarizeScorecard } from './summarizeScorecard';

function summarize(fields) {
  return summarizeScorecard(
    { entries: {}, targets: {}, targetTotal: null, ...fields },
    getRowParameters().slice(0, 3),
  );
}

const getHighlights = (entries) => summarize({ entries }).rows.map((row) => row.highlight);
const NO_MARK = { markStatus: 'NM' };

test('highlights nothing with one row done', () => {
  expect(getHighlights({ '100m': { mark: 1050 } })).toEqual([null, null, null]);
});

test('highlights every tied row', () => {
  const entries = { '100m': { mark: 1050 }, 'long-jump': NO_MARK, 'shot-put': NO_MARK };

  expect(getHighlights(entries)).toEqual(['highest', 'lowest', 'lowest']);
});

test('highlights all rows as highest when all points are equal', () => {
  expect(getHighlights({ 'long-jump': NO_MARK, 'shot-put': NO_MARK })).toEqual([
    null,
    'highest',
    'highest',
  ]);
});

test('projects actual points for done rows and target points for the rest', () => {
  const summary = summarize({
    entries: { '100m': { mark: 1050 } },
    targets: { '100m': 1100, 'long-jump': 700 },
  });

  expect(summary).toMatchObject({ projectedTotal: 975 + 814, untargetedCount: 1 });
});

test('the target total defaults to the sum of a full set of row targets', () => {
  expect(
    summarize({ targets: { '100m': 1055, 'long-jump': 780, 'shot-put': 1600 } }).targetTotal,
  ).toBe(2824);
});

test('a partial set of row targets gives no target total', () => {
  expect(summarize({ targets: { '100m': 1055 } }).targetTotal).toBeNull();
});

test('marks after a DNS do not count', () => {
  const entries = {
    '100m': { mark: 1050 },
    'long-jump': { markStatus: 'DNS' },
    'shot-put': { mark: 1600 },
  };

  expect(summarize({ entries })).toMatchObject({ total: 975, isWithdrawn: true });
});
