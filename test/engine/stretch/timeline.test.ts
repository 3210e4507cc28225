import {
  concatSignals,
  createChord,
  createMusicLike,
  createNoise,
  createSilence,
  createSpeechLike,
  createTone,
  getDurationMs,
  measurePeakDbfs,
  measureRmsDbfs,
  sliceSignal,
  type Signal,
} from '@test/audio'
import { prepareOutputs, TEMPOS } from './harness'

const MONO = { channelCount: 1 }

describe('100 ms markers at the start and the end of silence', () => {
  const marker = createTone({ ...MONO, frequencyHz: 2000, durationMs: 100 })
  const getOutput = prepareOutputs(
    concatSignals([marker, createSilence({ ...MONO, durationMs: 1500 }), marker]),
  )

  /** The total length of the 2 ms blocks that are within 3 dB of the marker's level. */
  function measureMarkerDurationMs(signal: Signal): number {
    const thresholdDbfs = measureRmsDbfs(marker) - 3
    let durationMs = 0
    for (let timeMs = 0; timeMs + 2 <= getDurationMs(signal); timeMs += 2) {
      if (measureRmsDbfs(sliceSignal(signal, timeMs, timeMs + 2)) > thresholdDbfs) durationMs += 2
    }
    return durationMs
  }

  describe.each(TEMPOS)('at $speed x, $semitones semitones', tempo => {
    it('keep 75 source ms of the first marker', () => {
      const start = sliceSignal(getOutput(tempo), 0, 100 / tempo.speed)
      expect(measureMarkerDurationMs(start) * tempo.speed).toBeGreaterThanOrEqual(75)
    })

    it('keep 75 source ms of the last marker', () => {
      const ending = sliceSignal(getOutput(tempo), 1600 / tempo.speed)
      expect(measureMarkerDurationMs(ending) * tempo.speed).toBeGreaterThanOrEqual(75)
    })

    it('keep digital silence between them', () => {
      const middle = sliceSignal(getOutput(tempo), 500 / tempo.speed, 1200 / tempo.speed)
      expect(measurePeakDbfs(middle)).toBe(-Infinity)
    })
  })
})

describe('a low chord between two silences of 90 ms', () => {
  const silence = createSilence({ ...MONO, durationMs: 90 })
  const chord = createChord({ ...MONO, frequenciesHz: [82.41, 103.83, 123.47], durationMs: 1000 })
  const getOutput = prepareOutputs(concatSignals([silence, chord, silence]))

  describe.each(TEMPOS)('at $speed x, $semitones semitones', tempo => {
    it('starts with silence', () => {
      expect(measurePeakDbfs(sliceSignal(getOutput(tempo), 0, 10))).toBeLessThan(-60)
    })

    it('ends with silence', () => {
      const output = getOutput(tempo)
      expect(measurePeakDbfs(sliceSignal(output, getDurationMs(output) - 10))).toBeLessThan(-60)
    })
  })
})

describe('a silent source', () => {
  const getOutput = prepareOutputs(createSilence({ ...MONO, durationMs: 500 }))

  it.each(TEMPOS)('stays silent at $speed x, $semitones semitones', tempo => {
    expect(measurePeakDbfs(getOutput(tempo))).toBe(-Infinity)
  })
})

describe('a source shorter than one window', () => {
  const getOutput = prepareOutputs(createTone({ ...MONO, durationMs: 30 }))

  it.each(TEMPOS)('has the expected length at $speed x, $semitones semitones', tempo => {
    expect(getDurationMs(getOutput(tempo))).toBeCloseTo(30 / tempo.speed, 0)
  })

  it.each(TEMPOS)('stays audible at $speed x, $semitones semitones', tempo => {
    expect(measurePeakDbfs(getOutput(tempo))).toBeGreaterThan(-12)
  })
})

describe.each([
  { name: 'music', source: createMusicLike({ ...MONO, durationMs: 2000 }) },
  { name: 'speech', source: createSpeechLike({ ...MONO, durationMs: 2000 }) },
])('generated $name', ({ source }) => {
  const getOutput = prepareOutputs(source)

  it.each(TEMPOS)('keeps its level within 1.5 dB at $speed x, $semitones semitones', tempo => {
    expect(Math.abs(measureRmsDbfs(getOutput(tempo)) - measureRmsDbfs(source))).toBeLessThan(1.5)
  })
})

describe('dense audio that is limited at full scale', () => {
  const noise = createNoise({ ...MONO, durationMs: 1000, peakDbfs: 0 })
  const getOutput = prepareOutputs(noise)

  // A limiter reaches full scale only at single peaks.
  it.each(TEMPOS)('is not clipped at $speed x, $semitones semitones', tempo => {
    const [samples] = getOutput(tempo).channels
    const fullScaleCount = samples.filter(sample => Math.abs(sample) > 0.9999).length
    expect(fullScaleCount / samples.length).toBeLessThan(0.01)
  })
})
