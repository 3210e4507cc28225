import type { TimeRange } from '@app/lib/models'
import { createSignal } from '@test/audio'
import { readFileSync, writeFileSync } from 'node:fs'
import { setUpRealEngine } from './setUpRealEngine'

const { engine, getPath, probe, writeSource } = setUpRealEngine()

const DURATION_MS = 100_000
const BURST_TIMES_MS = [5010, 20_010, 61_230, 99_980]

beforeAll(() => {
  const format = { durationMs: DURATION_MS, sampleRateHz: 8000, channelCount: 1 }
  // Each burst lasts 4 ms, in the middle of a 10 ms bucket.
  const bursts = createSignal(format, time =>
    BURST_TIMES_MS.some(burstMs => Math.abs(time * 1000 - burstMs - 5) < 2) ? 1 : 0,
  )
  writeSource('bursts.wav', bursts)
  writeSource('bursts.mp3', bursts, ['-q:a', '2'])
})

async function readPeaks(path: string, range: TimeRange, bucketCount: number) {
  const peaks = new Array<number>(bucketCount).fill(NaN)
  await engine.readWaveform(
    { source: await probe(path), ...range, bucketCount },
    part => peaks.splice(part.firstBucketIndex, part.peaks.length, ...part.peaks),
    new AbortController().signal,
  )
  expect(peaks.filter(peak => peak >= 0)).toHaveLength(bucketCount)
  return peaks
}

function findLoudIndexes(peaks: number[]) {
  return peaks.flatMap((peak, index) => (peak > 0.25 ? [index] : []))
}

describe.each(['bursts.wav', 'bursts.mp3'])('the waveform of %s', name => {
  it('has each burst in its bucket', async () => {
    const peaks = await readPeaks(getPath(name), { startMs: 0, endMs: DURATION_MS }, 1000)
    expect(findLoudIndexes(peaks)).toEqual([50, 200, 612, 999])
  })

  it('resolves 10 ms when zoomed', async () => {
    const peaks = await readPeaks(getPath(name), { startMs: 61_000, endMs: 62_000 }, 100)
    expect(findLoudIndexes(peaks)).toEqual([23])
  })

  it('is flat where a truncated copy has no audio', async () => {
    const bytes = readFileSync(getPath(name))
    const halfPath = getPath(`half-${name}`)
    writeFileSync(halfPath, bytes.subarray(0, bytes.length / 2))
    const peaks = await readPeaks(halfPath, { startMs: 0, endMs: DURATION_MS }, 1000)
    expect(findLoudIndexes(peaks)).toEqual([50, 200])
  })
})

it('a bucket holds the peak amplitude', async () => {
  const [peak] = await readPeaks(getPath('bursts.wav'), { startMs: 0, endMs: 10_000 }, 1)
  expect(peak).toBeCloseTo(0.501, 3)
})
