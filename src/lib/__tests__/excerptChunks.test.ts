import { splitExcerpt } from '../excerptChunks'

test.each([
  [0, []],
  [15, [15]],
  [89, [89]],
  [90, [60, 90]],
  [700, [60, 360, 660, 700]],
])('an excerpt of %i s has chunks that end at %j', (seconds, expectedEnds) => {
  const chunks = splitExcerpt({ startMs: 0, endMs: seconds * 1000 })
  expect(chunks.map(chunk => chunk.endMs / 1000)).toEqual(expectedEnds)
})

test('each chunk starts where the one before it ends', () => {
  const chunks = splitExcerpt({ startMs: 1234, endMs: 500_000 })
  expect(chunks.map(chunk => chunk.startMs)).toEqual([1234, 61_234, 361_234])
})
