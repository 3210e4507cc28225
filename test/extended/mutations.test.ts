import { readPeakMemoryBytes } from '@dev/engine/readPeakMemoryBytes'
import { describeMutations } from '@test/engine/core/describeMutations'

const transcoder = describeMutations(2000)

it('no mutation takes the engine past 200 MB', () => {
  expect(readPeakMemoryBytes(transcoder.processId)).toBeLessThan(200e6)
})
