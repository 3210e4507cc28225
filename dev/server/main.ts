// `npm run dev [-- --port N] [--workspace-directory DIRECTORY] [--export-directory DIRECTORY]`
// With --export-directory, it serves the result of `npm run dev:export` without Expo's server.

import { buildHostExecutable } from '@dev/engine/buildHostExecutable'
import { createHostTranscoder } from '@dev/engine/createHostTranscoder'
import { spawn, spawnSync, type ChildProcess } from 'node:child_process'
import { once } from 'node:events'
import { createServer } from 'node:net'
import path from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import { parseArgs } from 'node:util'
import { startPreviewServer } from './startPreviewServer'

const DEV_DIRECTORY = path.dirname(__dirname)
const POLL_INTERVAL_MS = 250

function assertFfmpegCommand(): void {
  if (spawnSync('ffmpeg', ['-version']).error) {
    throw new Error(
      'The ffmpeg command, which encodes the sample files, is missing. Debian and Homebrew: ffmpeg',
    )
  }
}

/** Expo would choose another port, whose origin the preview server does not accept. */
async function assertPortIsFree(port: number): Promise<void> {
  const server = createServer().listen(port, 'localhost')
  await once(server, 'listening').catch(() => {
    throw new Error(`Port ${port} is in use. Choose another: npm run dev -- --port ${port + 1}`)
  })
  await once(server.close(), 'close')
}

function spawnExpo(port: number, serverUrl: string): ChildProcess {
  const expoArguments = ['start', DEV_DIRECTORY, '--web', '--localhost', '--port', String(port)]
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      BROWSER: 'none',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_PREVIEW_SERVER_URL: serverUrl,
    },
  })
}

async function waitForResponse(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))) await sleep(POLL_INTERVAL_MS)
}

async function runPreview(): Promise<void> {
  const { values } = parseArgs({
    options: {
      port: { type: 'string', default: '8081' },
      'workspace-directory': { type: 'string', default: path.join(DEV_DIRECTORY, 'workspace') },
      'export-directory': { type: 'string' },
    },
  })
  const port = Number(values.port)
  const exportDirectory = values['export-directory']
  const usesExpo = exportDirectory === undefined
  const expoOrigin = `http://localhost:${port}`

  assertFfmpegCommand()
  await assertPortIsFree(port)
  const executablePath = await buildHostExecutable()
  const server = await startPreviewServer({
    port: usesExpo ? 0 : port,
    workspaceRoot: path.resolve(values['workspace-directory']),
    page: usesExpo ? { origin: expoOrigin } : { directory: exportDirectory },
    createTranscoder: () => createHostTranscoder(executablePath),
  })

  // Each host executable exits when its standard input closes, so only Expo needs a signal.
  const expo = usesExpo ? spawnExpo(port, server.url) : null
  expo?.on('exit', exitCode => process.exit(exitCode ?? 0))
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => (expo ? expo.kill() : process.exit(0)))
  }

  const pageUrl = usesExpo ? expoOrigin : server.url
  await waitForResponse(pageUrl)
  console.log(`\nSoundwright preview: ${pageUrl}\nPress Ctrl+C to stop.\n`)
}

runPreview().catch((error: Error) => {
  console.error(error.message)
  process.exit(1)
})
