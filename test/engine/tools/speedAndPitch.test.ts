import {
  concatSignals,
  createSpeechLike,
  createTone,
  decodeFile,
  getDurationMs,
  measureDominantFrequencyHz,
  measureRmsDbfs,
  measureSnrDb,
  type Signal,
} from '@test/audio'
import { expectWithin, setUpRealEngine } from './setUpRealEngine'

const { getPath, runAndDecode, writeSource } = setUpRealEngine()

const tonePath = getPath('tone.wav')

beforeAll(() => writeSource('tone.wav', createTone({ durationMs: 1500 })))

it.each([
  { tool: 'speed', speed: 0.25, semitones: 0, expectedHz: 1000 },
  { tool: 'speed', speed: 1.05, semitones: 0, expectedHz: 1000 },
  { tool: 'speed', speed: 2, semitones: 0, expectedHz: 1000 },
  { tool: 'speed', speed: 3, semitones: 0, expectedHz: 1000 },
  { tool: 'pitch', speed: 1, semitones: 12, expectedHz: 2000 },
  { tool: 'pitch', speed: 1, semitones: -12, expectedHz: 500 },
  { tool: 'pitch', speed: 1, semitones: 3, expectedHz: 1189.2 },
  { tool: 'speed', speed: 0.75, semitones: -2, expectedHz: 890.9 },
  { tool: 'speed', speed: 0.25, semitones: 12, expectedHz: 2000 },
  { tool: 'speed', speed: 3, semitones: -12, expectedHz: 500 },
] as const)(
  '$speed x with $semitones semitones turns 1 kHz into $expectedHz Hz of the exact length',
  async ({ expectedHz, ...settings }) => {
    const output = await runAndDecode(settings, tonePath)
    expectWithin(getDurationMs(output), 1500 / settings.speed, 0.1)
    expectWithin(measureDominantFrequencyHz(output), expectedHz, 1)
    expectWithin(measureRmsDbfs(output), -9, 0.5)
  },
)

it.each([
  { sampleRateHz: 8000, semitones: 7, expectedHz: 1498.3 },
  { sampleRateHz: 8000, semitones: -7, expectedHz: 667.4 },
  { sampleRateHz: 96_000, semitones: 7, expectedHz: 1498.3 },
  { sampleRateHz: 96_000, semitones: -7, expectedHz: 667.4 },
])('$semitones semitones from $sampleRateHz Hz to MP3 give $expectedHz Hz', async testCase => {
  const { sampleRateHz, semitones, expectedHz } = testCase
  const path = writeSource('rate.wav', createTone({ durationMs: 1000, sampleRateHz }))
  const output = await runAndDecode({ tool: 'pitch', semitones, outputFormat: 'mp3' }, path)
  expectWithin(getDurationMs(output), 1000, 0.1)
  expectWithin(measureDominantFrequencyHz(output), expectedHz, 1)
})

it('1x leaves the samples unchanged', async () => {
  const output = await runAndDecode({ tool: 'speed', speed: 1 }, tonePath)
  expect(measureSnrDb(decodeFile(tonePath), output)).toBe(Infinity)
})

describe('a marker in the last 100 ms', () => {
  /** The length that a tone at -6 dBFS needs to have the energy of `signal`. */
  function measureToneLengthMs(signal: Signal) {
    return getDurationMs(signal) * 10 ** ((measureRmsDbfs(signal) + 9.01) / 10)
  }

  describe.each([1900, 2037])('after %d ms of speech', leadMs => {
    const path = getPath(`marker-${leadMs}.wav`)

    beforeAll(() => {
      const parts = [
        createSpeechLike({ durationMs: leadMs, peakDbfs: -40 }),
        createTone({ durationMs: 100 }),
      ]
      writeSource(`marker-${leadMs}.wav`, concatSignals(parts))
    })

    it.each([0.25, 1.05, 1.25, 1.5, 2, 2.5, 3])(
      'keeps 75 ms of its length at %d x',
      async speed => {
        const output = await runAndDecode({ tool: 'speed', speed }, path)
        expect(measureToneLengthMs(output) * speed).toBeGreaterThanOrEqual(75)
      },
    )
  })
})

it.each([0.25, 3])('a source of 50 ms can be played at %d x', async speed => {
  const path = writeSource('short.wav', createTone({ durationMs: 50 }))
  const output = await runAndDecode({ tool: 'speed', speed }, path)
  expectWithin(getDurationMs(output), 50 / speed, 0.1)
  expect(measureRmsDbfs(output)).toBeGreaterThan(-15)
})
