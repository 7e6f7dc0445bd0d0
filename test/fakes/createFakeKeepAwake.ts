export function createFakeKeepAwake() {
  let lockCount = 0;
  return {
    isActive: () => lockCount > 0,
    acquireLock() {
      lockCount += 1;
      return () => {
        lockCount -= 1;
      };
    },
  };
}
