import {
  combineChannels,
  createMusicLike,
  createSilence,
  createTone,
  mapChannels,
  measurePeakDbfs,
  measureRmsDbfs,
  measureSnrDb,
  selectChannel,
} from '@test/audio'
import { prepareOutputs, TEMPOS } from './harness'

const MONO = { durationMs: 700, channelCount: 1 }
const music = createMusicLike(MONO)

describe('identical channels', () => {
  const getOutput = prepareOutputs(combineChannels([music, music]))

  it.each(TEMPOS)('stay identical at $speed x, $semitones semitones', tempo => {
    const output = getOutput(tempo)
    expect(measureSnrDb(selectChannel(output, 0), selectChannel(output, 1))).toBe(Infinity)
  })
})

describe('channels of opposite polarity', () => {
  const tone = createTone(MONO)
  const inverted = mapChannels(tone, samples => samples.map(sample => -sample))
  const getOutput = prepareOutputs(combineChannels([tone, inverted]))

  it.each(TEMPOS)('stay opposite at $speed x, $semitones semitones', tempo => {
    const output = getOutput(tempo)
    const restored = mapChannels(selectChannel(output, 1), samples => samples.map(x => -x))
    expect(measureSnrDb(selectChannel(output, 0), restored)).toBeGreaterThan(80)
  })
})

describe('a note panned hard right', () => {
  const note = createTone({ ...MONO, frequencyHz: 440 })
  const getOutput = prepareOutputs(combineChannels([createSilence(MONO), note]))

  it.each(TEMPOS)('leaves the left channel silent at $speed x, $semitones semitones', tempo => {
    expect(measurePeakDbfs(selectChannel(getOutput(tempo), 0))).toBe(-Infinity)
  })

  it.each(TEMPOS)('keeps its level on the right at $speed x, $semitones semitones', tempo => {
    const levelDbfs = measureRmsDbfs(selectChannel(getOutput(tempo), 1))
    expect(Math.abs(levelDbfs - measureRmsDbfs(note))).toBeLessThan(0.5)
  })
})
