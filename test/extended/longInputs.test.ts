import { createAudioEngine } from '@app/engine/createAudioEngine'
import type { OutputFormat } from '@app/lib/models'
import { createHostTranscoder } from '@dev/engine/createHostTranscoder'
import { readPeakMemoryBytes } from '@dev/engine/readPeakMemoryBytes'
import { createTone, measureDominantFrequencyHz, probeFile, runFfmpeg, runItem } from '@test/audio'
import { setUpRealEngine } from '@test/engine/tools/setUpRealEngine'
import { readFileSync, rmSync, writeFileSync } from 'node:fs'

const HOUR_MS = 3_600_000
jest.setTimeout(HOUR_MS)

const { engine, directory, getPath, probe, writeSource, runAndDecode } = setUpRealEngine()

/** Repeats 30 s of MP3 frames. At 48 kHz a frame is 24 ms, so the duration is exact. */
function writeLongMp3(name: string, durationMs: number, channelCount: number): string {
  const tone = createTone({ durationMs: 31_000, sampleRateHz: 48000, channelCount })
  const options = ['-b:a', '64k', '-reservoir', '0', '-write_xing', '0', '-id3v2_version', '0']
  const bytesPerMs = 8
  const frames = readFileSync(writeSource(name, tone, options)).subarray(0, 30_000 * bytesPerMs)
  writeFileSync(getPath(name), Buffer.alloc(durationMs * bytesPerMs, frames))
  return getPath(name)
}

/** Merges ten files in an engine process of its own, whose peak memory is then this merge's. */
async function mergeHours(hourCount: number, outputFormat: OutputFormat, channelCount: number) {
  const sourcePath = writeLongMp3('part.mp3', (hourCount * HOUR_MS) / 10, channelCount)
  const transcoder = createHostTranscoder()
  const settings = { tool: 'merge', outputFormat, preset: 'low' } as const
  try {
    const sourcePaths = Array(10).fill(sourcePath)
    const result = await runItem(createAudioEngine(transcoder), settings, sourcePaths, directory)
    return { ...result, peakMemoryBytes: readPeakMemoryBytes(transcoder.processId) }
  } finally {
    await transcoder.close()
  }
}

describe.each<[OutputFormat, number]>([
  ['wav', 2],
  ['mp3', 1],
  ['m4a', 1],
])('a 10-hour merge to %s', (format, channelCount) => {
  let merge: Awaited<ReturnType<typeof mergeHours>>
  beforeAll(async () => {
    merge = await mergeHours(10, format, channelCount)
  })
  afterAll(() => rmSync(merge.outputPath))

  it('declares 10 hours', () => {
    expect(probeFile(merge.outputPath).declaredDurationMs).toBeCloseTo(10 * HOUR_MS, -3)
  })

  it('has audio in its last second', async () => {
    const range = { trimStartMs: 10 * HOUR_MS - 1000, trimEndMs: 10 * HOUR_MS }

    const end = await runAndDecode(
      { tool: 'trim', outputFormat: 'wav', ...range },
      merge.outputPath,
    )

    expect(measureDominantFrequencyHz(end)).toBeCloseTo(1000, 0)
  })

  it('needs less than 200 MB', () => {
    expect(merge.peakMemoryBytes).toBeLessThan(200e6)
  })

  it('needs at most 20% more memory than a 1-hour merge', async () => {
    const { peakMemoryBytes } = await mergeHours(1, format, channelCount)

    expect(merge.peakMemoryBytes).toBeLessThan(1.2 * peakMemoryBytes)
  })

  if (format === 'wav') {
    it('is RF64, which ffmpeg reads past 4 GiB', () => {
      const lastSecond = runFfmpeg(['-sseof', '-1', '-i', merge.outputPath, '-f', 's16le', '-'])

      expect(lastSecond.length).toBe(48000 * 4)
    })
  }
})

it('the waveform of a 3-hour MP3 has the tone in every bucket', async () => {
  const source = await probe(writeLongMp3('three-hours.mp3', 3 * HOUR_MS, 2))
  const request = { source, startMs: 0, endMs: 3 * HOUR_MS, bucketCount: 2000 }
  const peaks = Array(request.bucketCount).fill(0)

  await engine.readWaveform(
    request,
    part => peaks.splice(part.firstBucketIndex, part.peaks.length, ...part.peaks),
    new AbortController().signal,
  )

  expect(Math.min(...peaks)).toBeGreaterThan(0.4)
})

it('a 25-hour MP3 without a header is refused', async () => {
  const path = writeLongMp3('too-long.mp3', 25 * HOUR_MS, 1)

  await expect(probe(path)).rejects.toMatchObject({ code: 'duration_limit' })
})
