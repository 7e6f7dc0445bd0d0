import fc from 'fast-check';
import sumBy from 'lodash/sumBy';
import { calculateSplits, SPLIT_INTERVALS_M } from './splits';

test('puts the partial lap first', () => {
  const splits = calculateSplits({ time: 27696, distanceM: 1500 }, 400);

  expect(splits.map(({ splitTime }) => splitTime)).toEqual([5539, 7386, 7385, 7386]);
});

test('splits sum to the race time', () => {
  const races = fc.record({
    time: fc.integer({ min: 6000, max: 740000 }),
    distanceM: fc.constantFrom(600, 800, 1000, 1500, 3000, 10000),
  });
  fc.assert(
    fc.property(races, fc.constantFrom(...SPLIT_INTERVALS_M), (race, intervalM) => {
      expect(sumBy(calculateSplits(race, intervalM), 'splitTime')).toBe(race.time);
    }),
  );
});
