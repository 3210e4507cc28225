import { writeFileSync } from 'node:fs'
import { extname } from 'node:path'
import { runFfmpeg } from './ffmpeg'
import { getDurationMs } from './measurements'
import type { Signal } from './signals'

const { max, min, round } = Math

/** Extensions that are absent use ffmpeg's defaults. */
const ENCODER_OPTIONS: Record<string, string[]> = {
  '.mp3': ['-b:a', '192k'],
  '.m4a': ['-b:a', '192k', '-aac_coder', 'fast'],
  '.aac': ['-b:a', '192k', '-aac_coder', 'fast'],
  '.ogg': ['-c:a', 'libvorbis', '-q:a', '6'],
  '.flac': ['-sample_fmt', 's16'],
}

function interleaveChannels({ channels }: Signal): Float32Array {
  return new Float32Array(channels[0].length * channels.length).map((_, index) => {
    const channelIndex = index % channels.length
    return channels[channelIndex][(index - channelIndex) / channels.length]
  })
}

/** Runs ffmpeg with `signal` as its input 0, followed by `args`. */
export function runFfmpegOnSignal(signal: Signal, args: string[]): void {
  const format = ['-f', 'f32le', '-ar', `${signal.sampleRateHz}`]
  const input = [...format, '-ac', `${signal.channels.length}`, '-i', 'pipe:0']
  runFfmpeg([...input, ...args], new Uint8Array(interleaveChannels(signal).buffer))
}

/** Writes a 16-bit WAV without starting a process. Returns `path`. */
export function writeWavFile(path: string, signal: Signal): string {
  const samples = Int16Array.from(interleaveChannels(signal), sample =>
    max(-32768, min(32767, round(sample * 32768))),
  )
  const frameBytes = 2 * signal.channels.length
  const header = Buffer.alloc(44)
  header.write('RIFF', 0)
  header.writeUInt32LE(36 + samples.byteLength, 4)
  header.write('WAVEfmt ', 8)
  header.writeUInt32LE(16, 16)
  header.writeUInt16LE(1, 20)
  header.writeUInt16LE(signal.channels.length, 22)
  header.writeUInt32LE(signal.sampleRateHz, 24)
  header.writeUInt32LE(signal.sampleRateHz * frameBytes, 28)
  header.writeUInt16LE(frameBytes, 32)
  header.writeUInt16LE(16, 34)
  header.write('data', 36)
  header.writeUInt32LE(samples.byteLength, 40)
  writeFileSync(path, Buffer.concat([header, new Uint8Array(samples.buffer)]))
  return path
}

/**
 * Encodes `signal` in the format of the path's extension: 16 bits, or about 192 kbps. `options`
 * are ffmpeg arguments that replace those defaults, and can begin with more inputs. Returns `path`.
 */
export function writeAudioFile(path: string, signal: Signal, options?: string[]): string {
  if (options === undefined && extname(path) === '.wav') return writeWavFile(path, signal)
  runFfmpegOnSignal(signal, [...(options ?? ENCODER_OPTIONS[extname(path)] ?? []), path])
  return path
}

/** Like `writeAudioFile` with its defaults, in one ffmpeg process. Returns `paths`. */
export function writeAudioFiles(paths: string[], signal: Signal): string[] {
  const outputs = paths.flatMap(path => [...(ENCODER_OPTIONS[extname(path)] ?? []), path])
  runFfmpegOnSignal(signal, outputs)
  return paths
}

function createVideoArguments(durationMs: number): string[] {
  const pattern = `testsrc=size=176x144:rate=5:duration=${durationMs / 1000}`
  return ['-f', 'lavfi', '-i', pattern, '-c:v', 'mpeg4']
}

/** A video with `signal` as its AAC track, unless `options` say otherwise. Returns `path`. */
export function writeVideoFile(path: string, signal: Signal, options: string[] = []): string {
  const video = createVideoArguments(getDurationMs(signal))
  return writeAudioFile(path, signal, [...video, '-c:a', 'aac', ...options])
}

export function writeVideoFileWithoutAudio(path: string, durationMs: number): string {
  runFfmpeg([...createVideoArguments(durationMs), path])
  return path
}

/** A small JPEG or PNG, by the path's extension. Returns `path`. */
export function writeImageFile(path: string): string {
  runFfmpeg(['-f', 'lavfi', '-i', 'testsrc=size=64x64', '-frames:v', '1', '-update', '1', path])
  return path
}

export function createTagOptions(tags: Record<string, string>): string[] {
  return Object.entries(tags).flatMap(([key, value]) => ['-metadata', `${key}=${value}`])
}
