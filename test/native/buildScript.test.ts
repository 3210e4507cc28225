import { spawnSync } from 'node:child_process'
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import appJson from '../../app.json'
import { findMatches, MODULE_DIRECTORY } from './engineModule'

let moduleCopy: string

beforeEach(() => {
  moduleCopy = mkdtempSync(path.join(tmpdir(), 'soundwright module '))
  cpSync(path.join(MODULE_DIRECTORY, 'ffmpeg'), path.join(moduleCopy, 'ffmpeg'), {
    recursive: true,
  })
  // A local file takes the place of the upstream archives, so no test reaches the network.
  writeFileSync(path.join(moduleCopy, 'upstream.tar.xz'), 'not the pinned archive')
  const url = `file://${encodeURI(moduleCopy)}/upstream.tar.xz`
  writeFileSync(path.join(moduleCopy, 'ffmpeg/sources.txt'), `ffmpeg ${'0'.repeat(64)} ${url}\n`)
})

afterEach(() => rmSync(moduleCopy, { recursive: true }))

function runBuildScript(target: string) {
  return spawnSync('bash', [path.join(moduleCopy, 'ffmpeg/build.sh'), target], { encoding: 'utf8' })
}

it('build.sh fails for an archive whose SHA-256 differs from the pinned one', () => {
  const { status, stderr } = runBuildScript('linux')

  expect(status).toBe(1)
  expect(stderr).toMatch(/upstream\.tar\.xz has SHA-256 [0-9a-f]{64}, expected 0{64}/)
})

it('build.sh names the path to save an archive at when its download fails', () => {
  rmSync(path.join(moduleCopy, 'upstream.tar.xz'))

  const { stderr } = runBuildScript('linux')

  expect(stderr).toContain(`save it as ${moduleCopy}/build/ffmpeg/downloads/upstream.tar.xz`)
})

it('build.sh keeps an archive that is already in its download directory', () => {
  const archivePath = path.join(moduleCopy, 'build/ffmpeg/downloads/upstream.tar.xz')
  mkdirSync(path.dirname(archivePath), { recursive: true })
  writeFileSync(archivePath, 'downloaded earlier')

  runBuildScript('linux')

  expect(readFileSync(archivePath, 'utf8')).toBe('downloaded earlier')
})

it('build.sh fails for an unknown target', () => {
  const { status, stderr } = runBuildScript('android-mips')

  expect(status).toBe(1)
  expect(stderr).toContain("unknown target 'android-mips'")
})

it('build.sh has a target for exactly the Android ABIs in app.json', () => {
  const [, buildProperties] = appJson.expo.plugins.find(
    plugin => plugin[0] === 'expo-build-properties',
  )
  const toolchains = readFileSync(path.join(MODULE_DIRECTORY, 'ffmpeg/toolchains.sh'), 'utf8')

  const abis = findMatches(toolchains, /^ +android-(\S+)\)/gm)

  expect(new Set(abis)).toEqual(new Set(buildProperties.android.buildArchs))
})
