import type { Checkpoint } from './types';

export function createStoppedCheckpoint(elapsedMs: number): Checkpoint {
  return { elapsedMs, wallTimeMs: null };
}

export function isRunning(timer: { checkpoint: Checkpoint }): boolean {
  return timer.checkpoint.wallTimeMs !== null;
}
