import { capitalizeWord, formatSignedNumber, formatSpeed } from './labels'
import { MAX_FILE_COUNT } from './limits'
import {
  TOOL_IDS,
  type JobParams,
  type MediaKind,
  type Settings,
  type SourceFile,
  type ToolId,
} from './models'
import { LOUDNESS_TARGETS_LUFS } from './presets'

export interface Tool {
  title: string
  shortTitle: string
  description: string
  progressTitle: string
  /** A Material Community icon name. */
  icon: string
  /** The icon's hue in degrees. */
  hue: number
  acceptedKind: MediaKind
  minFileCount: number
  maxFileCount: number
  /** True when all sources become one output. */
  combinesSources: boolean
  /** True when the options screen shows the audio, so that a video without any is not valid. */
  needsAudioForOptions: boolean
  /** Names every parameter that the tool uses, apart from the format and the preset. */
  initialParams: Partial<JobParams>
  /** The label of the tool's outputs, such as "Pitch −2". */
  describeSetting: (params: JobParams) => string
}

const BATCH_TOOL = {
  acceptedKind: 'audio',
  minFileCount: 1,
  maxFileCount: MAX_FILE_COUNT,
  combinesSources: false,
  needsAudioForOptions: false,
} as const

function describePitch({ semitones }: JobParams): string {
  return `Pitch ${formatSignedNumber(semitones)}`
}

function describeSpeed(params: JobParams): string {
  const speedLabel = `Speed ${formatSpeed(params.speed)}`
  return params.semitones === 0 ? speedLabel : `${speedLabel}, ${describePitch(params)}`
}

function describeVolume({ volumeMode, gainDb, targetLufs }: JobParams): string {
  if (volumeMode === 'normalize') return 'Normalize'
  if (volumeMode === 'loudness') return `Loudness ${formatSignedNumber(targetLufs)}`
  return `Volume ${formatSignedNumber(gainDb)} dB`
}

export const TOOLS = {
  convert: {
    ...BATCH_TOOL,
    title: 'Convert',
    shortTitle: 'Convert',
    description: 'Change the format',
    progressTitle: 'Converting',
    icon: 'swap-horizontal',
    hue: 190,
    initialParams: {},
    describeSetting: () => 'Convert',
  },
  extract: {
    ...BATCH_TOOL,
    title: 'Extract from Video',
    shortTitle: 'Extract',
    description: 'Keep only the sound',
    progressTitle: 'Extracting',
    icon: 'movie-open-outline',
    hue: 265,
    acceptedKind: 'video',
    initialParams: { streamCopy: false },
    describeSetting: () => 'Extract',
  },
  trim: {
    ...BATCH_TOOL,
    title: 'Trim',
    shortTitle: 'Trim',
    description: 'Keep one section',
    progressTitle: 'Trimming',
    icon: 'content-cut',
    hue: 28,
    maxFileCount: 1,
    needsAudioForOptions: true,
    initialParams: {
      keepsSourceFormat: true,
      trimStartMs: 0,
      trimEndMs: null,
      fadeInMs: 0,
      fadeOutMs: 0,
    },
    describeSetting: () => 'Trim',
  },
  merge: {
    ...BATCH_TOOL,
    title: 'Merge',
    shortTitle: 'Merge',
    description: 'Join into one track',
    progressTitle: 'Merging',
    icon: 'call-merge',
    hue: 145,
    minFileCount: 2,
    combinesSources: true,
    needsAudioForOptions: true,
    initialParams: { order: null },
    describeSetting: () => 'Merge',
  },
  compress: {
    ...BATCH_TOOL,
    title: 'Compress',
    shortTitle: 'Compress',
    description: 'Make it smaller',
    progressTitle: 'Compressing',
    icon: 'arrow-collapse-vertical',
    hue: 215,
    initialParams: { outputFormat: 'm4a', compressType: 'music', compressLevel: 'medium' },
    describeSetting: ({ compressType }) => `Compress ${capitalizeWord(compressType ?? '')}`,
  },
  speed: {
    ...BATCH_TOOL,
    title: 'Speed',
    shortTitle: 'Speed',
    description: 'Faster or slower',
    progressTitle: 'Changing speed',
    icon: 'speedometer',
    hue: 350,
    initialParams: { keepsSourceFormat: true, speed: 1, semitones: 0 },
    describeSetting: describeSpeed,
  },
  volume: {
    ...BATCH_TOOL,
    title: 'Volume',
    shortTitle: 'Volume',
    description: 'Louder or quieter',
    progressTitle: 'Adjusting volume',
    icon: 'volume-high',
    hue: 48,
    initialParams: {
      keepsSourceFormat: true,
      volumeMode: 'gain',
      gainDb: 0,
      targetLufs: LOUDNESS_TARGETS_LUFS.podcast,
    },
    describeSetting: describeVolume,
  },
  pitch: {
    ...BATCH_TOOL,
    title: 'Pitch',
    shortTitle: 'Pitch',
    description: 'Change the key',
    progressTitle: 'Shifting pitch',
    icon: 'music-accidental-sharp',
    hue: 305,
    initialParams: { keepsSourceFormat: true, semitones: 0 },
    describeSetting: describePitch,
  },
} as const satisfies Record<ToolId, Tool>

/** Parameters that convert to MP3 and change nothing else. */
export const NEUTRAL_PARAMS: JobParams = {
  outputFormat: 'mp3',
  keepsSourceFormat: false,
  preset: null,
  streamCopy: false,
  trimStartMs: 0,
  trimEndMs: null,
  fadeInMs: 0,
  fadeOutMs: 0,
  order: null,
  compressType: null,
  compressLevel: null,
  speed: 1,
  semitones: 0,
  volumeMode: null,
  gainDb: 0,
  targetLufs: LOUDNESS_TARGETS_LUFS.podcast,
}

export function createInitialParams(tool: ToolId, settings: Settings): JobParams {
  return { ...NEUTRAL_PARAMS, outputFormat: settings.defaultFormat, ...TOOLS[tool].initialParams }
}

export function isValidSource(tool: ToolId, source: SourceFile): boolean {
  return source.probeError === null && (source.hasAudioTrack || !TOOLS[tool].needsAudioForOptions)
}

export function findFittingTools(kinds: MediaKind[], fileCount: number): ToolId[] {
  const keptCount = Math.min(fileCount, MAX_FILE_COUNT)
  return TOOL_IDS.filter(id => {
    const { acceptedKind, minFileCount, maxFileCount } = TOOLS[id]
    return kinds.includes(acceptedKind) && keptCount >= minFileCount && keptCount <= maxFileCount
  })
}
