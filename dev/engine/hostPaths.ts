import path from 'node:path'

export const moduleDirectory = path.resolve(__dirname, '../../modules/audio-engine')
export const hostBuildDirectory = path.join(moduleDirectory, 'build/host')

/** An executable that the caller built, such as one with sanitizers or with another FFmpeg. */
export function getExecutableOverride(): string | undefined {
  return process.env.SOUNDWRIGHT_ENGINE_EXECUTABLE || undefined
}

export function getExecutablePath(): string {
  return getExecutableOverride() ?? path.join(hostBuildDirectory, 'soundwright-engine')
}
