/** The false start limit. A reaction of exactly this duration is valid. */
export const MIN_REACTION_MS = 100;

/** How long a signal waits for a touch. */
export const REACTION_TIMEOUT_MS = 2000;

/** Rounds to the displayed precision, so that a result shown as 0.100 is always valid. */
export function measureReactionMs(signalTimeMs: number, touchTimeMs: number): number {
  return Math.round(touchTimeMs - signalTimeMs);
}

/** Formats `reactionMs` in seconds: "0.152". */
export function formatReactionTime(reactionMs: number): string {
  return (Math.round(reactionMs) / 1000).toFixed(3);
}
