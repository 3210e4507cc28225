import { selectTags } from '../tags'
import { createReport, createTrack } from './fixtures'

it.each([
  { tags: { 'lyrics-eng': 'La' }, expected: { lyrics: 'La' } },
  { tags: { unsyncedlyrics: 'La' }, expected: { lyrics: 'La' } },
  { tags: { author: 'A' }, expected: { artist: 'A' } },
  { tags: { author: 'A', artist: 'B' }, expected: { artist: 'B' } },
  { tags: { track: '3', tracktotal: '12' }, expected: { track: '3/12' } },
  { tags: { track: '3/12', tracktotal: '12' }, expected: { track: '3/12' } },
  { tags: { title: ' ' }, expected: {} },
  { tags: { 'title-sort': 'Wall, The' }, expected: {} },
  { tags: { 'com.apple.quicktime.location.iso6709': '+48+002/' }, expected: {} },
  { tags: { 'com.android.model': 'Phone', encoder: 'LAME' }, expected: {} },
])('selectTags turns $tags into $expected', ({ tags, expected }) => {
  expect(selectTags(createReport({ tags }), createTrack())).toEqual(expected)
})

it("selectTags reads an audio file's track tags", () => {
  expect(selectTags(createReport(), createTrack({ tags: { title: 'T' } }))).toEqual({ title: 'T' })
})

it("selectTags ignores a video's track label", () => {
  const track = createTrack({ tags: { title: 'Stereo' } })
  expect(selectTags(createReport({ hasVideoTrack: true }), track)).toEqual({})
})
