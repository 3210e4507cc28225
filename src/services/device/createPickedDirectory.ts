import { File, type Directory } from 'expo-file-system'
import { loadContentResolverModule } from '../../../modules/content-resolver'
import type { PickedDirectory } from '../FilePicker'
import { deleteFileIfExists, getChildUri, isContentUri } from './fileUris'

export function createPickedDirectory(directory: Directory): PickedDirectory {
  return isContentUri(directory.uri)
    ? createSafDirectory(directory)
    : createPathDirectory(directory)
}

/** iOS: a security-scoped `file://` directory. */
function createPathDirectory(directory: Directory): PickedDirectory {
  return {
    listFileNames: async () => directory.list().map(entry => entry.name),

    async saveFile(sourceUri, fileName) {
      const target = new File(getChildUri(directory, fileName))
      // Checked before the copy, so that the cleanup below never deletes a file of the user's.
      if (target.exists) throw new Error(`fileName "${fileName}" already exists in the directory`)
      try {
        await new File(sourceUri).copy(target)
      } catch (error) {
        deleteFileIfExists(target.uri)
        throw error
      }
    },
  }
}

/** Android: a Storage Access Framework tree. */
function createSafDirectory({ uri: treeUri }: Directory): PickedDirectory {
  const contentResolver = loadContentResolverModule()
  return {
    listFileNames: () => contentResolver.listFileNames(treeUri),
    saveFile: (sourceUri, fileName) => contentResolver.saveFile(sourceUri, treeUri, fileName),
  }
}
