import {
  concatSignals,
  createAttacks,
  createMusicLike,
  createSignal,
  createSilence,
  createSpeechLike,
  createTone,
  decodeFile,
  getDurationMs,
  mapChannels,
  measureLoudness,
  measurePeakDbfs,
  measureRmsDbfs,
  measureSnrDb,
  mixSignals,
  sliceSignal,
  type Signal,
} from '@test/audio'
import { expectWithin, setUpRealEngine } from './setUpRealEngine'

const { getPath, renderExcerpt, run, runAndDecode, writeSource } = setUpRealEngine()

const LOUDNESS = { tool: 'volume', volumeMode: 'loudness' } as const
const DURATION = { durationMs: 4000 }

function expectLoudness(path: string, targetLufs: number) {
  const { loudnessLufs, truePeakDbtp } = measureLoudness(path)
  expectWithin(loudnessLufs, targetLufs, 0.5)
  expect(truePeakDbtp).toBeLessThanOrEqual(-1)
}

/** Compares the waveforms after scaling `source` to the level of `output`. */
function measureScaledSnrDb(source: Signal, output: Signal) {
  const factor = 10 ** ((measureRmsDbfs(output) - measureRmsDbfs(source)) / 20)
  return measureSnrDb(
    mapChannels(source, samples => samples.map(sample => sample * factor)),
    output,
  )
}

beforeAll(() => {
  writeSource('music.wav', createMusicLike(DURATION))
  // The thumps are far above the speech, so no target is reachable without limiting.
  const mono = { ...DURATION, channelCount: 1 }
  const thumps = createAttacks({ ...mono, intervalMs: 1900, decayMs: 2, peakDbfs: -4 })
  writeSource('thumps.wav', mixSignals([createSpeechLike({ ...mono, peakDbfs: -24 }), thumps]))
})

describe.each([
  { name: 'music.wav', wasLimited: false },
  { name: 'thumps.wav', wasLimited: true },
])('Loudness of $name', ({ name, wasLimited }) => {
  it.each([
    { targetLufs: -23, outputFormat: 'wav' },
    { targetLufs: -16, outputFormat: 'flac' },
    { targetLufs: -14, outputFormat: 'wav' },
    { targetLufs: -16, outputFormat: 'mp3', preset: 'low' },
    { targetLufs: -14, outputFormat: 'mp3' },
    { targetLufs: -14, outputFormat: 'm4a', preset: 'low' },
    { targetLufs: -16, outputFormat: 'aac' },
    { targetLufs: -16, outputFormat: 'ogg' },
  ] as const)('is $targetLufs LUFS and below -1 dBTP in $outputFormat', async settings => {
    const result = await run({ ...LOUDNESS, ...settings }, getPath(name))
    expectLoudness(result.outputPath, settings.targetLufs)
    expect(result.wasLimited).toBe(wasLimited)
  })
})

it('the gain is constant when the peaks allow it', async () => {
  const output = await runAndDecode(LOUDNESS, getPath('music.wav'))
  expect(measureScaledSnrDb(decodeFile(getPath('music.wav')), output)).toBeGreaterThan(70)
})

it('the limiter leaves the length, and the audio away from the peaks, unchanged', async () => {
  const output = await runAndDecode({ ...LOUDNESS, targetLufs: -23 }, getPath('thumps.wav'))
  const source = decodeFile(getPath('thumps.wav'))
  expect(getDurationMs(output)).toBe(4000)
  const snrDb = measureScaledSnrDb(sliceSignal(source, 0, 1800), sliceSignal(output, 0, 1800))
  expect(snrDb).toBeGreaterThan(60)
})

it('peaks between samples stay below -1 dBTP', async () => {
  // At a quarter of the rate and this phase, every sample is 3 dB below the true peak.
  const bursts = createSignal({ ...DURATION, peakDbfs: -20 }, time =>
    time % 1 < 0.005 ? Math.sin(2 * Math.PI * 11_025 * time + Math.PI / 4) : 0,
  )
  const signal = mixSignals([createTone({ ...DURATION, peakDbfs: -40 }), bursts])
  const { outputPath } = await run(LOUDNESS, writeSource('intersample.wav', signal))
  expectLoudness(outputPath, -16)
})

it('concurrent ranges of different levels are gated as one programme', async () => {
  const format = { sampleRateHz: 8000, channelCount: 1 }
  const signal = concatSignals([
    createTone({ ...format, durationMs: 10_000, peakDbfs: -20 }),
    createSilence({ ...format, durationMs: 20_000 }),
    createTone({ ...format, durationMs: 30_000, peakDbfs: -26 }),
    createTone({ ...format, durationMs: 30_000, peakDbfs: -50 }),
  ])
  const { outputPath } = await run(LOUDNESS, writeSource('ranges.wav', signal))
  expectLoudness(outputPath, -16)
})

describe('a long source that needs limiting', () => {
  const path = getPath('long.wav')
  let result: Awaited<ReturnType<typeof run>>

  beforeAll(async () => {
    const format = { durationMs: 40_000, sampleRateHz: 8000, channelCount: 1 }
    writeSource('long.wav', createSpeechLike({ ...format, peakDbfs: -12 }))
    result = await run({ ...LOUDNESS, targetLufs: -14 }, path)
  })

  it('reaches the target', () => {
    expect(result.wasLimited).toBe(true)
    expectLoudness(result.outputPath, -14)
  })

  it("has a preview at the job's level", async () => {
    const range = { startMs: 10_000, endMs: 25_000 }
    const excerpt = decodeFile(await renderExcerpt({ ...LOUDNESS, targetLufs: -14 }, path, range))
    const job = sliceSignal(decodeFile(result.outputPath), range.startMs, range.endMs)
    expectWithin(measureRmsDbfs(excerpt), measureRmsDbfs(job), 0.5)
  })
})

it('a recording below the -70 LUFS gate is raised', async () => {
  const tone = createTone({ ...DURATION, peakDbfs: -80 })
  const path = writeSource('faint.wav', tone, ['-c:a', 'pcm_s24le'])
  expectLoudness((await run(LOUDNESS, path)).outputPath, -16)
})

it('a clip shorter than one 400 ms block is leveled as if silence followed it', async () => {
  const path = writeSource('clip.wav', createTone({ durationMs: 200, peakDbfs: -40 }))
  expectWithin(measurePeakDbfs(await runAndDecode(LOUDNESS, path)), -13, 0.5)
})

it('clicks that cannot reach the target still stay below -1 dBTP', async () => {
  const clicks = createAttacks({ ...DURATION, intervalMs: 1000, decayMs: 0.1 })
  const result = await run({ ...LOUDNESS, outputFormat: 'mp3' }, writeSource('clicks.wav', clicks))
  expect(measureLoudness(result.outputPath).truePeakDbtp).toBeLessThanOrEqual(-1)
  expect(result.wasLimited).toBe(true)
})

it('silence fails with silent_file', async () => {
  const path = writeSource('silence.wav', createSilence(DURATION))
  await expect(run(LOUDNESS, path)).rejects.toMatchObject({ code: 'silent_file' })
})
