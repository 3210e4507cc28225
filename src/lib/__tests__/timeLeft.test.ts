import { estimateTimeLeftMs, formatTimeLeft } from '../timeLeft'

describe('estimateTimeLeftMs', () => {
  it('extrapolates the rate between the first and last samples', () => {
    const samples = [
      { timeMs: 1000, progress: 0.25 },
      { timeMs: 3000, progress: 0.5 },
    ]
    expect(estimateTimeLeftMs(samples)).toBe(4000)
  })

  it('returns null without progress', () => {
    const samples = [1000, 2000].map(timeMs => ({ timeMs, progress: 0.5 }))
    expect(estimateTimeLeftMs(samples)).toBeNull()
  })
})

it.each([
  [0, 'A few seconds left'],
  [21_000, 'About 20 seconds left'],
  [59_000, 'About 1 minute left'],
  [600_000, 'About 10 minutes left'],
  [7_000_000, 'About 2 hours left'],
])('formatTimeLeft returns, for %i ms, "%s"', (timeLeftMs, expected) => {
  expect(formatTimeLeft(timeLeftMs)).toBe(expected)
})
