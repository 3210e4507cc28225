import fc from 'fast-check'
import { formatDuration, formatTimecode, parseTimecode } from '../timecodes'

test.each([
  ['10', 10_000],
  ['90', 90_000],
  ['1:05', 65_000],
  ['1:05.5', 65_500],
  ['1:05,5', 65_500],
  ['75:00.000', 4_500_000],
  ['1:15:00', 4_500_000],
  ['  00:10.123 ', 10_123],
  ['.25', 250],
  ['3.', 3000],
])('parseTimecode reads "%s" as %i ms', (text, expectedMs) => {
  expect(parseTimecode(text)).toBe(expectedMs)
})

test.each(['', ' ', '.', 'abc', '-5', '1:60', '1::05', '1:2:3:4', '1.2.3', '1e3'])(
  'parseTimecode returns null for "%s"',
  text => {
    expect(parseTimecode(text)).toBeNull()
  },
)

test('parseTimecode inverts formatTimecode for any time within 24 hours', () => {
  fc.assert(
    fc.property(fc.nat(86_400_000), timeMs => {
      expect(parseTimecode(formatTimecode(timeMs))).toBe(timeMs)
    }),
    { seed: 1 },
  )
})

test('formatTimecode does not wrap minutes at 60', () => {
  expect(formatTimecode(4_500_007)).toBe('75:00.007')
})

test.each([
  [28_000, '0:28'],
  [59_600, '1:00'],
  [3_705_000, '1:01:45'],
])('formatDuration writes %i ms as "%s"', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected)
})
