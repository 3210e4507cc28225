import { AppError } from '@app/lib/errors'
import type { MediaInfo, SourceFile, SourceTrack, TimeRange } from '@app/lib/models'
import type { DecodeInput } from './NativeTranscoder'
import { convertUriToPath } from './paths'

/** A track that is known to be decodable, with the path of its file. */
export interface AudioSource extends SourceTrack {
  /** Identifies the content: two files can have the same path at different times. */
  id: string
  path: string
  sampleRateHz: number
  channelCount: number
}

export function createAudioSource(id: string, path: string, info: MediaInfo): AudioSource {
  if (info.track === null) throw new AppError('no_audio_track', `${path} has no audio track`)
  return { ...info.track, id, path, sampleRateHz: info.sampleRate, channelCount: info.channels }
}

/** Throws the reason why the picker flagged `file`, if it did. */
export function resolveAudioSource(file: SourceFile): AudioSource {
  if (file.probeErrorCode !== null) throw new AppError(file.probeErrorCode)
  return createAudioSource(file.id, convertUriToPath(file.uri), file)
}

export function getWholeRange(source: AudioSource): TimeRange {
  return { startMs: 0, endMs: source.exactDurationMs }
}

/** Screens round the duration to milliseconds, so a range that ends there includes the rest. */
export function isAtSourceEnd(source: AudioSource, timeMs: number): boolean {
  return timeMs >= Math.min(source.exactDurationMs, Math.round(source.exactDurationMs))
}

/** A range that reaches the end stays open, since a declared duration can be too short. */
export function createDecodeInput(
  source: AudioSource,
  { startMs, endMs }: TimeRange,
  filterDescription: string,
): DecodeInput {
  const input = { path: source.path, streamIndex: source.streamIndex, startMs, filterDescription }
  return isAtSourceEnd(source, endMs) ? input : { ...input, endMs }
}
