import { parseJobParams } from '../parseJobParams'

test('parseJobParams treats a null field as omitted', () => {
  expect(parseJobParams('{"tool":"convert","preset":null,"order":null}')).toEqual({
    tool: 'convert',
    changes: {},
  })
})

test('parseJobParams clamps speed to its range', () => {
  expect(parseJobParams('{"tool":"speed","speed":9}').changes).toEqual({ speed: 3 })
})

test.each([
  ['{"tool":"reverse"}', 'tool'],
  ['{"tool":"convert","outputFormat":"wma"}', 'outputFormat'],
  ['{"tool":"convert","bitrate":128}', 'bitrate'],
  ['{"tool":"convert","speed":2}', 'speed'],
  ['{"tool":"pitch","semitones":13}', 'semitones'],
  ['{"tool":"volume","gainDb":-31}', 'gainDb'],
])('parseJobParams rejects %s and names %s', (json, fieldName) => {
  expect(() => parseJobParams(json)).toThrow(fieldName)
})
