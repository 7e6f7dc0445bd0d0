/** Follows Jest's fake timers. `shiftWallTime` models device sleep or a changed system clock. */
export function createFakeClock() {
  let wallOffsetMs = 0;
  return {
    getWallTimeMs: () => Date.now() + wallOffsetMs,
    getMonotonicTimeMs: () => performance.now(),
    shiftWallTime(offsetMs) {
      wallOffsetMs += offsetMs;
    },
  };
}
