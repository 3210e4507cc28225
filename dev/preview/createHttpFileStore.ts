import type { FileStore } from '@app/services/FileStore'
import type { WorkspaceDescription } from '@dev/server/protocol'
import type { ServerClient } from './createServerClient'

export async function createHttpFileStore(server: ServerClient): Promise<FileStore> {
  const { directoryUris } = await server.postJson<WorkspaceDescription>('')

  function callMethod<Result>(method: keyof FileStore, ...values: string[]): Promise<Result> {
    return server.postJson(`/file-store/${method}`, values)
  }

  return {
    getUri: (directory, fileName) => directoryUris[directory] + encodeURIComponent(fileName),
    createDirectory: directory => callMethod('createDirectory', directory),
    listFileNames: directory => callMethod('listFileNames', directory),
    getFileInfo: uri => callMethod('getFileInfo', uri),
    copyFile: (sourceUri, targetUri) => callMethod('copyFile', sourceUri, targetUri),
    moveFile: (sourceUri, targetUri) => callMethod('moveFile', sourceUri, targetUri),
    deleteFile: uri => callMethod('deleteFile', uri),
    getFreeBytes: () => callMethod('getFreeBytes'),
  }
}
