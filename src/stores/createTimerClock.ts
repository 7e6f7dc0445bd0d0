import type { Checkpoint } from '../domain/timers/types';
import type { Clock } from '../services/Clock';

/**
 * Reads checkpoints on the monotonic clock, so that a change of the wall clock has no effect.
 * Monotonic times are valid only within one process and are never stored: the wall clock is read
 * once for each checkpoint that lacks one.
 */
export function createTimerClock(clock: Clock) {
  let monotonicTimesMs = new WeakMap<Checkpoint, number>();

  function createRunningCheckpoint(elapsedMs: number): Checkpoint {
    const checkpoint = { elapsedMs, wallTimeMs: clock.getWallTimeMs() };
    monotonicTimesMs.set(checkpoint, clock.getMonotonicTimeMs());
    return checkpoint;
  }

  function getElapsedMs(checkpoint: Checkpoint, nowMs = clock.getMonotonicTimeMs()): number {
    if (checkpoint.wallTimeMs === null) return checkpoint.elapsedMs;

    let monotonicTimeMs = monotonicTimesMs.get(checkpoint);
    if (monotonicTimeMs === undefined) {
      const gapMs = Math.max(0, clock.getWallTimeMs() - checkpoint.wallTimeMs);
      monotonicTimeMs = nowMs - gapMs;
      monotonicTimesMs.set(checkpoint, monotonicTimeMs);
    }
    return checkpoint.elapsedMs + Math.round(nowMs - monotonicTimeMs);
  }

  /** Call after the device may have slept, which stops the monotonic clock. */
  function invalidateMonotonicTimes() {
    monotonicTimesMs = new WeakMap();
  }

  return { createRunningCheckpoint, getElapsedMs, invalidateMonotonicTimes };
}
