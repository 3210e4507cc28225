import { execFileSync } from 'node:child_process'
import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'

export const PROJECT_ROOT = path.resolve(__dirname, '..')
export const PLATFORMS = ['android', 'ios'] as const

export type PlatformName = (typeof PLATFORMS)[number]

export interface Bundle {
  /** The files that the bundle was built from, relative to the project root. */
  sourcePaths: string[]
}

/** Runs the project's Expo CLI without a network, and returns its standard output. */
export function runExpo(args: string[], workingDirectory: string): string {
  return execFileSync(
    process.execPath,
    [path.join(PROJECT_ROOT, 'node_modules/expo/bin/cli'), ...args],
    {
      cwd: workingDirectory,
      encoding: 'utf8',
      stdio: 'pipe',
      // Jest sets NODE_ENV to "test", which Babel and Metro would follow.
      env: {
        ...process.env,
        NODE_ENV: 'production',
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
    },
  )
}

/** Builds the release JavaScript of both platforms. */
export function exportBundles(): Record<PlatformName, Bundle> {
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'soundwright-export-'))
  try {
    const platformArgs = PLATFORMS.flatMap(platform => ['--platform', platform])
    // The Hermes compiler has no Linux build for Arm.
    const formatArgs = ['--no-bytecode', '--no-minify', '--source-maps']
    runExpo(
      ['export', ...platformArgs, ...formatArgs, '--output-dir', outputDirectory],
      PROJECT_ROOT,
    )
    return {
      android: readBundle(outputDirectory, 'android'),
      ios: readBundle(outputDirectory, 'ios'),
    }
  } finally {
    fs.rmSync(outputDirectory, { recursive: true })
  }
}

function readBundle(outputDirectory: string, platform: PlatformName): Bundle {
  const readText = (file: string): string =>
    fs.readFileSync(path.join(outputDirectory, file), 'utf8')
  const bundleFile: string = JSON.parse(readText('metadata.json')).fileMetadata[platform].bundle
  const sources: string[] = JSON.parse(readText(`${bundleFile}.map`)).sources
  return {
    sourcePaths: sources.map(source => source.replace(/^\//, '')),
  }
}
