import { File, type Directory } from 'expo-file-system'

/**
 * Use this for any name that a user chose. `new File(directory, fileName)` leaves `[`, `]` and `|`
 * unencoded, and Android then throws on the URI.
 */
export function getChildUri(directory: Directory, fileName: string): string {
  return `${directory.uri.replace(/\/$/, '')}/${encodeURIComponent(fileName)}`
}

/** True for an Android content provider's URI, which has no file path. */
export function isContentUri(uri: string): boolean {
  return uri.startsWith('content://')
}

export function deleteFileIfExists(uri: string): void {
  const file = new File(uri)
  if (file.exists) file.delete()
}
