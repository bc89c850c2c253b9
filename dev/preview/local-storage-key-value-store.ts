import type { KeyValueStore } from '../../src/ports/key-value-store';

export const localStorageKeyValueStore: KeyValueStore = {
  getString: (key) => localStorage.getItem(key) ?? undefined,
  setString: (key, value) => localStorage.setItem(key, value),
  removeKey: (key) => localStorage.removeItem(key),
  listKeys: () => Object.keys(localStorage),
};
