import { estimateOutputBytes } from '@app/lib/estimates'
import {
  createItem,
  createMusicLike,
  createSpeechLike,
  createTone,
  measurePeakDbfs,
  probeFile,
  sliceSignal,
} from '@test/audio'
import { statSync } from 'node:fs'
import { expectWithin, setUpRealEngine } from './setUpRealEngine'

const { directory, getPath, probe, run, runAndDecode, writeSource } = setUpRealEngine()

const PRESETS = [
  { compressType: 'speech', compressLevel: 'low', bitrateKbps: 32 },
  { compressType: 'speech', compressLevel: 'medium', bitrateKbps: 48 },
  { compressType: 'speech', compressLevel: 'high', bitrateKbps: 64 },
  { compressType: 'music', compressLevel: 'low', bitrateKbps: 64 },
  { compressType: 'music', compressLevel: 'medium', bitrateKbps: 96 },
  { compressType: 'music', compressLevel: 'high', bitrateKbps: 128 },
] as const

const DURATION_MS = 8000

beforeAll(() => {
  writeSource('music.wav', createMusicLike({ durationMs: DURATION_MS }))
  const speechFormat = { sampleRateHz: 16_000, channelCount: 1 }
  writeSource(
    'speech with silence.wav',
    createSpeechLike({ durationMs: DURATION_MS, ...speechFormat }),
  )
})

describe.each(['music.wav', 'speech with silence.wav'])('Compress of %s', name => {
  it.each(PRESETS)(
    'as $compressType at $bitrateKbps kbps is within 15% of the estimate',
    async ({ compressType, compressLevel }) => {
      const settings = { tool: 'compress', compressType, compressLevel } as const
      const item = createItem(settings, [await probe(getPath(name))], directory)
      const { outputPath } = await run(settings, getPath(name))
      expectWithin(statSync(outputPath).size / estimateOutputBytes(item), 1, 0.15)
    },
  )
})

it.each([
  { compressType: 'speech', sampleRateHz: 22_050, channelCount: 1 },
  { compressType: 'music', sampleRateHz: 44_100, channelCount: 2 },
] as const)(
  '$compressType is AAC with $channelCount channels at $sampleRateHz Hz',
  async ({ compressType, ...expected }) => {
    const path = writeSource('tone.wav', createTone({ durationMs: 500, sampleRateHz: 48_000 }))
    const { outputPath } = await run({ tool: 'compress', compressType }, path)
    expect(probeFile(outputPath)).toMatchObject({ codec: 'aac', ...expected })
  },
)

it.each([
  { compressType: 'speech', channelCount: 2 },
  { compressType: 'music', channelCount: 1 },
] as const)('$compressType from $channelCount channels keeps the level', async testCase => {
  const { compressType, channelCount } = testCase
  const path = writeSource('level.wav', createTone({ durationMs: 1000, channelCount }))
  const output = await runAndDecode({ tool: 'compress', compressType }, path)
  expectWithin(measurePeakDbfs(sliceSignal(output, 300, 700)), -6, 0.5)
})
