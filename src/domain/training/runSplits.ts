import type { Discipline } from '../events/types';
import type { StopwatchRun } from '../timers/types';
import { MIN_SPLIT_COUNT } from './limits';
import type { RunSplit } from './types';

const DEFAULT_SPLIT_DISTANCE_M = 400;
const MAX_SPRINT_DISTANCE_M = 400;
/** Centiseconds per metre. */
const MIN_PACE = 8;
const MAX_PACE = 80;

/** Describes a split as a discipline, so that the keypad reads its time as the calculator does. */
export function createSplitDiscipline(distanceM: number): Discipline {
  return {
    id: 'split',
    name: '',
    shortName: '',
    kind: 'track',
    group: distanceM <= MAX_SPRINT_DISTANCE_M ? 'sprints' : 'distance',
    distanceM,
    plausibleMin: distanceM * MIN_PACE,
    plausibleMax: distanceM * MAX_PACE,
    worldRecord: {},
  };
}

export function getDefaultDistance(splits: RunSplit[]): number {
  return splits.at(-1)?.distanceM ?? DEFAULT_SPLIT_DISTANCE_M;
}

/** Returns the lanes of `runs` that have enough laps to compare, latest run first. */
export function listAnalyzableLanes(runs: StopwatchRun[]) {
  return [...runs]
    .reverse()
    .flatMap((run) =>
      run.lanes.map((lane) => ({ id: `${run.id}-${lane.laneNumber}`, run, ...lane })),
    )
    .filter(({ lapsMs }) => lapsMs.length >= MIN_SPLIT_COUNT);
}

export function convertLaps(lapsMs: number[], distanceM: number): RunSplit[] {
  return lapsMs.map((lapMs) => ({ distanceM, time: Math.ceil(lapMs / 10) }));
}

/** Keeps the first, third, fifth and later odd-numbered laps. */
export function omitRecoveryLaps(lapsMs: number[]): number[] {
  return lapsMs.filter((_, index) => index % 2 === 0);
}
