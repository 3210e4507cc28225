import {
  anchorViewport,
  centerViewport,
  convertTimeToDrawnX,
  convertTimeToX,
  convertXToTime,
  MIN_SPAN_MS,
  scrollViewportAtEdge,
} from '../viewport'

const DURATION_MS = 60_000
const VIEWPORT = { startMs: 10_000, spanMs: 20_000, width: 400 }

test.each([
  [10_000, 0],
  [15_000, 100],
  [5000, -100],
])('the time %i is at x = %i, and back', (timeMs, x) => {
  expect([convertTimeToX(VIEWPORT, timeMs), convertXToTime(VIEWPORT, x)]).toEqual([x, timeMs])
})

test('convertTimeToDrawnX keeps a distant time near the viewport', () => {
  expect(convertTimeToDrawnX(VIEWPORT, 86_400_000)).toBe(500)
})

describe('anchorViewport', () => {
  const zoomTo = (spanMs, durationMs = DURATION_MS) =>
    anchorViewport({ spanMs, width: 400 }, { timeMs: 15_000, x: 100 }, durationMs)

  it.each([10_000, 1000, 1])('keeps the anchor under the fingers at a span of %i', spanMs => {
    expect(convertTimeToX(zoomTo(spanMs), 15_000)).toBeCloseTo(100)
  })

  it('zooms in no further than the minimum span', () => {
    expect(zoomTo(1).spanMs).toBe(MIN_SPAN_MS)
  })

  it.each([DURATION_MS, 150])('zooms out no further than a file of %i ms', durationMs => {
    expect(zoomTo(1e9, durationMs)).toMatchObject({ startMs: 0, spanMs: durationMs })
  })
})

test.each([
  [30_000, 20_000],
  [0, 0],
  [DURATION_MS, 40_000],
])('centerViewport on %i starts at %i', (centerMs, expectedStartMs) => {
  expect(centerViewport(VIEWPORT, centerMs, DURATION_MS).startMs).toBe(expectedStartMs)
})

describe('scrollViewportAtEdge', () => {
  const getScrolledMs = (x, elapsedMs = 16) =>
    scrollViewportAtEdge(VIEWPORT, x, elapsedMs, DURATION_MS).startMs - VIEWPORT.startMs

  it.each([
    [0, -1],
    [200, 0],
    [400, 1],
  ])('scrolls at x = %i in the direction %i', (x, direction) => {
    expect(Math.sign(getScrolledMs(x))).toBe(direction)
  })

  it('scrolls faster nearer to the edge', () => {
    expect(getScrolledMs(400)).toBeGreaterThan(getScrolledMs(385))
  })

  it('stops at the end of the file', () => {
    expect(getScrolledMs(450, 60_000)).toBe(30_000)
  })
})
