import type { KeyValueStore } from '@app/services/KeyValueStore'

/** Separates the app's keys from those of the preview and of other pages on this origin. */
const KEY_PREFIX = 'soundwright:'

export function createLocalStorageStore(): KeyValueStore {
  return {
    listKeys: async () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(KEY_PREFIX))
        .map(key => key.slice(KEY_PREFIX.length)),
    readValues: async keys => keys.map(key => localStorage.getItem(KEY_PREFIX + key)),
    writeValue: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
    removeValues: async keys => keys.forEach(key => localStorage.removeItem(KEY_PREFIX + key)),
  }
}
