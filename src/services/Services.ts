import type { AudioEngine } from '@app/engine/AudioEngine'
import type { AudioPlayer } from './AudioPlayer'
import type { BackgroundJob } from './BackgroundJob'
import type { FilePicker, ShareReceiver } from './FilePicker'
import type { FileStore } from './FileStore'
import type { KeyValueStore } from './KeyValueStore'

export interface ShareSheet {
  shareFile(uri: string, mimeType: string): Promise<void>
}

/** Feedback is optional, so neither method rejects. */
export interface Haptics {
  playSnap(): Promise<void>
  playCompletion(): Promise<void>
}

/** Call it from a mounted component only: on Android it needs an activity. */
export interface KeepAwake {
  activate(): Promise<void>
  deactivate(): Promise<void>
}

/** Everything that the app needs from the device. An entry point supplies it. */
export interface Services {
  audioEngine: AudioEngine
  audioPlayer: AudioPlayer
  backgroundJob: BackgroundJob
  filePicker: FilePicker
  fileStore: FileStore
  haptics: Haptics
  keepAwake: KeepAwake
  keyValueStore: KeyValueStore
  shareReceiver: ShareReceiver
  shareSheet: ShareSheet
  generateUuid(): string
}
