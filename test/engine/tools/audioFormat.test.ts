import {
  combineChannels,
  createNoise,
  createSilence,
  createTone,
  decodeFile,
  getDurationMs,
  measureDominantFrequencyHz,
  measurePeakDbfs,
  measureSnrDb,
  probeFile,
  selectChannel,
} from '@test/audio'
import { expectWithin, setUpRealEngine } from './setUpRealEngine'

const { run, runAndDecode, writeSource } = setUpRealEngine()

const MONO = { durationMs: 500, channelCount: 1 }

describe('sample rate', () => {
  it.each([
    { sourceRateHz: 8000, outputFormat: 'mp3', expectedRateHz: 48_000 },
    { sourceRateHz: 22_050, outputFormat: 'm4a', expectedRateHz: 44_100 },
    { sourceRateHz: 96_000, outputFormat: 'aac', expectedRateHz: 48_000 },
    { sourceRateHz: 96_000, outputFormat: 'ogg', expectedRateHz: 48_000 },
    { sourceRateHz: 8000, outputFormat: 'ogg', expectedRateHz: 8000 },
    { sourceRateHz: 11_025, outputFormat: 'aiff', expectedRateHz: 11_025 },
    { sourceRateHz: 384_000, outputFormat: 'flac', expectedRateHz: 384_000 },
  ] as const)(
    'a tone at $sourceRateHz Hz becomes the same tone in $outputFormat at $expectedRateHz Hz',
    async ({ sourceRateHz, outputFormat, expectedRateHz }) => {
      const path = writeSource('rate.wav', createTone({ ...MONO, sampleRateHz: sourceRateHz }))
      const output = await runAndDecode({ tool: 'convert', outputFormat }, path)
      expect(output.sampleRateHz).toBe(expectedRateHz)
      expectWithin(measureDominantFrequencyHz(output), 1000, 1)
      expectWithin(getDurationMs(output), 500, 45)
    },
  )

  it("8 kHz mono stays mono and gets MP3's full preset bitrate", async () => {
    const path = writeSource('voice.wav', createTone({ ...MONO, sampleRateHz: 8000 }))
    const { outputPath } = await run({ tool: 'convert', preset: 'max' }, path)
    expect(probeFile(outputPath)).toMatchObject({ channelCount: 1, bitrateKbps: 320 })
  })
})

describe('channels', () => {
  /** Six channels, of which only `channelIndex` has a tone. */
  function createSingleSpeakerSignal(channelIndex: number) {
    const createChannel = (_, index) => (index === channelIndex ? createTone : createSilence)(MONO)
    return combineChannels(Array.from({ length: 6 }, createChannel))
  }

  it.each(['wav', 'flac', 'aiff', 'caf'] as const)('%s keeps 8 channels', async outputFormat => {
    const path = writeSource('eight.wav', createNoise({ durationMs: 200, channelCount: 8 }))
    const output = await runAndDecode({ tool: 'convert', outputFormat }, path)
    expect(measureSnrDb(decodeFile(path), output)).toBe(Infinity)
  })

  it.each(['mp3', 'm4a', 'ogg'] as const)(
    'the center of 5.1 is in both channels of %s',
    async outputFormat => {
      const path = writeSource('center.wav', createSingleSpeakerSignal(2))
      const output = await runAndDecode({ tool: 'convert', outputFormat }, path)
      expect(output.channels).toHaveLength(2)
      expectWithin(measurePeakDbfs(selectChannel(output, 0)), -16.7, 1)
      expectWithin(measurePeakDbfs(selectChannel(output, 1)), -16.7, 1)
    },
  )

  it('a downmix of six loud channels does not clip', async () => {
    const tone = createTone({ durationMs: 500, channelCount: 6, peakDbfs: -1 })
    const path = writeSource('loud.wav', tone)
    const output = await runAndDecode({ tool: 'merge', outputFormat: 'wav' }, path, path)
    expectWithin(measurePeakDbfs(output), -1, 0.05)
  })

  it.each([
    { layout: 'FL', channelCount: 1 },
    { layout: 'FC+LFE', channelCount: 2 },
    { layout: 'FL+LFE+TC', channelCount: 3 },
  ])('the unusual layout $layout keeps its level', async ({ layout, channelCount }) => {
    const tone = createTone({ durationMs: 500, channelCount })
    const options = ['-af', `channelmap=channel_layout=${layout}`, '-c:a', 'pcm_s24le']
    const path = writeSource('unusual.wav', tone, options)
    for (const outputFormat of ['ogg', 'flac'] as const) {
      const output = await runAndDecode({ tool: 'convert', outputFormat }, path)
      expectWithin(measurePeakDbfs(output), -6, 0.5)
    }
  })
})

describe('FLAC depth', () => {
  it.each([
    { name: 'a.wav', options: ['-c:a', 'pcm_s16le'], expectedDepth: 16 },
    { name: 'b.wav', options: ['-c:a', 'pcm_s24le'], expectedDepth: 24 },
    { name: 'c.m4a', options: ['-c:a', 'alac', '-sample_fmt', 's32p'], expectedDepth: 24 },
  ])('$options converts bit-exactly at $expectedDepth bits', async testCase => {
    const noise = createNoise({ durationMs: 300, peakDbfs: 0 })
    const path = writeSource(testCase.name, noise, testCase.options)
    const { outputPath } = await run({ tool: 'convert', outputFormat: 'flac' }, path)
    expect(probeFile(outputPath).bitDepth).toBe(testCase.expectedDepth)
    expect(measureSnrDb(decodeFile(path), decodeFile(outputPath))).toBe(Infinity)
  })

  it('32-bit float becomes 24 bits', async () => {
    const path = writeSource('float.wav', createTone(MONO), ['-c:a', 'pcm_f32le'])
    const { outputPath } = await run({ tool: 'convert', outputFormat: 'flac' }, path)
    expect(probeFile(outputPath).bitDepth).toBe(24)
  })
})
