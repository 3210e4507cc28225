// Trim's selection. The worklets also run on the UI thread.

import { TRIM_SNAP_MS } from './limits'
import { centerViewport, clampNumber, convertTimeToX, type Viewport } from './viewport'

export interface Selection {
  startMs: number
  endMs: number
}

export type SelectionEdge = keyof Selection

export const NUDGE_MS = 100
/** A handle is drawn outside the selection, so the two never overlap. In points. */
export const HANDLE_WIDTH = 14
/** A touch this close to a handle's center, in points, drags the handle. */
const HANDLE_REACH = 28
/** The fraction of the viewport that a selection fills after zooming to it. */
const FITTED_SELECTION_RATIO = 0.8
const END_REPLAY_MS = 2000

/** Moves one edge as far toward `timeMs` as the file and the other edge allow. */
export function moveEdge(
  { startMs, endMs }: Selection,
  edge: SelectionEdge,
  timeMs: number,
  durationMs: number,
): Selection {
  'worklet'
  return edge === 'startMs'
    ? { startMs: clampNumber(timeMs, 0, Math.min(endMs, durationMs)), endMs }
    : { startMs, endMs: clampNumber(timeMs, Math.min(startMs, durationMs), durationMs) }
}

/** The end of the file is a snap position too, although it is rarely a multiple of the step. */
export function snapTime(timeMs: number, durationMs: number): number {
  'worklet'
  return Math.round(timeMs) >= durationMs
    ? durationMs
    : Math.round(timeMs / TRIM_SNAP_MS) * TRIM_SNAP_MS
}

/** The edge whose handle is nearest to `x`, or null if neither is within reach. */
export function findEdgeAt(
  selection: Selection,
  viewport: Viewport,
  x: number,
): SelectionEdge | null {
  'worklet'
  const startDistance = Math.abs(convertTimeToX(viewport, selection.startMs) - HANDLE_WIDTH / 2 - x)
  const endDistance = Math.abs(convertTimeToX(viewport, selection.endMs) + HANDLE_WIDTH / 2 - x)
  if (Math.min(startDistance, endDistance) > HANDLE_REACH) return null
  return startDistance <= endDistance ? 'startMs' : 'endMs'
}

/** Fits a selection that is small on screen. Otherwise it doubles the scale around `edge`. */
export function zoomTowardSelection(
  viewport: Viewport,
  selection: Selection,
  edge: SelectionEdge,
  durationMs: number,
): Viewport {
  const { startMs, endMs } = selection
  const fittedSpanMs = (endMs - startMs) / FITTED_SELECTION_RATIO
  const halfSpanMs = viewport.spanMs / 2
  return fittedSpanMs < halfSpanMs
    ? centerViewport({ ...viewport, spanMs: fittedSpanMs }, (startMs + endMs) / 2, durationMs)
    : centerViewport({ ...viewport, spanMs: halfSpanMs }, selection[edge], durationMs)
}

/** What plays after `edge` moved: all from the start, or the last 2 s or the whole fade-out. */
export function getReplayRange(
  selection: Selection,
  edge: SelectionEdge,
  fadeOutMs: number,
): Selection {
  if (edge === 'startMs') return selection
  const { startMs, endMs } = selection
  return { startMs: Math.max(startMs, endMs - Math.max(END_REPLAY_MS, fadeOutMs)), endMs }
}

/** What a tap plays: from `timeMs` to the next handle or the file's end. Null if that is nothing. */
export function getSeekRange(
  selection: Selection,
  timeMs: number,
  durationMs: number,
): Selection | null {
  const boundariesMs = [selection.startMs, selection.endMs].filter(edgeMs => edgeMs > timeMs)
  const endMs = Math.min(durationMs, ...boundariesMs)
  return endMs - timeMs >= TRIM_SNAP_MS ? { startMs: timeMs, endMs } : null
}

/** A screen reader's step: 1% of the viewport in whole nudges, so that zooming refines it. */
export function getAdjustStepMs(spanMs: number): number {
  return Math.max(1, Math.round(spanMs / 100 / NUDGE_MS)) * NUDGE_MS
}
