export type Clock = {
  /** Unix time. It advances while the device sleeps, and the user or the network can change it. */
  getWallTimeMs: () => number;
  /** The clock of touch timestamps. It never jumps, and it stops while the device sleeps. */
  getMonotonicTimeMs: () => number;
};

export const systemClock: Clock = {
  getWallTimeMs: () => Date.now(),
  getMonotonicTimeMs: () => performance.now(),
};
