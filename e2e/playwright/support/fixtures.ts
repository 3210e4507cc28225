import { test as baseTest, expect } from '@playwright/test'
import { removeDirectory } from '@test/audio'
import { randomUUID } from 'node:crypto'
import { mkdirSync } from 'node:fs'
import { AppDriver } from './AppDriver'
import { ConsoleMonitor } from './ConsoleMonitor'
import type { DeviceOptions } from './devices'
import { blockExternalRequests } from './network'
import { Touchscreen } from './Touchscreen'
import { TranscoderProxy } from './TranscoderProxy'

interface Fixtures {
  /** A fresh install, open on Home. */
  app: AppDriver
  touchscreen: Touchscreen
  /** Fails the test when the page logs an error or a warning, or throws. */
  consoleMonitor: ConsoleMonitor
  /** The URLs outside the preview's servers that the page requested. Any one fails the test. */
  externalRequests: string[]
  transcoder: TranscoderProxy
  /** Returns the path for a source file of this test. */
  getSourcePath: (fileName: string) => string
}

export const test = baseTest.extend<DeviceOptions & Fixtures>({
  safeAreaInsets: [{}, { option: true }],

  consoleMonitor: [
    async ({ page }, provide) => {
      const monitor = new ConsoleMonitor(page)
      await provide(monitor)
      expect(monitor.listUnexpectedMessages(), 'console errors and warnings').toEqual([])
    },
    { auto: true },
  ],

  externalRequests: [
    async ({ context, baseURL }, provide) => {
      const urls = await blockExternalRequests(context, baseURL!)
      await provide(urls)
      expect(urls, 'requests to other servers than the preview').toEqual([])
    },
    { auto: true },
  ],

  // Automatic, because it must be in place before the page opens its socket.
  transcoder: [
    async ({ page }, provide) => provide(await TranscoderProxy.install(page)),
    { auto: true },
  ],

  async touchscreen({ page, context }, provide) {
    await provide(new Touchscreen(page, await context.newCDPSession(page)))
  },

  // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies from it.
  async getSourcePath({}, provide, testInfo) {
    const directory = testInfo.outputPath('sources')
    mkdirSync(directory)
    await provide(fileName => `${directory}/${fileName}`)
    removeDirectory(directory)
  },

  async app({ page, context, safeAreaInsets }, provide) {
    const session = await context.newCDPSession(page)
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets })
    const app = new AppDriver(page, randomUUID())
    await app.launch()
    await provide(app)
    removeDirectory(app.containerDirectory)
  },
})

export { expect }
