/** An in-memory `KeyValueStore`. Each method named in `failingMethods` rejects. */
export function createMemoryKeyValueStore(initialItems = []) {
  const items = new Map<string, string>(initialItems);
  const failingMethods = new Set<string>();

  function createMethod(name, implementation) {
    return async (...args) => {
      if (failingMethods.has(name)) throw new Error(`${name} failed`);
      return implementation(...args);
    };
  }

  return {
    items,
    failingMethods,
    getItem: createMethod('getItem', (key) => items.get(key) ?? null),
    setItem: createMethod('setItem', (key, value) => void items.set(key, value)),
    removeItem: createMethod('removeItem', (key) => void items.delete(key)),
    multiRemove: createMethod('multiRemove', (keys) => keys.forEach((key) => items.delete(key))),
    getAllKeys: createMethod('getAllKeys', () => [...items.keys()]),
  };
}
