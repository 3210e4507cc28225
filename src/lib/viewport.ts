// The visible range of Trim's timeline. These functions also run on the UI thread.

/** `width` is in points, and x = 0 is at `startMs`. */
export interface Viewport {
  startMs: number
  spanMs: number
  width: number
}

/** At this span one 10 ms snap step is about 10 points wide. */
export const MIN_SPAN_MS = 300
/** A drag this close to an edge, in points, scrolls the viewport. */
const EDGE_SCROLL_ZONE = 24
const MAX_EDGE_SCROLL_SPANS_PER_SECOND = 1.2
/** In points. A deep zoom would otherwise draw shapes that are millions of points wide. */
const MAX_OVERFLOW = 100

export function clampNumber(value: number, min: number, max: number): number {
  'worklet'
  return Math.max(min, Math.min(max, value))
}

export function convertTimeToX(viewport: Viewport, timeMs: number): number {
  'worklet'
  return ((timeMs - viewport.startMs) / viewport.spanMs) * viewport.width
}

export function convertXToTime(viewport: Viewport, x: number): number {
  'worklet'
  return viewport.startMs + (x / viewport.width) * viewport.spanMs
}

/** The viewport nearest to `spanMs` that shows `anchor.timeMs` at `anchor.x`, inside the file. */
export function anchorViewport(
  { spanMs, width }: Omit<Viewport, 'startMs'>,
  anchor: { timeMs: number; x: number },
  durationMs: number,
): Viewport {
  'worklet'
  const clampedSpanMs = Math.min(Math.max(spanMs, MIN_SPAN_MS), durationMs)
  const startMs = anchor.timeMs - (anchor.x / width) * clampedSpanMs
  return {
    startMs: clampNumber(startMs, 0, durationMs - clampedSpanMs),
    spanMs: clampedSpanMs,
    width,
  }
}

export function centerViewport(
  viewport: Omit<Viewport, 'startMs'>,
  centerMs: number,
  durationMs: number,
): Viewport {
  'worklet'
  return anchorViewport(viewport, { timeMs: centerMs, x: viewport.width / 2 }, durationMs)
}

export function isTimeVisible(viewport: Viewport, timeMs: number): boolean {
  'worklet'
  return timeMs >= viewport.startMs && timeMs <= viewport.startMs + viewport.spanMs
}

/** The viewport after a drag has rested at `x` for `elapsedMs`. Speed grows toward the edge. */
export function scrollViewportAtEdge(
  viewport: Viewport,
  x: number,
  elapsedMs: number,
  durationMs: number,
): Viewport {
  'worklet'
  const overshoot = x - clampNumber(x, EDGE_SCROLL_ZONE, viewport.width - EDGE_SCROLL_ZONE)
  const strength = clampNumber(overshoot / (2 * EDGE_SCROLL_ZONE), -1, 1)
  const spansPerSecond = strength * Math.abs(strength) * MAX_EDGE_SCROLL_SPANS_PER_SECOND
  const timeMs = viewport.startMs + (spansPerSecond * viewport.spanMs * elapsedMs) / 1000
  return anchorViewport(viewport, { timeMs, x: 0 }, durationMs)
}

/** Like `convertTimeToX`, but at most `MAX_OVERFLOW` outside the viewport. */
export function convertTimeToDrawnX(viewport: Viewport, timeMs: number): number {
  'worklet'
  return clampNumber(convertTimeToX(viewport, timeMs), -MAX_OVERFLOW, viewport.width + MAX_OVERFLOW)
}
