import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { existsSync, readdirSync } from 'node:fs'
import { join } from 'node:path'
import { text } from 'node:stream/consumers'
import { setTimeout } from 'node:timers/promises'

/** Starts `npm run dev:job` in a process group of its own, with its files under `directory`. */
export function startJobProcess(params: object, sourcePaths: string[], directory: string) {
  const outputDirectory = join(directory, 'results')
  const appDirectory = join(directory, 'soundwright-data')
  const options = ['--params', JSON.stringify(params), '--output-directory', outputDirectory]
  const args = [...options, '--workspace-directory', directory, ...sourcePaths]
  const child = spawn('npm', ['run', '-s', 'dev:job', '--', ...args], { detached: true })
  const result = Promise.all([text(child.stdout), text(child.stderr), once(child, 'exit')]).then(
    ([stdout, stderr, [exitCode]]) => ({ stdout, stderr, exitCode }),
  )
  const listFiles = (name: string) =>
    existsSync(join(appDirectory, name)) ? readdirSync(join(appDirectory, name)) : []

  return {
    outputDirectory,
    appDirectory,
    result,
    listFiles,
    /** Signals every process, as a terminal does. */
    sendSignal: (signal: NodeJS.Signals) => process.kill(-child.pid!, signal),
    async waitForFiles(name: string, fileCount: number) {
      while (listFiles(name).length < fileCount) {
        if (child.exitCode !== null) throw new Error(`dev:job exited: ${(await result).stderr}`)
        await setTimeout(2)
      }
    },
  }
}
