import { selectCanContinueInBackground } from '@app/modules/jobs/jobSelectors'
import { retryFailedItems } from '@app/modules/jobs/jobThunks'
import { selectOutputs } from '@app/modules/outputs/outputsSlice'
import { createFakeServices, createUserFile } from '@test/fakes/createFakeServices'
import { flushPromises, launchFakeApp } from '@test/fakes/launchFakeApp'

async function startSlowJob(services = createFakeServices()) {
  const app = await launchFakeApp(services)
  services.audioEngine.isSlow = true
  const jobId = await app.runJob('convert', ['a.wav', 'b.wav'])
  const getListeners = () => services.backgroundJob.start.mock.calls[0][1]
  return { ...app, ...services, jobId, getListeners }
}

afterEach(() => {
  jest.useRealTimers()
  delete globalThis.requestAnimationFrame
})

test('a batch finishes and is stored while timers and animation frames never fire', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] })
  globalThis.requestAnimationFrame = () => 0
  const app = await launchFakeApp()
  const jobId = await app.runJob('convert', ['a.wav', 'b.wav', 'c.wav'])

  const relaunched = await launchFakeApp(createFakeServices(app.services))
  expect(relaunched.getJob(jobId).state).toBe('completed')
  expect(selectOutputs(relaunched.getState()).map(output => output.tool)).toEqual(
    Array(3).fill('convert'),
  )
})

test('one background job spans consecutive jobs', async () => {
  const { runJob, audioEngine, backgroundJob } = await startSlowJob()
  await runJob('pitch', ['c.wav'], { semitones: 2 })
  audioEngine.resumeFullSpeed()
  await flushPromises()
  expect(backgroundJob.start).toHaveBeenCalledTimes(1)
  expect(backgroundJob.finish.mock.calls).toEqual([
    [{ title: 'Pitch finished', text: '1 succeeded, 0 failed', isSuccess: true }],
  ])
})

test('the notification shows the overall progress', async () => {
  const { audioEngine, backgroundJob } = await startSlowJob()
  audioEngine.advanceStep()
  await flushPromises()
  expect(backgroundJob.update).toHaveBeenLastCalledWith({
    title: 'Converting',
    text: 'File 1 of 2',
    progress: 0.125,
  })
})

test('the notification names the file that a retry is processing', async () => {
  const { services, runJob, dispatch } = await launchFakeApp()
  const failingFile = createUserFile(services, 'a.wav', { runErrorCode: 'storage_full' })
  const jobId = await runJob('convert', [failingFile, 'b.wav', 'c.wav'])
  services.fileStore.files.forEach(file => delete file.runErrorCode)
  services.audioEngine.isSlow = true
  void dispatch(retryFailedItems(jobId))
  await flushPromises()
  services.audioEngine.advanceStep()
  await flushPromises()
  expect(services.backgroundJob.update.mock.lastCall[0].text).toBe('File 1 of 3')
})

test("the notification's Cancel cancels the job without a further notification", async () => {
  const { getListeners, getJob, jobId, backgroundJob } = await startSlowJob()
  getListeners().onCancel()
  await flushPromises()
  expect(getJob(jobId).state).toBe('cancelled')
  expect(backgroundJob.finish).toHaveBeenCalledWith(null)
})

test('after background time expires, the user must keep the app open', async () => {
  const { getListeners, getState } = await startSlowJob()
  getListeners().onExpire()
  expect(selectCanContinueInBackground(getState())).toBe(false)
})

test('a job completes when the background service rejects every call', async () => {
  const services = createFakeServices()
  Object.values(services.backgroundJob).forEach(call => call.mockRejectedValue(new Error('denied')))
  const { audioEngine, getJob, jobId } = await startSlowJob(services)
  audioEngine.resumeFullSpeed()
  await flushPromises()
  expect(getJob(jobId).state).toBe('completed')
})
