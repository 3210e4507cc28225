// Builders of libavfilter descriptions. Every variable part is a finite number.

/** Formats a filter argument without an exponent. */
export function formatNumber(value: number): string {
  if (!Number.isFinite(value)) throw new RangeError(`filter argument (${value}) is not finite`)
  return value.toFixed(9).replace(/\.?0+$/, '')
}

export function joinFilters(filters: string[]): string {
  return filters.length === 0 ? 'anull' : filters.join(',')
}

export function countFrames(durationMs: number, sampleRateHz: number): number {
  return Math.round((durationMs * sampleRateHz) / 1000)
}

function convertDbToAmplitude(db: number): number {
  return 10 ** (db / 20)
}

export function convertAmplitudeToDb(amplitude: number): number {
  return 20 * Math.log10(amplitude)
}

export function createResampleFilter(sampleRateHz: number): string {
  return `aresample=${formatNumber(sampleRateHz)}`
}

export function createGainFilters(gainDb: number): string[] {
  return gainDb === 0 ? [] : [`volume=${formatNumber(convertDbToAmplitude(gainDb))}`]
}

/**
 * Without `level=0` the limiter raises its output to 0 dBFS; without `latency=1` it delays it. With
 * its default release of 50 ms it turns down whole syllables, and speech cannot reach -14 LUFS.
 */
export function createLimiterFilter(ceilingDbfs: number): string {
  const limit = formatNumber(convertDbToAmplitude(ceilingDbfs))
  return `alimiter=limit=${limit}:attack=3:release=15:level=0:latency=1`
}

/** Below this rate, the peaks between the samples of ordinary audio can be decibels higher. */
const MIN_LIMITER_RATE_HZ = 44_100
const LIMITER_OVERSAMPLING_FACTOR = 4

export function createTruePeakLimiterFilters(ceilingDbfs: number, sampleRateHz: number): string[] {
  const limiter = createLimiterFilter(ceilingDbfs)
  if (sampleRateHz >= MIN_LIMITER_RATE_HZ) return [limiter]
  const oversampler = createResampleFilter(sampleRateHz * LIMITER_OVERSAMPLING_FACTOR)
  return [oversampler, limiter, createResampleFilter(sampleRateHz)]
}
