import { parseGainDb } from '../gainField'

test.each([
  ['6', 6],
  ['+6', 6],
  ['-6.5', -6.5],
  ['−6,5', -6.5],
  [' 3 dB ', 3],
  ['.5', 0.5],
  ['2.', 2],
  ['1.3', 1.5],
  ['-1.25', -1.5],
  ['-0', 0],
  ['30', 30],
  ['-30', -30],
])('parseGainDb returns for "%s" %d', (text, expectedDb) => {
  expect(parseGainDb(text)).toBe(expectedDb)
})

test.each(['', '-', 'loud', '1e1', '1.2.3', '31', '-30.5'])('parseGainDb rejects "%s"', text => {
  expect(parseGainDb(text)).toBeNull()
})
