import {
  createTone,
  findClickTimesMs,
  getDurationMs,
  measureDominantFrequencyHz,
  measureRmsDbfs,
  measureSnrDb,
  sliceSignal,
  writeAudioFiles,
} from '@test/audio'
import { readFileSync } from 'node:fs'
import { createId3v2Tag, createPictureFrame, createRandomBytes } from './craftedFiles'
import { setUpTranscoder } from './setUpTranscoder'

const { getPath, probeTrack, decode, writeBytes } = setUpTranscoder()

const PARTS = {
  long: createTone({ durationMs: 4000, frequencyHz: 440, sampleRateHz: 48000 }),
  mono: createTone({ durationMs: 3000, frequencyHz: 1000, sampleRateHz: 22050, channelCount: 1 }),
}

function joinFiles(extension: string, ...parts: (keyof typeof PARTS | Buffer)[]): string {
  const contents = parts.map(part =>
    typeof part === 'string' ? readFileSync(getPath(`${part}.${extension}`)) : part,
  )
  return writeBytes(`joined.${extension}`, ...contents)
}

beforeAll(() => {
  for (const [name, signal] of Object.entries(PARTS)) {
    const paths = ['mp3', 'aac', 'ogg', 'opus'].map(extension => getPath(`${name}.${extension}`))
    writeAudioFiles(paths, signal)
  }
})

describe.each(['mp3', 'ogg', 'opus'])('two %s files joined byte for byte', extension => {
  it('probe at the sum of their durations', async () => {
    expect((await probeTrack(joinFiles(extension, 'long', 'long'))).durationMs).toBe(8000)
  })

  it('decode without the delay and padding between them', async () => {
    const { signal } = await decode(joinFiles(extension, 'long', 'long'))

    expect(measureSnrDb(PARTS.long, sliceSignal(signal, 4000))).toBeGreaterThan(20)
  })
})

describe.each(['mp3', 'aac', 'ogg', 'opus'])('%s that changes rate and channels', extension => {
  it('probes at the duration that it decodes to', async () => {
    const path = joinFiles(extension, 'long', 'mono')

    const { signal } = await decode(path)

    expect((await probeTrack(path)).durationMs).toBeCloseTo(getDurationMs(signal), 0)
  })

  it('keeps the pitch and the level of the part after the change', async () => {
    const { signal } = await decode(joinFiles(extension, 'long', 'mono'))
    const laterPart = sliceSignal(signal, 4500, 6500)

    expect(measureDominantFrequencyHz(laterPart)).toBeCloseTo(1000, 0)
    expect(measureRmsDbfs(laterPart)).toBeCloseTo(measureRmsDbfs(PARTS.mono), 0)
  })

  it('probes in the format of its larger part', async () => {
    expect(await probeTrack(joinFiles(extension, 'mono', 'long'))).toMatchObject({
      sampleRateHz: 48000,
      channelCount: 2,
    })
  })

  it.each([
    ['across the change', 2500, 3500],
    ['after the change', 6100, 6600],
  ])('decodes a range %s as that part of the whole', async (_, startMs, endMs) => {
    const path = joinFiles(extension, 'mono', 'long')
    const whole = (await decode(path)).signal

    const { signal } = await decode(path, { startMs, endMs })

    expect(measureSnrDb(sliceSignal(whole, startMs, endMs), signal)).toBeGreaterThan(20)
  })
})

it('a picture in a tag between two MP3 streams is not decoded as audio', async () => {
  const tag = createId3v2Tag({ APIC: createPictureFrame('image/jpeg', createRandomBytes(200_000)) })

  const { signal } = await decode(joinFiles('mp3', 'long', tag, 'long'))

  expect(getDurationMs(signal)).toBe(8000)
  expect(findClickTimesMs(sliceSignal(signal, 4050, 7950), 440)).toEqual([])
})

it('bytes before the first MP3 frame do not hide its gapless header', async () => {
  const path = joinFiles('mp3', createId3v2Tag({}), Buffer.alloc(3000), 'long')

  expect((await probeTrack(path)).durationMs).toBe(4000)
})
