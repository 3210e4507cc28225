import type { KeyValueStore } from '@app/services/KeyValueStore'

export function createMemoryKeyValueStore() {
  const values = new Map<string, string>()
  const methods: KeyValueStore = {
    listKeys: async () => [...values.keys()],
    readValues: async keys => keys.map(key => values.get(key) ?? null),
    async writeValue(key, value) {
      values.set(key, value)
    },
    async removeValues(keys) {
      keys.forEach(key => values.delete(key))
    },
  }
  return { ...methods, values }
}
