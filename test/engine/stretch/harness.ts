import { createAudioEngine } from '@app/engine/createAudioEngine'
import { createHostTranscoder, type HostTranscoder } from '@dev/engine/createHostTranscoder'
import {
  createTemporaryDirectory,
  decodeFiles,
  removeDirectory,
  runItem,
  writeWavFile,
  type Signal,
} from '@test/audio'
import { join } from 'node:path'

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

export function getPitchFactor({ semitones }: Tempo): number {
  return 2 ** (semitones / 12)
}

async function renderTempos(transcoder: HostTranscoder, source: Signal): Promise<Signal[]> {
  const engine = createAudioEngine(transcoder)
  const directory = createTemporaryDirectory()
  try {
    const sourcePath = writeWavFile(join(directory, 'source.wav'), source)
    const outputPaths: string[] = []
    for (const tempo of TEMPOS) {
      const tool = tempo.speed === 1 ? 'pitch' : 'speed'
      const { outputPath } = await runItem(engine, { tool, ...tempo }, [sourcePath], directory)
      outputPaths.push(outputPath)
    }
    return decodeFiles(outputPaths)
  } finally {
    removeDirectory(directory)
  }
}

/**
 * Before the tests of the enclosing block, runs `source` through the Speed or Pitch tool at each
 * of `TEMPOS`. Returns the function that gives a test its decoded output.
 */
export function prepareOutputs(source: Signal): (tempo: Tempo) => Signal {
  let outputs: Signal[] = []
  beforeAll(async () => {
    const transcoder = createHostTranscoder()
    try {
      outputs = await renderTempos(transcoder, source)
    } finally {
      await transcoder.close()
    }
  })
  return tempo => outputs[TEMPOS.indexOf(tempo)]
}
