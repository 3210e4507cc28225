// The features that join the screens to real files and real audio, which the fake engine cannot.

import type { Download } from '@playwright/test'
import {
  createSpeechLike,
  createTone,
  decodeFile,
  getDurationMs,
  measureDominantFrequencyHz,
  measureLoudness,
  probeFile,
  readAudioPackets,
  writeAudioFile,
  writeVideoFile,
} from '@test/audio'
import { readFileSync } from 'node:fs'
import type { AppDriver } from './support/AppDriver'
import { expectWithin } from './support/expectWithin'
import { expect, test } from './support/fixtures'

const SHORT_TONE = createTone({ durationMs: 2000 })

/** Waits until the player plays another file than `previousPath`, and returns that file's path. */
async function waitForPlayback(app: AppDriver, previousPath: string | null = null) {
  await expect
    .poll(async () => [null, previousPath].includes(await app.getPlayerFilePath()))
    .toBe(false)
  await expect.poll(() => app.getPlayerPositionMs()).toBeGreaterThan(0)
  return (await app.getPlayerFilePath())!
}

test('a 30 s WAV becomes a 192 kbps MP3 that plays in Outputs', async ({ app, getSourcePath }) => {
  const speech = createSpeechLike({ durationMs: 30_000, channelCount: 1 })
  await app.openOptions('Convert', [writeAudioFile(getSourcePath('Memo.wav'), speech)])
  await app.runJob()
  await app.tapButton('View outputs')
  await expect(app.getControl('heading', 'Outputs')).toBeVisible()

  await app.tapButton('Play Memo_convert')

  const playingPath = await waitForPlayback(app)
  expect(playingPath).toBe(app.getOutputPath('Memo_convert.mp3'))
  expect(probeFile(playingPath)).toMatchObject({ codec: 'mp3', bitrateKbps: 192 })
})

test('a video shared from another app is extracted in its original quality', async ({
  app,
  getSourcePath,
}) => {
  const video = writeVideoFile(getSourcePath('Clip.mp4'), SHORT_TONE)
  await app.shareFilesWithApp([video])
  await app.getControl('dialog', 'Choose a tool').getByRole('button', { name: 'Extract' }).tap()
  await app.tapButton('Next')
  await app.selectOption('M4A')
  await app.getControl('switch', 'Original quality').tap()
  await app.runJob()

  const outputPackets = readAudioPackets(app.getOutputPath('Clip_extract.m4a'))
  expect(outputPackets.equals(readAudioPackets(video))).toBe(true)
})

test('leveled outputs are merged with "Use in another tool" and stay in Outputs', async ({
  app,
  getSourcePath,
}) => {
  await app.openOptions('Volume', [
    writeAudioFile(getSourcePath('Host.wav'), createSpeechLike({ durationMs: 4000 })),
    writeAudioFile(
      getSourcePath('Guest.wav'),
      createSpeechLike({ durationMs: 6000, peakDbfs: -30 }),
    ),
  ])
  await app.selectOption('Loudness')
  await app.selectOption('Broadcast')
  await app.runJob()
  await app.tapButton('Use in another tool')
  await app.tapButton('Merge')
  await app.tapButton('Next')
  await app.selectOption('WAV')
  await app.runJob()
  await app.tapButton('Done')

  await expect.poll(() => app.listFileNames('sources')).toEqual([])
  const outputNames = app.listFileNames('outputs')
  expect(outputNames).toEqual([
    'Guest_volume.wav',
    'Host_volume.wav',
    expect.stringMatching(/^merged_/),
  ])
  const mergedPath = app.getOutputPath(outputNames[2])
  expectWithin(getDurationMs(decodeFile(mergedPath)), 10_000, 1)
  expectWithin(measureLoudness(mergedPath).loudnessLufs, -23, 0.5)
})

test('Preview plays the chosen speed, and follows a change of pitch', async ({
  app,
  getSourcePath,
}) => {
  const tone = createTone({ durationMs: 6000, frequencyHz: 1000 })
  await app.openOptions('Speed', [writeAudioFile(getSourcePath('Tone.wav'), tone)])
  await app.selectOption('0.5x')
  // A looping excerpt cannot end, and be deleted, before a slow machine has measured it.
  await app.page.locator('audio').evaluate((player: HTMLAudioElement) => (player.loop = true))

  await app.tapButton('Preview')
  const slowPath = await waitForPlayback(app)
  const slowExcerpt = decodeFile(slowPath)
  expectWithin(getDurationMs(slowExcerpt), 12_000, 20)
  expectWithin(measureDominantFrequencyHz(slowExcerpt), 1000, 5)

  await app.tapButton('Raise pitch')
  const raisedExcerpt = decodeFile(await waitForPlayback(app, slowPath))
  expectWithin(measureDominantFrequencyHz(raisedExcerpt), 1000 * 2 ** (1 / 12), 5)
})

test('"Save all" copies each output to the chosen directory', async ({
  app,
  page,
  getSourcePath,
}) => {
  const downloads: Download[] = []
  page.on('download', download => downloads.push(download))
  await app.openOptions('Convert', [
    writeAudioFile(getSourcePath('First.wav'), SHORT_TONE),
    writeAudioFile(getSourcePath('Second.wav'), createTone({ durationMs: 1000 })),
  ])
  await app.runJob()

  await app.tapButton('Save all')
  await app.pickDirectory()

  await expect
    .poll(() => downloads.map(download => download.suggestedFilename()).sort())
    .toEqual(['First_convert.mp3', 'Second_convert.mp3'])
  for (const download of downloads) {
    const output = readFileSync(app.getOutputPath(download.suggestedFilename()))
    expect(readFileSync(await download.path()).equals(output)).toBe(true)
  }
})
