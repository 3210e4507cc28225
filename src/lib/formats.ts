import { OUTPUT_FORMATS, type OutputFormat } from './models'

export const MIME_TYPES: Record<OutputFormat, string> = {
  mp3: 'audio/mpeg',
  m4a: 'audio/mp4',
  aac: 'audio/aac',
  ogg: 'audio/ogg',
  wav: 'audio/x-wav',
  flac: 'audio/flac',
  aiff: 'audio/x-aiff',
  caf: 'audio/x-caf',
}

export type LossyFormat = Extract<OutputFormat, 'mp3' | 'm4a' | 'aac' | 'ogg'>

export function isLossyFormat(format: OutputFormat): format is LossyFormat {
  return format === 'mp3' || format === 'm4a' || format === 'aac' || format === 'ogg'
}

export function findOutputFormat(extension: string): OutputFormat | undefined {
  return OUTPUT_FORMATS.find(format => format === extension)
}
