import { isLossyFormat } from './formats'
import type { ItemRequest, JobParams, OutputFormat, Preset, SourceFile } from './models'
import { COMPRESS_PRESETS, PRESET_BITRATES_KBPS } from './presets'

/** The audio that one item writes. The estimate and the transcode plan both derive from it. */
export interface OutputAudio {
  format: OutputFormat
  /** Null for a lossless format, for Compress and for a stream copy. */
  preset: Preset | null
  /** Null for a lossless format; nominal for OGG. */
  bitrateKbps: number | null
  sampleRateHz: number
  channelCount: number
  /** Applies to lossless formats. */
  bitDepth: 16 | 24
  isStreamCopy: boolean
  durationMs: number
}

/** A measured bitrate includes container overhead, so it lies slightly above the nominal one. */
const BITRATE_TOLERANCE = 1.03

export function canCopyStream(source: SourceFile): boolean {
  return source.track?.codec === 'aac'
}

export function sumDurationsMs(sources: SourceFile[]): number {
  return sources.reduce((total, source) => total + source.durationMs, 0)
}

function selectFormat(params: JobParams, source: SourceFile | undefined): OutputFormat {
  return (params.keepsSourceFormat ? source?.format : null) ?? params.outputFormat
}

function selectPreset(params: JobParams, source: SourceFile | undefined): Preset {
  if (params.preset !== null) return params.preset
  if (!params.keepsSourceFormat || !source?.format || !isLossyFormat(source.format)) return 'high'
  const highKbps = PRESET_BITRATES_KBPS[source.format].high
  return (source.bitrateKbps ?? 0) > highKbps * BITRATE_TOLERANCE ? 'max' : 'high'
}

/** Below 44.1 kHz, MP3 and AAC encoders silently cap the bitrate. */
function selectSampleRateHz(format: OutputFormat, sourceRateHz: number): number {
  if (format === 'ogg') return Math.min(sourceRateHz, 48_000)
  if (isLossyFormat(format)) return sourceRateHz % 11_025 === 0 ? 44_100 : 48_000
  return sourceRateHz
}

export function resolveOutputAudio({ params, sources }: ItemRequest): OutputAudio {
  const [firstSource] = sources
  const selectedMs = (params.trimEndMs ?? sumDurationsMs(sources)) - params.trimStartMs
  const sourceRateHz = Math.max(...sources.map(source => source.sampleRate))
  const sourceChannelCount = Math.max(...sources.map(source => source.channels))
  const format = selectFormat(params, firstSource)
  const isDeepSource = sources.some(source => (source.track?.bitDepth ?? 0) > 16)
  const audio: OutputAudio = {
    format,
    preset: null,
    bitrateKbps: null,
    sampleRateHz: sourceRateHz,
    channelCount: sourceChannelCount,
    bitDepth: format === 'flac' && isDeepSource ? 24 : 16,
    isStreamCopy: false,
    durationMs: Math.max(selectedMs, 0) / params.speed,
  }

  if (params.compressType !== null && params.compressLevel !== null) {
    const { sampleRateHz, channelCount, bitratesKbps } = COMPRESS_PRESETS[params.compressType]
    const bitrateKbps = bitratesKbps[params.compressLevel]
    return { ...audio, format: 'm4a', bitDepth: 16, bitrateKbps, sampleRateHz, channelCount }
  }
  if (params.streamCopy && format === 'm4a' && sources.every(canCopyStream)) {
    const bitrateKbps = firstSource?.bitrateKbps ?? PRESET_BITRATES_KBPS.m4a.max
    return { ...audio, bitrateKbps, isStreamCopy: true }
  }
  const stereoChannelCount = Math.min(sourceChannelCount, 2)
  if (isLossyFormat(format)) {
    const preset = selectPreset(params, firstSource)
    return {
      ...audio,
      preset,
      bitrateKbps: PRESET_BITRATES_KBPS[format][preset],
      sampleRateHz: selectSampleRateHz(format, sourceRateHz),
      channelCount: stereoChannelCount,
    }
  }
  return sources.length > 1 ? { ...audio, channelCount: stereoChannelCount } : audio
}
