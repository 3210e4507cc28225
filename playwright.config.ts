import { defineConfig, type Project } from '@playwright/test'
import path from 'node:path'
import { DEVICES, type DeviceOptions, type StateOptions } from './e2e/playwright/support/devices'
import {
  findChromium,
  PREVIEW_PORT,
  SCREENSHOT_DIRECTORY,
  WORKSPACE_DIRECTORY,
} from './e2e/playwright/support/environment'

type Options = DeviceOptions & StateOptions

const MAIN_STATES = 'states/main.spec.ts'

/** The phone shows every state. The other devices show the main screens. */
const screenshotProjects = Object.entries(DEVICES).map(
  ([deviceName, device]): Project<Options> => ({
    name: `screenshots-${deviceName}`,
    testMatch: deviceName === 'phone' ? 'states/*.spec.ts' : MAIN_STATES,
    use: { ...device, screenshotDirectory: path.join(SCREENSHOT_DIRECTORY, deviceName) },
  }),
)

export default defineConfig<Options>({
  testDir: 'e2e/playwright',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  // The limits only end a hung test. The first page load also waits for Metro's cold bundle.
  timeout: 600_000,
  expect: { timeout: 120_000 },
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    launchOptions: {
      executablePath: findChromium(),
      // Without a GPU, Chromium emulates one, which costs more than drawing in software.
      args: ['--disable-gpu', '--disable-software-rasterizer'],
    },
    actionTimeout: 120_000,
    screenshot: 'only-on-failure',
    hasTouch: true,
    isMobile: true,
  },
  projects: [
    // Checking every state would exceed CI's time, so `npm run screenshots` checks the rest.
    { name: 'e2e', testMatch: ['playwright/*.spec.ts', MAIN_STATES], use: DEVICES.phone },
    ...screenshotProjects,
    { name: 'readme-strip', testMatch: 'readmeStrip.ts', dependencies: ['screenshots-phone'] },
  ],
  // The development bundle, unlike an export, logs React's warnings.
  webServer: {
    command: `npm run dev -- --port ${PREVIEW_PORT} --workspace-directory "${WORKSPACE_DIRECTORY}"`,
    url: `http://localhost:${PREVIEW_PORT}`,
    // With CI set, Metro does not reload a page when a file changes.
    env: { CI: '1' },
    // A fresh clone compiles the engine first.
    timeout: 900_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
  },
})
