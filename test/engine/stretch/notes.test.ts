import {
  createChord,
  createTone,
  getDurationMs,
  measureDominantFrequencyHz,
  measureRmsDbfs,
  measureSpectrum,
  type Signal,
} from '@test/audio'
import { getPitchFactor, prepareOutputs, TEMPOS } from './harness'

/** The share of the energy that is more than 5 Hz from every one of `frequenciesHz`. */
function measureSpuriousEnergyDb(signal: Signal, frequenciesHz: number[]): number {
  const { binWidthHz, powers } = measureSpectrum(signal)
  const sumPowers = (values: Float64Array) => values.reduce((sum, power) => sum + power, 0)
  const spuriousPowers = powers.slice()
  for (const frequencyHz of frequenciesHz) {
    const firstBin = Math.ceil((frequencyHz - 5) / binWidthHz)
    spuriousPowers.fill(0, firstBin, Math.floor((frequencyHz + 5) / binWidthHz) + 1)
  }
  return 10 * Math.log10(sumPowers(spuriousPowers) / sumPowers(powers))
}

describe.each([
  { name: 'C major at middle C', frequenciesHz: [261.63, 329.63, 392] },
  { name: 'E major on the lowest guitar note', frequenciesHz: [82.41, 103.83, 123.47] },
  { name: 'E minor on the lowest bass guitar note', frequenciesHz: [41.2, 49, 61.74] },
  { name: 'A major on a 55 Hz bass note', frequenciesHz: [55, 69.3, 82.41] },
  { name: 'Fmaj7 with a semitone in the bass', frequenciesHz: [164.81, 174.61, 220, 261.63] },
  { name: 'A7 over a 55 Hz bass note', frequenciesHz: [55, 196, 220, 277.18, 880, 1318.51] },
])('$name', ({ frequenciesHz }) => {
  const getOutput = prepareOutputs(
    createChord({ frequenciesHz, durationMs: 2900, channelCount: 1 }),
  )

  it.each(TEMPOS)('has spurious energy below -40 dB at $speed x, $semitones semitones', tempo => {
    const expectedHz = frequenciesHz.map(frequencyHz => frequencyHz * getPitchFactor(tempo))
    expect(measureSpuriousEnergyDb(getOutput(tempo), expectedHz)).toBeLessThan(-40)
  })
})

describe.each([8000, 22_050, 44_100, 48_000, 96_000])('a tone sampled at %i Hz', sampleRateHz => {
  const source = createTone({ frequencyHz: 1000, durationMs: 1000, sampleRateHz, channelCount: 1 })
  const getOutput = prepareOutputs(source)

  describe.each(TEMPOS)('at $speed x, $semitones semitones', tempo => {
    it('has the expected length within 20 ms', () => {
      expect(Math.abs(getDurationMs(getOutput(tempo)) - 1000 / tempo.speed)).toBeLessThan(20)
    })

    it('has the expected frequency within 1 Hz', () => {
      const frequencyHz = measureDominantFrequencyHz(getOutput(tempo))
      expect(Math.abs(frequencyHz - 1000 * getPitchFactor(tempo))).toBeLessThan(1)
    })

    it('keeps its level within 0.5 dB', () => {
      expect(Math.abs(measureRmsDbfs(getOutput(tempo)) - measureRmsDbfs(source))).toBeLessThan(0.5)
    })
  })
})
