import { spawnSync } from 'node:child_process'

interface Prerequisite {
  name: string
  /** Exits with status 0 if the prerequisite is installed. */
  command: [string, ...string[]]
  debianPackages: string
  homebrewPackages: string
}

const FFMPEG_LIBRARIES = ['libavformat', 'libavcodec', 'libavfilter', 'libswresample', 'libavutil']

const PREREQUISITES: Prerequisite[] = [
  {
    name: 'a C++ compiler',
    command: [process.env.CXX ?? 'c++', '--version'],
    debianPackages: 'build-essential',
    homebrewPackages: 'llvm',
  },
  {
    name: 'CMake',
    command: ['cmake', '--version'],
    debianPackages: 'cmake',
    homebrewPackages: 'cmake',
  },
  {
    name: 'pkg-config',
    command: ['pkg-config', '--version'],
    debianPackages: 'pkg-config',
    homebrewPackages: 'pkgconf',
  },
  {
    name: "FFmpeg's libraries",
    command: ['pkg-config', '--exists', ...FFMPEG_LIBRARIES],
    debianPackages: FFMPEG_LIBRARIES.map(library => `${library}-dev`).join(' '),
    homebrewPackages: 'ffmpeg',
  },
  {
    name: 'nlohmann-json',
    command: ['pkg-config', '--exists', 'nlohmann_json'],
    debianPackages: 'nlohmann-json3-dev',
    homebrewPackages: 'nlohmann-json',
  },
]

/** Throws an error that names the packages to install. */
export function checkPrerequisites(environment: NodeJS.ProcessEnv = process.env): void {
  const missing = PREREQUISITES.filter(
    ({ command: [program, ...args] }) =>
      spawnSync(program, args, { env: environment, stdio: 'ignore' }).status !== 0,
  )
  if (missing.length === 0) return
  throw new Error(
    [
      `The audio engine needs ${missing.map(({ name }) => name).join(', ')}.`,
      `  Debian:   sudo apt-get install ${missing.map(item => item.debianPackages).join(' ')}`,
      `  Homebrew: brew install ${missing.map(item => item.homebrewPackages).join(' ')}`,
    ].join('\n'),
  )
}
