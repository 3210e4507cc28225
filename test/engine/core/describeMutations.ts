import { createAudioEngine } from '@app/engine/createAudioEngine'
import { AppError, type ErrorCode } from '@app/lib/errors'
import type { OutputFormat } from '@app/lib/models'
import { createHostTranscoder } from '@dev/engine/createHostTranscoder'
import {
  createMusicLike,
  createRandom,
  createTagOptions,
  createTemporaryDirectory,
  probeSource,
  removeDirectory,
  runItem,
  writeAudioFile,
  writeImageFile,
  writeVideoFile,
  type ItemSettings,
} from '@test/audio'
import { mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { createAmrFile, type AmrFrameKind } from './craftedFiles'
import { SOURCE_NAMES, writeSources } from './sourceFormats'

/** A run that takes this long has hung: an intact source converts in milliseconds. */
const TIMEOUT_MS = 60_000

/** Every message that describes the source. `processing_failed` would be a fault of the engine. */
const SOURCE_ERROR_CODES: ErrorCode[] = [
  'damaged_file',
  'unsupported_codec',
  'no_audio_track',
  'duration_limit',
  'channel_limit',
  'sample_rate_limit',
]
const OUTPUT_FORMATS: OutputFormat[] = ['wav', 'flac', 'mp3', 'm4a', 'ogg']

function writeOriginals(directory: string): void {
  const signal = createMusicLike({ durationMs: 3000, sampleRateHz: 48000 })
  writeSources(directory, SOURCE_NAMES, signal)
  writeVideoFile(join(directory, 'video.mp4'), signal)
  const cover = ['-i', writeImageFile(join(directory, '../cover.png')), '-map', '0', '-map', '1']
  const tags = createTagOptions({ title: 'Título', artist: '歌手' })
  const options = [...cover, '-c:v', 'copy', '-disposition:v', 'attached_pic', ...tags]
  for (const extension of ['mp3', 'm4a', 'flac']) {
    writeAudioFile(join(directory, `tagged.${extension}`), signal, options)
  }
  const amrFrames = Array<AmrFrameKind>(150).fill('speech').fill('noData', 50, 100)
  writeFileSync(join(directory, 'voice.amr'), createAmrFile('narrowband', amrFrames))
}

/** Truncates `original` or changes up to 16 of its bytes, mostly in the headers at its two ends. */
function mutateBytes(original: Buffer, getInteger: (limit: number) => number): Buffer {
  const getOffset = () => {
    const distance = getInteger(Math.min([64, 1024, Infinity][getInteger(3)], original.length))
    return getInteger(4) === 0 ? original.length - 1 - distance : distance
  }
  if (getInteger(5) === 0) return original.subarray(0, getOffset())
  const bytes = Buffer.from(original)
  for (let count = 2 ** getInteger(5); count > 0; count--) {
    bytes[getOffset()] = [0, 0xff, getInteger(256), getInteger(256)][getInteger(4)]
  }
  return bytes
}

/** Declares one test per seed, and returns the transcoder that runs them all. */
export function describeMutations(mutationCount: number) {
  const directory = createTemporaryDirectory()
  const originalDirectory = join(directory, 'originals')
  const transcoder = createHostTranscoder()
  const engine = createAudioEngine(transcoder)
  beforeAll(() => {
    mkdirSync(originalDirectory)
    writeOriginals(originalDirectory)
  })
  afterAll(async () => {
    await transcoder.close()
    removeDirectory(directory)
  })

  async function runMutation(seed: number): Promise<void> {
    // Neighboring seeds would start with almost the same number.
    const getRandom = createRandom(Math.imul(seed + 1, 0x9e3779b1))
    const getInteger = (limit: number) => Math.floor(((getRandom() + 1) / 2) * limit)
    const names = readdirSync(originalDirectory).sort()
    const name = names[seed % names.length]
    const path = join(directory, name)
    writeFileSync(path, mutateBytes(readFileSync(join(originalDirectory, name)), getInteger))

    const outputDirectory = createTemporaryDirectory()
    try {
      const { durationMs } = await probeSource(engine, path)
      const range = { trimStartMs: Math.floor(durationMs * 0.8), trimEndMs: durationMs }
      const settings: ItemSettings[] = [
        { tool: 'convert', outputFormat: OUTPUT_FORMATS[getInteger(OUTPUT_FORMATS.length)] },
        { tool: 'extract', outputFormat: 'm4a', streamCopy: true },
      ]
      if (durationMs > 1000) settings.push({ tool: 'trim', outputFormat: 'wav', ...range })
      const item = settings[getInteger(settings.length)]
      const { outputPath } = await runItem(engine, item, [path], outputDirectory)
      expect(statSync(outputPath).size).toBeGreaterThan(0)
    } catch (error) {
      if (!(error instanceof AppError && SOURCE_ERROR_CODES.includes(error.code))) throw error
    } finally {
      removeDirectory(outputDirectory)
    }
  }

  it.each([...Array(mutationCount).keys()])(
    'mutation %d ends in an output or in a message about the source',
    runMutation,
    TIMEOUT_MS,
  )
  return transcoder
}
