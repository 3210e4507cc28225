import {
  createMusicLike,
  createTone,
  decodeFile,
  findClickTimesMs,
  getDurationMs,
  measureDominantFrequencyHz,
  measurePeakDbfs,
  measureSnrDb,
  probeFile,
  selectChannel,
  sliceSignal,
  writeAudioFiles,
} from '@test/audio'
import { readFileSync, writeFileSync } from 'node:fs'
import { expectWithin, setUpRealEngine } from './setUpRealEngine'

const { getPath, run, runAndDecode, writeSource } = setUpRealEngine()

const MERGE_TO_WAV = { tool: 'merge', outputFormat: 'wav' } as const

it('a FLAC before an MP3 gives an M4A that starts with the FLAC', async () => {
  const music = createMusicLike({ durationMs: 1400 })
  const paths = [
    writeSource('a.flac', music),
    writeSource('b.mp3', createTone({ durationMs: 1000 })),
  ]
  const { outputPath } = await run({ tool: 'merge', outputFormat: 'm4a' }, ...paths)
  expect(probeFile(outputPath).declaredDurationMs).toBeCloseTo(2400)
  expect(measureSnrDb(music, decodeFile(outputPath))).toBeGreaterThan(10)
})

it.each([
  { sampleRateHz: 44_100, outputFormat: 'wav' },
  { sampleRateHz: 16_000, outputFormat: 'mp3' },
] as const)(
  'a tone at $sampleRateHz Hz, cut into three files, joins without a click in $outputFormat',
  async ({ sampleRateHz, outputFormat }) => {
    const tone = createTone({ durationMs: 1200, sampleRateHz })
    const parts = [sliceSignal(tone, 0, 333), sliceSignal(tone, 333, 801), sliceSignal(tone, 801)]
    const paths = parts.map((part, index) => writeSource(`part-${index}.wav`, part))
    const output = await runAndDecode({ tool: 'merge', outputFormat, preset: 'max' }, ...paths)
    expect(getDurationMs(output)).toBe(1200)
    expect(findClickTimesMs(sliceSignal(output, 100, 1100), 1000, 0.002)).toEqual([])
  },
)

it('encoder delay and padding leave no gap between lossy inputs', async () => {
  const tone = createTone({ durationMs: 1200, frequencyHz: 250 })
  const paths = writeAudioFiles(['a.mp3', 'a.m4a', 'a.ogg', 'a.caf'].map(getPath), tone)
  const output = await runAndDecode(MERGE_TO_WAV, ...paths)
  expect(getDurationMs(output)).toBe(4800)
  expect(measureSnrDb(createTone({ durationMs: 4800, frequencyHz: 250 }), output)).toBeGreaterThan(
    25,
  )
})

describe('mixed rates and channel counts', () => {
  const INPUTS = [
    { frequencyHz: 300, sampleRateHz: 8000, channelCount: 1 },
    { frequencyHz: 500, sampleRateHz: 96_000, channelCount: 2 },
    { frequencyHz: 700, sampleRateHz: 44_100, channelCount: 6 },
  ]
  let output

  beforeAll(async () => {
    const paths = INPUTS.map((input, index) =>
      writeSource(`mixed-${index}.wav`, createTone({ ...input, durationMs: 500 })),
    )
    output = await runAndDecode(MERGE_TO_WAV, ...paths)
  })

  it('become stereo at the highest rate', () => {
    expect([output.channels.length, output.sampleRateHz]).toEqual([2, 96_000])
  })

  it.each(INPUTS)('keep the pitch and level of $channelCount channels', input => {
    const startMs = INPUTS.indexOf(input) * 500
    const part = selectChannel(sliceSignal(output, startMs + 20, startMs + 480), 1)
    expectWithin(measureDominantFrequencyHz(part), input.frequencyHz, 1)
    expectWithin(measurePeakDbfs(part), -6, 0.1)
  })
})

it('mono inputs stay mono', async () => {
  const path = writeSource('mono.wav', createTone({ durationMs: 200, channelCount: 1 }))
  expect((await runAndDecode(MERGE_TO_WAV, path, path)).channels).toHaveLength(1)
})

it('50 files at two rates stay in order and do not drift', async () => {
  const frequenciesHz = Array.from({ length: 50 }, (_, index) => 300 + 20 * index)
  const paths = frequenciesHz.map((frequencyHz, index) => {
    const sampleRateHz = index % 2 === 0 ? 8000 : 11_025
    return writeSource(`${index}.wav`, createTone({ durationMs: 200, frequencyHz, sampleRateHz }))
  })
  const output = await runAndDecode(MERGE_TO_WAV, ...paths)
  const measuredHz = frequenciesHz.map((_, index) =>
    Math.round(measureDominantFrequencyHz(sliceSignal(output, index * 200, (index + 1) * 200))),
  )
  expect(measuredHz).toEqual(frequenciesHz)
  expectWithin(getDurationMs(output), 10_000, 1)
})

it('a truncated input fails the merge as damaged', async () => {
  const intactPath = writeSource('intact.flac', createMusicLike({ durationMs: 4000 }))
  const bytes = readFileSync(intactPath)
  writeFileSync(getPath('half.flac'), bytes.subarray(0, bytes.length / 2))
  const merge = run(MERGE_TO_WAV, intactPath, getPath('half.flac'), intactPath)
  await expect(merge).rejects.toMatchObject({ code: 'damaged_file' })
})
