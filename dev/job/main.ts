// `npm run dev:job`: runs one job through the app's store, job loop and engine, without a UI.
import { createAudioEngine } from '@app/engine/createAudioEngine'
import { promises as fs } from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { buildHostExecutable } from '../engine/buildHostExecutable'
import { createHostTranscoder } from '../engine/createHostTranscoder'
import { createNodeServices } from '../node/createNodeServices'
import { parseArguments, type JobCommand } from './parseArguments'
import { runJobCommand, type JobCommandResult } from './runJobCommand'

const EXIT_FAILURE = 1
const EXIT_BLOCKED = 2
/** Launch empties some of the app's directories, so they never sit beside the user's own. */
const APP_DIRECTORY_NAME = 'soundwright-data'

async function runInWorkspace(command: JobCommand, workspace: string): Promise<JobCommandResult> {
  const cancellation = new AbortController()
  process.on('SIGINT', () => cancellation.abort())
  const transcoder = createHostTranscoder()
  try {
    const appDirectory = path.join(workspace, APP_DIRECTORY_NAME)
    const services = await createNodeServices(appDirectory, createAudioEngine(transcoder))
    return await runJobCommand(command, services, cancellation.signal)
  } finally {
    await transcoder.close()
  }
}

async function runCommand(command: JobCommand): Promise<JobCommandResult> {
  await buildHostExecutable()
  if (command.workspaceDirectory !== null)
    return runInWorkspace(command, command.workspaceDirectory)
  const workspace = await fs.mkdtemp(path.join(os.tmpdir(), 'soundwright-job-'))
  return runInWorkspace(command, workspace).finally(() => fs.rm(workspace, { recursive: true }))
}

function reportFailure(message: string, exitCode: number): void {
  console.error(message)
  process.exitCode = exitCode
}

async function main(): Promise<void> {
  let command: JobCommand
  try {
    // npm runs scripts in the project's root, and keeps the caller's directory in INIT_CWD.
    command = parseArguments(process.argv.slice(2), process.env.INIT_CWD ?? process.cwd())
  } catch (error) {
    return reportFailure((error as Error).message, EXIT_BLOCKED)
  }
  const result = await runCommand(command)
  if ('report' in result) console.log(JSON.stringify(result.report))
  else reportFailure(result.blockedMessage, EXIT_BLOCKED)
}

main().catch((error: Error) => reportFailure(error.message, EXIT_FAILURE))
