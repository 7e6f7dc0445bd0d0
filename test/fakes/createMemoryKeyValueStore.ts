/**
 * An in-memory `KeyValueStore`. A call rejects if its method is in `failingMethods`, its key is in
 * `failingKeys`, or it exceeds the limit set by `failAfterCalls`.
 */
export function createMemoryKeyValueStore(initialItems = []) {
  const items = new Map<string, string>(initialItems);
  const failingMethods = new Set<string>();
  const failingKeys = new Set<string>();
  let remainingCallCount = Infinity;

  function createMethod(name, implementation) {
    return async (...args) => {
      remainingCallCount -= 1;
      if (failingMethods.has(name) || failingKeys.has(args[0]) || remainingCallCount < 0) {
        throw new Error(`${name} failed`);
      }
      return implementation(...args);
    };
  }

  return {
    items,
    failingMethods,
    failingKeys,
    failAfterCalls(callCount) {
      remainingCallCount = callCount;
    },
    clearFailures() {
      failingMethods.clear();
      failingKeys.clear();
      remainingCallCount = Infinity;
    },
    getItem: createMethod('getItem', (key) => items.get(key) ?? null),
    setItem: createMethod('setItem', (key, value) => void items.set(key, value)),
    removeItem: createMethod('removeItem', (key) => void items.delete(key)),
    multiRemove: createMethod('multiRemove', (keys) => keys.forEach((key) => items.delete(key))),
    getAllKeys: createMethod('getAllKeys', () => [...items.keys()]),
  };
}
