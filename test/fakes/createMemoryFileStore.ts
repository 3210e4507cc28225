import type { ErrorCode } from '@app/lib/errors'
import type { MediaInfo } from '@app/lib/models'
import type { AppDirectory, FileStore } from '@app/services/FileStore'

/** A file's content as the fake engine reads it. A copy or a move carries it along. */
export interface FakeFile {
  sizeBytes: number
  media?: Partial<MediaInfo>
  probeErrorCode?: ErrorCode
  runErrorCode?: ErrorCode
}

export function createMemoryFileStore(rootUri = 'file:///app') {
  const files = new Map<string, FakeFile>()
  const getDirectoryUri = (directory: AppDirectory) => `${rootUri}/${directory}/`

  function readFile(uri: string) {
    const file = files.get(uri)
    if (file === undefined) throw new Error(`${uri} does not exist`)
    return file
  }

  const fileStore = {
    files,
    freeBytes: 100e9,
    listNames: (directory: AppDirectory) =>
      [...files.keys()]
        .filter(uri => uri.startsWith(getDirectoryUri(directory)))
        .map(uri => decodeURIComponent(uri.slice(getDirectoryUri(directory).length))),

    getUri: (directory: AppDirectory, fileName: string) =>
      getDirectoryUri(directory) + encodeURIComponent(fileName),
    async createDirectory() {},
    listFileNames: async (directory: AppDirectory): Promise<string[]> =>
      fileStore.listNames(directory),
    getFileInfo: async (uri: string) =>
      files.has(uri) ? { sizeBytes: readFile(uri).sizeBytes, modifiedAtMs: 1.7e12 } : null,
    async copyFile(sourceUri: string, targetUri: string) {
      files.set(targetUri, { ...readFile(sourceUri) })
    },
    async moveFile(sourceUri: string, targetUri: string) {
      if (files.has(targetUri)) throw new Error(`moveFile would overwrite ${targetUri}`)
      files.set(targetUri, readFile(sourceUri))
      files.delete(sourceUri)
    },
    async deleteFile(uri: string) {
      files.delete(uri)
    },
    getFreeBytes: async (): Promise<number> => fileStore.freeBytes,
  }
  return fileStore satisfies FileStore
}

export type MemoryFileStore = ReturnType<typeof createMemoryFileStore>
