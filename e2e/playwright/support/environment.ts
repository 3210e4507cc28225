import { existsSync } from 'node:fs'
import path from 'node:path'

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome']

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../../..')
export const WORKSPACE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/workspace/e2e')
export const SCREENSHOT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots')
/** Not the default port of `npm run dev`, so that the tests can run beside it. */
export const PREVIEW_PORT = Number(process.env.SOUNDWRIGHT_E2E_PORT ?? 8181)

export function findChromium(): string {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter)
  const executablePath = CHROMIUM_COMMANDS.flatMap(command =>
    directories.map(directory => path.join(directory, command)),
  ).find(candidate => existsSync(candidate))
  if (executablePath === undefined) {
    throw new Error(`PATH has none of ${CHROMIUM_COMMANDS.join(', ')}. Install Chromium.`)
  }
  return executablePath
}
