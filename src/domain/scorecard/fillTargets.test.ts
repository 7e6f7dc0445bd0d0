import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';
import { getRowParameters } from '../../../test/parameters';
import { events } from '../../data/events';
import { getPointsRange } from '../scoring/findRequiredMark';
import { scoreMark } from '../scoring/scoreMark';
import { copyEntriesToTargets, distributeTargetTotal } from './fillTargets';

function distributePoints(targetTotal, weights, rowParameters = getRowParameters()) {
  const targets = distributeTargetTotal(targetTotal, rowParameters, weights);
  return rowParameters.map((parameters) =>
    scoreMark(targets[parameters.discipline.id], parameters),
  );
}

test('decathlon targets sum exactly to the target total', () => {
  expect(sum(distributePoints(8000, []))).toBe(8000);
});

test('distributes evenly without weights', () => {
  const deviations = distributePoints(8000, []).map((points) => Math.abs(points - 800));

  expect(Math.max(...deviations)).toBeLessThan(10);
});

test('distributes in proportion to the weights', () => {
  const [sprintPoints, jumpPoints] = distributePoints(7500, [1000, 500]);

  expect(sprintPoints / jumpPoints).toBeCloseTo(2, 1);
});

test.each(events)('$id: targets reach a high total under uneven weights', ({ id }) => {
  const rowParameters = getRowParameters({ eventId: id });
  const targetTotal =
    sumBy(rowParameters, (row) => Math.min(getPointsRange(row).maxPoints, 900)) - 5;

  expect(sum(distributePoints(targetTotal, [9, 1, 5], rowParameters))).toBeGreaterThanOrEqual(
    targetTotal,
  );
});

test('converts a hand time to its electronic target', () => {
  const entries = { '100m': { mark: 1100, isHandTimed: true } };

  expect(copyEntriesToTargets({ targets: {} }, entries, getRowParameters()).targets).toEqual({
    '100m': 1124,
  });
});

test('a mark status gives no target', () => {
  const entries = { '100m': { markStatus: 'DQ' } };

  expect(copyEntriesToTargets({ targets: {} }, entries, getRowParameters()).targets).toEqual({});
});
