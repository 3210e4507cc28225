import { selectNotice } from '@app/modules/noticesSlice'
import { selectOutputs } from '@app/modules/outputs/outputsSlice'
import { toggleOutput } from '@app/modules/playback/playbackThunks'
import { updateSettings } from '@app/modules/settingsSlice'
import { PROGRESS_STEPS } from '@test/fakes/createFakeAudioEngine'
import { createFakeDevice, createFakeServices } from '@test/fakes/createFakeServices'
import { createMemoryFileStore } from '@test/fakes/createMemoryFileStore'
import { flushPromises, launchFakeApp } from '@test/fakes/launchFakeApp'
import storedVersion1 from './fixtures/storedVersion1.json'

const READ_NOTICE = "Some saved history or settings couldn't be read. Your files are safe."
const WRITE_NOTICE = "Your latest changes couldn't be saved. Your files are safe."
const STORED_OUTPUT = storedVersion1['output:output-1'].record

let device: ReturnType<typeof createFakeDevice>
beforeEach(() => {
  device = createFakeDevice()
})

const launch = () => launchFakeApp(createFakeServices(device))

function addOutputFile(name: string) {
  device.fileStore.files.set(device.fileStore.getUri('outputs', name), { sizeBytes: 1000 })
}

function storeVersion1(fileName = STORED_OUTPUT.name) {
  for (const [key, value] of Object.entries(storedVersion1)) {
    device.keyValueStore.values.set(key, JSON.stringify(value))
  }
  addOutputFile(fileName)
}

describe('launch', () => {
  test('loads schema version 1 whole', async () => {
    storeVersion1()
    const { settings, outputs, jobs } = (await launch()).getState()
    expect(settings).toEqual(storedVersion1.settings.record)
    expect(outputs).toEqual([STORED_OUTPUT])
    expect(jobs.jobs).toEqual([storedVersion1['job:job-1'].record])
  })

  test('matches a record to a file name that is listed decomposed', async () => {
    storeVersion1(STORED_OUTPUT.name.normalize('NFD'))
    expect((await launch()).getState().outputs).toEqual([STORED_OUTPUT])
  })

  test('plays an output from a container that has moved', async () => {
    await (await launch()).runJob('convert', ['a.wav'])
    device.fileStore = createMemoryFileStore('file:///moved')
    addOutputFile('a_convert.mp3')
    const app = await launch()
    await app.dispatch(toggleOutput(selectOutputs(app.getState())[0].id))
    expect(app.services.audioPlayer.loadedUri).toBe('file:///moved/outputs/a_convert.mp3')
  })

  test('loads 5,000 outputs', async () => {
    for (let index = 0; index < 5000; index++) {
      const record = { ...STORED_OUTPUT, id: `${index}`, name: `${index}.ogg` }
      device.keyValueStore.values.set(
        `output:${index}`,
        JSON.stringify({ schemaVersion: 1, record }),
      )
      addOutputFile(record.name)
    }
    const outputs = selectOutputs((await launch()).getState())
    expect(outputs.filter(output => output.tool === 'pitch')).toHaveLength(5000)
  })

  test('gives a file without a record one', async () => {
    addOutputFile('orphan.flac')
    expect((await launch()).getState().outputs).toMatchObject([
      { name: 'orphan.flac', format: 'flac', sizeBytes: 1000, durationMs: 30_000 },
    ])
  })

  test('removes a record without a file', async () => {
    storeVersion1()
    device.fileStore.files.clear()
    await launch()
    expect(device.keyValueStore.values.has('output:output-1')).toBe(false)
  })

  test('keeps the records when the outputs directory cannot be listed', async () => {
    storeVersion1()
    jest.spyOn(device.fileStore, 'listFileNames').mockRejectedValue(new Error('EIO'))
    expect((await launch()).getState().outputs).toEqual([STORED_OUTPUT])
  })
})

describe('after the process dies during file 2 of 3', () => {
  let jobId: string
  beforeEach(async () => {
    const app = await launch()
    app.services.audioEngine.isSlow = true
    jobId = await app.runJob('convert', ['a.wav', 'b.wav', 'c.wav'])
    for (let step = 0; step <= PROGRESS_STEPS.length; step++) {
      app.services.audioEngine.advanceStep()
      await flushPromises()
    }
  })

  test('the running item is interrupted and the pending one cancelled', async () => {
    expect((await launch()).getJob(jobId)).toMatchObject({
      state: 'partial',
      items: [
        { state: 'done' },
        { state: 'error', errorMessage: 'Interrupted.' },
        { state: 'cancelled' },
      ],
    })
  })

  test("only the finished output remains of the app's files", async () => {
    await launch()
    const appUris = [...device.fileStore.files.keys()].filter(uri => uri.startsWith('file:///app'))
    expect(appUris).toEqual(['file:///app/outputs/a_convert.mp3'])
  })
})

describe('writing', () => {
  test("stores an output's record before the next item starts", async () => {
    const app = await launch()
    const { run } = app.services.audioEngine
    const storedCounts: number[] = []
    jest.spyOn(app.services.audioEngine, 'run').mockImplementation((...args) => {
      const keys = [...device.keyValueStore.values.keys()]
      storedCounts.push(keys.filter(key => key.startsWith('output:')).length)
      return run(...args)
    })
    await app.runJob('convert', ['a.wav', 'b.wav', 'c.wav'])
    expect(storedCounts).toEqual([0, 1, 2])
  })

  test('ignores progress events', async () => {
    const app = await launch()
    app.services.audioEngine.isSlow = true
    await app.runJob('convert', ['a.wav'])
    const writeValue = jest.spyOn(device.keyValueStore, 'writeValue')
    app.services.audioEngine.advanceStep()
    await flushPromises()
    expect(writeValue).not.toHaveBeenCalled()
  })

  test('keeps the newest 50 finished jobs', async () => {
    const app = await launch()
    const jobIds: string[] = []
    while (jobIds.length < 52) jobIds.push(await app.runJob('convert', ['a.wav']))
    const storedIds = (await launch()).getState().jobs.jobs.map(job => job.id)
    expect(storedIds.sort()).toEqual(jobIds.slice(2).sort())
  })

  test('that fails keeps the state in memory and shows a notice', async () => {
    const app = await launch()
    jest.spyOn(device.keyValueStore, 'writeValue').mockRejectedValue(new Error('SQLITE_FULL'))
    await app.runJob('convert', ['a.wav'])
    expect(selectOutputs(app.getState())).toHaveLength(1)
    expect(selectNotice(app.getState())).toBe(WRITE_NOTICE)
  })

  test('that failed is repeated with the next change', async () => {
    const app = await launch()
    const writeValue = jest.spyOn(device.keyValueStore, 'writeValue')
    writeValue.mockRejectedValue(new Error('SQLITE_FULL'))
    await app.runJob('convert', ['a.wav'])
    writeValue.mockRestore()
    app.dispatch(updateSettings({ keepNames: true }))
    await flushPromises()
    expect((await launch()).getState().outputs).toMatchObject([{ tool: 'convert' }])
  })
})

describe('after a failed read', () => {
  let app: Awaited<ReturnType<typeof launch>>
  beforeEach(async () => {
    storeVersion1()
    jest.spyOn(device.keyValueStore, 'readValues').mockRejectedValueOnce(new Error('SQLITE_IOERR'))
    app = await launch()
  })

  test('the user sees a notice and every output', () => {
    expect(selectNotice(app.getState())).toBe(READ_NOTICE)
    expect(app.getState().outputs).toMatchObject([{ name: STORED_OUTPUT.name }])
  })

  test('the stored settings are not overwritten', async () => {
    app.dispatch(updateSettings({ defaultFormat: 'wav' }))
    await flushPromises()
    expect((await launch()).getState().settings).toEqual(storedVersion1.settings.record)
  })

  test('the next launch has the original record once', async () => {
    expect((await launch()).getState().outputs).toEqual([STORED_OUTPUT])
  })
})

describe.each([
  ['corrupt JSON', '{"schemaVersion":1,"rec'],
  ['a record of the wrong shape', '{"schemaVersion":1,"record":{"name":7}}'],
  ['a newer schema version', '{"schemaVersion":2,"record":{}}'],
])('with %s', (_, value) => {
  beforeEach(() => storeVersion1())

  test('the user sees a notice and keeps the output', async () => {
    device.keyValueStore.values.set('output:output-1', value)
    const app = await launch()
    expect(selectNotice(app.getState())).toBe(READ_NOTICE)
    expect(app.getState().outputs).toMatchObject([{ name: STORED_OUTPUT.name }])
  })

  test('a change of settings does not destroy the stored value', async () => {
    device.keyValueStore.values.set('settings', value)
    const app = await launch()
    app.dispatch(updateSettings({ defaultFormat: 'wav' }))
    await flushPromises()
    expect([...device.keyValueStore.values.values()]).toContain(value)
  })
})
