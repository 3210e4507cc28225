import { expect, test } from '@playwright/test'
import { readFileSync } from 'node:fs'
import path from 'node:path'
import { PROJECT_DIRECTORY, SCREENSHOT_DIRECTORY } from './support/environment'

const SCREENSHOT_NAMES = [
  'home.light',
  'trim-zoomed-playing.dark',
  'speed.light',
  'progress-running.dark',
  'outputs-playing.light',
]
const MAX_SIZE_BYTES = 300_000

function createImageTag(name: string): string {
  const base64 = readFileSync(path.join(SCREENSHOT_DIRECTORY, 'phone', `${name}.png`), 'base64')
  return `<img src="data:image/png;base64,${base64}">`
}

test.use({ isMobile: false, viewport: { width: 2200, height: 900 } })

test("writes the README's screenshots", async ({ page }) => {
  await page.setContent(`
    <style>
      main { display: inline-flex; gap: 20px }
      img { border-radius: 28px; object-view-box: inset(31px 0 0) }
    </style>
    <main>${SCREENSHOT_NAMES.map(createImageTag).join('')}</main>`)
  const image = await page.locator('main').screenshot({
    path: path.join(PROJECT_DIRECTORY, 'docs/screenshots.png'),
    omitBackground: true,
  })
  expect(image.length).toBeLessThan(MAX_SIZE_BYTES)
})
