import { AppError } from '@app/lib/errors'
import type { TimeRange } from '@app/lib/models'
import { SILENCE_THRESHOLD_DBFS } from '@app/lib/presets'
import type { ProgressListener } from './AudioEngine'
import { createDecodeInput, type AudioSource } from './audioSource'
import { mapConcurrently, MAX_CONCURRENT_OPERATIONS } from './concurrency'
import { convertAmplitudeToDb, joinFilters } from './filters'
import { sumHistograms } from './loudnessHistogram'
import type { Operations } from './operations'

/** The last two fields are -Infinity and empty unless the request measures loudness. */
export interface Levels {
  peakDbfs: number
  truePeakDbtp: number
  loudnessHistogram: number[]
}

/** A `subset` is a few evenly spaced seconds of a long source, or all of a short one. */
export type Extent = 'whole' | 'subset'

export interface LevelRequest {
  source: AudioSource
  /** Applied before the measurement. */
  filters: string[]
  measuresLoudness: boolean
  ranges: TimeRange[]
}

/** A boundary loses the three loudness blocks that span it, which is negligible at this length. */
const MIN_RANGE_DURATION_MS = 30_000
const SUBSET_RANGE_DURATION_MS = 6000
/** A source that is shorter than one loudness block has no loudness until it is padded. */
const BLOCK_PADDING_FILTER = 'apad=whole_dur=0.4'

function splitDuration(durationMs: number): TimeRange[] {
  const fittingCount = Math.floor(durationMs / MIN_RANGE_DURATION_MS)
  const count = Math.max(1, Math.min(fittingCount, MAX_CONCURRENT_OPERATIONS))
  return Array.from({ length: count }, (_, index) => ({
    startMs: durationMs * (index / count),
    endMs: durationMs * ((index + 1) / count),
  }))
}

/** Returns ranges that can be measured concurrently. */
export function selectRanges(source: AudioSource, extent: Extent): TimeRange[] {
  const durationMs = source.exactDurationMs
  if (extent === 'whole' || durationMs <= MIN_RANGE_DURATION_MS) return splitDuration(durationMs)
  return Array.from({ length: MAX_CONCURRENT_OPERATIONS }, (_, index) => {
    const centerMs = (durationMs * (index + 0.5)) / MAX_CONCURRENT_OPERATIONS
    const startMs = centerMs - SUBSET_RANGE_DURATION_MS / 2
    return { startMs, endMs: startMs + SUBSET_RANGE_DURATION_MS }
  })
}

export async function measureLevels(
  operations: Operations,
  { source, filters, measuresLoudness, ranges }: LevelRequest,
  onProgress: ProgressListener,
): Promise<Levels> {
  const filterDescription = joinFilters(
    measuresLoudness ? [...filters, BLOCK_PADDING_FILTER] : filters,
  )
  const progresses = ranges.map(() => 0)
  const results = await mapConcurrently(ranges, (range, index) => {
    const input = createDecodeInput(source, range, filterDescription)
    const expectedDurationMs = range.endMs - range.startMs
    const request = { input, expectedDurationMs, bucketCount: 0, measuresLoudness }
    return operations.analyze(request, progress => {
      progresses[index] = progress
      onProgress(progresses.reduce((sum, value) => sum + value) / ranges.length)
    })
  })
  const truePeaks = results.map(result => result.truePeakAmplitude ?? 0)
  return {
    peakDbfs: convertAmplitudeToDb(Math.max(...results.map(result => result.peakAmplitude))),
    truePeakDbtp: convertAmplitudeToDb(Math.max(...truePeaks)),
    loudnessHistogram: sumHistograms(results.map(result => result.loudnessHistogram ?? [])),
  }
}

export function throwIfSilent({ peakDbfs }: Levels): void {
  if (peakDbfs >= SILENCE_THRESHOLD_DBFS) return
  throw new AppError('silent_file', `peakDbfs (${peakDbfs}) is below ${SILENCE_THRESHOLD_DBFS}`)
}
