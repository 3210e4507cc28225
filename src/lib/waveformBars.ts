// Turns peaks into the bars of Trim's waveform. The worklets also run on the UI thread.

import { clampNumber, convertTimeToX, type Viewport } from './viewport'

/** Equal buckets from `startMs` to `endMs`. A bucket that is not loaded yet is `MISSING_PEAK`. */
export interface PeakSeries {
  startMs: number
  endMs: number
  peaks: number[]
}

export interface BucketRange {
  startMs: number
  endMs: number
  bucketCount: number
}

export interface Bar {
  timeMs: number
  x: number
  /** From 0 to 1, or `MISSING_PEAK`. */
  level: number
}

export const MISSING_PEAK = -1
/** In points. */
export const EDITOR_BAR_PITCH = 4.6

const MAX_OVERVIEW_BUCKET_COUNT = 8192
const MIN_BUCKET_MS = 2
/** A bar covers at least this many buckets, so that its position is accurate. */
const MIN_BUCKETS_PER_BAR = 2
/** Bar durations are quantized, so that bars keep their shape through most frames of a pinch. */
const BAR_SIZES_PER_OCTAVE = 4
/** Keeps the noise of a near-silent file from being scaled to the full height. */
export const MIN_FULL_SCALE = 0.05
/** The share of its buckets' mean in a bar of at least `MAX_MEAN_WEIGHT_MS`. */
const MAX_MEAN_WEIGHT = 0.75
const MAX_MEAN_WEIGHT_MS = 3000
/** About the number of bars that show a whole file on a phone. */
const SECTION_COUNT = 64

export function createEmptySeries({ startMs, endMs, bucketCount }: BucketRange): PeakSeries {
  return { startMs, endMs, peaks: new Array<number>(bucketCount).fill(MISSING_PEAK) }
}

export function insertPeaks(series: PeakSeries, firstIndex: number, peaks: number[]): PeakSeries {
  return { ...series, peaks: series.peaks.map((peak, index) => peaks[index - firstIndex] ?? peak) }
}

/** The amplitude that fills the height: the highest peak read so far. */
export function getFullScale(seriesList: PeakSeries[]): number {
  return seriesList
    .flatMap(series => series.peaks)
    .reduce((highest, peak) => Math.max(highest, peak), MIN_FULL_SCALE)
}

/** The mean peak of the loudest section that has been read. */
export function getHighestMean({ peaks }: PeakSeries): number {
  const sectionLength = Math.ceil(peaks.length / SECTION_COUNT)
  let highestMean = MIN_FULL_SCALE
  for (let index = 0; index < peaks.length; index += sectionLength) {
    const section = peaks.slice(index, index + sectionLength)
    const sum = section.reduce((total, peak) => total + Math.max(0, peak), 0)
    highestMean = Math.max(highestMean, sum / sectionLength)
  }
  return highestMean
}

/**
 * Moves from a range's maximum toward its mean as the range grows. Nearly every second of a
 * mastered song reaches the same peak, so maxima alone would hide its verses and choruses.
 */
function blendTowardMean(maximum: number, mean: number, durationMs: number): number {
  'worklet'
  const meanWeight = MAX_MEAN_WEIGHT * Math.min(1, durationMs / MAX_MEAN_WEIGHT_MS)
  return maximum + (mean - maximum) * meanWeight
}

export function getOverviewRange(durationMs: number): BucketRange {
  'worklet'
  const bucketCount = Math.min(Math.ceil(durationMs / MIN_BUCKET_MS), MAX_OVERVIEW_BUCKET_COUNT)
  return { startMs: 0, endMs: durationMs, bucketCount }
}

/**
 * The range to read for the editor's bars, or null if the overview is fine enough. It
 * extends beyond the viewport and is aligned to pages, so that small movements do not change it.
 */
export function getDetailRange(viewport: Viewport, durationMs: number): BucketRange | null {
  'worklet'
  const pageMs = 2 ** Math.ceil(Math.log2(viewport.spanMs))
  const requiredBucketMs = (pageMs / 2 / viewport.width) * (EDITOR_BAR_PITCH / MIN_BUCKETS_PER_BAR)
  const bucketMs = Math.max(requiredBucketMs, MIN_BUCKET_MS)
  if (bucketMs >= durationMs / getOverviewRange(durationMs).bucketCount) return null
  const pageIndex = Math.floor((viewport.startMs + viewport.spanMs / 2) / pageMs)
  const startMs = Math.max(0, (pageIndex - 1) * pageMs)
  const endMs = Math.min(durationMs, (pageIndex + 2) * pageMs)
  return { startMs, endMs, bucketCount: Math.ceil((endMs - startMs) / bucketMs) }
}

/** The amplitude to draw for a range, or `MISSING_PEAK` if a bucket is absent or not loaded. */
export function measureAmplitude(series: PeakSeries, startMs: number, endMs: number): number {
  'worklet'
  if (startMs < series.startMs || endMs > series.endMs) return MISSING_PEAK
  const { peaks } = series
  const bucketsPerMs = peaks.length / (series.endMs - series.startMs)
  const firstIndex = Math.floor((startMs - series.startMs) * bucketsPerMs)
  const endIndex = Math.min(Math.ceil((endMs - series.startMs) * bucketsPerMs), peaks.length)
  let highestPeak = 0
  let peakSum = 0
  for (let index = firstIndex; index < endIndex; index++) {
    const peak = peaks[index] ?? MISSING_PEAK
    if (peak === MISSING_PEAK) return MISSING_PEAK
    highestPeak = Math.max(highestPeak, peak)
    peakSum += peak
  }
  const meanPeak = peakSum / Math.max(1, endIndex - firstIndex)
  return blendTowardMean(highestPeak, meanPeak, endMs - startMs)
}

export interface BarLayout {
  /** The smallest distance between bars, in points. */
  pitch: number
  /** Bars are also listed this far, in points, beyond each side of the viewport. */
  margin: number
}

export interface Waveform {
  overview: PeakSeries
  /** Finer series. The first that covers a bar is used. */
  details: PeakSeries[]
  fullScale: number
  highestMean: number
}

/** Bars lie on a grid of times, so that they move with the audio when the viewport scrolls. */
export function listBars(waveform: Waveform, viewport: Viewport, layout: BarLayout): Bar[] {
  'worklet'
  const durationMs = waveform.overview.endMs
  const msPerPoint = viewport.spanMs / viewport.width
  const sizeIndex = Math.ceil(Math.log2(msPerPoint * layout.pitch) * BAR_SIZES_PER_OCTAVE)
  const barMs = 2 ** (sizeIndex / BAR_SIZES_PER_OCTAVE)
  const marginMs = layout.margin * msPerPoint
  const firstIndex = Math.max(0, Math.floor((viewport.startMs - marginMs) / barMs))
  const lastMs = Math.min(durationMs, viewport.startMs + viewport.spanMs + marginMs)
  const allSeries = waveform.details.concat(waveform.overview)
  const barScale = blendTowardMean(waveform.fullScale, waveform.highestMean, barMs)

  const bars: Bar[] = []
  for (let index = firstIndex; (index + 0.5) * barMs < lastMs; index++) {
    const endMs = Math.min((index + 1) * barMs, durationMs)
    let peak = MISSING_PEAK
    for (const series of allSeries) {
      if (peak === MISSING_PEAK) peak = measureAmplitude(series, index * barMs, endMs)
    }
    const timeMs = (index + 0.5) * barMs
    const level = peak === MISSING_PEAK ? peak : clampNumber(peak / barScale, 0, 1)
    bars.push({ timeMs, x: convertTimeToX(viewport, timeMs), level })
  }
  return bars
}

/** An SVG path of vertical lines around y = 0. With round caps, silence is a row of dots. */
export function buildBarsPath(bars: Bar[], maxHalfHeight: number): string {
  'worklet'
  let path = 'M0 0'
  for (const { x, level } of bars) {
    const halfHeight = Math.max(0.1, level * maxHalfHeight).toFixed(1)
    path += `M${x.toFixed(1)} -${halfHeight}V${halfHeight}`
  }
  return path
}
