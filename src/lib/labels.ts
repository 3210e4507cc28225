// Values as users read them.

const MINUS_SIGN = '\u2212'
const BYTES_PER_MB = 1_000_000
const BYTES_PER_GB = 1_000_000_000

/** Decimal units: 367200 is "0.37 MB". */
export function formatSize(sizeBytes: number): string {
  const sizeMb = sizeBytes / BYTES_PER_MB
  if (sizeBytes === 0) return '0 MB'
  if (sizeMb < 0.995) return `${Math.max(sizeMb, 0.01).toFixed(2)} MB`
  if (sizeMb < 999.95) return `${sizeMb.toFixed(1)} MB`
  return `${(sizeBytes / BYTES_PER_GB).toFixed(2)} GB`
}

/** "+3", "−2.5" or "0". */
export function formatSignedNumber(value: number): string {
  if (value === 0) return '0'
  return `${value > 0 ? '+' : MINUS_SIGN}${Math.abs(value)}`
}

/** "0.75x" or "2x". */
export function formatSpeed(speed: number): string {
  return `${Number(speed.toFixed(2))}x`
}

/** "1 file" or "3 files". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`
}

export function capitalizeWord(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1)
}

export function formatStorageShortage(missingBytes: number): string {
  return `Not enough storage — free up ${Math.ceil(missingBytes / BYTES_PER_MB)} MB.`
}

/** Rounds down, so that 100 means finished. `progress` is from 0 to 1. */
export function toPercent(progress: number): number {
  return Math.floor(progress * 100)
}
