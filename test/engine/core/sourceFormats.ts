import { runFfmpegOnSignal, type Signal } from '@test/audio'
import { join } from 'node:path'

// Noise substitution is random, as is AC-3's dither at a low bitrate: both vary with the start.
const AAC = ['-c:a', 'aac', '-b:a', '160k', '-aac_coder', 'fast', '-aac_pns', '0']
const MP3 = ['-c:a', 'libmp3lame', '-compression_level', '9']
const OPUS = ['-c:a', 'libopus', '-b:a', '128k', '-compression_level', '0']
/** Makes a muxer write as it does to a pipe, without going back to complete the header. */
const STREAMED = ['-seekable', '0']

/** ffmpeg's options for each kind of source, by file name. */
const SOURCE_OPTIONS = {
  'cbr.mp3': [...MP3, '-b:a', '160k'],
  'vbr.mp3': [...MP3, '-q:a', '2'],
  'no-xing.mp3': [...MP3, '-q:a', '2', '-write_xing', '0'],
  'layer2.mp2': [],
  'adts.aac': AAC,
  'aac.m4a': [...AAC, '-movflags', 'faststart', '-movie_timescale', '48000'],
  'fragmented.m4a': [...AAC, '-movflags', 'empty_moov', '-frag_duration', '1000000'],
  'alac.m4a': ['-c:a', 'alac', '-sample_fmt', 's16p', '-movie_timescale', '48000'],
  'ac3.mp4': ['-c:a', 'ac3', '-b:a', '448k'],
  'aac.mka': AAC,
  'vorbis.ogg': ['-c:a', 'libvorbis', '-q:a', '6'],
  'opus.ogg': OPUS,
  'flac.oga': ['-sample_fmt', 's16'],
  'opus.webm': OPUS,
  'streamed.webm': [...OPUS, '-live', '1'],
  'plain.flac': ['-sample_fmt', 's16'],
  'streamed.flac': ['-sample_fmt', 's16', ...STREAMED],
  'pcm.wav': [],
  'streamed.wav': STREAMED,
  'rf64.wav': ['-rf64', 'always'],
  'float.wav': ['-c:a', 'pcm_f32le'],
  'adpcm.wav': ['-c:a', 'adpcm_ms'],
  'pcm.w64': [],
  'pcm.aiff': [],
  'pcm.caf': [],
  'streamed.caf': STREAMED,
  'alac.caf': ['-c:a', 'alac', '-sample_fmt', 's16p'],
}

export type SourceName = keyof typeof SOURCE_OPTIONS

export const SOURCE_NAMES = Object.keys(SOURCE_OPTIONS) as SourceName[]

/** Encodes `signal`, which must be at 48 kHz, into each of `names` in one ffmpeg process. */
export function writeSources(directory: string, names: SourceName[], signal: Signal): void {
  const outputs = names.flatMap(name => [...SOURCE_OPTIONS[name], join(directory, name)])
  runFfmpegOnSignal(signal, outputs)
}
