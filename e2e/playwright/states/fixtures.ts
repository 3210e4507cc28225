import AxeBuilder from '@axe-core/playwright'
import type { Page } from '@playwright/test'
import path from 'node:path'
import type { StateOptions } from '../support/devices'
import { test as baseTest, expect } from '../support/fixtures'

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa']

/** Resolves when the sheets, dialogs and notices have stopped moving and fading. */
async function waitForTransitions(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const REQUIRED_FRAME_COUNT = 4
    // Spinners and playheads never stop, so only the text is observed.
    const describeText = () =>
      Array.from(document.querySelectorAll('[dir=auto]'), element => {
        let opacity = 1
        for (let node: Element | null = element; node; node = node.parentElement) {
          opacity *= Number(getComputedStyle(node).opacity)
        }
        return [element.getBoundingClientRect().y, opacity]
      }).join()

    await document.fonts.ready
    let previous = ''
    for (let stillFrameCount = 0; stillFrameCount < REQUIRED_FRAME_COUNT;) {
      await new Promise(requestAnimationFrame)
      const current = describeText()
      stillFrameCount = current === previous ? stillFrameCount + 1 : 0
      previous = current
    }
  })
}

async function listViolations(page: Page, colorScheme: 'light' | 'dark'): Promise<string[]> {
  // Legacy mode only omits cross-origin frames, and saves opening a page for each analysis.
  const axe = new AxeBuilder({ page }).setLegacyMode()
  // The two themes differ only in their colors.
  if (colorScheme === 'light') axe.withTags(WCAG_TAGS)
  else axe.withRules('color-contrast')
  const { violations } = await axe.analyze()
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
  )
}

/** A notice dismisses itself after a few seconds, which is too soon for a loaded machine. */
async function disableLongTimeouts(page: Page): Promise<void> {
  await page.evaluate(() => {
    const MAX_DELAY_MS = 3000
    const { setTimeout } = window
    const setShortTimeout = (callback: () => void, delayMs = 0, ...values: unknown[]) =>
      delayMs > MAX_DELAY_MS ? 0 : setTimeout(callback, delayMs, ...values)
    Object.assign(window, { setTimeout: setShortTimeout })
  })
}

interface StateFixtures {
  /**
   * Checks the screen with axe in the light and the dark theme. With `screenshotDirectory` set, it
   * also writes a PNG of each.
   */
  captureState: (stateName: string) => Promise<void>
}

export const test = baseTest.extend<StateOptions & StateFixtures>({
  screenshotDirectory: [null, { option: true }],

  async captureState({ app, screenshotDirectory }, provide) {
    const { page } = app
    await disableLongTimeouts(page)
    await provide(async stateName => {
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme })
        await waitForTransitions(page)
        if (screenshotDirectory !== null) {
          const fileName = `${stateName}.${colorScheme}.png`
          await page.screenshot({ path: path.join(screenshotDirectory, fileName) })
        }
        const violations = await listViolations(page, colorScheme)
        expect.soft(violations, `axe violations in ${stateName} (${colorScheme})`).toEqual([])
      }
    })
  },
})

export { expect }
