import { OUTPUT_FORMATS, type OutputFormat, type Preset } from '@app/lib/models'
import {
  createMusicLike,
  decodeFiles,
  getDurationMs,
  measureRmsDbfs,
  measureSnrDb,
  probeFile,
  sliceSignal,
  writeAudioFiles,
  type FileReport,
  type Signal,
} from '@test/audio'
import { expectWithin, setUpRealEngine } from './setUpRealEngine'

const { getPath, probe, run } = setUpRealEngine()

const DURATION_MS = 1500
/** ADTS cannot signal the encoder's delay of 1,024 samples. */
const ADTS_DELAY_MS = 1024 / 44.1

const CODECS = {
  mp3: 'mp3',
  m4a: 'aac',
  aac: 'aac',
  ogg: 'vorbis',
  wav: 'pcm_s16le',
  flac: 'flac',
  aiff: 'pcm_s16be',
  caf: 'pcm_s16le',
}
const CONTAINERS = { m4a: 'mov,mp4,m4a,3gp,3g2,mj2' }

/** Vorbis declares the nominal bitrate of its quality: q2, q4, q6 and q9. */
const LOSSY_BITRATES_KBPS = {
  mp3: { low: 96, medium: 128, high: 192, max: 320 },
  m4a: { low: 64, medium: 128, high: 192, max: 256 },
  aac: { low: 64, medium: 128, high: 192, max: 256 },
  ogg: { low: 96, medium: 128, high: 192, max: 320 },
}

interface Target {
  format: OutputFormat
  preset: Preset | null
  bitrateKbps?: number
}

const LOSSY_TARGETS = Object.entries(LOSSY_BITRATES_KBPS).flatMap(([format, bitrates]) =>
  Object.entries(bitrates).map(([preset, bitrateKbps]) => ({ format, preset, bitrateKbps })),
) as Target[]
const LOSSLESS_TARGETS = ['wav', 'flac', 'aiff', 'caf'].map(format => ({
  format,
  preset: null,
})) as Target[]
const TARGETS = [...LOSSY_TARGETS, ...LOSSLESS_TARGETS]

const sourcePaths = OUTPUT_FORMATS.map(format => getPath(`source.${format}`))
let sourceSignals: Signal[]

beforeAll(() => {
  writeAudioFiles(sourcePaths, createMusicLike({ durationMs: DURATION_MS }))
  sourceSignals = decodeFiles(sourcePaths)
})

describe.each(OUTPUT_FORMATS)('Convert from %s', sourceFormat => {
  const sourceIndex = OUTPUT_FORMATS.indexOf(sourceFormat)
  const outputs = new Map<Target, { report: FileReport; signal: Signal }>()
  let source: Signal

  beforeAll(async () => {
    const paths: string[] = []
    for (const { format, preset } of TARGETS) {
      const settings = { tool: 'convert', outputFormat: format, preset } as const
      paths.push((await run(settings, sourcePaths[sourceIndex])).outputPath)
    }
    decodeFiles(paths).forEach((signal, index) => {
      outputs.set(TARGETS[index], { report: probeFile(paths[index]), signal })
    })
    source = sourceSignals[sourceIndex]
  })

  it('probes the source as that format', async () => {
    expect(await probe(sourcePaths[sourceIndex])).toMatchObject({
      container: sourceFormat,
      format: sourceFormat,
      kind: 'audio',
      sampleRate: 44_100,
      channels: 2,
    })
  })

  it.each(TARGETS)('writes the container and codec of $format at $preset', target => {
    expect(outputs.get(target)!.report).toMatchObject({
      container: CONTAINERS[target.format] ?? target.format,
      codec: CODECS[target.format],
      sampleRateHz: 44_100,
      channelCount: 2,
    })
  })

  it.each(TARGETS)('keeps the duration in $format at $preset', target => {
    const expectedMs = sourceFormat === 'aac' ? getDurationMs(source) : DURATION_MS
    // The ffmpeg command plays ADTS's delay and padding, and in version 5.1 M4A's padding.
    const toleranceMs = { aac: 47, m4a: 24, ogg: 4 }[target.format] ?? 0.1
    expectWithin(getDurationMs(outputs.get(target)!.signal), expectedMs, toleranceMs)
  })

  it.each(LOSSY_TARGETS)('writes $format at $preset with $bitrateKbps kbps', target => {
    const tolerance = CODECS[target.format] === 'aac' ? 0.1 * target.bitrateKbps! : 0
    expectWithin(outputs.get(target)!.report.bitrateKbps, target.bitrateKbps!, tolerance)
  })

  it.each(LOSSY_TARGETS)('keeps the waveform and its level in $format at $preset', target => {
    const delayMs = target.format === 'aac' ? ADTS_DELAY_MS : 0
    const signal = sliceSignal(outputs.get(target)!.signal, delayMs)
    expect(measureSnrDb(source, signal)).toBeGreaterThan(10)
    expectWithin(measureRmsDbfs(signal), measureRmsDbfs(source), 0.8)
  })

  it.each(LOSSLESS_TARGETS)('keeps the samples to 16 bits in $format', target => {
    const { report, signal } = outputs.get(target)!
    expect(report.bitDepth).toBe(16)
    expect(measureSnrDb(source, signal)).toBeGreaterThan(75)
  })
})
