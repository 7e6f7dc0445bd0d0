import { useRef } from 'react';
import { isRunning } from '../../domain/timers/checkpoint';
import type { Checkpoint } from '../../domain/timers/types';
import { useAppStateListener } from '../../hooks/useAppStateListener';
import { useStores } from '../../hooks/useStores';

/**
 * Stores a new checkpoint for each running timer when the app state changes. Time spent active is
 * measured on the monotonic clock, and any other time on the wall clock.
 */
export function useCheckpointRenewal() {
  const { collections, timerClock } = useStores();
  const wasActiveRef = useRef(true);

  function renewCheckpoint<Timer extends { checkpoint: Checkpoint }>(timer: Timer): Timer {
    if (!isRunning(timer)) return timer;
    const elapsedMs = timerClock.getElapsedMs(timer.checkpoint);
    return { ...timer, checkpoint: timerClock.createRunningCheckpoint(elapsedMs) };
  }

  useAppStateListener((status) => {
    if (!wasActiveRef.current) timerClock.invalidateMonotonicTimes();
    wasActiveRef.current = status === 'active';

    collections.intervalRun.update((run) => run && renewCheckpoint(run));
    collections.stopwatch.update((stopwatch) =>
      stopwatch.lanes.some(isRunning)
        ? { ...stopwatch, lanes: stopwatch.lanes.map(renewCheckpoint) }
        : stopwatch,
    );
  });
}
