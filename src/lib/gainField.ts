import { GAIN_DB_RANGE } from './limits'

const GAIN_PATTERN = /^([+\-\u2212]?)\s*(\d+[.,]?\d*|[.,]\d+)\s*(?:db)?$/i

/** Rounds to the gain's step. Null if `text` is not a number inside the gain's range. */
export function parseGainDb(text: string): number | null {
  const [, sign, digits] = GAIN_PATTERN.exec(text.trim()) ?? []
  if (digits === undefined) return null
  const { min, max, step } = GAIN_DB_RANGE
  const magnitudeDb = Math.round(Number(digits.replace(',', '.')) / step) * step
  const isNegative = sign !== '' && sign !== '+' && magnitudeDb > 0
  const gainDb = isNegative ? -magnitudeDb : magnitudeDb
  return gainDb >= min && gainDb <= max ? gainDb : null
}
