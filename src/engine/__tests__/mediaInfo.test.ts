import { createMediaInfo } from '../mediaInfo'
import { createReport, createTrack } from './fixtures'

function describeTracks(...tracks) {
  const audioTracks = tracks.map((track, streamIndex) => createTrack({ ...track, streamIndex }))
  return createMediaInfo(createReport({ audioTracks }))
}

function expectErrorCode(action: () => unknown, code: string) {
  expect(action).toThrow(expect.objectContaining({ code }))
}

describe('track choice', () => {
  it.each([
    { rule: 'the first track', tracks: [{}, {}], expectedIndex: 0 },
    { rule: 'the default track', tracks: [{}, { isDefault: true }], expectedIndex: 1 },
    {
      rule: 'the next track after an undecodable default',
      tracks: [{ isDefault: true, isDecodable: false }, {}],
      expectedIndex: 1,
    },
    {
      rule: 'the next track after an empty default',
      tracks: [{ isDefault: true, durationMs: 0 }, {}],
      expectedIndex: 1,
    },
  ])('selects $rule', ({ tracks, expectedIndex }) => {
    expect(describeTracks(...tracks).track?.streamIndex).toBe(expectedIndex)
  })

  it('throws unsupported_codec when no track is decodable', () => {
    expectErrorCode(() => describeTracks({ isDecodable: false }), 'unsupported_codec')
  })

  it('throws damaged_file when the only track is empty', () => {
    expectErrorCode(() => describeTracks({ durationMs: 0 }), 'damaged_file')
  })

  it('throws damaged_file when there is no track of any kind', () => {
    expectErrorCode(() => describeTracks(), 'damaged_file')
  })

  it('describes a video without audio', () => {
    const report = createReport({ container: 'mov', audioTracks: [], hasVideoTrack: true })
    expect(createMediaInfo(report)).toMatchObject({ kind: 'video', hasAudioTrack: false })
  })
})

describe.each([
  { field: 'durationMs', limit: 86_400_000, code: 'duration_limit' },
  { field: 'channelCount', limit: 8, code: 'channel_limit' },
  { field: 'sampleRateHz', limit: 384_000, code: 'sample_rate_limit' },
])('$field', ({ field, limit, code }) => {
  it(`is accepted at ${limit}`, () => {
    expect(describeTracks({ [field]: limit }).hasAudioTrack).toBe(true)
  })

  it(`throws ${code} above it`, () => {
    expectErrorCode(() => describeTracks({ [field]: limit + 1 }), code)
  })
})

it.each([
  { brand: 'isom', hasVideoTrack: false, container: 'm4a', format: 'm4a' },
  { brand: 'isom', hasVideoTrack: true, container: 'mp4', format: null },
  { brand: 'qt  ', hasVideoTrack: true, container: 'mov', format: null },
  { brand: '3gp4', hasVideoTrack: false, container: '3gp', format: null },
  { brand: 'M4B ', hasVideoTrack: false, container: 'm4b', format: 'm4a' },
])('the brand $brand with hasVideoTrack $hasVideoTrack is $container', testCase => {
  const { brand, hasVideoTrack, ...expected } = testCase
  const report = createReport({ container: 'mov', hasVideoTrack, tags: { major_brand: brand } })
  expect(createMediaInfo(report)).toMatchObject(expected)
})

it('an unknown bitrate is null', () => {
  expect(describeTracks({ bitrateBps: 0 }).bitrateKbps).toBeNull()
})
