// The ffmpeg and ffprobe commands share no code with the app, so they check it independently.
import { spawnSync } from 'node:child_process'
import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import type { Signal } from './signals'
import { createTemporaryDirectory, removeDirectory } from './temporaryDirectory'

export interface FileReport {
  /** ffprobe's `format_name`. */
  container: string
  codec: string
  sampleRateHz: number
  channelCount: number
  channelLayout: string | undefined
  /** 0 for a lossy codec. */
  bitDepth: number
  /** The stream's declared or average bitrate, else the file's. */
  bitrateKbps: number
  /** What the headers declare. `getDurationMs(decodeFile(path))` is the real length. */
  declaredDurationMs: number
  sizeBytes: number
  /** The container's and the audio stream's, with lower-case keys. */
  tags: Record<string, string>
  hasCover: boolean
  hasVideo: boolean
  chapters: { startMs: number; endMs: number; title: string }[]
}

function runCommand(command: string, args: string[], input?: Uint8Array) {
  const result = spawnSync(command, ['-hide_banner', ...args], { input, maxBuffer: 2 ** 31 })
  const log = result.stderr?.toString() ?? ''
  if (result.status !== 0) {
    throw new Error(`${command} ${args.join(' ')} failed: ${result.error?.message ?? log}`)
  }
  return { output: result.stdout, log }
}

/** Returns standard output. Throws when ffmpeg fails or logs an error, a decoder's included. */
export function runFfmpeg(args: string[], input?: Uint8Array): Buffer {
  const { output, log } = runCommand('ffmpeg', ['-v', 'error', '-y', ...args], input)
  if (log !== '') throw new Error(`ffmpeg ${args.join(' ')} logged: ${log}`)
  return output
}

/** ffprobe appends the language of an ID3 lyrics frame to its key. */
function normalizeTagKey(key: string): string {
  return key.toLowerCase().replace(/^lyrics-\w{3}$/, 'lyrics')
}

/** Describes the file and its first audio stream. */
export function probeFile(path: string): FileReport {
  const sections = ['-show_streams', '-show_format', '-show_chapters']
  const { output } = runCommand('ffprobe', ['-v', 'error', ...sections, '-of', 'json', path])
  const { streams, format, chapters } = JSON.parse(output.toString())
  const audio = streams.find(stream => stream.codec_type === 'audio')
  const pictures = streams.filter(stream => stream.codec_type === 'video')
  const tags = Object.entries<string>({ ...format.tags, ...audio.tags })
  return {
    container: format.format_name,
    codec: audio.codec_name,
    sampleRateHz: Number(audio.sample_rate),
    channelCount: audio.channels,
    channelLayout: audio.channel_layout,
    bitDepth: Number(audio.bits_per_raw_sample ?? audio.bits_per_sample),
    bitrateKbps: Number(audio.bit_rate ?? format.bit_rate) / 1000,
    declaredDurationMs: Number(audio.duration ?? format.duration) * 1000,
    sizeBytes: Number(format.size),
    tags: Object.fromEntries(tags.map(([key, value]) => [normalizeTagKey(key), value])),
    hasCover: pictures.some(stream => stream.disposition.attached_pic === 1),
    hasVideo: pictures.some(stream => stream.disposition.attached_pic === 0),
    chapters: chapters.map(chapter => ({
      startMs: Math.round(chapter.start_time * 1000),
      endMs: Math.round(chapter.end_time * 1000),
      title: chapter.tags?.title ?? '',
    })),
  }
}

/** Parses a 32-bit float WAV as ffmpeg writes it to a pipe: the data chunk runs to the end. */
function parseFloatWav(wav: Buffer): Signal {
  const channelCount = wav.readUInt16LE(22)
  const dataOffset = wav.indexOf('data') + 8
  const interleaved = new Float32Array(new Uint8Array(wav.subarray(dataOffset)).buffer)
  const channels = Array.from({ length: channelCount }, (_, channelIndex) =>
    new Float32Array(interleaved.length / channelCount).map(
      (_sample, index) => interleaved[index * channelCount + channelIndex],
    ),
  )
  return { sampleRateHz: wav.readUInt32LE(24), channels }
}

const FLOAT_WAV_OPTIONS = ['-map_metadata', '-1', '-c:a', 'pcm_f32le', '-f', 'wav']

/**
 * Decodes the first audio stream without clamping, and throws on any decoder error. FFmpeg 5.1
 * leaves up to one frame of padding at the end of an M4A.
 */
export function decodeFile(path: string, outputOptions: string[] = []): Signal {
  const args = ['-i', path, '-map', '0:a:0', ...outputOptions, ...FLOAT_WAV_OPTIONS, '-']
  return parseFloatWav(runFfmpeg(args))
}

/** Like `decodeFile`, in one ffmpeg process, whose start costs more than a short decode. */
export function decodeFiles(paths: string[]): Signal[] {
  const inputs = paths.flatMap(path => ['-i', path])
  const directory = createTemporaryDirectory()
  const wavPaths = paths.map((_, index) => join(directory, `${index}.wav`))
  const outputs = wavPaths.flatMap((path, index) => {
    return ['-map', `${index}:a:0`, ...FLOAT_WAV_OPTIONS, path]
  })
  try {
    runFfmpeg([...inputs, ...outputs])
    return wavPaths.map(path => parseFloatWav(readFileSync(path)))
  } finally {
    removeDirectory(directory)
  }
}

/** EBU R 128 integrated loudness and true peak, each to 0.1 dB. */
export function measureLoudness(path: string): { loudnessLufs: number; truePeakDbtp: number } {
  const filter = 'ebur128=peak=true:framelog=verbose'
  const args = ['-nostats', '-i', path, '-map', '0:a:0', '-af', filter, '-f', 'null', '-']
  const { log } = runCommand('ffmpeg', args)
  const summary = log.slice(log.lastIndexOf('Summary:'))
  return {
    loudnessLufs: Number(/I:\s+(\S+) LUFS/.exec(summary)?.[1]),
    truePeakDbtp: Number(/Peak:\s+(\S+) dBFS/.exec(summary)?.[1]),
  }
}

/** The encoded packets of the first audio stream, concatenated. */
export function readAudioPackets(path: string): Buffer {
  return runFfmpeg(['-i', path, '-map', '0:a:0', '-c', 'copy', '-f', 'data', '-'])
}

/** The bytes of the first attached picture. */
export function readCover(path: string): Buffer {
  return runFfmpeg(['-i', path, '-map', '0:v:0', '-c', 'copy', '-f', 'image2pipe', '-'])
}
