import type { AppDirectory, FileStore } from '@app/services/FileStore'
import { constants, promises as fs } from 'node:fs'
import path from 'node:path'
import { fileURLToPath, pathToFileURL } from 'node:url'

async function resolveIfExists<T>(operation: Promise<T>): Promise<T | null> {
  try {
    return await operation
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null
    throw error
  }
}

/** Keeps each of the app's directories under `rootDirectory`. */
export function createNodeFileStore(rootDirectory: string): FileStore {
  const getPath = (directory: AppDirectory): string => path.resolve(rootDirectory, directory)
  return {
    getUri: (directory, fileName) => pathToFileURL(path.join(getPath(directory), fileName)).href,
    async createDirectory(directory) {
      await fs.mkdir(getPath(directory), { recursive: true })
    },
    listFileNames: async directory => (await resolveIfExists(fs.readdir(getPath(directory)))) ?? [],
    async getFileInfo(uri) {
      const stats = await resolveIfExists(fs.stat(fileURLToPath(uri)))
      return stats && { sizeBytes: stats.size, modifiedAtMs: stats.mtimeMs }
    },
    copyFile: (sourceUri, targetUri) =>
      fs.copyFile(fileURLToPath(sourceUri), fileURLToPath(targetUri), constants.COPYFILE_FICLONE),
    moveFile: (sourceUri, targetUri) =>
      fs.rename(fileURLToPath(sourceUri), fileURLToPath(targetUri)),
    deleteFile: uri => fs.rm(fileURLToPath(uri), { force: true }),
    async getFreeBytes() {
      const { bavail, bsize } = await fs.statfs(rootDirectory)
      return bavail * bsize
    },
  }
}
