import { formatTickLabel, getTickRange, listTickTimes } from '../rulerTicks'

const DAY_MS = 86_400_000

test.each([
  [300, 100],
  [40_000, 10_000],
  [3 * 3_600_000, 3_600_000],
  [DAY_MS, 43_200_000],
])('a span of %i on a phone has a tick every %i', (spanMs, expectedStepMs) => {
  expect(getTickRange({ startMs: 0, spanMs, width: 298 }).stepMs).toBe(expectedStepMs)
})

test.each([50_000, 79_999, 1_234_567])('the ticks extend past a viewport from %i', startMs => {
  const timesMs = listTickTimes(getTickRange({ startMs, spanMs: 50_000, width: 298 }), DAY_MS)
  expect(timesMs[0]).toBeLessThan(startMs)
  expect(timesMs.at(-1)).toBeGreaterThan(startMs + 50_000)
})

test('scrolling by one tick keeps the range', () => {
  const getRange = startMs => getTickRange({ startMs, spanMs: 40_000, width: 298 })
  expect(getRange(90_000)).toEqual(getRange(80_000))
})

test('no tick lies past the end of the file', () => {
  const range = { stepMs: 1000, firstIndex: 0, tickCount: 10 }
  expect(listTickTimes(range, 2500)).toEqual([0, 1000, 2000])
})

test.each([
  [65_000, 5000, '1:05'],
  [65_800, 200, '1:05.8'],
  [3_600_000, 100, '1:00:00.0'],
])('formatTickLabel(%i, %i) is %s', (timeMs, stepMs, expectedLabel) => {
  expect(formatTickLabel(timeMs, stepMs)).toBe(expectedLabel)
})
