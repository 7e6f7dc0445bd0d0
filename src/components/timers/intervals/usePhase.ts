import { findPhase, type Phase } from '../../../domain/timers/phases';
import type { IntervalRun } from '../../../domain/timers/types';
import { useElapsedMs } from '../useElapsedMs';

/** Returns the current phase, or null once finished. Re-renders only when the phase ends. */
export function usePhase({ plan, checkpoint }: IntervalRun): Phase | null {
  const elapsedMs = useElapsedMs(checkpoint, (currentMs) => findPhase(plan, currentMs)?.endMs);
  return findPhase(plan, elapsedMs);
}
