import fc from 'fast-check';
import sum from 'lodash/sum';
import { createRunItems, generateRunPattern, setBound } from './generateRun';
import { RUN_PATTERNS } from './runPatterns';
import { calculateTotals } from './sessions';
import { RECOVERY_TYPES } from './types';

const TRACK_DISTANCES_M = [
  30, 40, 50, 60, 80, 100, 120, 150, 200, 250, 300, 400, 500, 600, 800, 1000, 1200, 1600, 2000,
];

const RANGES = {
  totalDistanceM: { min: 1000, max: 2400 },
  repCount: { min: 4, max: 8 },
  repDistanceM: { min: 30, max: 2000 },
};

function toRange(values) {
  return { min: Math.min(...values), max: Math.max(...values) };
}

function createRangeArbitrary(max) {
  return fc.tuple(fc.nat(max), fc.nat(max)).map(toRange);
}

function expectInRange(value, { min, max }) {
  expect(value).toBeGreaterThanOrEqual(min);
  expect(value).toBeLessThanOrEqual(max);
}

const randomArbitrary = fc.nat(999).map((thousandths) => thousandths / 1000);
const rangesArbitrary = fc.record({
  totalDistanceM: createRangeArbitrary(10_000),
  repCount: createRangeArbitrary(20),
  repDistanceM: createRangeArbitrary(2000),
});

test('a generated session is always inside the ranges', () => {
  fc.assert(
    fc.property(rangesArbitrary, randomArbitrary, (ranges, randomNumber) => {
      const pattern = generateRunPattern(ranges, () => randomNumber);
      fc.pre(pattern !== null);
      const items = createRunItems(pattern, 'walk');
      const totals = calculateTotals({ roundCount: 1, items });

      expectInRange(totals.distanceM, ranges.totalDistanceM);
      expectInRange(totals.repCount, ranges.repCount);
      items.forEach((item) => expectInRange(item.distanceM, ranges.repDistanceM));
    }),
  );
});

test('ranges that fit any pattern exactly yield a session', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...RUN_PATTERNS),
      randomArbitrary,
      ({ distancesM }, randomNumber) => {
        const ranges = {
          totalDistanceM: toRange([sum(distancesM)]),
          repCount: toRange([distancesM.length]),
          repDistanceM: toRange(distancesM),
        };

        expect(generateRunPattern(ranges, () => randomNumber)).not.toBeNull();
      },
    ),
  );
});

test('the next pattern differs from the previous one', () => {
  fc.assert(
    fc.property(randomArbitrary, (randomNumber) => {
      const previous = generateRunPattern(RANGES, () => randomNumber);

      expect(generateRunPattern(RANGES, () => randomNumber, previous)).not.toEqual(previous);
    }),
  );
});

test('every rep is a track distance', () => {
  const distancesM = RUN_PATTERNS.flatMap((pattern) => pattern.distancesM);

  expect(new Set(distancesM)).toEqual(new Set(TRACK_DISTANCES_M));
});

test('each shape takes a third of the random range', () => {
  const shapes = [0.33, 0.34, 0.67].map(
    (randomNumber) => generateRunPattern(RANGES, () => randomNumber).shape,
  );

  expect(new Set(shapes)).toEqual(new Set(['straight', 'ladder', 'pyramid']));
});

test('returns null if no pattern fits', () => {
  const ranges = { ...RANGES, totalDistanceM: { min: 1001, max: 1009 } };

  expect(generateRunPattern(ranges, () => 0)).toBeNull();
});

test.each(RECOVERY_TYPES)('a longer rep has a longer %s recovery', (recoveryType) => {
  const items = createRunItems({ shape: 'ladder', distancesM: [100, 200, 300] }, recoveryType);

  expect(items[2].restS).toBeGreaterThan(items[0].restS);
});

test.each([
  ['min', 10],
  ['max', 2],
])('setting %s past the other bound moves both', (bound, value) => {
  expect(setBound({ min: 4, max: 8 }, bound, value)).toEqual({ min: value, max: value });
});
