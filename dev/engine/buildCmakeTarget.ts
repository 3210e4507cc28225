import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { availableParallelism } from 'node:os'
import path from 'node:path'
import { checkPrerequisites } from './checkPrerequisites'
import { moduleDirectory } from './hostPaths'

async function runCmake(args: string[]): Promise<void> {
  // Standard output is reserved for the caller's result, such as the JSON of `dev:job`.
  const child = spawn('cmake', args, { stdio: ['ignore', 2, 2] })
  const [status] = await once(child, 'close')
  if (status !== 0) throw new Error(`cmake ${args.join(' ')} exited with status ${status}`)
}

/** Configures and builds one executable of the audio engine, and returns its path. */
export async function buildCmakeTarget(
  buildDirectory: string,
  target: string,
  definitions: Record<string, string> = {},
): Promise<string> {
  checkPrerequisites()
  const options = Object.entries({ CMAKE_UNITY_BUILD: 'ON', ...definitions }).map(
    ([name, value]) => `-D${name}=${value}`,
  )
  await runCmake(['-S', moduleDirectory, '-B', buildDirectory, '--log-level=WARNING', ...options])
  const jobCount = String(availableParallelism())
  await runCmake(['--build', buildDirectory, '--target', target, '--parallel', jobCount])
  return path.join(buildDirectory, target)
}
