import type { PickedFile } from '@app/services/FilePicker'
import type { AppDirectory, FileStore } from '@app/services/FileStore'

// These functions never reject: a working file that stays costs only space, and the next launch
// deletes it.

export async function deleteWorkingFiles(fileStore: FileStore, uris: string[]): Promise<void> {
  await Promise.allSettled(uris.map(uri => fileStore.deleteFile(uri)))
}

export function deleteTemporaryCopies(fileStore: FileStore, files: PickedFile[]): Promise<void> {
  const uris = files.filter(file => file.isTemporaryCopy).map(file => file.uri)
  return deleteWorkingFiles(fileStore, uris)
}

/** `isInUse` is evaluated after the directory is listed, so it sees the latest state. */
export async function cleanDirectory(
  fileStore: FileStore,
  directory: Exclude<AppDirectory, 'outputs'>,
  isInUse: (uri: string) => boolean = () => false,
): Promise<void> {
  const fileNames = await fileStore.listFileNames(directory).catch(() => [])
  const uris = fileNames.map(fileName => fileStore.getUri(directory, fileName))
  await deleteWorkingFiles(
    fileStore,
    uris.filter(uri => !isInUse(uri)),
  )
}
