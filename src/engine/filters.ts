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

export function convertDbToAmplitude(db: number): number {
  return 10 ** (db / 20)
}

export function convertAmplitudeToDb(amplitude: number): number {
  return 20 * Math.log10(amplitude)
}

export function createGainFilters(gainDb: number): string[] {
  return gainDb === 0 ? [] : [`volume=${formatNumber(convertDbToAmplitude(gainDb))}`]
}

/** Without `level=0` the limiter raises its output to 0 dBFS; without `latency=1` it delays it. */
export function createLimiterFilter(ceilingDbfs: number): string {
  return `alimiter=limit=${formatNumber(convertDbToAmplitude(ceilingDbfs))}:level=0:latency=1`
}

export const DITHER_FILTER = 'aresample=osf=s16p:dither_method=triangular'
