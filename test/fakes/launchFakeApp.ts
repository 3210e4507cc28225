import type { JobParams, ToolId } from '@app/lib/models'
import { selectJob } from '@app/modules/jobs/jobSelectors'
import { startJob } from '@app/modules/jobs/jobThunks'
import { launchApp } from '@app/modules/launch'
import { openDraft } from '@app/modules/sourceFiles/draftThunks'
import { importFiles } from '@app/modules/sourceFiles/importFiles'
import { updateParams } from '@app/modules/sourceFiles/sourceFilesSlice'
import type { PickedFile } from '@app/services/FilePicker'
import { createStore } from '@app/store'
import { setImmediate } from 'node:timers/promises'
import { createFakeServices, createUserFile } from './createFakeServices'

/** The fakes use only microtasks, so everything that can proceed has done so after this. */
export async function flushPromises() {
  await setImmediate()
}

/** A launched store on fake services. A string in `files` creates a default file of that name. */
export async function launchFakeApp(services = createFakeServices()) {
  const store = createStore(services)
  const { dispatch, getState } = store
  await dispatch(launchApp())

  async function prepareDraft(
    tool: ToolId,
    files: (PickedFile | string)[],
    params: Partial<JobParams> = {},
  ) {
    const draftId = dispatch(openDraft(tool))
    const toFile = (file: PickedFile | string) =>
      typeof file === 'string' ? createUserFile(services, file) : file
    await dispatch(importFiles(files.map(toFile)))
    dispatch(updateParams(params))
    return draftId
  }

  /** Resolves with the job's id when it has ended, or when a slow engine waits for a step. */
  async function runJob(...draft: Parameters<typeof prepareDraft>) {
    await prepareDraft(...draft)
    const result = await dispatch(startJob())
    if (result.outcome !== 'started') throw new Error(`startJob returned ${JSON.stringify(result)}`)
    await flushPromises()
    return result.jobId
  }

  const getJob = (jobId: string) => selectJob(getState(), jobId)!
  return { store, services, dispatch, getState, prepareDraft, runJob, getJob }
}

export type FakeApp = Awaited<ReturnType<typeof launchFakeApp>>
