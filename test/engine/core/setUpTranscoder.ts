import type {
  AnalysisRequest,
  AudioTrack,
  DecodeInput,
  TranscodePlan,
} from '@app/engine/NativeTranscoder'
import { createHostTranscoder } from '@dev/engine/createHostTranscoder'
import { createTemporaryDirectory, removeDirectory, type Signal } from '@test/audio'
import { readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'

/** Reads a 16-bit WAV that the core wrote, without starting a process. */
function readWavFile(path: string): Signal {
  const wav = readFileSync(path)
  const channelCount = wav.readUInt16LE(22)
  const samples = new Int16Array(new Uint8Array(wav.subarray(wav.indexOf('data') + 8)).buffer)
  const channels = Array.from({ length: channelCount }, (_, channelIndex) =>
    new Float32Array(samples.length / channelCount).map(
      (_sample, index) => samples[index * channelCount + channelIndex] / 32768,
    ),
  )
  return { sampleRateHz: wav.readUInt32LE(24), channels }
}

export function createInput(path: string, overrides: Partial<DecodeInput> = {}): DecodeInput {
  return { path, streamIndex: 0, startMs: 0, filterDescription: '', ...overrides }
}

export function countSignalFrames(signal: Signal): number {
  return signal.channels[0].length
}

/** Gives a test file the core and a temporary directory, and removes both after it. */
export function setUpTranscoder() {
  const directory = createTemporaryDirectory()
  const transcoder = createHostTranscoder()
  let operationCount = 0
  afterAll(async () => {
    await transcoder.close()
    removeDirectory(directory)
  })

  const getPath = (name: string) => join(directory, name)
  const createOperationId = () => ++operationCount
  const probe = (path: string) => transcoder.probe(createOperationId(), path)
  const transcode = (plan: TranscodePlan) =>
    transcoder.transcode(createOperationId(), plan, () => {})

  async function probeTrack(path: string): Promise<AudioTrack> {
    const track = (await probe(path)).audioTracks.find(({ isDecodable }) => isDecodable)
    if (!track) throw new Error(`${path} has no decodable track`)
    return track
  }

  /** Converts the first decodable track to a 16-bit WAV in its probed format. */
  async function createPlan(path: string, input: Partial<DecodeInput> = {}) {
    const { streamIndex, sampleRateHz, channelLayout, durationMs } = await probeTrack(path)
    const plan = {
      inputs: [createInput(path, { streamIndex, ...input })],
      outputFilterDescription: '',
      expectedOutputDurationMs: durationMs,
      encoder: {
        codec: 'pcm_s16le',
        sampleFormat: 's16',
        sampleRateHz,
        channelLayout,
        options: {},
      },
      muxer: 'wav',
      muxerOptions: {},
      tags: {},
      chapters: [],
      outputPath: getPath(`output-${createOperationId()}`),
    }
    return plan satisfies TranscodePlan
  }

  async function render(plan: TranscodePlan) {
    const result = await transcode(plan)
    return { ...result, signal: readWavFile(plan.outputPath) }
  }

  return {
    transcoder,
    createOperationId,
    getPath,
    probe,
    probeTrack,
    createPlan,
    transcode,
    render,
    decode: async (path: string, input?: Partial<DecodeInput>) =>
      render(await createPlan(path, input)),
    analyze: (request: AnalysisRequest) =>
      transcoder.analyze(createOperationId(), request, () => {}),
    writeBytes(name: string, ...parts: (Uint8Array | string)[]) {
      writeFileSync(getPath(name), Buffer.concat(parts.map(part => Buffer.from(part))))
      return getPath(name)
    },
  }
}
