import { Directory, File, Paths } from 'expo-file-system'
import type { PickedDirectory } from '../FilePicker'
import { hasErrorCode } from './errorCodes'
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

/**
 * Android: a Storage Access Framework tree. expo-file-system can copy into one only under the
 * source's own name, and it derives the MIME type from that name.
 */
function createSafDirectory(directory: Directory): PickedDirectory {
  async function copyIntoDirectory(source: File): Promise<void> {
    try {
      await source.copy(directory)
    } catch (error) {
      if (!hasErrorCode(error, 'ERR_DESTINATION_ALREADY_EXISTS')) {
        const partialFile = directory.list().find(entry => getDocumentName(entry) === source.name)
        partialFile?.delete()
      }
      throw error
    }
  }

  return {
    listFileNames: async () => directory.list().map(getDocumentName),

    async saveFile(sourceUri, fileName) {
      const source = new File(sourceUri)
      if (source.name === fileName) return copyIntoDirectory(source)

      const stagingDirectory = new Directory(Paths.cache, 'staging')
      stagingDirectory.create({ idempotent: true })
      const renamedCopy = new File(getChildUri(stagingDirectory, fileName))
      try {
        await source.copy(renamedCopy, { overwrite: true })
        await copyIntoDirectory(renamedCopy)
      } finally {
        deleteFileIfExists(renamedCopy.uri)
      }
    },
  }
}

/**
 * A storage volume's document ids have the form `<volume>:<path>`. A cloud provider's are opaque:
 * there a name collision goes unseen, and the copy then rejects without overwriting.
 */
function getDocumentName(entry: File | Directory): string {
  return entry.name.replace(/^[^:]*:/, '')
}
