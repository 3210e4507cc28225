import { computeIntegratedLoudness, sumHistograms } from '../loudnessHistogram'

function createHistogram(lufs: number, blockCount: number) {
  const histogram = new Array(1400).fill(0)
  histogram[(lufs + 120) * 10] = blockCount
  return histogram
}

it.each([
  {
    blocks: [
      [-72, 200],
      [-36, 200],
      [-23, 600],
    ],
    expectedLufs: -23,
  },
  {
    blocks: [
      [-26, 400],
      [-20, 201],
    ],
    expectedLufs: -23,
  },
  {
    blocks: [
      [-100, 10_000],
      [-30, 100],
      [-20, 100],
    ],
    expectedLufs: -22.6,
  },
])('blocks of $blocks integrate to $expectedLufs LUFS', ({ blocks, expectedLufs }) => {
  const histogram = sumHistograms(blocks.map(([lufs, count]) => createHistogram(lufs, count)))
  expect(computeIntegratedLoudness(histogram)).toBeCloseTo(expectedLufs, 1)
})

it('blocks below the absolute gate have no loudness', () => {
  expect(computeIntegratedLoudness(createHistogram(-71, 10))).toBe(-Infinity)
})
