import {
  createRandom,
  createSignal,
  getDurationMs,
  measureRmsDbfs,
  sliceSignal,
  type Signal,
} from '@test/audio'
import { findTempo, prepareOutputs, removeLowFrequencies, type Tempo } from './harness'

const { abs, min, sin, PI } = Math

function getVoiceSample(time: number): number {
  const phase = 2 * PI * (125 * time + 3 * sin(2 * PI * 1.3 * time))
  let voice = 0
  for (let harmonic = 1; harmonic <= 20; harmonic++) voice += sin(harmonic * phase) / harmonic
  return voice
}

describe('40 ms gaps in a voice of gliding pitch', () => {
  const syllableMs = 250
  const gapMs = 40
  const gapEndTimesMs = [1, 2, 3, 4, 5].map(count => count * syllableMs)
  const source = createSignal({ durationMs: 1450, channelCount: 1 }, time => {
    const elapsedMs = (time * 1000) % syllableMs
    const envelope = min(1, elapsedMs / 20, (syllableMs - gapMs - elapsedMs) / 5)
    return Math.max(envelope, 0.001) * getVoiceSample(time)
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
    findTempo(0.25, 0),
    findTempo(0.5, 0),
    findTempo(0.75, 0),
    findTempo(1, -2),
    findTempo(1, 3),
    findTempo(1, 12),
    findTempo(0.25, 12),
  ])('stay 50 dB deep at $speed x, $semitones semitones', tempo => {
    const depthsDb = gapEndTimesMs.map(gapEndMs => measureGapDepthDb(tempo, gapEndMs))
    expect(Math.min(...depthsDb)).toBeGreaterThan(50)
  })
})

describe('syllables of a 40 ms consonant and a 60 ms vowel', () => {
  const syllableMs = 170
  const closureMs = 70
  const consonantMs = 40
  const vowelMs = 60
  const syllableIndexes = [2, 3, 4, 5]
  const random = createRandom(1)
  const source = createSignal({ durationMs: 8 * syllableMs, channelCount: 1 }, time => {
    const consonantTimeMs = ((time * 1000) % syllableMs) - closureMs
    const vowelTimeMs = consonantTimeMs - consonantMs
    if (consonantTimeMs < 0) return 0.001 * random()
    if (vowelTimeMs < 0) return 0.3 * random()
    return min(1, vowelTimeMs / 15, (vowelMs - vowelTimeMs) / 15) * getVoiceSample(time)
  })
  const getOutput = prepareOutputs(source)

  /** The source milliseconds for which one syllable is within 6 dB of its loudest 10 ms. */
  function measureLoudDurationMs(signal: Signal, speed: number, syllableIndex: number): number {
    const levelsDbfs: number[] = []
    for (let timeMs = closureMs / 2; timeMs < syllableMs + closureMs / 2; timeMs++) {
      const startMs = syllableIndex * syllableMs + timeMs
      levelsDbfs.push(measureRmsDbfs(sliceSignal(signal, startMs / speed, (startMs + 10) / speed)))
    }
    const thresholdDbfs = Math.max(...levelsDbfs) - 6
    return levelsDbfs.filter(levelDbfs => levelDbfs > thresholdDbfs).length
  }

  describe.each([
    { sound: 'vowel', isolateSound: (signal: Signal) => signal },
    { sound: 'consonant', isolateSound: removeLowFrequencies },
  ])('each $sound', ({ isolateSound }) => {
    it.each([0.25, 0.5, 0.75])('has its length divided by the speed at %d x', speed => {
      const output = isolateSound(getOutput(findTempo(speed, 0)))
      const errorsMs = syllableIndexes.map(index =>
        abs(
          measureLoudDurationMs(output, speed, index) -
            measureLoudDurationMs(isolateSound(source), 1, index),
        ),
      )
      expect(Math.max(...errorsMs)).toBeLessThan(10)
    })
  })
})
