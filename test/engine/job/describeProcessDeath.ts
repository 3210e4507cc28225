import { createAudioEngine } from '@app/engine/createAudioEngine'
import { launchApp } from '@app/modules/launch'
import { createRecordStore } from '@app/modules/persistence/recordStore'
import { createStore } from '@app/store'
import { createHostTranscoder } from '@dev/engine/createHostTranscoder'
import { createNodeServices } from '@dev/node/createNodeServices'
import {
  createMusicLike,
  createRandom,
  createTemporaryDirectory,
  decodeFiles,
  getDurationMs,
  removeDirectory,
  writeAudioFile,
} from '@test/audio'
import { join } from 'node:path'
import { setTimeout } from 'node:timers/promises'
import { startJobProcess } from './jobProcess'

const SOURCE_DURATION_MS = 3000
/** The batch is longer than any kill's moment, so that the kill always meets a running job. */
const SOURCE_COUNT = 50
const MAX_FINISHED_COUNT = 4
const MAX_DELAY_MS = 60

/** Kills a batch at a moment that `seed` chooses, then launches the app on what it left. */
async function killAndRelaunch(seed: number, directory: string) {
  const random = createRandom(seed)
  const signal = createMusicLike({ durationMs: SOURCE_DURATION_MS })
  const sourcePaths = Array(SOURCE_COUNT).fill(writeAudioFile(join(directory, 'song.wav'), signal))
  const job = startJobProcess({ tool: 'convert', outputFormat: 'mp3' }, sourcePaths, directory)
  await job.waitForFiles('partial', 1)
  await job.waitForFiles('outputs', Math.round(Math.abs(random()) * MAX_FINISHED_COUNT))
  await setTimeout(Math.abs(random()) * MAX_DELAY_MS)
  job.sendSignal('SIGKILL')
  await job.result

  const transcoder = createHostTranscoder()
  const services = await createNodeServices(job.appDirectory, createAudioEngine(transcoder))
  const { stored } = await createRecordStore(services.keyValueStore).load()
  const finishedNames = job.listFiles('outputs')
  const store = createStore(services)
  await store.dispatch(launchApp())
  await transcoder.close()
  return { ...job, itemsAtKill: stored.jobs[0].items, finishedNames, state: store.getState() }
}

export function describeProcessDeath(seeds: number[]) {
  describe.each(seeds)('after a kill at the moment of seed %i and a relaunch', seed => {
    let directory: string
    let run: Awaited<ReturnType<typeof killAndRelaunch>>
    beforeAll(async () => {
      directory = createTemporaryDirectory()
      run = await killAndRelaunch(seed, directory)
    })
    afterAll(() => removeDirectory(directory))

    test('every finished output is listed', () => {
      const doneCount = run.itemsAtKill.filter(item => item.state === 'done').length
      expect(run.finishedNames.length).toBeGreaterThanOrEqual(doneCount)
      expect(run.state.outputs.map(output => output.name).sort()).toEqual(run.finishedNames.sort())
    })

    test('every output is complete', () => {
      const paths = run.finishedNames.map(name => join(run.appDirectory, 'outputs', name))
      const durationsMs = paths.length === 0 ? [] : decodeFiles(paths).map(getDurationMs)
      expect(durationsMs).toEqual(paths.map(() => SOURCE_DURATION_MS))
    })

    test('no partial file or source copy remains', () => {
      expect([...run.listFiles('partial'), ...run.listFiles('sources')]).toEqual([])
    })

    test('the running item, and no other, says "Interrupted."', () => {
      expect(run.state.jobs.jobs[0].items.map(item => item.errorMessage)).toEqual(
        run.itemsAtKill.map(item => (item.state === 'processing' ? 'Interrupted.' : null)),
      )
    })
  })
}
