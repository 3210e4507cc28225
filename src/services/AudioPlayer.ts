import type { OutputFormat } from '@app/lib/models'

export interface PlayerStatus {
  /** `paused` also covers an interruption, such as a phone call. Buffering counts as `playing`. */
  state: 'playing' | 'paused' | 'ended' | 'failed'
  positionMs: number
}

/** The system player. It holds one file at a time. */
export interface AudioPlayer {
  /** True when the player can both play and seek the format. */
  supportsFormat(format: OutputFormat): boolean
  /** Replaces the current file and plays. `onStatus` fires about 10 times per second. */
  playFile(uri: string, startMs: number, onStatus: (status: PlayerStatus) => void): Promise<void>
  pause(): Promise<void>
  resume(): Promise<void>
  seekTo(positionMs: number): Promise<void>
  /** Releases the file, also one that `playFile` is still loading. `onStatus` no longer fires. */
  stop(): Promise<void>
}
