import { getCenter } from '../support/Touchscreen'
import { expect, test } from './fixtures'
import { BACKING_TRACK, INTERVIEW, SONG, VIDEO, VOICE_MEMO } from './samples'

test('Trim', async ({ app, transcoder, touchscreen, captureState }) => {
  await app.openTool('Trim', [SONG])
  await expect(app.getControl('button', 'Next')).toBeEnabled()
  await captureState('picker-one-file')
  transcoder.holdOperations('analyze', { skipCount: 1 })
  await app.tapButton('Next')
  await app.waitForText(/^Reading the waveform… [1-9]/)
  await captureState('trim-loading')
  transcoder.resumeOperations()
  await expect(app.getText(/^Reading the waveform/)).toBeHidden()
  await captureState('trim-initial')

  await app.typeValue('Start', '0:32')
  await app.typeValue('End', '1:00')
  await app.tapButton('Fade')
  for (const label of ['Fade in', 'Fade out']) {
    const center = await getCenter(app.getControl('slider', label))
    await touchscreen.dragFinger({ ...center, x: center.x - 60 }, center)
  }
  await captureState('trim-fade-sheet')
  await app.closeSheet()
  await app.tapButton('Zoom in')
  await app.tapButton('Play selection')
  await expect.poll(() => app.getPlayerPositionMs()).toBeGreaterThan(500)
  await captureState('trim-zoomed-playing')
  await app.tapButton('Pause selection')

  await app.typeValue('End', '0:32.050')
  await app.tapButton('Zoom in')
  await app.waitForText('The minimum length is 100 ms.')
  await captureState('trim-too-short')
  await app.getControl('textbox', 'End').fill('soon')
  await app.waitForText(/^Enter a time/)
  await captureState('trim-invalid-time')
})

test('Trim without a waveform', async ({ app, transcoder, captureState }) => {
  transcoder.failOperations('analyze', '[invalid_data] Injected by the test')
  await app.openOptions('Trim', [SONG])
  await app.waitForText(/^The waveform couldn.t be drawn/)
  await captureState('trim-waveform-failed')
})

test('Volume', async ({ app, captureState }) => {
  await app.openOptions('Volume', [SONG, VOICE_MEMO])
  await app.typeValue('Gain in dB', '12')
  await app.waitForText(/limited/)
  await captureState('volume-limiter-warning')
  await app.getControl('textbox', 'Gain in dB').fill('45')
  await app.waitForText(/^Enter a gain/)
  await captureState('volume-invalid-gain')
  await app.selectOption('Normalize')
  await captureState('volume-normalize')
  await app.selectOption('Loudness')
  await captureState('volume-loudness')
  await app.tapButton('Format')
  await captureState('format-sheet')
})

test('hints of the other tools', async ({ app, transcoder, captureState }) => {
  await app.openOptions('Extract from Video', [VIDEO])
  await app.selectOption('M4A')
  await app.getControl('switch', 'Original quality').tap()
  await captureState('extract-original-quality')
  await app.returnHome()

  await app.openOptions('Compress', [INTERVIEW, VOICE_MEMO])
  await app.selectOption('High')
  await app.waitForText('Output may not be smaller.')
  await captureState('compress-not-smaller')
  await app.returnHome()

  await app.openOptions('Pitch', [BACKING_TRACK])
  await app.waitForText('Choose a shift up or down.')
  await captureState('pitch-zero')
  await app.returnHome()

  await app.openOptions('Speed', [BACKING_TRACK])
  await app.selectOption('0.75x')
  await app.tapButton('Lower pitch')
  transcoder.holdOperations('transcode')
  await app.tapButton('Preview')
  await captureState('speed-preview-preparing')
  transcoder.resumeOperations()
  await expect.poll(() => app.getPlayerPositionMs()).toBeGreaterThan(0)
  await captureState('speed-preview-playing')
})
