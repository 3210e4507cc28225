import { Directory, File, Paths } from 'expo-file-system'
import { getFreeDiskStorageAsync, readDirectoryAsync } from 'expo-file-system/legacy'
import { loadContentResolverModule } from '../../../modules/content-resolver'
import type { AppDirectory, FileStore } from '../FileStore'
import { deleteFileIfExists, getChildUri, isContentUri } from './fileUris'

export function createDeviceFileStore(): FileStore {
  // BackupExclusion.swift, in modules/background-job, names the two document directories too.
  const directories: Record<AppDirectory, Directory> = {
    outputs: new Directory(Paths.document, 'outputs'),
    partial: new Directory(Paths.document, 'partial'),
    sources: new Directory(Paths.cache, 'sources'),
    playback: new Directory(Paths.cache, 'playback'),
  }

  return {
    getUri: (directory, fileName) => getChildUri(directories[directory], fileName),

    async createDirectory(directory) {
      directories[directory].create({ idempotent: true, intermediates: true })
    },

    async listFileNames(directory) {
      const { exists, uri } = directories[directory]
      // Directory.list() blocks the JS thread while it creates a native object for every file.
      return exists ? readDirectoryAsync(uri) : []
    },

    async getFileInfo(uri) {
      const file = new File(uri)
      return file.exists ? { sizeBytes: file.size, modifiedAtMs: file.lastModified ?? 0 } : null
    },

    async copyFile(sourceUri, targetUri) {
      if (isContentUri(sourceUri)) {
        await loadContentResolverModule().copyFile(sourceUri, targetUri)
      } else {
        await new File(sourceUri).copy(new File(targetUri))
      }
    },

    async moveFile(sourceUri, targetUri) {
      await new File(sourceUri).move(new File(targetUri))
    },

    async deleteFile(uri) {
      deleteFileIfExists(uri)
    },

    // Paths.availableDiskSpace omits the space that iOS frees on demand, which Settings counts.
    getFreeBytes: getFreeDiskStorageAsync,
  }
}
