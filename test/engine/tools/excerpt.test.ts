import {
  concatSignals,
  createMusicLike,
  createTagOptions,
  createTone,
  decodeFile,
  getDurationMs,
  measureDominantFrequencyHz,
  measureSnrDb,
  probeFile,
  sliceSignal,
} from '@test/audio'
import { expectWithin, setUpRealEngine } from './setUpRealEngine'

const { getPath, renderExcerpt, runAndDecode, writeSource } = setUpRealEngine()

/** On ARM, the rounding to 16 bits depends on a sample's position in its block. */
const ROUNDING_SNR_DB = 80

const musicPath = getPath('music.wav')
const tonesPath = getPath('tones.wav')

beforeAll(() => {
  // The loud part lies outside the excerpts, so they show that the whole source was measured.
  const quiet = createMusicLike({ durationMs: 3000, peakDbfs: -20 })
  writeSource('music.wav', concatSignals([quiet, createMusicLike({ durationMs: 1000 })]))
  const tones = [400, 600, 800].map(frequencyHz => createTone({ durationMs: 1000, frequencyHz }))
  writeSource('tones.wav', concatSignals(tones))
})

it.each([
  { tool: 'volume', gainDb: 4.5 },
  { tool: 'volume', volumeMode: 'normalize' },
  { tool: 'volume', volumeMode: 'loudness' },
] as const)("an excerpt of %j equals the job's audio", async settings => {
  const excerptPath = await renderExcerpt(settings, musicPath, { startMs: 1000, endMs: 2000 })
  const job = await runAndDecode(settings, musicPath)
  const excerpt = decodeFile(excerptPath)
  expect(getDurationMs(excerpt)).toBe(1000)
  expect(measureSnrDb(sliceSignal(job, 1000), excerpt)).toBeGreaterThan(ROUNDING_SNR_DB)
})

it.each([
  { tool: 'speed', speed: 0.5 },
  { tool: 'speed', speed: 2 },
  { tool: 'pitch', semitones: -3 },
] as const)("an excerpt of %j from the start equals the job's start", async settings => {
  const excerptPath = await renderExcerpt(settings, musicPath, { startMs: 0, endMs: 2000 })
  const job = await runAndDecode(settings, musicPath)
  expect(measureSnrDb(sliceSignal(job, 0, 800), decodeFile(excerptPath))).toBeGreaterThan(60)
})

it("an excerpt of Compress is encoded like the job's output", async () => {
  const settings = { tool: 'compress', compressType: 'speech', compressLevel: 'low' } as const
  const report = probeFile(await renderExcerpt(settings, musicPath, { startMs: 0, endMs: 3000 }))
  expect(report).toMatchObject({ codec: 'aac', sampleRateHz: 22_050, channelCount: 1 })
  expectWithin(report.bitrateKbps, 32, 3)
})

it("an excerpt's range is on the source's timeline", async () => {
  const settings = { tool: 'speed', speed: 0.5, semitones: 12 } as const
  const excerpt = decodeFile(
    await renderExcerpt(settings, tonesPath, { startMs: 1000, endMs: 2000 }),
  )
  expect(getDurationMs(excerpt)).toBe(2000)
  expectWithin(measureDominantFrequencyHz(excerpt), 1200, 1)
})

it('a range past the end stops at the end', async () => {
  const path = await renderExcerpt({ tool: 'volume' }, tonesPath, { startMs: 2000, endMs: 17_000 })
  expect(getDurationMs(decodeFile(path))).toBe(1000)
})

describe('play-selection', () => {
  const selection = { tool: 'trim', trimStartMs: 500, trimEndMs: 3500 } as const

  it.each([
    { fadeInMs: 1000, fadeOutMs: 1000, startMs: 500, endMs: 3500 },
    { fadeInMs: 1000, fadeOutMs: 1000, startMs: 900, endMs: 3500 },
    { fadeInMs: 1000, fadeOutMs: 1000, startMs: 1800, endMs: 2200 },
    { fadeInMs: 1000, fadeOutMs: 1000, startMs: 3000, endMs: 3500 },
    { fadeInMs: 2000, fadeOutMs: 2000, startMs: 2800, endMs: 3200 },
  ])(
    "from $startMs to $endMs ms has the job's fades of $fadeInMs ms",
    async ({ startMs, endMs, ...fades }) => {
      const settings = { ...selection, ...fades }
      const excerpt = decodeFile(await renderExcerpt(settings, musicPath, { startMs, endMs }))
      const job = await runAndDecode(settings, musicPath)
      expect(getDurationMs(excerpt)).toBe(endMs - startMs)
      expect(measureSnrDb(sliceSignal(job, startMs - 500), excerpt)).toBeGreaterThan(
        ROUNDING_SNR_DB,
      )
    },
  )
})

it.each(['wav', 'm4a'] as const)(
  'a playback copy in %s is complete, stereo and untagged',
  async outputFormat => {
    const surround = createTone({ durationMs: 1000, channelCount: 6 })
    const path = writeSource('surround.flac', surround, createTagOptions({ title: 'Title' }))
    const settings = { tool: 'convert', outputFormat } as const
    const report = probeFile(await renderExcerpt(settings, path, { startMs: 0, endMs: 1000 }))
    expect(report).toMatchObject({ channelCount: 2, declaredDurationMs: 1000 })
    expect(report.tags).not.toHaveProperty('title')
  },
)
