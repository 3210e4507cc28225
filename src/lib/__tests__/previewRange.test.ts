import { getPreviewPositions, getPreviewRange } from '../previewRange'

test.each([
  [0, 60_000, 1, { startMs: 0, endMs: 15_000 }],
  [10_000, 60_000, 2, { startMs: 10_000, endMs: 40_000 }],
  [10_000, 60_000, 0.25, { startMs: 10_000, endMs: 13_750 }],
  [55_000, 60_000, 1, { startMs: 45_000, endMs: 60_000 }],
  [0, 4000, 1, { startMs: 0, endMs: 4000 }],
])('from %i in %i ms at speed %d, the preview is %j', (positionMs, durationMs, speed, range) => {
  expect(getPreviewRange(positionMs, durationMs, speed)).toEqual(range)
})

test.each([
  [10_000, { min: 0, max: 0, step: 1000 }],
  [60_500, { min: 0, max: 46_000, step: 1000 }],
  [10_800_000, { min: 0, max: 10_800_000, step: 54_000 }],
])('a file of %i ms offers the positions %j', (durationMs, expectedPositions) => {
  expect(getPreviewPositions(durationMs, 1)).toEqual(expectedPositions)
})
