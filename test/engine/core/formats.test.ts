import {
  concatSignals,
  createMusicLike,
  createSilence,
  getDurationMs,
  measureSnrDb,
  sliceSignal,
  type Signal,
} from '@test/audio'
import { readFileSync } from 'node:fs'
import { countSignalFrames, createInput, setUpTranscoder } from './setUpTranscoder'
import { SOURCE_NAMES, writeSources, type SourceName } from './sourceFormats'

const { getPath, probeTrack, decode, analyze, writeBytes } = setUpTranscoder()

// The silence at the start makes a duration that is estimated from the first bitrate far too long.
const format = { sampleRateHz: 48000, channelCount: 1 }
const source = concatSignals([
  createSilence({ ...format, durationMs: 1000 }),
  createMusicLike({ ...format, durationMs: 6123 }),
])
const decodedSignals = {} as Record<SourceName, Signal>

beforeAll(async () => {
  writeSources(getPath(''), SOURCE_NAMES, source)
  for (const name of SOURCE_NAMES) decodedSignals[name] = (await decode(getPath(name))).signal
})

describe.each(SOURCE_NAMES)('%s', name => {
  it('probes at the duration that it decodes to', async () => {
    const { durationMs } = await probeTrack(getPath(name))

    expect(Math.abs(durationMs - getDurationMs(decodedSignals[name]))).toBeLessThan(1)
  })

  it.each([
    [1500, 1700],
    [3217, 3517],
    [5010, 5110],
    [6900, 7100],
  ])('decodes %d to %d ms as that part of the whole', async (startMs, endMs) => {
    const { signal } = await decode(getPath(name), { startMs, endMs })
    const expected = sliceSignal(decodedSignals[name], startMs, endMs)

    expect(countSignalFrames(signal)).toBe(countSignalFrames(expected))
    // An offset of one sample gives less than 20 dB.
    expect(measureSnrDb(expected, signal)).toBeGreaterThan(30)
  })
})

describe.each<SourceName>([
  'cbr.mp3',
  'vbr.mp3',
  'aac.m4a',
  'alac.m4a',
  'vorbis.ogg',
  'opus.ogg',
  'opus.webm',
])('%s, which signals its delay and padding,', name => {
  it('has exactly the length of its source', () => {
    expect(countSignalFrames(decodedSignals[name])).toBe(countSignalFrames(source))
  })

  it('is aligned with its source', () => {
    expect(measureSnrDb(source, decodedSignals[name])).toBeGreaterThan(15)
  })
})

it.each<SourceName>([
  'no-xing.mp3',
  'adts.aac',
  'streamed.webm',
  'streamed.flac',
  'streamed.wav',
  'streamed.caf',
])('%s declares no reliable duration', async name => {
  expect((await probeTrack(getPath(name))).isDurationReliable).toBe(false)
})

it('a VBR MP3 without a Xing frame probes at its average bitrate', async () => {
  const { bitrateBps, durationMs } = await probeTrack(getPath('no-xing.mp3'))
  const expectedBitrateBps = (readFileSync(getPath('no-xing.mp3')).length * 8000) / durationMs

  expect(bitrateBps / expectedBitrateBps).toBeCloseTo(1, 2)
})

it.each([0, 0x7fffffff, 0x7ffff000])(
  'a WAV with the data size %d is a streamed one',
  async size => {
    const wav = readFileSync(getPath('pcm.wav'))
    wav.writeUInt32LE(size, wav.indexOf('data') + 4)

    expect(await probeTrack(writeBytes('unsized.wav', wav))).toMatchObject({
      durationMs: getDurationMs(source),
      isDurationReliable: false,
    })
  },
)

it('a WAV whose recorder stopped before it updated the header is read to its end', async () => {
  const wav = readFileSync(getPath('pcm.wav'))
  wav.writeUInt32LE(48000, wav.indexOf('data') + 4)

  expect((await decode(writeBytes('stale.wav', wav))).decodedDurationsMs).toEqual([7123])
})

it('a large chunk after the audio of a WAV is not decoded', async () => {
  const chunk = Buffer.concat([Buffer.from('JUNK\0\0\x02\0')], 8 + 0x20000)

  const path = writeBytes('trailing.wav', readFileSync(getPath('pcm.wav')), chunk)

  expect((await decode(path)).decodedDurationsMs).toEqual([7123])
})

describe.each<SourceName>([
  'cbr.mp3',
  'vbr.mp3',
  'aac.m4a',
  'opus.webm',
  'plain.flac',
  'pcm.wav',
  'rf64.wav',
  'adpcm.wav',
  'pcm.w64',
  'pcm.aiff',
  'pcm.caf',
])('%s', name => {
  async function measureMissingMs(path: string) {
    const { durationMs, isDurationReliable } = await probeTrack(path)
    const { decodedDurationsMs } = await decode(path)
    return isDurationReliable ? durationMs - decodedDurationsMs[0] : 0
  }

  it('decodes far short of a reliable duration when it is cut in half', async () => {
    const bytes = readFileSync(getPath(name))
    const path = writeBytes(`half-${name}`, bytes.subarray(0, bytes.length / 2))

    expect(await measureMissingMs(path)).toBeGreaterThan(2500)
  })

  // Zeros are valid PCM and ADPCM, where they cannot be told from silence.
  if (/\.(mp3|m4a|flac)$/.test(name)) {
    it.each([
      ['middle', 0.3, 0.7],
      ['end', 0.6, 1],
    ])('decodes far short when a download left zeros in its %s', async (_, start, end) => {
      const bytes = readFileSync(getPath(name))
      bytes.fill(0, Math.floor(bytes.length * start), Math.floor(bytes.length * end))

      expect(await measureMissingMs(writeBytes(`zeros-${name}`, bytes))).toBeGreaterThan(2000)
    })
  }
})

it.each<SourceName>(['cbr.mp3', 'adts.aac', 'aac.m4a', 'plain.flac'])(
  '%s loses little audio to 600 damaged bytes',
  async name => {
    const bytes = readFileSync(getPath(name))
    const offset = Math.floor(bytes.length / 2)
    const path = writeBytes(`damaged-${name}`, bytes.fill(0xff, offset, offset + 600))

    const { decodedDurationsMs } = await decode(path)

    expect(decodedDurationsMs[0]).toBeGreaterThan(getDurationMs(source) - 300)
  },
)

it('the audio after a skipped M4A packet stays in place', async () => {
  const bytes = readFileSync(getPath('aac.m4a'))
  const offset = Math.floor(bytes.length / 2)

  const result = await decode(writeBytes('skipped.m4a', bytes.fill(0xff, offset, offset + 600)))

  expect(result.skippedPacketCount).toBeGreaterThan(0)
  expect(measureSnrDb(sliceSignal(source, 6000), sliceSignal(result.signal, 6000))).toBeGreaterThan(
    15,
  )
})

it.each<SourceName>(['vbr.mp3', 'aac.m4a', 'vorbis.ogg', 'plain.flac', 'pcm.wav'])(
  'a range past the end of %s is empty',
  async name => {
    const input = createInput(getPath(name), { startMs: 9000, endMs: 10_000 })

    expect(
      await analyze({ input, expectedDurationMs: 1000, bucketCount: 2, measuresLoudness: false }),
    ).toEqual({ decodedDurationMs: 0, peakAmplitude: 0, bucketPeaks: [0, 0] })
  },
)
