import type { ErrorCode } from './errors'

export const OUTPUT_FORMATS = ['mp3', 'm4a', 'aac', 'ogg', 'wav', 'flac', 'aiff', 'caf'] as const
export const PRESETS = ['low', 'medium', 'high', 'max'] as const
export const COMPRESS_TYPES = ['speech', 'music'] as const
export const COMPRESS_LEVELS = ['low', 'medium', 'high'] as const
export const VOLUME_MODES = ['gain', 'normalize', 'loudness'] as const
export const JOB_STATES = [
  'queued',
  'running',
  'completed',
  'partial',
  'failed',
  'cancelled',
] as const
export const ITEM_STATES = ['pending', 'processing', 'done', 'error', 'cancelled'] as const
export const TOOL_IDS = [
  'convert',
  'extract',
  'trim',
  'merge',
  'compress',
  'speed',
  'volume',
  'pitch',
] as const

export type OutputFormat = (typeof OUTPUT_FORMATS)[number]
export type Preset = (typeof PRESETS)[number]
export type CompressType = (typeof COMPRESS_TYPES)[number]
export type CompressLevel = (typeof COMPRESS_LEVELS)[number]
export type VolumeMode = (typeof VOLUME_MODES)[number]
export type JobState = (typeof JOB_STATES)[number]
export type ItemState = (typeof ITEM_STATES)[number]
export type ToolId = (typeof TOOL_IDS)[number]
export type MediaKind = 'audio' | 'video'

/** A range of the source's timeline. */
export interface TimeRange {
  startMs: number
  endMs: number
}

/** The audio track that the tools process, and the metadata that outputs carry over. */
export interface SourceTrack {
  streamIndex: number
  codec: string
  channelLayout: string
  isLossless: boolean
  /** 0 for a lossy codec. */
  bitDepth: number
  exactDurationMs: number
  isDurationReliable: boolean
  tags: Record<string, string>
  coverStreamIndex: number | null
  chapters: { startMs: number; endMs: number; title: string }[]
}

/** The result of a probe. The numbers are 0 when `hasAudioTrack` is false. */
export interface MediaInfo {
  /** The lower-case name that users know, such as `m4a`, `opus` or `mov`. */
  container: string
  kind: MediaKind
  /** The output format that has this container, if any. ALAC and M4B both give `m4a`. */
  format: OutputFormat | null
  durationMs: number
  sampleRate: number
  channels: number
  bitrateKbps: number | null
  hasAudioTrack: boolean
  track: SourceTrack | null
}

/** The audio fields of a file that is unreadable or has no audio track. */
export const NO_AUDIO: Omit<MediaInfo, 'container' | 'kind'> = {
  format: null,
  durationMs: 0,
  sampleRate: 0,
  channels: 0,
  bitrateKbps: null,
  hasAudioTrack: false,
  track: null,
}

export interface SourceFile extends MediaInfo {
  id: string
  /** The app's own copy, never the user's original. */
  uri: string
  originalName: string
  sizeBytes: number
  probeErrorCode: ErrorCode | null
  probeError: string | null
}

/** A parameter that a tool does not use keeps a value that has no effect. */
export interface JobParams {
  outputFormat: OutputFormat
  /** When true, `outputFormat` applies only to a source whose own `format` is null. */
  keepsSourceFormat: boolean
  /** Null: High, or Max for a kept lossy source above High's bitrate. */
  preset: Preset | null
  streamCopy: boolean
  trimStartMs: number
  /** Null: the end of the source. */
  trimEndMs: number | null
  fadeInMs: number
  fadeOutMs: number
  /** Source ids. Sources that it omits follow in the order in which they were picked. */
  order: string[] | null
  compressType: CompressType | null
  compressLevel: CompressLevel | null
  speed: number
  semitones: number
  volumeMode: VolumeMode | null
  gainDb: number
  targetLufs: number
}

/** What determines one output: a job's tool and parameters, and one item's sources in order. */
export interface ItemRequest {
  tool: ToolId
  params: JobParams
  sources: SourceFile[]
}

export interface JobItem {
  id: string
  jobId: string
  sourceIds: string[]
  /** The row's title. Sources are not stored, so the item keeps it. */
  name: string
  state: ItemState
  /** 0 until the item is done. The running item's value is in the store's `activeProgress`. */
  progress: number
  errorCode: ErrorCode | null
  errorMessage: string | null
  outputId: string | null
  /** True when the requested gain had to be limited. */
  wasLimited: boolean
}

export interface Job {
  id: string
  tool: ToolId
  params: JobParams
  state: JobState
  /** ISO 8601, like every date in these models. */
  createdAt: string
  finishedAt: string | null
  /** Home shows a banner for the job until this is true. */
  isSummaryClosed: boolean
  items: JobItem[]
}

export interface OutputFile {
  id: string
  /** Null, like `tool`, when the record was rebuilt from the file. */
  jobItemId: string | null
  /** The file name, with its extension, in the outputs directory. */
  name: string
  format: OutputFormat
  sizeBytes: number
  durationMs: number
  tool: ToolId | null
  /** The tool and its setting, such as "Pitch −2". */
  settingLabel: string
  /** About 48 amplitudes from 0 to 1. */
  peaks: number[]
  createdAt: string
}

export interface Settings {
  defaultFormat: OutputFormat
  keepNames: boolean
}
