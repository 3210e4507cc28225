import type { Route } from '@playwright/test'
import {
  createMusicLike,
  createTone,
  writeAudioFile,
  writeVideoFileWithoutAudio,
} from '@test/audio'
import { expect, test } from './fixtures'
import { SONG, VOICE_MEMO, writeUnreadableFile } from './samples'

const UNUSUAL_NAMES = [
  'Rehearsal at the old harbor warehouse, second night, with the new drummer (final mix 2).wav',
  '東京の夜 🎵 ライブ録音.wav',
  'Лекция №7 — введение в акустику.wav',
  'تسجيل صوتي للمحاضرة.wav',
  'AUD_20270110_091244_0001_voice_recorder_backup_copy_without_any_spaces.wav',
]

test('empty and busy', async ({ app, page, transcoder, captureState }) => {
  await app.tapButton('Extract from Video')
  await captureState('picker-empty-video')
  await app.tapButton('Back')
  await app.tapButton('Merge')
  await app.cancelPicker()
  await captureState('picker-empty')

  const heldMove = new Promise<Route>(resolve =>
    page.route('**/file-store/moveFile', resolve, { times: 1 }),
  )
  transcoder.holdOperations('probe')
  await app.addFiles([SONG])
  await app.waitForText('Importing…')
  await captureState('picker-importing')
  await (await heldMove).continue()
  await app.waitForText('Checking…')
  await captureState('picker-probing')
  transcoder.resumeOperations()
  await app.waitForText('Add at least two readable files.')
  await captureState('picker-merge-one-file')
})

test('unusable files', async ({ app, captureState, getSourcePath }) => {
  await app.openTool('Merge', [writeUnreadableFile(getSourcePath('notes.mp3'))])
  await app.addFiles([SONG, VOICE_MEMO])
  await expect(app.getControl('button', 'Next')).toBeEnabled()
  await captureState('picker-unreadable')
  await app.tapButton('Next')
  await captureState('merge-unreadable')
  await app.returnHome()

  const video = writeVideoFileWithoutAudio(getSourcePath('Timelapse.mov'), 2000)
  await app.openTool('Extract from Video', [video])
  await app.waitForText('This video has no audio track.')
  await captureState('picker-no-audio-track')
})

test('more than 50 files', async ({ app, captureState, getSourcePath }) => {
  const tone = createTone({ durationMs: 3000, channelCount: 1 })
  const files = Array.from({ length: 52 }, (_, index) =>
    writeAudioFile(getSourcePath(`Take ${index + 1}.wav`), tone),
  )
  await app.openTool('Merge', files)
  await expect(app.getControl('button', 'Next')).toBeEnabled()
  await captureState('picker-50-files')
  await app.tapButton('Next')
  await captureState('merge-50-files')
})

test('long and non-Latin names', async ({ app, captureState, getSourcePath }) => {
  const music = createMusicLike({ durationMs: 4000 })
  const files = UNUSUAL_NAMES.map(name => writeAudioFile(getSourcePath(name), music))
  await app.openTool('Convert', files)
  await expect(app.getControl('button', 'Next')).toBeEnabled()
  await captureState('names-picker')
  await app.tapButton('Next')
  await app.runJob()
  await app.tapButton('View outputs')
  await captureState('names-outputs')
  await app.tapButton(/^Actions for Rehearsal/)
  await captureState('names-actions')
  await app.closeSheet()
  await app.tapButton('Back')
  await app.openOptions('Trim', [files[0]])
  await expect(app.getText(/^Reading the waveform/)).toBeHidden()
  await captureState('names-trim')
})

test('files shared from another app', async ({ app, captureState, getSourcePath }) => {
  const tone = createTone({ durationMs: 1000 })
  await app.shareFilesWithApp([writeAudioFile(getSourcePath('New Recording 12.wav'), tone)])
  await app.waitForText('Choose a tool')
  await captureState('shared-files')
})
