import { cancelJob, closeSummary, retryFailedItems, startJob } from '@app/modules/jobs/jobThunks'
import { clearOutputs, deleteOutputs, renameOutput } from '@app/modules/outputs/outputThunks'
import { seekOutput, toggleOutput } from '@app/modules/playback/playbackThunks'
import { discardDraft, openDraft, openDraftWithOutputs } from '@app/modules/sourceFiles/draftThunks'
import { updateParams } from '@app/modules/sourceFiles/sourceFilesSlice'
import { createFakeServices, createUserFile } from '@test/fakes/createFakeServices'
import { flushPromises, launchFakeApp, type FakeApp } from '@test/fakes/launchFakeApp'
import fc from 'fast-check'

const getJobId = ({ getState }: FakeApp, index: number) =>
  getState().jobs.jobs.at(-1 - (index % 2))?.id ?? ''
const getOutputId = ({ getState }: FakeApp, index: number) => getState().outputs[index]?.id ?? ''
const getDraftId = ({ getState }: FakeApp) => getState().sourceFiles.draft?.id ?? ''

function pickBatch({ services, dispatch }: FakeApp, index: number) {
  const failingFile = createUserFile(services, 'bad.wav', { runErrorCode: 'damaged_file' })
  const files = [createUserFile(services, 'a.wav'), failingFile, createUserFile(services, 'A.wav')]
  dispatch(openDraft('convert', files))
  dispatch(updateParams({ outputFormat: index === 0 ? 'aiff' : 'mp3' }))
}

/** None is awaited, so each overlaps the ones before it. */
const USER_ACTIONS: Record<string, (app: FakeApp, index: number) => unknown> = {
  pick: pickBatch,
  run: app => app.dispatch(startJob()),
  leavePicker: app => app.dispatch(discardDraft(getDraftId(app))),
  advanceEngine: app => app.services.audioEngine.advanceStep(),
  cancel: (app, index) => app.dispatch(cancelJob(getJobId(app, index))),
  retry: (app, index) => app.dispatch(retryFailedItems(getJobId(app, index))),
  closeSummary: (app, index) => app.dispatch(closeSummary(getJobId(app, index))),
  play: (app, index) => app.dispatch(toggleOutput(getOutputId(app, index))),
  seek: (app, index) => app.dispatch(seekOutput(getOutputId(app, index), 1000)),
  rename: (app, index) => app.dispatch(renameOutput(getOutputId(app, index), 'a_convert (3)')),
  delete: (app, index) => app.dispatch(deleteOutputs([getOutputId(app, index)])),
  clear: app => app.dispatch(clearOutputs()),
  reuse: (app, index) => app.dispatch(openDraftWithOutputs('speed', [getOutputId(app, index)])),
}

const scenarios = fc.record({
  isSlow: fc.boolean(),
  steps: fc.array(
    fc.record({
      action: fc.constantFrom(...Object.keys(USER_ACTIONS), 'pick', 'run', 'run', 'advanceEngine'),
      index: fc.nat(2),
      microtaskCount: fc.oneof(fc.nat(12), fc.nat(150)),
    }),
    { maxLength: 40, size: 'max' },
  ),
})

/** Plays a scenario, then lets the jobs end and leaves every screen. */
async function playScenario({ isSlow, steps }) {
  const app = await launchFakeApp()
  app.services.audioPlayer.unsupportedFormats = ['aiff']
  await app.runJob('convert', ['a.wav', 'b.wav'], { outputFormat: 'aiff' })
  app.services.audioEngine.isSlow = isSlow
  const results: unknown[] = []
  for (const { action, index, microtaskCount } of steps) {
    results.push(USER_ACTIONS[action](app, index))
    for (let tick = 0; tick < microtaskCount; tick++) await Promise.resolve()
  }
  app.services.audioEngine.resumeFullSpeed()
  await Promise.all(results)
  await flushPromises()
  await app.dispatch(discardDraft(getDraftId(app)))
  for (const job of app.getState().jobs.jobs) await app.dispatch(closeSummary(job.id))
  await flushPromises()
  return app
}

function testScenarios(title: string, checkApp: (app: FakeApp) => void | Promise<void>) {
  test(`after any sequence of user actions, ${title}`, () =>
    fc.assert(
      fc.asyncProperty(scenarios, async scenario => checkApp(await playScenario(scenario))),
      { seed: 1, numRuns: 100 },
    ))
}

testScenarios('every job and item has ended', ({ getState }) => {
  const states = getState().jobs.jobs.flatMap(job => [job, ...job.items].map(({ state }) => state))
  expect(states.filter(state => /queued|running|pending|processing/.test(state))).toEqual([])
})

testScenarios('the records name exactly the output files', ({ getState, services }) => {
  const recordedNames = getState().outputs.map(output => output.name)
  expect(recordedNames.sort()).toEqual(services.fileStore.listNames('outputs').sort())
})

testScenarios('no source copy or partial file remains', ({ services: { fileStore } }) => {
  expect([...fileStore.listNames('sources'), ...fileStore.listNames('partial')]).toEqual([])
})

testScenarios('the player holds no missing file', ({ services: { audioPlayer, fileStore } }) => {
  expect([null, ...fileStore.files.keys()]).toContain(audioPlayer.loadedUri)
})

testScenarios('every background job has finished', ({ services: { backgroundJob } }) => {
  expect(backgroundJob.finish).toHaveBeenCalledTimes(backgroundJob.start.mock.calls.length)
})

testScenarios('a relaunch restores the same records', async ({ getState, services }) => {
  const relaunched = (await launchFakeApp(createFakeServices(services))).getState()
  expect(new Set(relaunched.outputs)).toEqual(new Set(getState().outputs))
  expect(new Set(relaunched.jobs.jobs)).toEqual(new Set(getState().jobs.jobs))
})
