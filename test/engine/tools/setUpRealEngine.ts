import type { AudioEngine } from '@app/engine/AudioEngine'
import { createAudioEngine } from '@app/engine/createAudioEngine'
import type { TimeRange } from '@app/lib/models'
import { createHostTranscoder } from '@dev/engine/createHostTranscoder'
import {
  createItem,
  createTemporaryDirectory,
  decodeFile,
  probeSource,
  removeDirectory,
  runItem,
  writeAudioFile,
  type ItemSettings,
  type Signal,
} from '@test/audio'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'

/** Gives a test file the real engine and a temporary directory, and removes both after it. */
export function setUpRealEngine() {
  const directory = createTemporaryDirectory()
  const transcoder = createHostTranscoder()
  const engine: AudioEngine = createAudioEngine(transcoder)
  afterAll(async () => {
    await transcoder.close()
    removeDirectory(directory)
  })

  const getPath = (name: string) => join(directory, name)
  const run = (settings: ItemSettings, ...sourcePaths: string[]) =>
    runItem(engine, settings, sourcePaths, directory)

  return {
    engine,
    directory,
    getPath,
    run,
    probe: (path: string) => probeSource(engine, path),
    writeSource: (name: string, signal: Signal, options?: string[]) =>
      writeAudioFile(getPath(name), signal, options),
    async runAndDecode(settings: ItemSettings, ...sourcePaths: string[]) {
      return decodeFile((await run(settings, ...sourcePaths)).outputPath)
    },
    /** Returns the excerpt's path. */
    async renderExcerpt(settings: ItemSettings, sourcePath: string, range: TimeRange) {
      const item = createItem(settings, [await probeSource(engine, sourcePath)], directory)
      await engine.renderExcerpt(item, range, () => {}, new AbortController().signal)
      return fileURLToPath(item.outputUri)
    },
  }
}

/** `toBeCloseTo` takes a digit count, and these tolerances are not powers of ten. */
export function expectWithin(actual: number, expected: number, tolerance: number) {
  expect(actual).toBeGreaterThanOrEqual(expected - tolerance)
  expect(actual).toBeLessThanOrEqual(expected + tolerance)
}
