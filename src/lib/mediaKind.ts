import type { MediaKind } from './models'
import { splitFileName } from './names'

const VIDEO_EXTENSIONS = ['mp4', 'mov', 'm4v', '3gp', '3g2', 'mkv', 'webm']

/**
 * The kinds that a file can have, judged before it is probed. Without a MIME type, a video
 * container can also hold audio only.
 */
export function guessMediaKinds(fileName: string, mimeType: string | null): MediaKind[] {
  if (mimeType?.startsWith('audio/')) return ['audio']
  if (mimeType?.startsWith('video/')) return ['video']
  const { extension } = splitFileName(fileName)
  return VIDEO_EXTENSIONS.includes(extension) ? ['video', 'audio'] : ['audio']
}
