import range from 'lodash/range';
import times from 'lodash/times';

export type RunShape = 'straight' | 'ladder' | 'pyramid';

/** The distance of every rep of a running session, in order. */
export type RunPattern = { shape: RunShape; distancesM: number[] };

const MIN_PATTERN_REP_COUNT = 2;
const MIN_STEP_COUNT = 3;

/** Rep distances, and the largest straight set of each. */
const STRAIGHT_SETS = [
  { distancesM: [30, 40, 50, 60], maxRepCount: 10 },
  { distancesM: [80, 120, 150, 250, 300], maxRepCount: 12 },
  { distancesM: [100, 200], maxRepCount: 20 },
  { distancesM: [400], maxRepCount: 16 },
  { distancesM: [500, 600, 800, 1000], maxRepCount: 10 },
  { distancesM: [1200, 1600], maxRepCount: 6 },
  { distancesM: [2000], maxRepCount: 5 },
];

/** A ladder or pyramid uses consecutive steps of one progression. */
const PROGRESSIONS_M = [
  [30, 40, 50, 60],
  [60, 80, 100, 120, 150],
  [100, 150, 200, 250, 300],
  [100, 200, 300, 400, 500, 600],
  [200, 400, 600, 800, 1000, 1200],
  [400, 800, 1200, 1600, 2000],
];

function listStraightSets(): RunPattern[] {
  return STRAIGHT_SETS.flatMap(({ distancesM, maxRepCount }) =>
    distancesM.flatMap((distanceM) =>
      range(MIN_PATTERN_REP_COUNT, maxRepCount + 1).map((repCount): RunPattern => ({
        shape: 'straight',
        distancesM: times(repCount, () => distanceM),
      })),
    ),
  );
}

/** Returns every slice of `progressionM` that has at least `MIN_STEP_COUNT` steps. */
function listSlices(progressionM: number[]): number[][] {
  return progressionM
    .flatMap((_, start) => progressionM.map((_, end) => progressionM.slice(start, end + 1)))
    .filter((steps) => steps.length >= MIN_STEP_COUNT);
}

function listSteppedPatterns(ascendingM: number[]): RunPattern[] {
  const descendingM = [...ascendingM].reverse();
  return [
    { shape: 'ladder', distancesM: ascendingM },
    { shape: 'ladder', distancesM: descendingM },
    { shape: 'pyramid', distancesM: [...ascendingM, ...descendingM.slice(1)] },
  ];
}

export const RUN_PATTERNS: RunPattern[] = [
  ...listStraightSets(),
  ...PROGRESSIONS_M.flatMap(listSlices).flatMap(listSteppedPatterns),
];
