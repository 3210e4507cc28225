// The options screens' values as users read them.

import { capitalizeWord, formatCount, formatSignedNumber } from './labels'
import { GAIN_DB_RANGE } from './limits'
import type { OutputAudio } from './outputAudio'
import type { Fades } from './selectionShapes'

const INTERVAL_NAMES = [
  'a half step',
  'a whole step',
  'a minor third',
  'a major third',
  'a fourth',
  'a tritone',
  'a fifth',
  'a minor sixth',
  'a major sixth',
  'a minor seventh',
  'a major seventh',
  'an octave',
]

/** "Up a minor third" or "Original pitch". */
export function describeInterval(semitones: number): string {
  const intervalName = INTERVAL_NAMES[Math.abs(semitones) - 1]
  if (intervalName === undefined) return 'Original pitch'
  return `${semitones > 0 ? 'Up' : 'Down'} ${intervalName}`
}

/** "+3 semitones" or "−1 semitone". */
export function formatSemitones(semitones: number): string {
  return `${formatSignedNumber(semitones)} semitone${Math.abs(semitones) === 1 ? '' : 's'}`
}

/** "0.5 s" or "Off". */
export function formatFade(fadeMs: number): string {
  return fadeMs === 0 ? 'Off' : `${fadeMs / 1000} s`
}

/** "In 0.5 s · Out 2 s", without a fade that is off. */
export function describeFades({ fadeInMs, fadeOutMs }: Fades): string {
  const labels = [
    fadeInMs > 0 && `In ${formatFade(fadeInMs)}`,
    fadeOutMs > 0 && `Out ${formatFade(fadeOutMs)}`,
  ]
  return labels.filter(Boolean).join(' · ') || formatFade(0)
}

/** "(−97%)". A reduction is never rounded to 100%. */
export function formatSizeChange(outputBytes: number, sourceBytes: number): string {
  const percent = Math.max(-99, Math.round((outputBytes / sourceBytes - 1) * 100))
  return `(${formatSignedNumber(percent)}%)`
}

/** The value that all of `values` share. Null if they differ, or if there are none. */
export function findCommonValue<Value>(values: Value[]): Value | null {
  const [firstValue = null] = values
  return values.every(value => value === firstValue) ? firstValue : null
}

/** "MP3 · High", "FLAC", or "Same as each file" for outputs whose formats differ. */
export function describeOutputFormat(outputs: OutputAudio[]): string {
  const format = findCommonValue(outputs.map(output => output.format))
  const preset = findCommonValue(outputs.flatMap(output => output.preset ?? []))
  const formatLabel = format?.toUpperCase() ?? 'Same as each file'
  return preset === null ? formatLabel : `${formatLabel} · ${capitalizeWord(preset)}`
}

/** The warning for a gain that takes `peakAmplitude` past 0 dBFS, or null. */
export function findLimiterWarning(gainDb: number, peakAmplitude: number): string | null {
  const headroomDb = Math.max(0, -20 * Math.log10(peakAmplitude))
  if (gainDb <= headroomDb) return null
  const safeGainDb = Math.floor(headroomDb / GAIN_DB_RANGE.step) * GAIN_DB_RANGE.step
  const advice =
    safeGainDb > 0
      ? `Up to ${formatSignedNumber(safeGainDb)} dB stays clean.`
      : 'Loudness raises the level more gently.'
  return `The loudest parts will be limited and may distort. ${advice}`
}

/** What happens to `fileCount` files that have no readable audio. */
export function describeUnusableFiles(fileCount: number, areLeftOut: boolean): string {
  const subject = `${formatCount(fileCount, 'file')} ${fileCount === 1 ? 'has' : 'have'}`
  return `${subject} no readable audio and will ${areLeftOut ? 'be left out' : 'fail'}.`
}
