import { formatDuration } from './timecodes'
import type { Viewport } from './viewport'

/** The ticks from `firstIndex * stepMs`. They cover the viewport and a margin on each side. */
export interface TickRange {
  stepMs: number
  firstIndex: number
  tickCount: number
}

const STEPS_MS = [
  100, 200, 500, 1000, 2000, 5000, 10_000, 15_000, 30_000, 60_000, 120_000, 300_000, 600_000,
  900_000, 1_800_000, 3_600_000, 7_200_000, 14_400_000,
]
const MAX_STEP_MS = 43_200_000
/** In points. It fits "1:00:00.5" at the ruler's largest font size. */
const MIN_TICK_SPACING = 58
/** The range moves by this many ticks at a time, so that scrolling rarely changes it. */
const PAGE_TICK_COUNT = 4

export function getTickRange({ startMs, spanMs, width }: Viewport): TickRange {
  'worklet'
  const maxVisibleCount = width / MIN_TICK_SPACING
  const stepMs = STEPS_MS.find(step => step * maxVisibleCount >= spanMs) ?? MAX_STEP_MS
  const pageIndex = Math.floor(startMs / stepMs / PAGE_TICK_COUNT)
  return {
    stepMs,
    firstIndex: Math.max(0, pageIndex - 1) * PAGE_TICK_COUNT,
    tickCount: Math.ceil(maxVisibleCount) + 3 * PAGE_TICK_COUNT,
  }
}

export function listTickTimes(range: TickRange, durationMs: number): number[] {
  return Array.from(
    { length: range.tickCount },
    (_, index) => (range.firstIndex + index) * range.stepMs,
  ).filter(timeMs => timeMs <= durationMs)
}

/** "1:05", with tenths ("1:05.2") when `stepMs` is below one second. */
export function formatTickLabel(timeMs: number, stepMs: number): string {
  const fractionMs = timeMs % 1000
  const label = formatDuration(timeMs - fractionMs)
  return stepMs < 1000 ? `${label}.${fractionMs / 100}` : label
}
