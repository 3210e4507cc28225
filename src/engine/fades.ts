import type { JobParams, TimeRange } from '@app/lib/models'
import { countFrames, formatNumber } from './filters'

export interface FadeStage {
  decodeStartMs: number
  filters: string[]
}

/**
 * Applies the fades of `selection` to `range`, which lies inside it. `afade` cannot start midway,
 * so a range that begins in a fade is decoded from the fade's start and then cut.
 */
export function createFadeStage(
  { fadeInMs, fadeOutMs }: JobParams,
  selection: TimeRange,
  range: TimeRange,
  sampleRateHz: number,
): FadeStage {
  const fadeInEndMs = Math.min(selection.startMs + fadeInMs, selection.endMs)
  const fadeOutStartMs = Math.max(selection.endMs - fadeOutMs, selection.startMs)
  const firstNeededMs = Math.min(range.startMs, fadeOutStartMs)
  const hasFadeIn = firstNeededMs < fadeInEndMs
  const decodeStartMs = hasFadeIn ? selection.startMs : firstNeededMs
  const formatFrameCount = (startMs: number, endMs: number): string =>
    formatNumber(countFrames(endMs, sampleRateHz) - countFrames(startMs, sampleRateHz))

  const filters: string[] = []
  if (hasFadeIn) filters.push(`afade=t=in:ns=${formatFrameCount(decodeStartMs, fadeInEndMs)}`)
  if (fadeOutStartMs < range.endMs) {
    const firstFrame = formatFrameCount(decodeStartMs, fadeOutStartMs)
    const frameCount = formatFrameCount(fadeOutStartMs, selection.endMs)
    filters.push(`afade=t=out:ss=${firstFrame}:ns=${frameCount}`)
  }
  if (decodeStartMs < range.startMs) {
    filters.push(`atrim=start_sample=${formatFrameCount(decodeStartMs, range.startMs)}`)
  }
  return { decodeStartMs, filters }
}
