import { Directory, File, Paths } from 'expo-file-system'
import { Platform } from 'react-native'

/** Undone by `jest.restoreAllMocks()`. */
export function setPlatform(os: 'android' | 'ios', version = 36) {
  jest.replaceProperty(Platform, 'OS', os)
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version)
}

export function createExpoError(code: string) {
  return Object.assign(new Error(code), { code })
}

/** Writes to the in-memory file system that expo-file-system supplies for Jest. */
export function writeFile(uri: string, contents = 'audio') {
  const file = new File(uri)
  file.create({ intermediates: true, overwrite: true })
  file.write(contents)
  return uri
}

export function readFile(uri: string) {
  const file = new File(uri)
  return file.exists ? file.textSync() : null
}

export function clearDirectories(...otherUris: string[]) {
  for (const directory of [
    Paths.document,
    Paths.cache,
    ...otherUris.map(uri => new Directory(uri)),
  ]) {
    if (directory.exists) directory.delete()
    directory.create({ intermediates: true })
  }
}

/** Resolves after every promise that is not waiting for an event has settled. */
export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve))
}
