import { getParameters } from '../../../test/parameters';
import { buildScoringTable } from './scoringTable';

test('lists the adjacent centimetres, best first', () => {
  expect(buildScoringTable(203, 1, getParameters('high-jump'))).toEqual([
    { mark: 204, points: 840 },
    { mark: 203, points: 831 },
    { mark: 202, points: 822 },
  ]);
});

test('steps hand times in tenths', () => {
  const table = buildScoringTable(1100, 1, getParameters('100m'), true);

  expect(table.map(({ mark }) => mark)).toEqual([1090, 1100, 1110]);
});

test('ends at the last mark that scores', () => {
  expect(buildScoringTable(78, 5, getParameters('high-jump')).at(-1).mark).toBe(77);
});
