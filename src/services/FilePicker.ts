import type { MediaKind } from '@app/lib/models'

export interface PickedFile {
  uri: string
  name: string
  sizeBytes: number | null
  mimeType: string | null
  /** True for a copy that the system made for this app, which may move or delete it. */
  isTemporaryCopy: boolean
}

export interface PickOptions {
  /** `any` shows all files. */
  kind: MediaKind | 'any'
  allowsMultiple: boolean
}

/** A directory outside the app. */
export interface PickedDirectory {
  listFileNames(): Promise<string[]>
  /** The caller ensures that `fileName` is unused. Leaves no file when it rejects. */
  saveFile(sourceUri: string, fileName: string, mimeType: string): Promise<void>
}

/** A picker that the user dismisses resolves with an empty array, or with null. */
export interface FilePicker {
  pickFiles(options: PickOptions): Promise<PickedFile[]>
  pickVideosFromPhotos(): Promise<PickedFile[]>
  pickDirectory(): Promise<PickedDirectory | null>
}

/** Files that other apps share with this one. */
export interface ShareReceiver {
  /** Called once per process. `onFiles` also receives the files that launched the app. */
  subscribe(onFiles: (files: PickedFile[]) => void, onError: (error: unknown) => void): void
}
