import {
  concatSignals,
  createAttacks,
  createNoise,
  createSignal,
  createSilence,
  createTone,
  measureRmsDbfs,
  sliceSignal,
  writeAudioFile,
} from '@test/audio'
import { readFileSync } from 'node:fs'
import { countSignalFrames, createInput, setUpTranscoder } from './setUpTranscoder'

const { getPath, createPlan, render, decode, analyze, writeBytes } = setUpTranscoder()

const noisePath = getPath('noise.wav')
beforeAll(() => {
  writeAudioFile(noisePath, createNoise({ durationMs: 3000, peakDbfs: 0 }))
})

it('16-bit audio passes through bit for bit', async () => {
  const plan = await createPlan(noisePath)

  await render(plan)

  const byteCount = 3 * 44100 * 4
  const readSamples = (path: string) => readFileSync(path).subarray(-byteCount)
  expect(readSamples(plan.outputPath).equals(readSamples(noisePath))).toBe(true)
})

it('adjacent ranges concatenate to the whole', async () => {
  const inputs = [{ endMs: 1001 }, { startMs: 1001, endMs: 2503 }, { startMs: 2503 }].map(range =>
    createInput(noisePath, range),
  )

  const { signal } = await render({ ...(await createPlan(noisePath)), inputs })

  expect(signal).toEqual((await decode(noisePath)).signal)
})

it.each([
  [{ outputFrameCount: 1234 }, 1234],
  [{ outputFrameCount: 200_000 }, 200_000],
  [{ outputDurationRatio: 0.5 }, 66_150],
  [{ outputDurationRatio: 0.5, outputFilterDescription: 'atempo=2' }, 66_150],
  [{ outputDurationRatio: 1.5, timeStretchRatio: 1.5 }, 198_450],
])('%j gives %d sample frames', async (fields, expectedFrameCount) => {
  const { signal } = await render({ ...(await createPlan(noisePath)), ...fields })

  expect(countSignalFrames(signal)).toBe(expectedFrameCount)
})

it("a filter's time 0 is the start of the range", async () => {
  const { signal } = await decode(noisePath, { startMs: 2500, filterDescription: 'afade=d=0.5' })

  const [startDbfs, endDbfs] = [0, 450].map(ms => measureRmsDbfs(sliceSignal(signal, ms, ms + 50)))
  expect(endDbfs - startDbfs).toBeGreaterThan(20)
})

it('the clamp counts each sample that it limits', async () => {
  const square = createSignal({ durationMs: 100, channelCount: 1 }, () => 1)
  const path = writeAudioFile(getPath('constant.wav'), square)

  expect((await decode(path, { filterDescription: 'volume=4' })).clippedSampleCount).toBe(4410)
})

it('NaN in a float WAV becomes silence', async () => {
  const options = ['-c:a', 'pcm_f32le']
  const wav = readFileSync(
    writeAudioFile(getPath('nan.wav'), createTone({ durationMs: 100 }), options),
  )
  wav.writeFloatLE(NaN, wav.length - 4)

  const { signal } = await decode(writeBytes('nan.wav', wav))

  expect(signal.channels[1].at(-1)).toBe(0)
})

it('the 48 peaks follow the output', async () => {
  const signal = concatSignals([
    createSilence({ durationMs: 480 }),
    createTone({ durationMs: 480 }),
  ])

  const { peaks } = await decode(writeAudioFile(getPath('half-silent.wav'), signal))

  expect(peaks.map(peak => peak.toFixed(1))).toEqual([
    ...Array(24).fill('0.0'),
    ...Array(24).fill('0.5'),
  ])
})

it('the 48 peaks tell steady sound from short bursts of the same peak', async () => {
  const signal = concatSignals([
    createTone({ durationMs: 24_000 }),
    createAttacks({ durationMs: 24_000, intervalMs: 500 }),
  ])

  const { peaks } = await decode(writeAudioFile(getPath('two-sections.wav'), signal))

  expect(peaks[36]).toBeLessThan(peaks[12] / 2)
})

describe('a loudness analysis', () => {
  const measureLoudness = (path: string) =>
    analyze({
      input: createInput(path),
      expectedDurationMs: 2000,
      bucketCount: 0,
      measuresLoudness: true,
    })

  it('counts each complete 400 ms block of a −23 LUFS tone in its bin', async () => {
    const tone = createTone({ durationMs: 2000, peakDbfs: -23 })

    const { loudnessHistogram } = await measureLoudness(writeAudioFile(getPath('lufs.wav'), tone))

    expect(loudnessHistogram).toEqual(
      Array.from({ length: 1400 }, (_, bin) => (bin === 970 ? 17 : 0)),
    )
  })

  it('finds the true peak between the samples', async () => {
    // At a quarter of the sample rate and a phase of 45°, every sample is 3 dB below the peak.
    const tone = createSignal({ durationMs: 2000 }, seconds => {
      const envelope = Math.sin((Math.PI * seconds) / 2)
      return envelope * Math.sin(2 * Math.PI * 11025 * seconds + Math.PI / 4)
    })

    const result = await measureLoudness(writeAudioFile(getPath('peak.wav'), tone))

    expect(result.truePeakAmplitude! / result.peakAmplitude).toBeCloseTo(Math.SQRT2, 1)
  })
})
