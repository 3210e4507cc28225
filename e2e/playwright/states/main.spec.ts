// The main screens, which are captured on every device.

import { getCenter } from '../support/Touchscreen'
import { expect, test } from './fixtures'
import { BACKING_TRACK, INTERVIEW, SONG, VIDEO, VOICE_MEMO } from './samples'

test('Convert, from Home to Outputs', async ({ app, transcoder, touchscreen, captureState }) => {
  await captureState('home-empty')
  await app.openTool('Convert', [SONG, BACKING_TRACK, INTERVIEW, VOICE_MEMO])
  await expect(app.getControl('button', 'Next')).toBeEnabled()
  await captureState('picker')
  await app.tapButton('Next')
  await captureState('convert')

  transcoder.holdOperations('transcode', { skipCount: 2 })
  await app.tapButton('Run')
  await app.waitForText('File 3 of 4')
  await app.waitForText('Processing · 60%')
  await captureState('progress-running')
  transcoder.resumeOperations()
  await app.waitForText('All done')
  await captureState('summary-completed')

  await app.tapButton('View outputs')
  await app.waitForText('Today')
  await app.tapButton('Play Harbor Lights_convert')
  const seekBarCenter = await getCenter(app.getControl('slider', 'Playback position'))
  await touchscreen.dragFinger({ ...seekBarCenter, x: seekBarCenter.x - 50 }, seekBarCenter)
  await expect.poll(() => app.getPlayerPositionMs()).toBeGreaterThan(40_000)
  await captureState('outputs-playing')
  await app.tapButton('Actions for Voice memo_convert')
  await captureState('outputs-actions')
  await app.tapButton('Rename')
  await captureState('outputs-rename')
  await app.tapButton('Cancel')

  await app.tapButton('Back')
  await captureState('home')
  await app.tapButton('Settings')
  await captureState('settings')
})

test('Trim', async ({ app, captureState }) => {
  await app.openOptions('Trim', [SONG])
  await expect(app.getText(/^Reading the waveform/)).toBeHidden()
  await app.typeValue('Start', '0:32')
  await app.typeValue('End', '1:00')
  await app.getText('Harbor Lights').scrollIntoViewIfNeeded()
  await captureState('trim')
})

test('the other tools', async ({ app, captureState }) => {
  await app.openOptions('Merge', [BACKING_TRACK, INTERVIEW, VOICE_MEMO])
  await captureState('merge')
  await app.returnHome()

  await app.openOptions('Extract from Video', [VIDEO])
  await captureState('extract')
  await app.returnHome()

  await app.openOptions('Compress', [SONG, VOICE_MEMO])
  await captureState('compress')
  await app.returnHome()

  await app.openOptions('Speed', [INTERVIEW])
  await app.selectOption('1.5x')
  await app.getText('Interview with the band').scrollIntoViewIfNeeded()
  await captureState('speed')
  await app.returnHome()

  await app.openOptions('Volume', [VOICE_MEMO])
  await app.typeValue('Gain in dB', '-4.5')
  await captureState('volume')
  await app.returnHome()

  await app.openOptions('Pitch', [BACKING_TRACK])
  await app.tapButton('Lower pitch')
  await app.tapButton('Lower pitch')
  await captureState('pitch')
})
