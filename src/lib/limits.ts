const HOUR_MS = 3_600_000

export const MAX_FILE_COUNT = 50
export const MAX_SOURCE_DURATION_MS = 24 * HOUR_MS
export const MAX_SOURCE_CHANNEL_COUNT = 8
export const MAX_SOURCE_SAMPLE_RATE_HZ = 384_000
export const MAX_MERGE_DURATION_MS = 10 * HOUR_MS
/** AIFF's chunk sizes are signed 32-bit integers. */
export const MAX_AIFF_BYTES = 2 ** 31 - 1
export const MIN_TRIM_DURATION_MS = 100
export const TRIM_SNAP_MS = 10

export interface ValueRange {
  min: number
  max: number
  step: number
}

export const SPEED_RANGE: ValueRange = { min: 0.25, max: 3, step: 0.05 }
export const GAIN_DB_RANGE: ValueRange = { min: -30, max: 30, step: 0.5 }
export const SEMITONES_RANGE: ValueRange = { min: -12, max: 12, step: 1 }
export const FADE_MS_RANGE: ValueRange = { min: 0, max: 10_000, step: 100 }

export function clampToRange(value: number, range: ValueRange): number {
  return Math.min(range.max, Math.max(range.min, value))
}
