import {
  createTone,
  measureDominantFrequencyHz,
  probeFile,
  runFfmpeg,
  writeAudioFile,
  writeAudioFiles,
  writeImageFile,
} from '@test/audio'
import { readFileSync } from 'node:fs'
import { createId3v2Tag, createPictureFrame, createRandomBytes } from './craftedFiles'
import { setUpTranscoder } from './setUpTranscoder'

const { getPath, probe, probeTrack, createPlan, transcode, decode, writeBytes } = setUpTranscoder()

const tone = createTone({ durationMs: 500 })
const CONTAINERS = { mp3: 'mp3', aac: 'aac', flac: 'flac', m4a: 'mov', opus: 'ogg', wav: 'wav' }
const readTone = (extension: string) => readFileSync(getPath(`tone.${extension}`))

beforeAll(() => {
  writeAudioFiles(
    Object.keys(CONTAINERS).map(extension => getPath(`tone.${extension}`)),
    tone,
  )
})

describe('the content decides the container', () => {
  it.each(Object.entries(CONTAINERS))('of %s named .AIFF', async (extension, container) => {
    expect((await probe(writeBytes('misnamed.AIFF', readTone(extension)))).container).toBe(
      container,
    )
  })

  it.each(['mp3', 'aac', 'flac'])('of %s after an ID3 tag of 2 MB', async extension => {
    const tag = createId3v2Tag({ PRIV: Buffer.alloc(2_000_000, 'x') })

    const { codec } = await probeTrack(writeBytes('large-tag', tag, readTone(extension)))

    expect(codec).toBe(extension)
  })

  it('of a WAV whose samples look like MP3 frames', async () => {
    const header = readTone('wav').subarray(0, readTone('wav').indexOf('data') + 8)
    const frames = readTone('mp3').subarray(readTone('mp3').indexOf(0xff))

    expect((await probeTrack(writeBytes('lookalike.wav', header, frames))).codec).toBe('pcm_s16le')
  })
})

it.each([
  ['a concat script', () => "ffconcat version 1.0\nfile 'tone.wav'\n"],
  ['an M3U playlist', () => `#EXTM3U\n#EXTINF:1,\n${getPath('tone.mp3')}\n`],
  [
    'an HLS playlist',
    () => '#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\ntone.mp3\n#EXT-X-ENDLIST\n',
  ],
  ['an empty file', () => ''],
  ['a tag without audio', () => createId3v2Tag({ TIT2: Buffer.from('\0Title') })],
  ['random bytes', () => createRandomBytes(100_000)],
])('%s named .mp3 is invalid data', async (_, createContent) => {
  await expect(probe(writeBytes('fake.mp3', createContent()))).rejects.toThrow('[invalid_data]')
})

it('a WAV whose header says 2 Hz is invalid data', async () => {
  const wav = readTone('wav')
  wav.writeUInt32LE(2, 24)

  await expect(probe(writeBytes('slow.wav', wav))).rejects.toThrow('[invalid_data]')
})

it('a missing file is not found', async () => {
  await expect(probe(getPath('missing.mp3'))).rejects.toThrow('[not_found]')
})

it.each(['concat:a|b.wav', `-i "a" 'b' [1] %d #?.wav`, '🎵 歌.wav', 'a\nb.wav'])(
  'the name %j works for an input and an output',
  async name => {
    const plan = await createPlan(writeBytes(name, readTone('wav')))

    await transcode({ ...plan, outputPath: getPath(`out ${name}`) })

    expect(readFileSync(getPath(`out ${name}`)).length).toBe(readTone('wav').length)
  },
)

describe('a QuickTime file whose first track is spatial audio', () => {
  const path = getPath('spatial.qta')
  beforeAll(() => {
    const tracks = ['-map', '0', '-map', '0', '-c:a:0', 'pcm_s16be', '-c:a:1', 'aac', '-f', 'mov']
    const bytes = readFileSync(writeAudioFile(path, tone, tracks))
    bytes.write('apac', bytes.lastIndexOf('twos'))
    writeBytes('spatial.qta', bytes)
  })

  it('reports that track as undecodable', async () => {
    expect((await probe(path)).audioTracks).toMatchObject([
      { streamIndex: 0, isDecodable: false },
      { streamIndex: 1, isDecodable: true, codec: 'aac' },
    ])
  })

  it('decodes the AAC track', async () => {
    expect(measureDominantFrequencyHz((await decode(path)).signal)).toBeCloseTo(1000, 0)
  })
})

it('an unlabeled third channel is the center', async () => {
  const path = writeAudioFile(
    getPath('three.wav'),
    createTone({ durationMs: 100, channelCount: 3 }),
  )

  expect((await probeTrack(path)).channelLayout).toBe('3.0')
})

it.each([
  ['latin1', 'Café'],
  ['utf8', '歌'],
] as const)('an ID3v1 title in %s is read as "%s"', async (encoding, title) => {
  const frames = readTone('mp3').subarray(readTone('mp3').indexOf(0xff))
  const tag = Buffer.concat([Buffer.from('TAG'), Buffer.from(title, encoding)], 128)

  expect((await probe(writeBytes('v1.mp3', frames, tag))).tags.title).toBe(title)
})

describe.each([
  ['mp3', 'libmp3lame', 'fltp'],
  ['adts', 'aac', 'fltp'],
  ['aiff', 'pcm_s16be', 's16'],
])('the ID3 tag that the %s muxer writes', (muxer, codec, sampleFormat) => {
  it('has the comment in a COMM frame and the lyrics in a USLT frame', async () => {
    const plan = await createPlan(getPath('tone.wav'))
    const encoder = { ...plan.encoder, codec, sampleFormat }
    const tags = { title: 'TXXX', comment: 'Plain', lyrics: '첫 줄\n'.repeat(100) }

    await transcode({ ...plan, encoder, muxer, muxerOptions: { write_id3v2: '1' }, tags })

    expect(readFileSync(plan.outputPath, 'latin1')).toMatch(/COMM.{7}eng\0Plain/s)
    expect(readFileSync(plan.outputPath, 'latin1')).toMatch(/USLT.{7}eng\0/s)
    expect(probeFile(plan.outputPath).tags).toMatchObject(tags)
  })
})

describe('covers', () => {
  const createTag = (mimeType: string, image: Buffer, pictureType?: number) =>
    createId3v2Tag({ APIC: createPictureFrame(mimeType, image, pictureType) })

  it('the front cover is chosen over an earlier picture', async () => {
    const image = readFileSync(writeImageFile(getPath('cover.png')))
    const tags = [createTag('image/png', image, 4), createTag('image/png', image, 3)]

    expect((await probe(writeBytes('covers.mp3', ...tags, readTone('mp3')))).coverStreamIndex).toBe(
      2,
    )
  })

  it.each([
    ['a damaged JPEG', 'image/jpeg', () => createRandomBytes(500)],
    [
      'a GIF',
      'image/gif',
      () => runFfmpeg(['-f', 'lavfi', '-i', 'color=d=0.04', '-f', 'gif', '-']),
    ],
  ])('%s is left out of a complete output', async (_, mimeType, createImage) => {
    const path = writeBytes('bad-cover.mp3', createTag(mimeType, createImage()), readTone('mp3'))
    const plan = await createPlan(path)
    const encoder = { ...plan.encoder, codec: 'flac' }

    await transcode({ ...plan, encoder, muxer: 'flac', cover: { path, streamIndex: 1 } })

    expect(probeFile(plan.outputPath)).toMatchObject({ hasCover: false, declaredDurationMs: 500 })
  })
})
