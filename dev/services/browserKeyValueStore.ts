import type { KeyValueStore } from '../../src/services/KeyValueStore';

export const browserKeyValueStore: KeyValueStore = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
  multiRemove: async (keys) => keys.forEach((key) => localStorage.removeItem(key)),
  getAllKeys: async () => Object.keys(localStorage),
};
