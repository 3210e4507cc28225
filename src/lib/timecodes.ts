const TIMECODE_PATTERN = /^(\d+(?::[0-5]?\d){0,2})?(?:[.,](\d*))?$/

function padNumber(value: number, digitCount: number): string {
  'worklet'
  return String(value).padStart(digitCount, '0')
}

/** Reads `s`, `m:ss` or `h:mm:ss`, with a fraction after "." or ",". Null if `text` is none. */
export function parseTimecode(text: string): number | null {
  const [, fields = '', fraction = ''] = TIMECODE_PATTERN.exec(text.trim()) ?? []
  if (fields === '' && fraction === '') return null
  const seconds = fields.split(':').reduce((total, field) => total * 60 + Number(field), 0)
  return seconds * 1000 + Math.round(Number(`0.${fraction}`) * 1000)
}

/** `mm:ss.mmm`. The minutes do not wrap at 60. Trim calls it on the UI thread during a drag. */
export function formatTimecode(timeMs: number): string {
  'worklet'
  const roundedMs = Math.round(timeMs)
  const minutes = Math.floor(roundedMs / 60_000)
  const seconds = Math.floor(roundedMs / 1000) % 60
  return `${padNumber(minutes, 2)}:${padNumber(seconds, 2)}.${padNumber(roundedMs % 1000, 3)}`
}

/** `m:ss`, or `h:mm:ss` from one hour. */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.round(durationMs / 1000)
  const hours = Math.floor(totalSeconds / 3600)
  const minutes = Math.floor(totalSeconds / 60) % 60
  const seconds = padNumber(totalSeconds % 60, 2)
  return hours > 0 ? `${hours}:${padNumber(minutes, 2)}:${seconds}` : `${minutes}:${seconds}`
}
