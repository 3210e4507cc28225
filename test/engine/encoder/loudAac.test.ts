// FFmpeg's fast AAC coder saturates on a loud sine, with an SNR of 9 dB at -1 dBFS.
import { createAudioEngine } from '@app/engine/createAudioEngine'
import { PRESETS, type Preset } from '@app/lib/models'
import { createHostTranscoder, type HostTranscoder } from '@dev/engine/createHostTranscoder'
import {
  concatSignals,
  createTemporaryDirectory,
  decodeFile,
  measureSnrDb,
  probeSource,
  removeDirectory,
  writeWavFile,
  type Signal,
} from '@test/audio'
import { join } from 'node:path'
import { encodeFile, type Schedule } from './encodeFile'
import { createFadedTone } from './testSignals'

let directory: string
let transcoder: HostTranscoder

beforeAll(() => {
  directory = createTemporaryDirectory()
  transcoder = createHostTranscoder()
})

afterAll(async () => {
  await transcoder.close()
  removeDirectory(directory)
})

async function measureM4aSnrDb(signal: Signal, preset: Preset, schedule: Schedule) {
  const sourcePath = writeWavFile(join(directory, 'source.wav'), signal)
  const source = await probeSource(createAudioEngine(transcoder), sourcePath)
  const outputPath = await encodeFile(transcoder, source, { outputFormat: 'm4a', preset }, schedule)
  return measureSnrDb(signal, decodeFile(outputPath))
}

it.each(PRESETS)('a short sine at -1 dBFS does not saturate at preset %s', async preset => {
  const signal = createFadedTone({ durationMs: 1000, peakDbfs: -1 })
  expect(await measureM4aSnrDb(signal, preset, {})).toBeGreaterThan(25)
})

it('a loud sine between quiet ones does not saturate', async () => {
  const signal = concatSignals(
    [-20, -1, -20].map(peakDbfs =>
      createFadedTone({ durationMs: 2000, channelCount: 1, peakDbfs }),
    ),
  )
  const schedule = { threadCount: 2, segmentPacketCount: 40 }
  expect(await measureM4aSnrDb(signal, 'high', schedule)).toBeGreaterThan(40)
})
