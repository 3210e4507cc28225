import { DEFAULT_MEDIA } from '@test/fakes/createFakeAudioEngine'
import { createRequest } from '@test/fakes/createSourceFile'
import { estimateOutputBytes } from '../estimates'
import { resolveOutputAudio } from '../outputAudio'

const withTrack = (changes: object) => ({ track: { ...DEFAULT_MEDIA.track, ...changes } })

test.each([
  ['mp3', 8000, 48_000],
  ['mp3', 22_050, 44_100],
  ['m4a', 88_200, 44_100],
  ['aac', 96_000, 48_000],
  ['ogg', 96_000, 48_000],
  ['ogg', 16_000, 16_000],
  ['wav', 96_000, 96_000],
])('%s from %i Hz is written at %i Hz', (outputFormat, sampleRate, expectedHz) => {
  const request = createRequest('convert', [{ sampleRate }], { outputFormat })
  expect(resolveOutputAudio(request).sampleRateHz).toBe(expectedHz)
})

test.each([
  ['mp3', 1, 1],
  ['mp3', 6, 2],
  ['flac', 6, 6],
])('%s from %i channels has %i', (outputFormat, channels, expectedCount) => {
  const request = createRequest('convert', [{ channels }], { outputFormat })
  expect(resolveOutputAudio(request).channelCount).toBe(expectedCount)
})

test('a merge takes the highest rate and at most two channels', () => {
  const sources = [
    { sampleRate: 96_000, channels: 1 },
    { sampleRate: 8000, channels: 6 },
  ]
  const request = createRequest('merge', sources, { outputFormat: 'wav' })
  expect(resolveOutputAudio(request)).toMatchObject({ sampleRateHz: 96_000, channelCount: 2 })
})

test.each([
  ['flac', 24, 24],
  ['flac', 0, 16],
  ['wav', 24, 16],
])('%s from a bit depth of %i has %i bits', (outputFormat, bitDepth, expectedDepth) => {
  const request = createRequest('convert', [withTrack({ bitDepth })], { outputFormat })
  expect(resolveOutputAudio(request).bitDepth).toBe(expectedDepth)
})

test.each([
  ['ogg', 'ogg'],
  [null, 'mp3'],
])('Speed writes a source of format %s as %s', (format, expectedFormat) => {
  expect(resolveOutputAudio(createRequest('speed', [{ format }])).format).toBe(expectedFormat)
})

test.each([
  ['trim', 320, 'max'],
  ['trim', 193, 'high'],
  ['convert', 320, 'high'],
])('%s of an MP3 at %i kbps starts on %s', (tool, bitrateKbps, expectedPreset) => {
  const request = createRequest(tool, [{ format: 'mp3', bitrateKbps }])
  expect(resolveOutputAudio(request).preset).toBe(expectedPreset)
})

test.each([
  ['aac', 'm4a', true],
  ['aac', 'mp3', false],
  ['ac3', 'm4a', false],
])('streamCopy of %s into %s is %s', (codec, outputFormat, expected) => {
  const request = createRequest('extract', [withTrack({ codec })], {
    outputFormat,
    streamCopy: true,
  })
  expect(resolveOutputAudio(request).isStreamCopy).toBe(expected)
})

test.each([
  ['compress', { compressType: 'speech', compressLevel: 'medium' }, 367_200],
  ['convert', { outputFormat: 'mp3' }, 1_468_800],
  ['convert', { outputFormat: 'wav' }, 10_584_000],
  ['speed', { speed: 2 }, 5_292_000],
  ['trim', { trimStartMs: 10_000, trimEndMs: 20_000 }, 1_764_000],
])('the estimate for %s of 60 s with %j is %i bytes', (tool, changes, expectedBytes) => {
  const request = createRequest(tool, [{ durationMs: 60_000 }], changes)
  expect(estimateOutputBytes(request)).toBe(expectedBytes)
})
