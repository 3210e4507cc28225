import { createTone, writeAudioFile } from '@test/audio'
import type { AppDriver } from './support/AppDriver'
import { expectWithin } from './support/expectWithin'
import { expect, test } from './support/fixtures'
import { getCenter } from './support/Touchscreen'

const TONE = createTone({ durationMs: 20_000, sampleRateHz: 8000, channelCount: 1 })

async function getHandleCenters(app: AppDriver) {
  return {
    start: await getCenter(app.getControl('slider', 'Start handle')),
    end: await getCenter(app.getControl('slider', 'End handle')),
  }
}

async function getHandleTimeMs(app: AppDriver, label: string) {
  return Number(await app.getControl('slider', label).getAttribute('aria-valuenow'))
}

test.beforeEach(async ({ app, getSourcePath }) => {
  await app.openOptions('Trim', [writeAudioFile(getSourcePath('Tone.wav'), TONE)])
})

test('a dragged handle follows the finger and snaps to 10 ms', async ({ app, touchscreen }) => {
  const { start, end } = await getHandleCenters(app)
  const target = { ...start, x: start.x + (end.x - start.x) / 4 }

  await touchscreen.dragFinger(start, target)

  await expect(app.getControl('textbox', 'Start')).toHaveValue(/^00:05\.\d\d0$/)
  expectWithin((await getHandleCenters(app)).start.x, target.x, 1)
  expect(await getHandleTimeMs(app, 'End handle')).toBe(20_000)
})

test('a pinch zooms around the fingers and keeps the selection', async ({ app, touchscreen }) => {
  await app.typeValue('Start', '7')
  await app.typeValue('End', '11')
  const before = await getHandleCenters(app)
  const center = { ...before.start, x: (before.start.x + before.end.x) / 2 }
  // In a browser, Gesture Handler measures the focal point from the page's edge and not from the
  // view's, and it activates only after the gap has grown by about 50 points.
  const waveformX = (await app.page.getByTestId('waveform').boundingBox())!.x

  await touchscreen.pinchAround({ ...center, x: center.x - waveformX }, 40, 280)

  const after = await getHandleCenters(app)
  expect(after.end.x - after.start.x).toBeGreaterThan(2 * (before.end.x - before.start.x))
  expectWithin((after.start.x + after.end.x) / 2, center.x, 2)
  expect(await getHandleTimeMs(app, 'Start handle')).toBe(7000)
  expect(await getHandleTimeMs(app, 'End handle')).toBe(11_000)
})
