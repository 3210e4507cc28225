import { resolveAudioSource } from '../audioSource'
import { checkDecodedDuration } from '../damage'
import { createSource } from './fixtures'

function checkSource({ decodedMs, startMs = 0, endMs = undefined, ...track }) {
  const input = { path: '', streamIndex: 0, filterDescription: '', startMs, endMs }
  checkDecodedDuration(resolveAudioSource(createSource(track)), input, decodedMs)
}

it.each([
  { durationMs: 10_000, decodedMs: 9000 },
  { durationMs: 1_000_000, decodedMs: 980_000 },
  { durationMs: 10_000, decodedMs: 12_000 },
  { durationMs: 10_000, decodedMs: 5000, isDurationReliable: false },
  { durationMs: 60_000, decodedMs: 9800, startMs: 5000, endMs: 15_000 },
])('checkDecodedDuration accepts %j', testCase => {
  expect(() => checkSource(testCase)).not.toThrow()
})

it.each([
  { durationMs: 10_000, decodedMs: 8999 },
  { durationMs: 1_000_000, decodedMs: 979_999 },
  { durationMs: 60_000, decodedMs: 5000, startMs: 5000, endMs: 15_000 },
  { durationMs: 60_000, decodedMs: 0, startMs: 5000, endMs: 5100 },
])('checkDecodedDuration throws damaged_file for %j', testCase => {
  expect(() => checkSource(testCase)).toThrow(expect.objectContaining({ code: 'damaged_file' }))
})
