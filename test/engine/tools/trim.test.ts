import { OUTPUT_FORMATS } from '@app/lib/models'
import {
  createMusicLike,
  createSignal,
  decodeFile,
  decodeFiles,
  getDurationMs,
  measureSnrDb,
  probeFile,
  sliceSignal,
  writeAudioFiles,
  type Signal,
} from '@test/audio'
import { expectWithin, setUpRealEngine } from './setUpRealEngine'

const { getPath, probe, run, runAndDecode, writeSource } = setUpRealEngine()

const sourcePaths = OUTPUT_FORMATS.map(format => getPath(`source.${format}`))
const wavPath = getPath('source.wav')
let sourceSignals: Signal[]

beforeAll(() => {
  writeAudioFiles(sourcePaths, createMusicLike({ durationMs: 4000 }))
  sourceSignals = decodeFiles(sourcePaths)
})

describe.each(OUTPUT_FORMATS)('Trim of %s', format => {
  const index = OUTPUT_FORMATS.indexOf(format)
  const selection = { tool: 'trim', trimStartMs: 2130, trimEndMs: 3370 } as const

  it('decodes exactly the selected samples', async () => {
    const output = await runAndDecode({ ...selection, outputFormat: 'wav' }, sourcePaths[index])
    expect(getDurationMs(output)).toBe(1240)
    // AAC's noise substitution is random, so a decode from another position differs slightly.
    const minimumSnrDb = format === 'aac' || format === 'm4a' ? 25 : 75
    const expected = sliceSignal(sourceSignals[index], 2130)
    expect(measureSnrDb(expected, output)).toBeGreaterThan(minimumSnrDb)
  })

  it("writes the selection's length in the source's format", async () => {
    const { outputPath } = await run(selection, sourcePaths[index])
    expect(outputPath.endsWith(`.${format}`)).toBe(true)
    // FFmpeg 5.1 decodes M4A's padding, which its declared duration excludes.
    const durationMs =
      format === 'm4a'
        ? probeFile(outputPath).declaredDurationMs
        : getDurationMs(decodeFile(outputPath))
    expectWithin(durationMs, 1240, { aac: 12, ogg: 4 }[format] ?? 0.1)
  })

  it('can be as short as 100 ms', async () => {
    const settings = { tool: 'trim', trimStartMs: 3900, trimEndMs: 4000 } as const
    const { outputPath } = await run(settings, sourcePaths[index])
    // FFmpeg misplaces an Ogg stream of a single page by 128 samples.
    expectWithin((await probe(outputPath)).durationMs, 100, { aac: 12, ogg: 3 }[format] ?? 0)
  })
})

it('an open end keeps the rest of the source', async () => {
  const output = await runAndDecode({ tool: 'trim', trimStartMs: 3000 }, wavPath)
  expect(getDurationMs(output)).toBe(1000)
})

it.each([
  { trimEndMs: 1000, expectedFrameCount: 43 },
  { trimEndMs: 1015, expectedFrameCount: 44 },
])('$trimEndMs ms in ADTS are the nearest $expectedFrameCount frames', async testCase => {
  const settings = { tool: 'trim', outputFormat: 'aac', trimEndMs: testCase.trimEndMs } as const
  const output = await runAndDecode(settings, wavPath)
  expect(output.channels[0].length).toBe(testCase.expectedFrameCount * 1024)
})

describe('fades', () => {
  const constantPath = getPath('constant.wav')
  const selection = { tool: 'trim', trimStartMs: 500, trimEndMs: 2500 } as const

  beforeAll(() => {
    writeSource(
      'constant.wav',
      createSignal({ durationMs: 3000, peakDbfs: 0 }, () => 1),
    )
  })

  /** The source is constant at full scale, so each output sample is the gain at its time. */
  function getGains({ channels, sampleRateHz }: Signal, timesMs: number[]) {
    return timesMs.map(timeMs => {
      const index = Math.min(Math.round((timeMs * sampleRateHz) / 1000), channels[0].length - 1)
      return Number(channels[0][index].toFixed(2))
    })
  }

  it("a fade in rises linearly from the selection's start", async () => {
    const output = await runAndDecode({ ...selection, fadeInMs: 1000 }, constantPath)
    expect(getGains(output, [0, 250, 500, 1000, 2000])).toEqual([0, 0.25, 0.5, 1, 1])
  })

  it("a fade out falls linearly to the selection's end", async () => {
    const output = await runAndDecode({ ...selection, fadeOutMs: 400 }, constantPath)
    expect(getGains(output, [0, 1600, 1800, 1900, 2000])).toEqual([1, 1, 0.5, 0.25, 0])
  })

  it('a fade out ends with the source when the end is open', async () => {
    const output = await runAndDecode({ tool: 'trim', fadeOutMs: 1000 }, constantPath)
    expect(getGains(output, [2000, 2500, 3000])).toEqual([1, 0.5, 0])
  })

  it('fades longer than the selection span it and multiply', async () => {
    const fades = { fadeInMs: 10_000, fadeOutMs: 10_000 }
    const output = await runAndDecode({ ...selection, ...fades }, constantPath)
    expect(getGains(output, [0, 1000, 2000])).toEqual([0, 0.25, 0])
  })
})
