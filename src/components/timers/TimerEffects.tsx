import { isRunning } from '../../domain/timers/checkpoint';
import { useCollection, useCollectionSelector } from '../../hooks/useCollection';
import { useAudioCues } from './intervals/useAudioCues';
import { useCheckpointRenewal } from './useCheckpointRenewal';
import { useKeepAwake } from './useKeepAwake';

/**
 * Runs the timers' side effects on every screen. They are derived from the collections, so
 * replacing a collection's value also cancels them.
 */
export function TimerEffects() {
  const intervalRun = useCollection('intervalRun');
  const isStopwatchRunning = useCollectionSelector('stopwatch', ({ lanes }) =>
    lanes.some(isRunning),
  );

  useCheckpointRenewal();
  useAudioCues(intervalRun);
  useKeepAwake(isStopwatchRunning || (intervalRun !== null && isRunning(intervalRun)));

  return null;
}
