import { formatSize } from '../labels'
import { findFittingTools, NEUTRAL_PARAMS, TOOLS } from '../tools'

test.each([
  [0, '0 MB'],
  [900, '0.01 MB'],
  [367_200, '0.37 MB'],
  [999_000, '1.0 MB'],
  [59_300_000, '59.3 MB'],
  [6_350_000_000, '6.35 GB'],
])('formatSize writes %i bytes as "%s"', (sizeBytes, expected) => {
  expect(formatSize(sizeBytes)).toBe(expected)
})

test.each([
  ['pitch', { semitones: -2 }, 'Pitch −2'],
  ['speed', { speed: 0.75 }, 'Speed 0.75x'],
  ['speed', { speed: 0.5, semitones: 3 }, 'Speed 0.5x, Pitch +3'],
  ['volume', { volumeMode: 'gain', gainDb: 4.5 }, 'Volume +4.5 dB'],
  ['volume', { volumeMode: 'loudness', targetLufs: -14 }, 'Loudness −14'],
])('%s with %j is labelled "%s"', (tool, changes, expected) => {
  expect(TOOLS[tool].describeSetting({ ...NEUTRAL_PARAMS, ...changes })).toBe(expected)
})

test.each([
  ['video', 3, ['extract']],
  ['audio', 1, ['convert', 'trim', 'compress', 'speed', 'volume', 'pitch']],
  ['audio', 60, ['convert', 'merge', 'compress', 'speed', 'volume', 'pitch']],
])('findFittingTools for %s and %i files returns %j', (kind, fileCount, expected) => {
  expect(findFittingTools([kind], fileCount)).toEqual(expected)
})
