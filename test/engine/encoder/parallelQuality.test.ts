import { createAudioEngine } from '@app/engine/createAudioEngine'
import { COMPRESS_LEVELS, PRESETS, type JobParams } from '@app/lib/models'
import { COMPRESS_PRESETS } from '@app/lib/presets'
import { createHostTranscoder, type HostTranscoder } from '@dev/engine/createHostTranscoder'
import {
  createTemporaryDirectory,
  decodeFiles,
  findClickTimesMs,
  getDurationMs,
  mapChannels,
  measureSnrDb,
  probeFile,
  probeSource,
  removeDirectory,
  sliceSignal,
  writeWavFile,
} from '@test/audio'
import { spawnSync } from 'node:child_process'
import { join } from 'node:path'
import { encodeFile } from './encodeFile'
import { measurePeakError } from './measurePeakError'
import { createTestSignal, SIGNAL_NAMES, TONE_FREQUENCY_HZ } from './testSignals'

/**
 * Each gives at least three segments whose warm-up starts after the first sample, so that their
 * sessions differ from the serial one. AAC's warm-up is the longest.
 */
const AAC_LENGTHS = { frameCount: 650_000, segmentPacketCount: 68 }
const OTHER_LENGTHS = { frameCount: 180_000, segmentPacketCount: 24 }
const CLICK_THRESHOLD = 0.005
/** ADTS cannot signal the encoder's delay, so decoders play it. */
const ADTS_DELAY_FRAME_COUNT = 1024

interface Setting {
  name: string
  params: Partial<JobParams>
  sampleRateHz: number
  channelCount: number
}

const PRESET_SETTINGS = (['mp3', 'm4a', 'aac', 'ogg'] as const).flatMap(outputFormat =>
  PRESETS.flatMap(preset =>
    [1, 2].map(channelCount => ({
      name: `${outputFormat} ${preset} with ${channelCount} channel(s)`,
      params: { outputFormat, preset },
      // Raw AAC has M4A's encoder, so it covers the other rate.
      sampleRateHz: outputFormat === 'aac' ? 48_000 : 44_100,
      channelCount,
    })),
  ),
)
const COMPRESS_SETTINGS = (['speech', 'music'] as const).flatMap(compressType =>
  COMPRESS_LEVELS.map(compressLevel => ({
    ...COMPRESS_PRESETS[compressType],
    name: `compress ${compressType} ${compressLevel}`,
    params: { outputFormat: 'm4a' as const, compressType, compressLevel },
  })),
)
/** OGG keeps low rates, at which libvorbis has other block sizes. */
const LOW_RATE_SETTINGS = [8000, 22_050].map(sampleRateHz => ({
  name: `ogg high at ${sampleRateHz} Hz`,
  params: { outputFormat: 'ogg' as const },
  sampleRateHz,
  channelCount: 1,
}))

let directory: string
let transcoder: HostTranscoder
const sourceCache = new Map()

beforeAll(() => {
  directory = createTemporaryDirectory()
  transcoder = createHostTranscoder()
})

afterAll(async () => {
  await transcoder.close()
  removeDirectory(directory)
})

function isAac({ params: { outputFormat } }: Setting) {
  return outputFormat === 'm4a' || outputFormat === 'aac'
}

function getLengths(setting: Setting) {
  return isAac(setting) ? AAC_LENGTHS : OTHER_LENGTHS
}

async function getSource(signalName: string, setting: Setting) {
  const { sampleRateHz, channelCount } = setting
  const { frameCount } = getLengths(setting)
  const path = join(directory, `${signalName}-${sampleRateHz}-${channelCount}-${frameCount}.wav`)
  if (!sourceCache.has(path)) {
    const durationMs = (1000 * frameCount) / sampleRateHz
    const signal = createTestSignal(signalName, { durationMs, sampleRateHz, channelCount })
    const file = await probeSource(createAudioEngine(transcoder), writeWavFile(path, signal))
    sourceCache.set(path, { signal, file })
  }
  return sourceCache.get(path)
}

/** Encodes every signal both ways. `decodeFiles` throws if ffmpeg logs an error. */
async function encodeSignals(setting: Setting) {
  const schedule = { threadCount: 3, segmentPacketCount: getLengths(setting).segmentPacketCount }
  const encodes = []
  for (const signalName of SIGNAL_NAMES) {
    const { signal, file } = await getSource(signalName, setting)
    const serialPath = await encodeFile(transcoder, file, setting.params, { threadCount: 1 })
    const parallelPath = await encodeFile(transcoder, file, setting.params, schedule)
    encodes.push({ signalName, source: signal, serialPath, parallelPath })
  }
  const delay = setting.params.outputFormat === 'aac' ? ADTS_DELAY_FRAME_COUNT : 0
  const decoded = decodeFiles(
    encodes.flatMap(encode => [encode.serialPath, encode.parallelPath]),
  ).map(signal => mapChannels(signal, samples => samples.subarray(delay)))
  return Object.fromEntries(
    encodes.map((encode, index) => [
      encode.signalName,
      { ...encode, serial: decoded[2 * index], parallel: decoded[2 * index + 1] },
    ]),
  )
}

/** Decoders that share no code with FFmpeg. Each writes raw 16-bit samples. */
const REFERENCE_DECODERS = {
  mp3: (path: string) => ['lame', '--quiet', '--decode', '-t', path, '-'],
  ogg: (path: string) => ['oggdec', '--quiet', '--raw', '--output', '-', path],
}

describe.each<Setting>([...PRESET_SETTINGS, ...COMPRESS_SETTINGS, ...LOW_RATE_SETTINGS])(
  'parallel encoding to $name',
  setting => {
    let encodes
    beforeAll(async () => {
      encodes = await encodeSignals(setting)
    })
    afterAll(() => {
      encodes = undefined
    })

    it.each(SIGNAL_NAMES)('has the length of the serial output for %s', signalName => {
      const { serial, parallel } = encodes[signalName]
      expect(parallel.channels[0].length).toBe(serial.channels[0].length)
    })

    // The comparison is sample by sample, so it also fails for a shift of one sample.
    it.each(SIGNAL_NAMES)('loses at most 0.5 dB of SNR for %s', signalName => {
      const { source, serial, parallel } = encodes[signalName]
      expect(measureSnrDb(source, parallel)).toBeGreaterThan(measureSnrDb(source, serial) - 0.5)
    })

    it.each(SIGNAL_NAMES)(
      "has no error far above the serial output's peak error for %s",
      signalName => {
        const { source, serial, parallel } = encodes[signalName]
        expect(measurePeakError(source, parallel)).toBeLessThan(
          1.5 * measurePeakError(source, serial),
        )
      },
    )

    it('has no click in a tone', () => {
      const { source, parallel } = encodes.tone
      const steadyTone = sliceSignal(parallel, 300, getDurationMs(source) - 300)
      expect(findClickTimesMs(steadyTone, TONE_FREQUENCY_HZ, CLICK_THRESHOLD)).toEqual([])
    })

    const createDecoderCommand = REFERENCE_DECODERS[setting.params.outputFormat!]
    if (createDecoderCommand) {
      it.each(SIGNAL_NAMES)('gives the reference decoder exactly the length of %s', signalName => {
        const { parallelPath } = encodes[signalName]
        const [command, ...args] = createDecoderCommand(parallelPath)
        const { status, stdout, stderr } = spawnSync(command, args, { maxBuffer: 2 ** 24 })
        expect({ status, log: `${stderr}`, byteCount: stdout?.length }).toEqual({
          status: 0,
          log: '',
          byteCount: 2 * setting.channelCount * getLengths(setting).frameCount,
        })
      })
    }

    if (setting.params.outputFormat === 'm4a') {
      it("declares the source's duration", () => {
        const { source, parallelPath } = encodes.speech
        const { declaredDurationMs } = probeFile(parallelPath)
        expect(Math.abs(declaredDurationMs - getDurationMs(source))).toBeLessThanOrEqual(1)
      })
    }
  },
)
