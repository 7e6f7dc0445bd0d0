import memoize from 'lodash/memoize';
import { isRunning } from '../../../domain/timers/checkpoint';
import {
  canRecordLap,
  canStartLane,
  createStopwatch,
  extractRun,
  recordLap,
  saveRun,
  stopLane,
} from '../../../domain/timers/stopwatch';
import type { LaneNumber, StopwatchLane } from '../../../domain/timers/types';
import { useServices } from '../../../hooks/useServices';
import { useStores } from '../../../hooks/useStores';

/** An action reads the clock once, so that all of its `laneNumbers` get the same instant. */
export function useStopwatchActions() {
  const { clock, createId } = useServices();
  const { collections, timerClock } = useStores();
  const store = collections.stopwatch;

  function updateLanes(
    laneNumbers: LaneNumber[],
    updateLane: (lane: StopwatchLane, elapsedMs: number) => StopwatchLane,
  ) {
    const nowMs = clock.getMonotonicTimeMs();
    store.update(({ run, lanes }) => ({
      run: run ?? { id: createId(), startedAt: clock.getWallTimeMs() },
      lanes: lanes.map((lane) =>
        laneNumbers.includes(lane.laneNumber)
          ? updateLane(lane, timerClock.getElapsedMs(lane.checkpoint, nowMs))
          : lane,
      ),
    }));
  }

  function startLanes(laneNumbers: LaneNumber[]) {
    // Lanes that start from the same elapsed time share one checkpoint.
    const getCheckpoint = memoize(timerClock.createRunningCheckpoint);
    updateLanes(laneNumbers, (lane, elapsedMs) =>
      canStartLane(lane) ? { ...lane, checkpoint: getCheckpoint(elapsedMs) } : lane,
    );
  }

  function recordLaps(laneNumbers: LaneNumber[]) {
    updateLanes(laneNumbers, (lane, elapsedMs) =>
      canRecordLap(lane) ? recordLap(lane, elapsedMs) : lane,
    );
  }

  function stopLanes(laneNumbers: LaneNumber[]) {
    updateLanes(laneNumbers, (lane, elapsedMs) =>
      isRunning(lane) ? stopLane(lane, elapsedMs) : lane,
    );
    const run = extractRun(store.getState().value);
    if (run) collections.stopwatchRuns.update((runs) => saveRun(runs, run));
  }

  function resetStopwatch(isDual: boolean) {
    store.update(() => createStopwatch(isDual));
  }

  return { startLanes, recordLaps, stopLanes, resetStopwatch };
}
