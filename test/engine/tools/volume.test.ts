import {
  concatSignals,
  createMusicLike,
  createNoise,
  createSilence,
  createSpeechLike,
  createTone,
  decodeFile,
  measurePeakDbfs,
} from '@test/audio'
import { expectWithin, setUpRealEngine } from './setUpRealEngine'

const { run, runAndDecode, writeSource } = setUpRealEngine()

const NORMALIZE = { tool: 'volume', volumeMode: 'normalize' } as const

function writeTone(peakDbfs: number) {
  return writeSource(`tone${peakDbfs}.wav`, createTone({ durationMs: 2000, peakDbfs }))
}

describe('Gain', () => {
  it.each([
    { peakDbfs: -6, gainDb: -30 },
    { peakDbfs: -6, gainDb: 0.5 },
    { peakDbfs: -31, gainDb: 30 },
  ])('of $gainDb dB moves a peak of $peakDbfs dBFS by as much', async ({ peakDbfs, gainDb }) => {
    const result = await run({ tool: 'volume', gainDb }, writeTone(peakDbfs))
    expectWithin(measurePeakDbfs(decodeFile(result.outputPath)), peakDbfs + gainDb, 0.02)
    expect(result.wasLimited).toBe(false)
  })

  it('past full scale is limited at 0 dBFS, and says so', async () => {
    const result = await run({ tool: 'volume', gainDb: 30 }, writeTone(-6))
    expectWithin(measurePeakDbfs(decodeFile(result.outputPath)), 0, 0.001)
    expect(result.wasLimited).toBe(true)
  })

  it('is limited before a lossy encoder too', async () => {
    const result = await run({ tool: 'volume', gainDb: 30, outputFormat: 'ogg' }, writeTone(-6))
    expect(measurePeakDbfs(decodeFile(result.outputPath))).toBeLessThan(3)
    expect(result.wasLimited).toBe(true)
  })
})

describe('Normalize', () => {
  it.each([
    { outputFormat: 'wav', peakDbfs: -6 },
    { outputFormat: 'flac', peakDbfs: -12 },
    { outputFormat: 'aiff', peakDbfs: 0 },
    { outputFormat: 'caf', peakDbfs: -80 },
    { outputFormat: 'mp3', peakDbfs: -6 },
    { outputFormat: 'mp3', peakDbfs: -12 },
    { outputFormat: 'ogg', peakDbfs: -6 },
    { outputFormat: 'ogg', peakDbfs: -12 },
  ] as const)(
    'brings a tone at $peakDbfs dBFS to -0.1 dBFS in $outputFormat',
    async ({ outputFormat, peakDbfs }) => {
      const output = await runAndDecode({ ...NORMALIZE, outputFormat }, writeTone(peakDbfs))
      expectWithin(measurePeakDbfs(output), -0.1, 0.05)
    },
  )

  describe.each([
    { name: 'music', createSource: createMusicLike },
    { name: 'speech', createSource: createSpeechLike },
    { name: 'noise', createSource: createNoise },
  ])('of $name', ({ name, createSource }) => {
    let path: string
    beforeAll(() => {
      path = writeSource(`${name}.wav`, createSource({ durationMs: 1500 }))
    })

    it.each([
      { outputFormat: 'mp3', preset: 'low' },
      { outputFormat: 'm4a', preset: 'low' },
      { outputFormat: 'aac', preset: 'high' },
      { outputFormat: 'ogg', preset: 'medium' },
    ] as const)('peaks between -2 and 0 dBFS in $outputFormat at $preset', async settings => {
      expectWithin(measurePeakDbfs(await runAndDecode({ ...NORMALIZE, ...settings }, path)), -1, 1)
    })
  })

  it('lowers a floating-point source that exceeds 0 dBFS', async () => {
    const tone = createTone({ durationMs: 500, peakDbfs: 6 })
    const path = writeSource('hot.wav', tone, ['-c:a', 'pcm_f32le'])
    expectWithin(measurePeakDbfs(await runAndDecode(NORMALIZE, path)), -0.1, 0.05)
  })

  it('finds a peak in the last of several concurrent ranges', async () => {
    const format = { sampleRateHz: 8000, channelCount: 1 }
    const quiet = createTone({ ...format, durationMs: 125_000, peakDbfs: -30 })
    const path = writeSource(
      'long.wav',
      concatSignals([quiet, createTone({ ...format, durationMs: 10 })]),
    )
    expectWithin(measurePeakDbfs(await runAndDecode(NORMALIZE, path)), -0.1, 0.05)
  })

  it.each([
    { name: 'digital silence', signal: createSilence({ durationMs: 500 }) },
    { name: 'a peak of -91 dBFS', signal: createTone({ durationMs: 500, peakDbfs: -91 }) },
  ])('fails with silent_file for $name', async ({ signal }) => {
    const path = writeSource('silent.wav', signal)
    await expect(run(NORMALIZE, path)).rejects.toMatchObject({ code: 'silent_file' })
  })
})
