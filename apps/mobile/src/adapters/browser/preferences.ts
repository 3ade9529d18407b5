import type { KeyValueStore } from '../../services/storage';

export const browserPreferences: KeyValueStore = {
  getItem: (key) => localStorage.getItem(key),
  setItem: (key, value) => localStorage.setItem(key, value),
  removeItem: (key) => localStorage.removeItem(key),
  getKeys: () => Object.keys(localStorage),
};
