import { writeFileSync } from 'node:fs'

// The sample files that the preview's picker offers.
export const SONG = 'Harbor Lights.mp3'
export const BACKING_TRACK = 'Backing track.flac'
export const INTERVIEW = 'Interview with the band.m4a'
export const VOICE_MEMO = 'Voice memo.wav'
export const VIDEO = 'Birthday song.mp4'

/** Returns `filePath`. */
export function writeUnreadableFile(filePath: string): string {
  writeFileSync(filePath, 'This is text, not audio.\n')
  return filePath
}
