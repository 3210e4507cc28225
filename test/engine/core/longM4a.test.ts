// The core writes the index of a long M4A itself. The plan's expected duration selects that path,
// so a short file can take both paths, and FFmpeg's own index is the reference.
import {
  createMusicLike,
  probeFile,
  readCover,
  runFfmpeg,
  writeAudioFile,
  writeImageFile,
} from '@test/audio'
import { readFileSync } from 'node:fs'
import { setUpTranscoder } from './setUpTranscoder'

const HOUR_MS = 3_600_000
const SAMPLE_RATE_HZ = 8000
const CHAPTERS = [
  { startMs: 0, endMs: 500, title: 'One' },
  { startMs: 500, endMs: 1000, title: 'Two' },
]

const { getPath, createPlan, transcode } = setUpTranscoder()

/** The timestamps, duration, size and checksum of every audio packet. */
const listPackets = (path: string) =>
  runFfmpeg(['-i', path, '-map', '0:a', '-c', 'copy', '-f', 'framecrc', '-']).toString()

// A chunk has 256 packets of 1,024 frames, and the encoder's delay adds one packet.
describe.each([
  ['part of a chunk', 10_000],
  ['exactly one chunk', 255 * 1024],
  ['two chunks and a part', 530_001],
])('a long M4A of %s', (_, frameCount) => {
  let referencePath: string
  let longPath: string

  beforeAll(async () => {
    const durationMs = (1000 * frameCount) / SAMPLE_RATE_HZ
    const signal = createMusicLike({ durationMs, sampleRateHz: SAMPLE_RATE_HZ, channelCount: 1 })
    const coverOptions = [
      '-map',
      '0',
      '-map',
      '1',
      '-c:v',
      'copy',
      '-disposition:v',
      'attached_pic',
    ]
    const options = ['-i', writeImageFile(getPath('cover.png')), ...coverOptions]
    const sourcePath = writeAudioFile(getPath('source.flac'), signal, options)

    async function writeM4a(expectedOutputDurationMs: number) {
      const plan = await createPlan(sourcePath)
      const codec = { codec: 'aac', sampleFormat: 'fltp', options: { b: '24000' }, threadCount: 1 }
      await transcode({
        ...plan,
        expectedOutputDurationMs,
        encoder: { ...plan.encoder, ...codec },
        muxer: 'ipod',
        tags: { title: 'Audiobook' },
        cover: { path: sourcePath, streamIndex: 1 },
        chapters: CHAPTERS,
      })
      return plan.outputPath
    }
    referencePath = await writeM4a(durationMs)
    longPath = await writeM4a(HOUR_MS)
  })

  it('is written differently from the reference', () => {
    expect(readFileSync(longPath).equals(readFileSync(referencePath))).toBe(false)
  })

  it('has the packets of the reference', () => {
    expect(listPackets(longPath)).toBe(listPackets(referencePath))
  })

  it('has the duration, tags and chapters of the reference', () => {
    const { declaredDurationMs, tags, chapters } = probeFile(referencePath)
    expect(probeFile(longPath)).toMatchObject({ declaredDurationMs, tags, chapters })
  })

  it('has the cover', () => {
    expect(readCover(longPath).equals(readCover(referencePath))).toBe(true)
  })
})
