import { test } from './fixtures'
import { BACKING_TRACK, SONG, VOICE_MEMO } from './samples'

test('Outputs', async ({ app, transcoder, captureState }) => {
  await app.tapButton('Outputs')
  await captureState('outputs-empty')
  await app.tapButton('See the tools')
  await app.openOptions('Convert', [SONG, BACKING_TRACK, VOICE_MEMO])
  // The preview plays CAF from a rendered copy, as Android does.
  await app.selectOption('CAF')
  await app.runJob()
  await app.tapButton('View outputs')

  transcoder.holdOperations('transcode')
  await app.tapButton('Play Voice memo_convert')
  await app.waitForText('Preparing to play · 60%')
  await captureState('outputs-preparing')
  await app.selectOption('Trim')
  await captureState('outputs-filter-empty')
  await app.selectOption('All')

  await app.tapButton('Actions for Voice memo_convert')
  await app.tapButton('Rename')
  await app.typeValue('Name', 'Backing track_convert')
  await app.waitForText('Another output has this name.')
  await captureState('outputs-rename-taken')
  await app.tapButton('Cancel')

  await app.tapButton('Select')
  await app.getControl('checkbox', 'Voice memo_convert').tap()
  await app.getControl('checkbox', 'Harbor Lights_convert').tap()
  await captureState('outputs-selection')
  await app.tapButton('Delete')
  await captureState('outputs-delete')
  await app.tapButton('Cancel')
  await app.tapButton('Save to…')
  await app.pickDirectory()
  await app.waitForText('Saved 2 files.')
  await captureState('outputs-saved')
  await app.tapButton('OK')
  await app.tapButton('Back')

  await app.tapButton('Merge')
  await app.cancelPicker()
  await app.tapButton('From Outputs')
  await app.getControl('checkbox', 'Voice memo_convert').tap()
  await captureState('picker-from-outputs')
  await app.returnHome()

  await app.tapButton('Settings')
  await app.tapButton('Clear all outputs')
  await captureState('settings-clear')
})

test('licenses', async ({ app, captureState }) => {
  await app.tapButton('Settings')
  await app.tapButton('Open-source licenses')
  await captureState('licenses')
  await app.tapButton('FFmpeg')
  await captureState('license')
})

test('the error boundary', async ({ app, page, consoleMonitor, captureState }) => {
  await app.openTool('Convert', [VOICE_MEMO])
  await app.waitForText(/^0:30/)
  consoleMonitor.allowMessage(/Injected by the test/)
  // The options screen capitalizes the name of each preset while it renders.
  await page.evaluate(() => {
    const { charAt } = String.prototype
    // eslint-disable-next-line no-extend-native -- The app has no hook that makes it fail.
    String.prototype.charAt = function (index) {
      if (this.toString() === 'medium') throw new Error('Injected by the test')
      return charAt.call(this, index)
    }
  })
  await app.tapButton('Next')
  await app.waitForText('Something went wrong')
  await captureState('error-boundary')
})
