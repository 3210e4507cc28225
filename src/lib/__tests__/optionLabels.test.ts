import {
  describeFades,
  describeInterval,
  findLimiterWarning,
  formatSizeChange,
} from '../optionLabels'

test.each([
  [0, 'Original pitch'],
  [3, 'Up a minor third'],
  [-7, 'Down a fifth'],
  [12, 'Up an octave'],
])('describeInterval(%i) is "%s"', (semitones, expectedLabel) => {
  expect(describeInterval(semitones)).toBe(expectedLabel)
})

test.each([
  [0, 0, 'Off'],
  [0, 2000, 'Out 2 s'],
  [500, 2000, 'In 0.5 s · Out 2 s'],
])('fades of %i and %i read "%s"', (fadeInMs, fadeOutMs, expectedLabel) => {
  expect(describeFades({ fadeInMs, fadeOutMs })).toBe(expectedLabel)
})

test.each([
  [250, '(−75%)'],
  [1200, '(+20%)'],
  [1, '(−99%)'],
])('an output of %i bytes from 1000 reads "%s"', (outputBytes, expectedLabel) => {
  expect(formatSizeChange(outputBytes, 1000)).toBe(expectedLabel)
})

test.each([
  [6, 0.5],
  [0, 1],
  [30, 0],
])('a gain of %d dB on a peak of %d needs no warning', (gainDb, peak) => {
  expect(findLimiterWarning(gainDb, peak)).toBeNull()
})

test.each([
  [6.5, 0.5, 'Up to +6 dB stays clean.'],
  [0.5, 1, 'Loudness raises the level more gently.'],
])('a gain of %d dB on a peak of %d advises "%s"', (gainDb, peak, expectedAdvice) => {
  expect(findLimiterWarning(gainDb, peak)).toContain(expectedAdvice)
})
