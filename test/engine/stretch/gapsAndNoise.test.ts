import {
  createNoise,
  createSignal,
  getDurationMs,
  measureRmsDbfs,
  measureSpectrum,
  sliceSignal,
  type Signal,
} from '@test/audio'
import { prepareOutputs, TEMPOS, type Tempo } from './harness'

const { log10, sin, PI } = Math

function findTempo(speed: number, semitones: number): Tempo {
  return TEMPOS.filter(tempo => tempo.speed === speed && tempo.semitones === semitones)[0]
}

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

describe('40 ms gaps in a voice of gliding pitch', () => {
  const syllableMs = 250
  const gapMs = 40
  const gapEndTimesMs = [1, 2, 3, 4, 5].map(count => count * syllableMs)
  const source = createSignal({ durationMs: 1450, channelCount: 1 }, time => {
    const elapsedMs = (time * 1000) % syllableMs
    const envelope = Math.min(1, elapsedMs / 20, (syllableMs - gapMs - elapsedMs) / 5)
    const phase = 2 * PI * (125 * time + 3 * sin(2 * PI * 1.3 * time))
    let voice = 0
    for (let harmonic = 1; harmonic <= 20; harmonic++) voice += sin(harmonic * phase) / harmonic
    return Math.max(envelope, 0.001) * voice
  })
  const getOutput = prepareOutputs(source)

  /** The level of the quietest 10 ms of the gap, below that of the source. */
  function measureGapDepthDb(tempo: Tempo, gapEndMs: number): number {
    const gap = sliceSignal(
      getOutput(tempo),
      (gapEndMs - gapMs) / tempo.speed,
      gapEndMs / tempo.speed,
    )
    const levelsDbfs: number[] = []
    for (let timeMs = 0; timeMs + 10 <= getDurationMs(gap); timeMs += 2) {
      levelsDbfs.push(measureRmsDbfs(sliceSignal(gap, timeMs, timeMs + 10)))
    }
    return measureRmsDbfs(source) - Math.min(...levelsDbfs)
  }

  it.each([
    { tempo: findTempo(0.25, 0), minimumDb: 20 },
    { tempo: findTempo(0.5, 0), minimumDb: 40 },
    { tempo: findTempo(0.75, 0), minimumDb: 50 },
    { tempo: findTempo(1, -2), minimumDb: 50 },
    { tempo: findTempo(1, 3), minimumDb: 50 },
    { tempo: findTempo(1, 12), minimumDb: 35 },
  ])(
    'stay $minimumDb dB deep at $tempo.speed x, $tempo.semitones semitones',
    ({ tempo, minimumDb }) => {
      const depthsDb = gapEndTimesMs.map(gapEndMs => measureGapDepthDb(tempo, gapEndMs))
      expect(Math.min(...depthsDb)).toBeGreaterThan(minimumDb)
    },
  )
})
