// The drawing of Trim's selection, centered on y = 0. These functions also run on the UI thread.

import type { JobParams } from './models'
import type { Selection } from './trimSelection'
import { convertTimeToDrawnX, convertXToTime, type Viewport } from './viewport'
import { MISSING_PEAK, type Bar } from './waveformBars'

export type Fades = Pick<JobParams, 'fadeInMs' | 'fadeOutMs'>

/** Overlapping fades multiply, which bends their line, so it is drawn in segments. */
const FADE_SEGMENT_COUNT = 12
const WINDOW_RADIUS = 4

/** The gain that the engine applies at `timeMs`: linear fades, no longer than the selection. */
export function getFadeGain({ startMs, endMs }: Selection, fades: Fades, timeMs: number): number {
  'worklet'
  const fadeInMs = Math.min(fades.fadeInMs, endMs - startMs)
  const fadeOutMs = Math.min(fades.fadeOutMs, endMs - startMs)
  const inGain = fadeInMs > 0 ? Math.min(1, (timeMs - startMs) / fadeInMs) : 1
  const outGain = fadeOutMs > 0 ? Math.min(1, (endMs - timeMs) / fadeOutMs) : 1
  return Math.max(0, inGain * outGain)
}

/** The loaded bars inside the selection, at their faded levels. */
export function selectBars(bars: Bar[], selection: Selection, fades: Fades): Bar[] {
  'worklet'
  return bars
    .filter(({ timeMs }) => timeMs >= selection.startMs && timeMs <= selection.endMs)
    .filter(({ level }) => level !== MISSING_PEAK)
    .map(({ timeMs, x, level }) => ({
      timeMs,
      x,
      level: level * getFadeGain(selection, fades, timeMs),
    }))
}

export function buildFramePath(
  selection: Selection,
  viewport: Viewport,
  halfHeight: number,
): string {
  'worklet'
  const left = convertTimeToDrawnX(viewport, selection.startMs).toFixed(1)
  const right = convertTimeToDrawnX(viewport, selection.endMs).toFixed(1)
  return `M${left} ${-halfHeight}H${right}V${halfHeight}H${left}Z`
}

/** The envelope of each fade, above and below the center line. */
export function buildFadePath(
  selection: Selection,
  fades: Fades,
  viewport: Viewport,
  halfHeight: number,
): string {
  'worklet'
  const { startMs, endMs } = selection
  const fadeRanges = [
    { fromMs: startMs, toMs: Math.min(startMs + fades.fadeInMs, endMs) },
    { fromMs: Math.max(endMs - fades.fadeOutMs, startMs), toMs: endMs },
  ]
  let path = 'M0 0'
  for (const { fromMs, toMs } of fadeRanges) {
    const left = convertTimeToDrawnX(viewport, fromMs)
    const right = convertTimeToDrawnX(viewport, toMs)
    if (right <= left) continue
    for (const side of [-1, 1]) {
      for (let index = 0; index <= FADE_SEGMENT_COUNT; index++) {
        const x = left + ((right - left) * index) / FADE_SEGMENT_COUNT
        const y = side * halfHeight * getFadeGain(selection, fades, convertXToTime(viewport, x))
        path += `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`
      }
    }
  }
  return path
}

/** A rounded frame around the part of `strip` that `viewport` shows. */
export function buildWindowPath(viewport: Viewport, strip: Viewport, halfHeight: number): string {
  'worklet'
  const left = convertTimeToDrawnX(strip, viewport.startMs).toFixed(1)
  const right = convertTimeToDrawnX(strip, viewport.startMs + viewport.spanMs).toFixed(1)
  const radius = WINDOW_RADIUS
  const corner = `a${radius} ${radius} 0 0 1`
  const sideY = halfHeight - radius
  return (
    `M${left} ${-halfHeight}H${right}${corner} ${radius} ${radius}V${sideY}` +
    `${corner} ${-radius} ${radius}H${left}${corner} ${-radius} ${-radius}V${-sideY}` +
    `${corner} ${radius} ${-radius}Z`
  )
}
