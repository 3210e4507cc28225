import { getDocumentAsync } from 'expo-document-picker'
import { Directory, Paths } from 'expo-file-system'
import { launchImageLibraryAsync } from 'expo-image-picker'
import { Platform } from 'react-native'
import type { FilePicker, PickOptions } from '../FilePicker'
import { createPickedDirectory } from './createPickedDirectory'
import { hasErrorCode } from './errorCodes'

/** Android's code, then iOS's. */
const DIRECTORY_PICKER_CANCELLED_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED']

function getMimeTypes(kind: PickOptions['kind']): string[] {
  if (kind === 'any') return ['*/*']
  if (kind === 'video') return ['video/*']
  // Android's providers report some audio formats, such as OGG and CAF, under these other types.
  return Platform.OS === 'android'
    ? ['audio/*', 'application/ogg', 'application/octet-stream']
    : ['audio/*', 'audio/ogg']
}

export function createDeviceFilePicker(): FilePicker {
  return {
    async pickFiles({ kind, allowsMultiple }) {
      const { assets } = await getDocumentAsync({
        type: getMimeTypes(kind),
        multiple: allowsMultiple,
        // That copy runs on the main thread, and one failure rejects the whole selection.
        copyToCacheDirectory: false,
      })
      return (assets ?? []).map(asset => ({
        uri: asset.uri,
        name: asset.name,
        sizeBytes: asset.size ?? null,
        mimeType: asset.mimeType ?? null,
        // iOS copies each file to the temporary directory. Android returns the user's original.
        isTemporaryCopy: Platform.OS === 'ios',
      }))
    },

    async pickVideosFromPhotos() {
      // Without `allowsEditing`, both platforms use a system picker that needs no permission.
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: ['videos'],
        allowsMultipleSelection: true,
        orderedSelection: true,
      })
      return (assets ?? []).map(asset => ({
        uri: asset.uri,
        name: asset.fileName ?? `Video${Paths.extname(asset.uri)}`,
        sizeBytes: asset.fileSize ?? null,
        mimeType: asset.mimeType ?? null,
        isTemporaryCopy: true,
      }))
    },

    async pickDirectory() {
      try {
        return createPickedDirectory(await Directory.pickDirectoryAsync())
      } catch (error) {
        if (hasErrorCode(error, ...DIRECTORY_PICKER_CANCELLED_CODES)) return null
        throw error
      }
    },
  }
}
