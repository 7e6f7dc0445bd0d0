import fc from 'fast-check';
import { analyzeRun } from './analyzeRun';

function createSplits(...pairs) {
  return pairs.map(([distanceM, time]) => ({ distanceM, time }));
}

test('one split has no analysis', () => {
  expect(analyzeRun(createSplits([400, 6000]))).toBeNull();
});

test('the mean of equal distances is the mean time', () => {
  expect(analyzeRun(createSplits([400, 6000], [400, 6100], [400, 6500])).meanPace).toBe(6200);
});

test('the mean of unequal distances is total time over total distance', () => {
  expect(analyzeRun(createSplits([100, 1200], [300, 4400]))).toMatchObject({
    paceDistanceM: 100,
    meanPace: 1400,
  });
});

test('paces refer to the most frequent distance', () => {
  expect(analyzeRun(createSplits([300, 5400], [400, 7300], [400, 7400])).paces).toEqual([
    7200, 7300, 7400,
  ]);
});

test('fade compares the last pace with the first', () => {
  expect(analyzeRun(createSplits([200, 3000], [300, 9000], [400, 6300])).fadePercent).toBe(5);
});

test('a faster finish is a negative fade', () => {
  expect(analyzeRun(createSplits([400, 6000], [400, 5700])).fadePercent).toBe(-5);
});

test('the fastest split is chosen by pace, not by time', () => {
  expect(analyzeRun(createSplits([200, 3200], [400, 6000]))).toMatchObject({
    fastestIndex: 1,
    slowestIndex: 0,
  });
});

test('the mean lies between the fastest and the slowest pace', () => {
  const splitArbitrary = fc.record({
    distanceM: fc.integer({ min: 1, max: 5000 }),
    time: fc.integer({ min: 1, max: 200_000 }),
  });
  fc.assert(
    fc.property(fc.array(splitArbitrary, { minLength: 2 }), (splits) => {
      const { paces, meanPace, fastestIndex, slowestIndex } = analyzeRun(splits);

      expect(meanPace).toBeGreaterThanOrEqual(paces[fastestIndex]);
      expect(meanPace).toBeLessThanOrEqual(paces[slowestIndex]);
    }),
  );
});
