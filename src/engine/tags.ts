import type { AudioTrack, ProbeReport } from './NativeTranscoder'

/**
 * The tags that outputs keep, each with the keys that FFmpeg leaves untranslated for it. Any other
 * tag is dropped, so a location or a device name cannot reach an output.
 */
const KEPT_TAG_ALIASES: Record<string, string[]> = {
  title: ['com.apple.quicktime.title'],
  artist: ['author', 'com.apple.quicktime.artist', 'com.apple.quicktime.author'],
  album: ['com.apple.quicktime.album'],
  album_artist: ['albumartist', 'album artist'],
  track: ['track number', 'part_number'],
  disc: [],
  date: ['year', 'tyer', 'recorded date', 'date_released'],
  genre: ['com.apple.quicktime.genre'],
  composer: [],
  comment: ['comments', 'com.apple.quicktime.comment'],
  lyrics: ['unsyncedlyrics', 'unsynced lyrics', 'uslt'],
}

/** Vorbis comments store these totals separately; the other formats store `3/12`. */
const TOTAL_KEYS: Record<string, string[]> = {
  track: ['tracktotal', 'totaltracks'],
  disc: ['disctotal', 'totaldiscs'],
}

function findValue(tags: Record<string, string>, keys: string[]): string | undefined {
  return keys.map(key => tags[key]).find(value => value !== undefined && value.trim() !== '')
}

function findTag(tags: Record<string, string>, key: string, aliases: string[]): string | undefined {
  // ID3 and MP4 values can carry a description and a language, as in `lyrics-eng`.
  const localizedPattern = new RegExp(`^${key}-(.*-)?.{0,3}$`)
  const localizedKeys = Object.keys(tags).filter(other => localizedPattern.test(other))
  const value = findValue(tags, [key, ...aliases, ...localizedKeys])
  const total = findValue(tags, TOTAL_KEYS[key] ?? [])
  return value && total && !value.includes('/') ? `${value}/${total}` : value
}

export function selectTags(report: ProbeReport, track: AudioTrack): Record<string, string> {
  // Ogg stores its tags on the track. In a video, a track's title is a label such as "Stereo".
  const sourceTags = report.hasVideoTrack ? report.tags : { ...track.tags, ...report.tags }
  const tags: Record<string, string> = {}
  for (const [key, aliases] of Object.entries(KEPT_TAG_ALIASES)) {
    const value = findTag(sourceTags, key, aliases)
    if (value !== undefined) tags[key] = value
  }
  return tags
}
