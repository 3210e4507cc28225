import { buildFadePath, buildFramePath, getFadeGain, selectBars } from '../selectionShapes'
import { MISSING_PEAK } from '../waveformBars'

const SELECTION = { startMs: 1000, endMs: 5000 }
const VIEWPORT = { startMs: 0, spanMs: 10_000, width: 100 }
const NO_FADES = { fadeInMs: 0, fadeOutMs: 0 }

test.each([
  [0, 0, 1000, 1],
  [2000, 0, 1000, 0],
  [2000, 0, 2000, 0.5],
  [0, 2000, 4500, 0.25],
  [10_000, 0, 3000, 0.5],
  [4000, 4000, 3000, 0.25],
])('with fades of %i and %i, the gain at %i is %d', (fadeInMs, fadeOutMs, timeMs, expectedGain) => {
  expect(getFadeGain(SELECTION, { fadeInMs, fadeOutMs }, timeMs)).toBe(expectedGain)
})

test('selectBars keeps the loaded bars of the selection, at their faded levels', () => {
  const bars = [
    { timeMs: 500, level: 1 },
    { timeMs: 2000, level: 0.8 },
    { timeMs: 3000, level: MISSING_PEAK },
  ]
  const selectedBars = selectBars(bars, SELECTION, { fadeInMs: 2000, fadeOutMs: 0 })
  expect(selectedBars).toEqual([{ timeMs: 2000, level: 0.4 }])
})

test('the frame spans the selection', () => {
  expect(buildFramePath(SELECTION, VIEWPORT, 20)).toBe('M10.0 -20H50.0V20H10.0Z')
})

test('no envelope is drawn without fades', () => {
  expect(buildFadePath(SELECTION, NO_FADES, VIEWPORT, 20)).toBe('M0 0')
})

test('a fade-in rises from the center at the start to the full height at its end', () => {
  const path = buildFadePath(SELECTION, { ...NO_FADES, fadeInMs: 2000 }, VIEWPORT, 20)
  expect(path).toMatch(/M10\.0 0\.0L.*L30\.0 20\.0$/)
})
