import { createHash } from 'node:crypto'
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { lock } from 'proper-lockfile'
import { buildCmakeTarget } from './buildCmakeTarget'
import {
  getExecutableOverride,
  getExecutablePath,
  hostBuildDirectory,
  moduleDirectory,
} from './hostPaths'

const SOURCE_HASH_PATH = path.join(hostBuildDirectory, 'source-hash')

function hashSources(): string {
  const sourcePaths = ['cpp/core', 'cpp/host'].flatMap(directory =>
    readdirSync(path.join(moduleDirectory, directory), { recursive: true, encoding: 'utf8' })
      .filter(name => /\.[ch]pp$/.test(name))
      .map(name => path.join(directory, name)),
  )
  const hash = createHash('sha256')
  for (const sourcePath of ['CMakeLists.txt', ...sourcePaths.sort()]) {
    hash.update(sourcePath).update(readFileSync(path.join(moduleDirectory, sourcePath)))
  }
  return hash.digest('hex')
}

function isBuiltFrom(sourceHash: string): boolean {
  return (
    existsSync(getExecutablePath()) &&
    existsSync(SOURCE_HASH_PATH) &&
    readFileSync(SOURCE_HASH_PATH, 'utf8') === sourceHash
  )
}

/**
 * Builds the host executable if its sources changed, and returns its path. Concurrent callers, in
 * any process, share one build. With `SOUNDWRIGHT_ENGINE_EXECUTABLE` set it builds nothing.
 */
export async function buildHostExecutable(): Promise<string> {
  if (getExecutableOverride()) return getExecutablePath()
  const sourceHash = hashSources()
  if (isBuiltFrom(sourceHash)) return getExecutablePath()

  mkdirSync(hostBuildDirectory, { recursive: true })
  const releaseLock = await lock(hostBuildDirectory, {
    stale: 30_000,
    retries: { retries: 3600, factor: 1, minTimeout: 500 },
  })
  try {
    if (!isBuiltFrom(sourceHash)) {
      await buildCmakeTarget(hostBuildDirectory, 'soundwright-engine')
      writeFileSync(SOURCE_HASH_PATH, sourceHash)
    }
  } finally {
    await releaseLock()
  }
  return getExecutablePath()
}
