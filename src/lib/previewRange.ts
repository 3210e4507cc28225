import type { ValueRange } from './limits'
import type { TimeRange } from './models'

export const PREVIEW_DURATION_MS = 15_000
const MAX_POSITION_COUNT = 200

/** The start positions to offer, in whole seconds. `max` is 0 when the preview covers the file. */
export function getPreviewPositions(durationMs: number, speed: number): ValueRange {
  const step = Math.ceil(durationMs / MAX_POSITION_COUNT / 1000) * 1000 || 1000
  const lastStartMs = Math.max(0, durationMs - PREVIEW_DURATION_MS * speed)
  return { min: 0, max: Math.ceil(lastStartMs / step) * step, step }
}

/** The source range that lasts `PREVIEW_DURATION_MS` at `speed`, moved back to fit the file. */
export function getPreviewRange(positionMs: number, durationMs: number, speed: number): TimeRange {
  const spanMs = Math.round(PREVIEW_DURATION_MS * speed)
  const endMs = Math.min(positionMs + spanMs, durationMs)
  return { startMs: Math.max(0, endMs - spanMs), endMs }
}
