import AsyncStorage from '@react-native-async-storage/async-storage'
import type { KeyValueStore } from '../KeyValueStore'

export function createDeviceKeyValueStore(): KeyValueStore {
  return {
    listKeys: async () => [...(await AsyncStorage.getAllKeys())],

    async readValues(keys) {
      if (keys.length === 0) return []
      // multiGet does not promise to keep the order of `keys`.
      const valuesByKey = new Map(await AsyncStorage.multiGet(keys))
      return keys.map(key => valuesByKey.get(key) ?? null)
    },

    writeValue: (key, value) => AsyncStorage.setItem(key, value),

    async removeValues(keys) {
      if (keys.length > 0) await AsyncStorage.multiRemove(keys)
    },
  }
}
