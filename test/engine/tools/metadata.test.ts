import {
  createTagOptions,
  createTone,
  probeFile,
  readCover,
  writeImageFile,
  writeVideoFile,
} from '@test/audio'
import { readFileSync, writeFileSync } from 'node:fs'
import { setUpRealEngine } from './setUpRealEngine'

const { getPath, run, writeSource } = setUpRealEngine()

const TAGS = {
  title: '夜に駆ける 🎵',
  artist: 'Мумий Тролль',
  album: 'ألف ليلة وليلة',
  album_artist: 'Sigur Rós',
  track: '3/12',
  disc: '1/2',
  date: '2019',
  genre: 'Ρεμπέτικο',
  composer: 'रवि शंकर',
  comment: 'a=b; "c" [d] 100%',
  lyrics: 'first line\n두 번째 줄',
}
const DROPPED_TAGS = {
  location: '+48.8577+002.2950/',
  make: 'Phone maker',
  replaygain_track_gain: '-7.5 dB',
  encoded_by: 'Old ripper',
}
const CHAPTERS = [
  { startMs: 0, endMs: 400, title: 'Пролог' },
  { startMs: 400, endMs: 1000, title: '第二章' },
]

const tone = createTone({ durationMs: 1000 })
const sourcePath = getPath('tagged.mp3')
const coverPath = getPath('cover.jpg')

beforeAll(() => {
  const chapterSections = CHAPTERS.map(
    ({ startMs, endMs, title }) =>
      `[CHAPTER]\nTIMEBASE=1/1000\nSTART=${startMs}\nEND=${endMs}\ntitle=${title}\n`,
  )
  writeFileSync(getPath('chapters.txt'), `;FFMETADATA1\n${chapterSections.join('')}`)
  writeSource('tagged.mp3', tone, [
    ...['-i', writeImageFile(coverPath), '-i', getPath('chapters.txt')],
    ...['-map', '0', '-map', '1', '-c:v', 'copy'],
    ...createTagOptions({ ...TAGS, ...DROPPED_TAGS }),
  ])
})

async function convertFile(path: string, outputFormat) {
  return (await run({ tool: 'convert', outputFormat }, path)).outputPath
}

describe.each(['mp3', 'm4a', 'flac', 'ogg', 'aiff'])('%s', format => {
  let outputPath: string
  beforeAll(async () => {
    outputPath = await convertFile(sourcePath, format)
  })

  it('gets every tag, in any script', () => {
    expect(probeFile(outputPath).tags).toMatchObject(TAGS)
  })

  it('gets the cover, byte for byte', () => {
    expect(readCover(outputPath).equals(readFileSync(coverPath))).toBe(true)
  })

  it('gets no location, device, encoder or ReplayGain tag', () => {
    const content = readFileSync(outputPath, 'latin1')
    expect(Object.values(DROPPED_TAGS).filter(value => content.includes(value))).toEqual([])
  })

  it('passes its tags and cover on when it is the source', async () => {
    const report = probeFile(await convertFile(outputPath, 'flac'))
    expect(report).toMatchObject({ tags: TAGS, hasCover: true })
  })
})

it.each(['aac', 'caf'])('%s gets every tag', async format => {
  expect(probeFile(await convertFile(sourcePath, format)).tags).toMatchObject(TAGS)
})

it('WAV gets the tags that its INFO chunk holds', async () => {
  const { title, artist, album, track, date, genre, comment } = TAGS
  const { tags } = probeFile(await convertFile(sourcePath, 'wav'))
  expect(tags).toMatchObject({ title, artist, album, track, date, genre, comment })
})

it("a video's title is kept and its location is not", async () => {
  const tagOptions = createTagOptions({ title: 'Holiday', location: DROPPED_TAGS.location })
  const videoPath = writeVideoFile(getPath('holiday.mov'), tone, tagOptions)
  for (const streamCopy of [false, true]) {
    const { outputPath } = await run(
      { tool: 'extract', outputFormat: 'm4a', streamCopy },
      videoPath,
    )
    const { tags } = probeFile(outputPath)
    expect(tags.title).toBe('Holiday')
    expect(JSON.stringify(tags)).not.toContain('48.857')
  }
})

it.each([
  { tool: 'convert', outputFormat: 'mp3' },
  { tool: 'convert', outputFormat: 'm4a' },
  { tool: 'compress' },
  { tool: 'pitch', semitones: 2 },
  { tool: 'volume', volumeMode: 'normalize' },
] as const)('%j keeps tags, cover and chapters', async settings => {
  const report = probeFile((await run(settings, sourcePath)).outputPath)
  expect(report).toMatchObject({ tags: TAGS, hasCover: true, chapters: CHAPTERS })
})

it.each([
  { tool: 'trim', trimStartMs: 200 },
  { tool: 'speed', speed: 2 },
] as const)('%j changes the timeline, so it keeps all but the chapters', async settings => {
  const report = probeFile((await run(settings, sourcePath)).outputPath)
  expect(report).toMatchObject({ tags: TAGS, hasCover: true, chapters: [] })
})

it('Merge writes no tags, cover or chapters', async () => {
  const report = probeFile((await run({ tool: 'merge' }, sourcePath, sourcePath)).outputPath)
  expect(report).toMatchObject({ hasCover: false, chapters: [] })
  expect(Object.keys(report.tags).filter(key => key in TAGS)).toEqual([])
})
