import {
  createAttacks,
  createChord,
  createSignal,
  findAttackTimesMs,
  getDurationMs,
  mixSignals,
  sliceSignal,
  type Signal,
} from '@test/audio'
import { getPitchFactor, prepareOutputs, removeLowFrequencies, TEMPOS } from './harness'

const { abs, cos, exp, hypot, sin, PI } = Math

/** The amplitude at `frequencyHz` of the first channel, under a Hann window. */
function measureAmplitude({ channels: [samples], sampleRateHz }: Signal, frequencyHz: number) {
  let real = 0
  let imaginary = 0
  samples.forEach((sample, index) => {
    const weighted = sample * sin((PI * index) / samples.length) ** 2
    real += weighted * cos((2 * PI * frequencyHz * index) / sampleRateHz)
    imaginary += weighted * sin((2 * PI * frequencyHz * index) / sampleRateHz)
  })
  return (4 * hypot(real, imaginary)) / samples.length
}

describe.each([3, 15])('9 attacks 300 ms apart that decay in %i ms', decayMs => {
  const source = createAttacks({ intervalMs: 300, decayMs, durationMs: 2950, channelCount: 1 })
  const getOutput = prepareOutputs(source)

  describe.each(TEMPOS)('at $speed x, $semitones semitones', tempo => {
    it('are neither doubled nor dropped', () => {
      expect(findAttackTimesMs(getOutput(tempo))).toHaveLength(9)
    })

    it('are each within 30 ms of the expected time', () => {
      const errorsMs = findAttackTimesMs(getOutput(tempo)).map((timeMs, index) =>
        abs(timeMs - ((index + 1) * 300) / tempo.speed),
      )
      expect(Math.max(...errorsMs)).toBeLessThan(30)
    })
  })
})

describe('12 attacks 120 ms apart', () => {
  // At 3x, each attack's decay reaches the next attack, so the two are found as one.
  const separateTempos = TEMPOS.filter(({ speed }) => speed < 3)
  const options = { durationMs: 1550, channelCount: 1 }
  const attacks = createAttacks({ ...options, intervalMs: 120, decayMs: 5 })

  describe('in silence', () => {
    const getOutput = prepareOutputs(attacks)

    it.each(TEMPOS)('are never doubled at $speed x, $semitones semitones', tempo => {
      expect(findAttackTimesMs(getOutput(tempo)).length).toBeLessThanOrEqual(12)
    })

    it.each(separateTempos)('are never dropped at $speed x, $semitones semitones', tempo => {
      expect(findAttackTimesMs(getOutput(tempo)).length).toBeGreaterThanOrEqual(12)
    })
  })

  describe('over a held chord', () => {
    const frequenciesHz = [220, 277.18, 329.63]
    const chord = createChord({ ...options, frequenciesHz, peakDbfs: -7 })
    const getOutput = prepareOutputs(mixSignals([attacks, chord]))

    it.each(separateTempos)('stay 12 attacks at $speed x, $semitones semitones', tempo => {
      const output = getOutput(tempo)
      // The chord's abrupt start and end are not among the attacks.
      const body = sliceSignal(output, 20, getDurationMs(output) - 5)
      expect(findAttackTimesMs(removeLowFrequencies(body), -40)).toHaveLength(12)
    })

    it.each(TEMPOS)('leave each note within 1 dB at $speed x, $semitones semitones', tempo => {
      const output = getOutput(tempo)
      const pitchFactor = getPitchFactor(tempo)
      // The shortest window that separates the notes.
      const windowMs = 50 / pitchFactor
      const changesDb: number[] = []
      for (const frequencyHz of frequenciesHz) {
        const expected = measureAmplitude(chord, frequencyHz)
        for (let timeMs = 0; timeMs + windowMs < getDurationMs(output); timeMs += windowMs / 2) {
          const window = sliceSignal(output, timeMs, timeMs + windowMs)
          const actual = measureAmplitude(window, frequencyHz * pitchFactor)
          changesDb.push(abs(20 * Math.log10(actual / expected)))
        }
      }
      expect(Math.max(...changesDb)).toBeLessThan(1)
    })
  })
})

describe('a bass note played 12 times, 120 ms apart', () => {
  const source = createSignal({ durationMs: 1550, channelCount: 1 }, time => {
    const elapsed = time % 0.12
    return time < 0.12 ? 0 : sin(2 * PI * 110 * elapsed) * exp(-elapsed / 0.02)
  })
  const getOutput = prepareOutputs(source)

  it.each(TEMPOS.filter(({ speed }) => speed <= 1))(
    'stays 12 notes at $speed x, $semitones semitones',
    tempo => {
      expect(findAttackTimesMs(getOutput(tempo))).toHaveLength(12)
    },
  )
})
