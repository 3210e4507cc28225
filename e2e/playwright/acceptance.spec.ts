// The twelve acceptance checks, through the screens. ffmpeg and ffprobe measure the audio.

import {
  createChord,
  createMusicLike,
  createSignal,
  createTone,
  decodeFile,
  getDurationMs,
  measureDominantFrequencyHz,
  measurePeakDbfs,
  measureSnrDb,
  probeFile,
  runFfmpeg,
  sliceSignal,
  writeAudioFile,
  writeVideoFileWithoutAudio,
} from '@test/audio'
import { writeFileSync } from 'node:fs'
import { expectWithin } from './support/expectWithin'
import { expect, test } from './support/fixtures'
import { getCenter } from './support/Touchscreen'

const SHORT_TONE = createTone({ durationMs: 2000 })

test('1. Convert with preset', async ({ app, getSourcePath }) => {
  const source = writeAudioFile(getSourcePath('Song.wav'), createMusicLike({ durationMs: 30_000 }))
  await app.openOptions('Convert', [source])
  await app.selectOption('MP3')
  await app.selectOption('High')
  await app.runJob()
  await app.tapButton('View outputs')

  await expect(app.getText(/^MP3 · 0:30 · 0\.72 MB/)).toBeVisible()
  const outputPath = app.getOutputPath('Song_convert.mp3')
  expect(probeFile(outputPath)).toMatchObject({ codec: 'mp3', bitrateKbps: 192 })
  expectWithin(getDurationMs(decodeFile(outputPath)), 30_000, 20)
})

test('2. Preset visibility', async ({ app, getSourcePath }) => {
  await app.openOptions('Convert', [writeAudioFile(getSourcePath('Tone.wav'), SHORT_TONE)])
  const presetControl = app.getControl('radiogroup', 'Quality')
  await expect(presetControl).toBeVisible()

  await app.selectOption('FLAC')
  await expect(presetControl).toBeHidden()

  await app.selectOption('OGG')
  await expect(presetControl).toBeVisible()
})

test('3. Batch with one failure', async ({ app, getSourcePath }) => {
  const textFile = getSourcePath('Notes.mp3')
  writeFileSync(textFile, 'This is text, not audio.\n')
  await app.openOptions('Convert', [
    writeAudioFile(getSourcePath('First.wav'), SHORT_TONE),
    textFile,
    writeAudioFile(getSourcePath('Last.wav'), SHORT_TONE),
  ])
  await app.selectOption('AAC')
  await app.runJob()

  await expect(app.getText(/^Done · AAC/)).toHaveCount(2)
  await expect(app.getText('The file appears damaged or incomplete.')).toBeVisible()
  await expect(app.getText('2 succeeded, 1 failed')).toBeVisible()
  await expect.poll(() => app.readJobStates()).toEqual(['partial'])
  const outputNames = app.listFileNames('outputs')
  expect(outputNames).toEqual(['First_convert.aac', 'Last_convert.aac'])
  expect(outputNames.map(name => probeFile(app.getOutputPath(name)).codec)).toEqual(['aac', 'aac'])
})

test('4. Video without audio', async ({ app, getSourcePath }) => {
  const video = writeVideoFileWithoutAudio(getSourcePath('Silent.mov'), 2000)
  await app.openOptions('Extract from Video', [video])
  await app.runJob()

  await expect(app.getText('This video has no audio track.')).toBeVisible()
  await expect(app.getText('0 succeeded, 1 failed')).toBeVisible()
  expect(app.listFileNames('outputs')).toEqual([])
})

test('5. Trim accuracy', async ({ app, getSourcePath }) => {
  // No two sections of a sweep are alike, so a shifted selection would not match.
  const sweep = createSignal({ durationMs: 60_000 }, time => Math.sin(1000 * time + 50 * time ** 2))
  await app.openOptions('Trim', [writeAudioFile(getSourcePath('Sweep.wav'), sweep)])
  await app.typeValue('Start', '00:10.000')
  await app.typeValue('End', '00:20.000')
  await app.runJob()

  const output = decodeFile(app.getOutputPath('Sweep_trim.wav'))
  expectWithin(getDurationMs(output), 10_000, 20)
  expect(measureSnrDb(sliceSignal(sweep, 10_000, 20_000), output)).toBeGreaterThan(60)
})

test('6. Trim validation', async ({ app, touchscreen, getSourcePath }) => {
  await app.openOptions('Trim', [writeAudioFile(getSourcePath('Tone.wav'), SHORT_TONE)])
  await expect(app.getControl('button', 'Run')).toBeEnabled()

  await touchscreen.dragFinger(
    await getCenter(app.getControl('slider', 'End handle')),
    await getCenter(app.getControl('slider', 'Start handle')),
  )

  await expect(app.getControl('textbox', 'Start')).toHaveValue('00:00.000')
  await expect(app.getControl('textbox', 'End')).toHaveValue(/^00:00\.0[0-5]0$/)
  await expect(app.getControl('button', 'Run')).toBeDisabled()
  await expect(app.getText('The minimum length is 100 ms.')).toBeVisible()
})

test('7. Merge order', async ({ app, touchscreen, getSourcePath }) => {
  const flacSignal = createChord({ durationMs: 7000, frequenciesHz: [311, 523, 787] })
  await app.openOptions('Merge', [
    writeAudioFile(getSourcePath('Tone.mp3'), createTone({ durationMs: 5000 })),
    writeAudioFile(getSourcePath('Chord.flac'), flacSignal),
  ])
  const flacHandle = app.getControl('slider', 'Reorder Chord')
  await touchscreen.dragFinger(
    await getCenter(flacHandle),
    await getCenter(app.getControl('slider', 'Reorder Tone')),
  )
  await expect(flacHandle).toHaveAttribute('aria-valuetext', '1 of 2')
  await app.selectOption('M4A')
  await app.runJob()

  const outputNames = app.listFileNames('outputs')
  expect(outputNames).toEqual([expect.stringMatching(/^merged_\d{8}-\d{4}\.m4a$/)])
  const outputPath = app.getOutputPath(outputNames[0])
  const output = decodeFile(outputPath)
  expectWithin(probeFile(outputPath).declaredDurationMs, 12_000, 20)
  expect(measureSnrDb(flacSignal, output)).toBeGreaterThan(20)
  expectWithin(measureDominantFrequencyHz(sliceSignal(output, 7000)), 1000, 5)
})

test('8. Speed keeps pitch', async ({ app, getSourcePath }) => {
  const tone = createTone({ durationMs: 10_000, frequencyHz: 1000 })
  await app.openOptions('Speed', [writeAudioFile(getSourcePath('Tone.wav'), tone)])
  await app.selectOption('2x')
  await app.runJob()

  const output = decodeFile(app.getOutputPath('Tone_speed.wav'))
  expectWithin(getDurationMs(output), 5000, 20)
  expectWithin(measureDominantFrequencyHz(output), 1000, 5)
})

test('9. Normalize per file', async ({ app, getSourcePath }) => {
  await app.openOptions('Volume', [
    writeAudioFile(getSourcePath('Loud.wav'), createTone({ durationMs: 2000, peakDbfs: -6 })),
    writeAudioFile(getSourcePath('Quiet.wav'), createTone({ durationMs: 2000, peakDbfs: -12 })),
  ])
  await app.selectOption('Normalize')
  await app.runJob()

  expectWithin(measurePeakDbfs(decodeFile(app.getOutputPath('Loud_volume.wav'))), -0.1, 0.05)
  expectWithin(measurePeakDbfs(decodeFile(app.getOutputPath('Quiet_volume.wav'))), -0.1, 0.05)
})

test('10. Compression estimate', async ({ app, getSourcePath }) => {
  const source = writeAudioFile(getSourcePath('Song.wav'), createMusicLike({ durationMs: 60_000 }))
  await app.openOptions('Compress', [source])
  await app.selectOption('Speech')
  await app.selectOption('Medium')

  // One line is the file's, the other the total.
  await expect(app.getText('Estimated size: 0.37 MB (−97%)')).toHaveCount(2)
  await app.runJob()
  const { sizeBytes } = probeFile(app.getOutputPath('Song_compress.m4a'))
  expectWithin(sizeBytes, 370_000, 0.15 * 370_000)
})

test('11. Offline and cancel', async ({ app, externalRequests, getSourcePath }) => {
  const sources = [1, 2, 3, 4, 5].map(number => getSourcePath(`Take ${number}.mp3`))
  // File 2 lasts three hours, so the engine is still processing it when Cancel is tapped.
  const minute = createTone({ durationMs: 60_000, sampleRateHz: 8000, channelCount: 1 })
  const minutePath = writeAudioFile(getSourcePath('Minute.mp3'), minute, ['-b:a', '8k'])
  runFfmpeg(['-stream_loop', '179', '-i', minutePath, '-c', 'copy', sources[1]])
  for (const index of [0, 2, 3, 4]) writeAudioFile(sources[index], SHORT_TONE)

  await app.openOptions('Pitch', sources)
  for (let step = 0; step < 3; step++) await app.tapButton('Raise pitch')
  await app.tapButton('Run')
  await app.waitForText(/^Done · MP3/)
  await expect.poll(() => app.listFileNames('partial')).toHaveLength(1)
  await expect(app.getText('File 2 of 5')).toBeVisible()
  await app.tapButton('Cancel')

  await expect.poll(() => app.readJobStates()).toEqual(['cancelled'])
  await expect(app.getText(/^Done · MP3/)).toHaveCount(1)
  await expect(app.getText('Cancelled')).toHaveCount(4)
  expect(app.listFileNames('partial')).toEqual([])
  expect(app.listFileNames('outputs')).toEqual(['Take 1_pitch.mp3'])
  const output = decodeFile(app.getOutputPath('Take 1_pitch.mp3'))
  expectWithin(measureDominantFrequencyHz(output), 1000 * 2 ** (3 / 12), 5)
  expect(externalRequests).toEqual([])
})

test('12. Delete output', async ({ app, getSourcePath }) => {
  await app.openOptions('Convert', [writeAudioFile(getSourcePath('Tone.wav'), SHORT_TONE)])
  await app.runJob()
  await app.tapButton('Done')
  await app.tapButton('Settings')
  await expect(app.getText('0.05 MB · 1 output')).toBeVisible()
  await app.tapButton('Back')

  await app.tapButton('Outputs')
  await app.tapButton('Actions for Tone_convert')
  await app.tapButton('Delete')
  await app.getControl('dialog', 'Delete this file?').getByRole('button', { name: 'Delete' }).tap()

  await expect(app.getText('No files yet — pick a tool to start.')).toBeVisible()
  expect(app.listFileNames('outputs')).toEqual([])
  await app.tapButton('Back')
  await app.tapButton('Settings')
  await expect(app.getText('0 MB · 0 outputs')).toBeVisible()
})
