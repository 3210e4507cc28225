import type { OutputAudio } from '@app/lib/outputAudio'
import { FLAC_COMPRESSION_LEVEL, VORBIS_QUALITIES } from '@app/lib/presets'
import { selectChannelLayout } from './conversionFilters'
import type { EncoderSettings } from './NativeTranscoder'

type CodecSettings = Pick<EncoderSettings, 'codec' | 'sampleFormat' | 'options'>

/** FFmpeg's FF_QP2LAMBDA: the unit of `global_quality`. */
const QUALITY_SCALE = 118

/** Below this many bits per sample, the fast AAC coder would cut off at 9.5 kHz. */
const LOW_AAC_BITS_PER_SAMPLE = 0.9
/** The default coder's bandwidth at 64 kbps in stereo. */
const LOW_AAC_CUTOFF_HZ = 11_750
/** Intensity stereo caps the SNR above 5 kHz near 7 dB, which pays only when bits are scarce. */
const MAX_INTENSITY_STEREO_BITS_PER_SAMPLE = 1.8

function getBitrateBps({ format, bitrateKbps }: OutputAudio): number {
  if (bitrateKbps === null) throw new TypeError(`bitrateKbps is null for format ${format}`)
  return Math.round(bitrateKbps * 1000)
}

function createAacOptions(audio: OutputAudio): Record<string, string> {
  const bitrateBps = getBitrateBps(audio)
  const bitsPerSample = bitrateBps / (audio.sampleRateHz * audio.channelCount)
  // The fast coder's noise-to-mask ratio matches the default coder's at 40% of the CPU time, and
  // its rate control converges within a parallel segment's overlap.
  const options: Record<string, string> = { b: `${bitrateBps}`, aac_coder: 'fast' }
  // With it, temporal noise shaping lowers no pre-echo and costs an attack up to 15 dB of SNR.
  options.aac_tns = '0'
  if (bitsPerSample < LOW_AAC_BITS_PER_SAMPLE) options.cutoff = `${LOW_AAC_CUTOFF_HZ}`
  if (bitsPerSample > MAX_INTENSITY_STEREO_BITS_PER_SAMPLE) options.aac_is = '0'
  return options
}

function createVorbisOptions({ preset }: OutputAudio): Record<string, string> {
  if (preset === null) throw new TypeError('preset is null for format ogg')
  return { flags: '+qscale', global_quality: `${VORBIS_QUALITIES[preset] * QUALITY_SCALE}` }
}

function createCodecSettings(audio: OutputAudio): CodecSettings {
  switch (audio.format) {
    case 'mp3':
      return {
        codec: 'libmp3lame',
        sampleFormat: 'fltp',
        options: { b: `${getBitrateBps(audio)}` },
      }
    case 'm4a':
    case 'aac':
      return { codec: 'aac', sampleFormat: 'fltp', options: createAacOptions(audio) }
    case 'ogg':
      return { codec: 'libvorbis', sampleFormat: 'fltp', options: createVorbisOptions(audio) }
    case 'flac':
      return {
        codec: 'flac',
        sampleFormat: audio.bitDepth === 24 ? 's32' : 's16',
        options: {
          compression_level: `${FLAC_COMPRESSION_LEVEL}`,
          bits_per_raw_sample: `${audio.bitDepth}`,
        },
      }
    case 'wav':
    case 'caf':
      return { codec: 'pcm_s16le', sampleFormat: 's16', options: {} }
    case 'aiff':
      return { codec: 'pcm_s16be', sampleFormat: 's16', options: {} }
  }
}

export function createEncoderSettings(
  audio: OutputAudio,
  sourceChannelLayout: string,
): EncoderSettings {
  return {
    ...createCodecSettings(audio),
    sampleRateHz: audio.sampleRateHz,
    channelLayout: selectChannelLayout(audio.channelCount, sourceChannelLayout),
  }
}
