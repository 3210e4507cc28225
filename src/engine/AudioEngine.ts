import type { ItemRequest, MediaInfo, SourceFile, TimeRange } from '@app/lib/models'

/** Receives a fraction from 0 to 1 that never decreases. */
export type ProgressListener = (progress: number) => void

export interface EngineItem extends ItemRequest {
  /** The output format follows from the request, not from this URI's extension. */
  outputUri: string
}

export interface RunResult {
  durationMs: number
  /** About 48 amplitudes from 0 to 1. */
  peaks: number[]
  /** True when the Volume tool had to limit peaks. */
  wasLimited: boolean
}

export interface WaveformRequest extends TimeRange {
  source: SourceFile
  bucketCount: number
}

/** Consecutive buckets of a waveform, as peak amplitudes from 0 to 1. */
export interface WaveformPart {
  firstBucketIndex: number
  peaks: number[]
}

/**
 * Every method rejects with an `AppError`, whose code is `cancelled` after a cancellation. After a
 * rejection nothing writes to `outputUri` any more, and the caller deletes the file if it exists.
 */
export interface AudioEngine {
  /** Resolves for a video without audio. Rejects for a source that exceeds a limit. */
  probe(uri: string): Promise<MediaInfo>
  /** One item at a time. */
  run(item: EngineItem, onProgress: ProgressListener): Promise<RunResult>
  /** Stops the current `run`, if there is one, and nothing else. */
  cancel(): void
  /** Delivers parts in any order, and resolves after the last one. */
  readWaveform(
    request: WaveformRequest,
    onPart: (part: WaveformPart) => void,
    signal: AbortSignal,
  ): Promise<void>
  /** Writes the audio that `run` would produce from `range` of the item's only source. */
  renderExcerpt(
    item: EngineItem,
    range: TimeRange,
    onProgress: ProgressListener,
    signal: AbortSignal,
  ): Promise<RunResult>
}
