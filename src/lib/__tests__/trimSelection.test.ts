import {
  findEdgeAt,
  getAdjustStepMs,
  getReplayRange,
  getSeekRange,
  moveEdge,
  snapTime,
  zoomTowardSelection,
} from '../trimSelection'

const DURATION_MS = 60_004
const SELECTION = { startMs: 10_000, endMs: 20_000 }
const VIEWPORT = { startMs: 0, spanMs: 60_000, width: 600 }

test.each([
  ['startMs', 12_000, 12_000],
  ['startMs', -5, 0],
  ['startMs', 25_000, 20_000],
  ['endMs', 10_050, 10_050],
  ['endMs', 5000, 10_000],
  ['endMs', 70_000, DURATION_MS],
])('moveEdge moves %s toward %i as far as %i', (edge, timeMs, expectedMs) => {
  expect(moveEdge(SELECTION, edge, timeMs, DURATION_MS)).toEqual({
    ...SELECTION,
    [edge]: expectedMs,
  })
})

test.each([
  [1234, 1230],
  [1236, 1240],
  [DURATION_MS - 0.001, DURATION_MS],
])('snapTime snaps %i to %i', (timeMs, expectedMs) => {
  expect(snapTime(timeMs, DURATION_MS)).toBe(expectedMs)
})

test.each([
  [70, 'startMs'],
  [115, 'startMs'],
  [150, null],
  [230, 'endMs'],
])('findEdgeAt x = %i is %s', (x, expectedEdge) => {
  expect(findEdgeAt(SELECTION, VIEWPORT, x)).toBe(expectedEdge)
})

test('both handles of an empty selection can be reached', () => {
  const selection = { startMs: 10_000, endMs: 10_000 }
  expect([95, 105].map(x => findEdgeAt(selection, VIEWPORT, x))).toEqual(['startMs', 'endMs'])
})

test('zoomTowardSelection fits a selection that is small on screen', () => {
  const viewport = zoomTowardSelection(VIEWPORT, SELECTION, 'startMs', DURATION_MS)
  expect(viewport).toMatchObject({ startMs: 8750, spanMs: 12_500 })
})

test('zoomTowardSelection centers the edge of a selection that fills the screen', () => {
  const fitted = { startMs: 8750, spanMs: 12_500, width: 600 }
  const viewport = zoomTowardSelection(fitted, SELECTION, 'endMs', DURATION_MS)
  expect(viewport).toMatchObject({ startMs: 16_875, spanMs: 6250 })
})

test.each([
  ['startMs', 0, 10_000],
  ['endMs', 0, 18_000],
  ['endMs', 5000, 15_000],
  ['endMs', 12_000, 10_000],
])('after moving %s, with a fade-out of %i, the replay starts at %i', (edge, fadeMs, startMs) => {
  expect(getReplayRange(SELECTION, edge, fadeMs)).toEqual({ startMs, endMs: 20_000 })
})

test.each([
  [4000, { startMs: 4000, endMs: 10_000 }],
  [15_000, { startMs: 15_000, endMs: 20_000 }],
  [20_000, { startMs: 20_000, endMs: DURATION_MS }],
  [DURATION_MS, null],
])('a tap at %i plays %j', (timeMs, expectedRange) => {
  expect(getSeekRange(SELECTION, timeMs, DURATION_MS)).toEqual(expectedRange)
})

test.each([
  [300, 100],
  [60_000, 600],
])('a screen reader step in a span of %i is %i', (spanMs, expectedMs) => {
  expect(getAdjustStepMs(spanMs)).toBe(expectedMs)
})
