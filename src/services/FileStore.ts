/**
 * `outputs` and `partial` (outputs being written) are in the document directory. `sources` (copies
 * of picked files) and `playback` (rendered for the player) are in the cache directory.
 */
export type AppDirectory = 'outputs' | 'partial' | 'sources' | 'playback'

export interface FileInfo {
  sizeBytes: number
  modifiedAtMs: number
}

export interface FileStore {
  /** A percent-encoded `file://` URI. The file need not exist. */
  getUri(directory: AppDirectory, fileName: string): string
  /** Does nothing if the directory exists. */
  createDirectory(directory: AppDirectory): Promise<void>
  /** Empty if the directory does not exist. */
  listFileNames(directory: AppDirectory): Promise<string[]>
  /** Null if the file does not exist. */
  getFileInfo(uri: string): Promise<FileInfo | null>
  /** `sourceUri` can also be the URI of a `PickedFile`. */
  copyFile(sourceUri: string, targetUri: string): Promise<void>
  /** The caller ensures that `targetUri` does not exist. */
  moveFile(sourceUri: string, targetUri: string): Promise<void>
  /** Does nothing if the file does not exist. */
  deleteFile(uri: string): Promise<void>
  getFreeBytes(): Promise<number>
}
