import { shareAsync } from 'expo-sharing'
import type { ShareSheet } from '../Services'
import { hasErrorCode } from './errorCodes'

export function createDeviceShareSheet(): ShareSheet {
  return {
    async shareFile(uri, mimeType) {
      try {
        await shareAsync(uri, { mimeType })
      } catch (error) {
        // On Android, the second tap of a double tap rejects while the first opens the sheet.
        if (!hasErrorCode(error, 'ERR_SHARING_IN_PROGRESS')) throw error
      }
    },
  }
}
