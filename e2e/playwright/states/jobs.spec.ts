import { test } from './fixtures'
import { BACKING_TRACK, SONG, VOICE_MEMO, writeUnreadableFile } from './samples'

test('queued, cancelled and interrupted', async ({ app, transcoder, captureState }) => {
  transcoder.holdOperations('transcode', { skipCount: 1 })
  await app.openOptions('Convert', [SONG, BACKING_TRACK, VOICE_MEMO])
  await app.tapButton('Run')
  await app.waitForText('File 2 of 3')
  await app.returnHome()
  await app.openOptions('Compress', [SONG, VOICE_MEMO])
  await app.tapButton('Run')
  await app.waitForText('Queued')
  await captureState('progress-queued')
  await app.returnHome()
  await captureState('home-running')

  await app.tapButton('Converting')
  await app.tapButton('Cancel')
  await app.waitForText('You cancelled this run')
  await captureState('summary-cancelled')
  await app.tapButton('Done')
  await app.waitForText(/^File 1 of 2 · [1-9]/)

  await app.launch()
  await app.waitForText('Compress was interrupted')
  await captureState('home-interrupted')
  await app.tapButton('Compress was interrupted')
  await captureState('summary-interrupted')
})

test('partly done, with limited peaks', async ({ app, captureState, getSourcePath }) => {
  await app.openTool('Volume', [VOICE_MEMO])
  await app.addFiles([writeUnreadableFile(getSourcePath('notes.mp3'))])
  await app.waitForText(/damaged or incomplete/)
  await app.tapButton('Next')
  await app.typeValue('Gain in dB', '12')
  await app.runJob()
  await captureState('summary-partial')
  await app.tapButton('Use in another tool')
  await captureState('tool-sheet')
})

test('low storage and failed writes', async ({ app, page, transcoder, captureState }) => {
  await app.openOptions('Convert', [VOICE_MEMO])
  await page.route('**/file-store/getFreeBytes', route => route.fulfill({ json: 1000 }), {
    times: 1,
  })
  await app.selectOption('WAV')
  await app.tapButton('Run')
  await app.waitForText(/^Not enough storage — free up \d+ MB\.$/)
  await captureState('low-storage')

  transcoder.failOperations('transcode', '[no_space] Injected by the test')
  await app.runJob()
  await captureState('summary-failed')

  await app.tapButton('Done')
  await app.tapButton('Settings')
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Injected by the test')
    }
  })
  await app.selectOption('FLAC')
  await app.waitForText(/^Your latest changes couldn.t be saved/)
  await captureState('failed-write')
})
