import type { KeyValueStore } from '@app/services/KeyValueStore'
import { promises as fs } from 'node:fs'
import path from 'node:path'

const VALUE_EXTENSION = '.json'

/** One file per key. A write is atomic, as it is in AsyncStorage. */
export async function createFileKeyValueStore(directory: string): Promise<KeyValueStore> {
  await fs.mkdir(directory, { recursive: true })
  const getPath = (key: string): string =>
    path.join(directory, encodeURIComponent(key) + VALUE_EXTENSION)
  return {
    async listKeys() {
      const fileNames = (await fs.readdir(directory)).filter(name => name.endsWith(VALUE_EXTENSION))
      return fileNames.map(name => decodeURIComponent(path.basename(name, VALUE_EXTENSION)))
    },
    readValues: keys => Promise.all(keys.map(key => fs.readFile(getPath(key), 'utf8'))),
    async writeValue(key, value) {
      const temporaryPath = path.join(directory, 'value.tmp')
      await fs.writeFile(temporaryPath, value)
      await fs.rename(temporaryPath, getPath(key))
    },
    async removeValues(keys) {
      await Promise.all(keys.map(key => fs.rm(getPath(key), { force: true })))
    },
  }
}
