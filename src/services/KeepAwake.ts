export type KeepAwake = {
  /** Keeps the screen on until the returned function is called. Locks may overlap. */
  acquireLock: () => () => void;
};
