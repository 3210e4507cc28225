import type { OutputFormat } from '@app/lib/models'

export interface Muxer {
  /** FFmpeg's name. */
  name: string
  options: Record<string, string>
  /** More options, without which the muxer writes few or none of the tags. */
  metadataOptions?: Record<string, string>
  holdsCover: boolean
  holdsChapters: boolean
}

const ID3_OPTIONS = { write_id3v2: '1' }
const PLAIN_MUXER = { options: {}, holdsCover: false, holdsChapters: false }

export const MUXERS: Record<OutputFormat, Muxer> = {
  mp3: { ...PLAIN_MUXER, name: 'mp3', holdsCover: true, holdsChapters: true },
  m4a: { ...PLAIN_MUXER, name: 'ipod', holdsCover: true, holdsChapters: true },
  aac: { ...PLAIN_MUXER, name: 'adts', metadataOptions: ID3_OPTIONS },
  ogg: { ...PLAIN_MUXER, name: 'ogg', holdsCover: true },
  // Past 4 GiB, WAV's 32-bit sizes overflow.
  wav: { ...PLAIN_MUXER, name: 'wav', options: { rf64: 'auto' } },
  flac: { ...PLAIN_MUXER, name: 'flac', holdsCover: true },
  aiff: { ...PLAIN_MUXER, name: 'aiff', metadataOptions: ID3_OPTIONS, holdsCover: true },
  caf: { ...PLAIN_MUXER, name: 'caf' },
}
