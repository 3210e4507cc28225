import {
  buildBarsPath,
  createEmptySeries,
  getDetailRange,
  getFullScale,
  getHighestMean,
  insertPeaks,
  listBars,
  measureAmplitude,
  MISSING_PEAK,
} from '../waveformBars'

const THREE_HOURS_MS = 3 * 3_600_000
const SERIES = { startMs: 0, endMs: 4096, peaks: [0.1, 0.4, 0.2, MISSING_PEAK] }
const WAVEFORM = { overview: SERIES, details: [], fullScale: 0.4, highestMean: 0.4 }
const VIEWPORT = { startMs: 0, spanMs: 4096, width: 40 }
const LAYOUT = { pitch: 10, margin: 0 }

const listLevels = waveform => listBars(waveform, VIEWPORT, LAYOUT).map(bar => bar.level)

test('insertPeaks fills only the buckets of its part', () => {
  const series = createEmptySeries({ startMs: 0, endMs: 100, bucketCount: 4 })
  expect(insertPeaks(series, 1, [0, 0.5]).peaks).toEqual([MISSING_PEAK, 0, 0.5, MISSING_PEAK])
})

test.each([
  [0, 1024, 0.1],
  [1000, 1100, 0.4],
  [2048, 4096, MISSING_PEAK],
  [-10, 1024, MISSING_PEAK],
])('measureAmplitude from %i to %i is %d', (startMs, endMs, expectedPeak) => {
  expect(measureAmplitude(SERIES, startMs, endMs)).toBeCloseTo(expectedPeak)
})

test('a long bar lies three quarters of the way from the maximum to the mean', () => {
  const series = { startMs: 0, endMs: 60_000, peaks: [1, 0, 0, 0] }
  expect(measureAmplitude(series, 0, 60_000)).toBe(0.4375)
})

test('a chorus fills the height, and a verse with the same peaks does not', () => {
  const verse = Array.from({ length: 64 }, (_, index) => (index % 2 === 0 ? 1 : 0))
  const chorus = Array.from({ length: 64 }, (_, index) => (index % 2 === 0 ? 1 : 0.5))
  const overview = { startMs: 0, endMs: 8192, peaks: [...verse, ...chorus] }
  const waveform = { overview, details: [], fullScale: 1, highestMean: getHighestMean(overview) }
  const bars = listBars(waveform, { startMs: 0, spanMs: 8192, width: 20 }, LAYOUT)
  expect(bars.map(bar => bar.level)).toEqual([expect.closeTo(0.77), 1])
})

test('the noise of a near-silent file is not scaled to the full height', () => {
  expect(getFullScale([{ ...SERIES, peaks: [0.0001] }])).toBe(0.05)
})

test('listBars scales each peak, and marks what is not loaded', () => {
  expect(listLevels(WAVEFORM)).toEqual([0.25, 1, 0.5, MISSING_PEAK])
})

test('listBars prefers a detail series where it covers a bar', () => {
  const details = [{ startMs: 1024, endMs: 2048, peaks: [0.2, 0.2] }]
  expect(listLevels({ ...WAVEFORM, details })).toEqual([0.25, 0.5, 0.5, MISSING_PEAK])
})

test('a bar keeps its time when the viewport scrolls', () => {
  const [firstBar] = listBars(WAVEFORM, { ...VIEWPORT, startMs: 256 }, LAYOUT)
  expect(firstBar).toMatchObject({ timeMs: 512, x: 2.5 })
})

test('buildBarsPath draws a line per bar, and a dot for a missing one', () => {
  const bars = [
    { x: 5, level: 0.5 },
    { x: 10, level: MISSING_PEAK },
  ]
  expect(buildBarsPath(bars, 40)).toBe('M0 0M5.0 -20.0V20.0M10.0 -0.1V0.1')
})

describe('getDetailRange in a file of 3 hours', () => {
  const getRange = (startMs, spanMs) =>
    getDetailRange({ startMs, spanMs, width: 298 }, THREE_HOURS_MS)

  it('is null for the whole file', () => {
    expect(getRange(0, THREE_HOURS_MS)).toBeNull()
  })

  it.each([300, 5000, 120_000])('covers a viewport of %i ms', spanMs => {
    const range = getRange(9_000_000, spanMs)
    expect(range.startMs).toBeLessThan(9_000_000)
    expect(range.endMs).toBeGreaterThan(9_000_000 + spanMs)
  })

  it('has buckets shorter than 10 ms at the deepest zoom', () => {
    const { startMs, endMs, bucketCount } = getRange(9_000_000, 300)
    expect((endMs - startMs) / bucketCount).toBeLessThan(10)
  })

  it('ends with the file', () => {
    expect(getRange(THREE_HOURS_MS - 5000, 5000).endMs).toBe(THREE_HOURS_MS)
  })
})
