import { createNoise, getDurationMs, measureSpectrum, sliceSignal, type Signal } from '@test/audio'
import { findTempo, prepareOutputs } from './harness'

const { log10 } = Math

function getMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length
}

/**
 * The geometric mean of the power from 1 to 8 kHz over its arithmetic mean, averaged over 180 ms
 * windows. White noise has -2.5 dB, and tones lower it.
 */
function measureFlatnessDb(signal: Signal): number {
  const flatnessesDb: number[] = []
  for (let timeMs = 0; timeMs + 180 <= getDurationMs(signal); timeMs += 180) {
    const { binWidthHz, powers } = measureSpectrum(sliceSignal(signal, timeMs, timeMs + 180))
    const band = Array.from(powers.subarray(1000 / binWidthHz, 8000 / binWidthHz))
    flatnessesDb.push(10 * (getMean(band.map(log10)) - log10(getMean(band))))
  }
  return getMean(flatnessesDb)
}

describe('white noise', () => {
  const getOutput = prepareOutputs(createNoise({ durationMs: 1000, channelCount: 1 }))

  it.each([
    { tempo: findTempo(0.25, 0), minimumDb: -5 },
    { tempo: findTempo(0.5, 0), minimumDb: -4.2 },
  ])('has a spectral flatness above $minimumDb dB at $tempo.speed x', ({ tempo, minimumDb }) => {
    expect(measureFlatnessDb(getOutput(tempo))).toBeGreaterThan(minimumDb)
  })
})
