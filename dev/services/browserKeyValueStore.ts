import type { KeyValueStore } from '../../src/services/KeyValueStore';

export const browserKeyValueStore: KeyValueStore = {
  // Each read resolves in its own task, as a native read does.
  getItem: async (key) => {
    await new Promise((resolve) => setTimeout(resolve, 0));
    return localStorage.getItem(key);
  },
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
  multiRemove: async (keys) => keys.forEach((key) => localStorage.removeItem(key)),
  getAllKeys: async () => Object.keys(localStorage),
};
