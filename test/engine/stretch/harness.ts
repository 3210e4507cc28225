import { decodeFiles, mapChannels, type Signal } from '@test/audio'
import { setUpRealEngine } from '@test/engine/tools/setUpRealEngine'

export interface Tempo {
  speed: number
  semitones: number
}

/** The last two give the largest and the smallest stretch ratio that the app offers. */
export const TEMPOS: Tempo[] = [
  { speed: 0.25, semitones: 0 },
  { speed: 0.5, semitones: 0 },
  { speed: 0.75, semitones: 0 },
  { speed: 1, semitones: -12 },
  { speed: 1, semitones: -2 },
  { speed: 1, semitones: 3 },
  { speed: 1, semitones: 12 },
  { speed: 0.75, semitones: -2 },
  { speed: 1.5, semitones: 3 },
  { speed: 0.25, semitones: 12 },
  { speed: 3, semitones: -12 },
]

const { run, writeSource } = setUpRealEngine()
let sourceCount = 0

export function findTempo(speed: number, semitones: number): Tempo {
  return TEMPOS.filter(tempo => tempo.speed === speed && tempo.semitones === semitones)[0]
}

export function getPitchFactor({ semitones }: Tempo): number {
  return 2 ** (semitones / 12)
}

/** The second difference, which attenuates frequencies below 1 kHz by more than 40 dB. */
export function removeLowFrequencies(signal: Signal): Signal {
  return mapChannels(signal, x =>
    x.map((sample, index) => (index < 2 ? 0 : (sample - 2 * x[index - 1] + x[index - 2]) / 4)),
  )
}

/**
 * Before the tests of the enclosing block, runs `source` through the Speed or Pitch tool at each
 * of `TEMPOS`. Returns the function that gives a test its decoded output.
 */
export function prepareOutputs(source: Signal): (tempo: Tempo) => Signal {
  let outputs: Signal[] = []
  beforeAll(async () => {
    const sourcePath = writeSource(`source-${sourceCount++}.wav`, source)
    const outputPaths: string[] = []
    for (const tempo of TEMPOS) {
      const tool = tempo.speed === 1 ? 'pitch' : 'speed'
      outputPaths.push((await run({ tool, ...tempo }, sourcePath)).outputPath)
    }
    outputs = decodeFiles(outputPaths)
  })
  return tempo => outputs[TEMPOS.indexOf(tempo)]
}
