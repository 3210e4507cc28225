import { AppState } from 'react-native'
import { createDeviceBackgroundJob } from '../createDeviceBackgroundJob'

const STATUS = { title: 'Convert', text: 'File 1 of 2', progress: 0.25 }
const SUMMARY = { title: 'Convert', text: '2 succeeded', isSuccess: true }

function createSubject() {
  const nativeListeners = {}
  const nativeModule = {
    start: jest.fn(async () => true),
    update: jest.fn(async () => {}),
    finish: jest.fn(async () => {}),
    addListener: (eventName, listener) => (nativeListeners[eventName] = listener),
  }
  const listeners = { onCancel: jest.fn(), onExpire: jest.fn() }
  return {
    backgroundJob: createDeviceBackgroundJob(nativeModule),
    nativeModule,
    nativeListeners,
    listeners,
  }
}

afterEach(() => jest.restoreAllMocks())

test.each([true, false])('start resolves with the native result %s', async canContinue => {
  const { backgroundJob, nativeModule, listeners } = createSubject()
  nativeModule.start.mockResolvedValue(canContinue)
  expect(await backgroundJob.start(STATUS, listeners)).toBe(canContinue)
})

test.each(['onCancel', 'onExpire'])('the native %s event reaches its listener', async eventName => {
  const { backgroundJob, nativeListeners, listeners } = createSubject()
  await backgroundJob.start(STATUS, listeners)
  nativeListeners[eventName]()
  expect(listeners[eventName]).toHaveBeenCalledTimes(1)
})

test('a native event after finish is ignored', async () => {
  const { backgroundJob, nativeListeners, listeners } = createSubject()
  await backgroundJob.start(STATUS, listeners)
  await backgroundJob.finish(null)
  nativeListeners.onCancel()
  expect(listeners.onCancel).not.toHaveBeenCalled()
})

test('update forwards at most one status in 500 ms', async () => {
  const { backgroundJob, nativeModule, listeners } = createSubject()
  await backgroundJob.start(STATUS, listeners)
  for (const nowMs of [0, 100, 499, 500, 900]) {
    jest.spyOn(performance, 'now').mockReturnValue(nowMs)
    await backgroundJob.update({ ...STATUS, progress: nowMs / 1000 })
  }
  expect(nativeModule.update.mock.calls.map(([status]) => status.progress)).toEqual([0, 0.5])
})

test('update after finish is ignored', async () => {
  const { backgroundJob, nativeModule, listeners } = createSubject()
  await backgroundJob.start(STATUS, listeners)
  await backgroundJob.finish(null)
  await backgroundJob.update(STATUS)
  expect(nativeModule.update).not.toHaveBeenCalled()
})

test.each([
  ['background', SUMMARY],
  ['active', null],
])('finish in the %s state shows %j', async (appState, expectedSummary) => {
  const { backgroundJob, nativeModule } = createSubject()
  AppState.currentState = appState
  await backgroundJob.finish(SUMMARY)
  expect(nativeModule.finish).toHaveBeenCalledWith(expectedSummary)
})
