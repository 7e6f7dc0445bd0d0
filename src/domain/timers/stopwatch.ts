import sum from 'lodash/sum';
import { upsertRecord } from '../lists';
import { formatTime } from '../marks/formatMark';
import { createStoppedCheckpoint, isRunning } from './checkpoint';
import type { LaneNumber, Stopwatch, StopwatchLane, StopwatchRun } from './types';

export const MAX_RUN_COUNT = 30;
export const MAX_LAP_COUNT = 500;

const RESOLUTION_MS = 10;

export type Lap = {
  lapNumber: number;
  lapMs: number;
  totalMs: number;
  extreme: 'fastest' | 'slowest' | null;
};

export function createStopwatch(isDual: boolean): Stopwatch {
  const laneNumbers: LaneNumber[] = isDual ? [1, 2] : [1];
  const checkpoint = createStoppedCheckpoint(0);
  return {
    run: null,
    lanes: laneNumbers.map((laneNumber) => ({ laneNumber, lapsMs: [], checkpoint })),
  };
}

/** Truncates `elapsedMs` before subtracting, so that displayed laps sum to the displayed total. */
export function recordLap(lane: StopwatchLane, elapsedMs: number): StopwatchLane {
  const totalMs = Math.floor(elapsedMs / RESOLUTION_MS) * RESOLUTION_MS;
  const lapMs = Math.max(RESOLUTION_MS, totalMs - sum(lane.lapsMs));
  return { ...lane, lapsMs: [...lane.lapsMs, lapMs] };
}

/** The last of `MAX_LAP_COUNT` laps is reserved for stopping. */
export function canRecordLap(lane: StopwatchLane): boolean {
  return isRunning(lane) && lane.lapsMs.length < MAX_LAP_COUNT - 1;
}

export function canStartLane(lane: StopwatchLane): boolean {
  return !isRunning(lane) && lane.lapsMs.length < MAX_LAP_COUNT;
}

export function stopLane(lane: StopwatchLane, elapsedMs: number): StopwatchLane {
  const { lapsMs } = recordLap(lane, elapsedMs);
  return { ...lane, lapsMs, checkpoint: createStoppedCheckpoint(sum(lapsMs)) };
}

/** Returns the history entry of `stopwatch`, or null if it has no laps. */
export function extractRun({ run, lanes }: Stopwatch): StopwatchRun | null {
  const timedLanes = lanes
    .filter(({ lapsMs }) => lapsMs.length > 0)
    .map(({ laneNumber, lapsMs }) => ({ laneNumber, lapsMs }));
  return run && timedLanes.length > 0 ? { ...run, lanes: timedLanes } : null;
}

/**
 * Appends `run`, or updates its entry and keeps that entry's name. `runs` is in recording order,
 * which a change of the wall clock cannot disturb.
 */
export function saveRun(runs: StopwatchRun[], run: StopwatchRun): StopwatchRun[] {
  const savedRun = runs.find(({ id }) => id === run.id);
  return upsertRecord(runs, { ...savedRun, ...run }).slice(-MAX_RUN_COUNT);
}

/** Puts the deleted `run` back at `index`, unless it has been saved again since. */
export function restoreRun(runs: StopwatchRun[], run: StopwatchRun, index: number): StopwatchRun[] {
  if (runs.some(({ id }) => id === run.id)) return runs;
  return runs.toSpliced(index, 0, run).slice(-MAX_RUN_COUNT);
}

/** No lap is fastest or slowest while all of `lapsMs` are equal. */
export function listLaps(lapsMs: number[]): Lap[] {
  const fastestMs = Math.min(...lapsMs);
  const slowestMs = Math.max(...lapsMs);
  let totalMs = 0;

  function getExtreme(lapMs: number): Lap['extreme'] {
    if (fastestMs === slowestMs) return null;
    if (lapMs === fastestMs) return 'fastest';
    return lapMs === slowestMs ? 'slowest' : null;
  }

  return lapsMs.map((lapMs, index) => {
    totalMs += lapMs;
    return { lapNumber: index + 1, lapMs, totalMs, extreme: getExtreme(lapMs) };
  });
}

/** Formats `durationMs` as ss.hh, m:ss.hh or h:mm:ss.hh. */
export function formatStopwatchTime(durationMs: number): string {
  return formatTime(Math.floor(durationMs / RESOLUTION_MS));
}
