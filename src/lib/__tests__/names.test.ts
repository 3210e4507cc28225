import fc from 'fast-check'
import {
  buildFileName,
  createMergedBaseName,
  getNameKey,
  resolveNameCollision,
  splitFileName,
} from '../names'

const createParts = (baseName: string) => ({ baseName, suffix: '_convert', extension: 'mp3' })
const anyName = fc.string({ unit: 'binary', maxLength: 300, size: 'max' })

test.each([
  ['song.MP3', 'song', 'mp3'],
  ['a.b.flac', 'a.b', 'flac'],
  ['clip.3gp', 'clip', '3gp'],
  ['Lecture 7.2', 'Lecture 7.2', ''],
  ['voice note', 'voice note', ''],
])('splitFileName splits "%s" into "%s" and "%s"', (fileName, baseName, extension) => {
  expect(splitFileName(fileName)).toEqual({ baseName, extension })
})

test.each(['录音 第一', 'Привет', '🎸 take', `it's "live"`, '100% #1 [demo] (x)'])(
  'buildFileName keeps "%s" unchanged',
  baseName => {
    expect(buildFileName(createParts(baseName))).toBe(`${baseName}_convert.mp3`)
  },
)

test('buildFileName replaces path separators and control characters', () => {
  expect(buildFileName(createParts('AC/DC\\live\n1'))).toBe('AC_DC_live_1_convert.mp3')
})

test('buildFileName substitutes "audio" for a base name of only dots', () => {
  expect(buildFileName(createParts('..'))).toBe('audio_convert.mp3')
})

test('buildFileName cuts a long name between characters', () => {
  expect(buildFileName(createParts('🎸'.repeat(100)))).toBe(`${'🎸'.repeat(60)}_convert.mp3`)
})

test('buildFileName returns a valid, visible file name for any text', () => {
  fc.assert(
    fc.property(anyName, baseName => {
      const fileName = buildFileName(createParts(baseName))
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255)
      expect(fileName).toMatch(/^[^./][^/\0]*_convert\.mp3$/u)
      expect(decodeURIComponent(encodeURIComponent(fileName))).toBe(fileName)
    }),
    { seed: 1 },
  )
})

test.each([
  [[], 'Café_convert.mp3'],
  [['CAFÉ_convert.mp3'], 'Café_convert (2).mp3'],
  [['Café_convert.mp3'.normalize('NFD')], 'Café_convert (2).mp3'],
  [['Café_convert.mp3', 'Café_convert (2).mp3'], 'Café_convert (3).mp3'],
])('resolveNameCollision beside %j returns "%s"', (existingNames, expected) => {
  expect(resolveNameCollision(createParts('Café'), existingNames)).toBe(expected)
})

test('resolveNameCollision gives 12 outputs of any source 12 different names', () => {
  fc.assert(
    fc.property(anyName, baseName => {
      const names: string[] = []
      while (names.length < 12) names.push(resolveNameCollision(createParts(baseName), names))
      expect(new Set(names.map(getNameKey)).size).toBe(12)
    }),
    { seed: 1, numRuns: 20 },
  )
})

test('createMergedBaseName uses the local date and time', () => {
  expect(createMergedBaseName(new Date(2027, 0, 10, 9, 12))).toBe('merged_20270110-0912')
})
