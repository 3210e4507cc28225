import type { LossyFormat } from './formats'
import type { CompressLevel, CompressType, Preset } from './models'

const AAC_BITRATES_KBPS = { low: 64, medium: 128, high: 192, max: 256 }

/** OGG is encoded by `VORBIS_QUALITIES`; its values here are the nominal stereo bitrates. */
export const PRESET_BITRATES_KBPS: Record<LossyFormat, Record<Preset, number>> = {
  mp3: { low: 96, medium: 128, high: 192, max: 320 },
  m4a: AAC_BITRATES_KBPS,
  aac: AAC_BITRATES_KBPS,
  ogg: { low: 96, medium: 128, high: 192, max: 320 },
}

export const VORBIS_QUALITIES: Record<Preset, number> = { low: 2, medium: 4, high: 6, max: 9 }

export const FLAC_COMPRESSION_LEVEL = 5

interface CompressPreset {
  sampleRateHz: number
  channelCount: number
  bitratesKbps: Record<CompressLevel, number>
}

export const COMPRESS_PRESETS: Record<CompressType, CompressPreset> = {
  speech: {
    sampleRateHz: 22_050,
    channelCount: 1,
    bitratesKbps: { low: 32, medium: 48, high: 64 },
  },
  music: {
    sampleRateHz: 44_100,
    channelCount: 2,
    bitratesKbps: { low: 64, medium: 96, high: 128 },
  },
}

export const SPEED_PRESETS = [0.5, 0.75, 1, 1.25, 1.5, 2]

export const NORMALIZE_TARGET_DBFS = -0.1
export const SILENCE_THRESHOLD_DBFS = -90

export const LOUDNESS_TARGETS_LUFS = { podcast: -16, music: -14, broadcast: -23 }
export const MAX_TRUE_PEAK_DBTP = -1
