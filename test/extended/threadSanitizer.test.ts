import { createAudioEngine } from '@app/engine/createAudioEngine'
import { buildCmakeTarget } from '@dev/engine/buildCmakeTarget'
import { createHostTranscoder, type HostTranscoder } from '@dev/engine/createHostTranscoder'
import { moduleDirectory } from '@dev/engine/hostPaths'
import {
  createItem,
  createMusicLike,
  createTemporaryDirectory,
  probeSource,
  removeDirectory,
  runItem,
  writeWavFile,
} from '@test/audio'
import { encodeFile } from '@test/engine/encoder/encodeFile'
import { join } from 'node:path'

jest.setTimeout(30 * 60_000)

const FORMATS = ['mp3', 'm4a', 'ogg'] as const
const directory = createTemporaryDirectory()
const sourcePath = join(directory, 'source.wav')
let executablePath: string
let transcoder: HostTranscoder

beforeAll(async () => {
  writeWavFile(sourcePath, createMusicLike({ durationMs: 60_000 }))
  const buildDirectory = join(moduleDirectory, 'build/thread-sanitizer')
  const definitions = { SOUNDWRIGHT_SANITIZERS: 'thread' }
  executablePath = await buildCmakeTarget(buildDirectory, 'soundwright-engine', definitions)
})

afterAll(() => removeDirectory(directory))

beforeEach(() => {
  transcoder = createHostTranscoder(executablePath)
})

/** After a report, ThreadSanitizer makes the process exit with status 66. */
async function expectNoReport() {
  await expect(transcoder.close()).resolves.toBeUndefined()
}

it.each(FORMATS)('encoding %s on 8 threads has no data race', async outputFormat => {
  const source = await probeSource(createAudioEngine(transcoder), sourcePath)
  await encodeFile(transcoder, source, { outputFormat }, { threadCount: 8, segmentPacketCount: 80 })
  await expectNoReport()
})

it.each(FORMATS)('cancelling an encode to %s has no data race', async outputFormat => {
  const engine = createAudioEngine(transcoder)
  const source = await probeSource(engine, sourcePath)
  const item = createItem({ tool: 'merge', outputFormat }, Array(20).fill(source), directory)
  const run = engine.run(item, progress => progress > 0 && engine.cancel())
  await expect(run).rejects.toMatchObject({ code: 'cancelled' })
  await expectNoReport()
})

it('a pitch shift beside a waveform has no data race', async () => {
  const engine = createAudioEngine(transcoder)
  const source = await probeSource(engine, sourcePath)
  const request = { source, startMs: 0, endMs: source.durationMs, bucketCount: 100 }
  await Promise.all([
    runItem(engine, { tool: 'pitch', semitones: 3, outputFormat: 'mp3' }, [sourcePath], directory),
    engine.readWaveform(request, () => {}, new AbortController().signal),
  ])
  await expectNoReport()
})
