import type { JobItem, JobState, SourceFile } from '@app/lib/models'
import { resolveNameCollision, splitFileName } from '@app/lib/names'
import { selectJob } from '@app/modules/jobs/jobSelectors'
import { cancelJob, closeSummary, startJob } from '@app/modules/jobs/jobThunks'
import { launchApp } from '@app/modules/launch'
import { selectNotice } from '@app/modules/noticesSlice'
import { selectOutput } from '@app/modules/outputs/outputsSlice'
import { deleteOutputs } from '@app/modules/outputs/outputThunks'
import { saveRecords } from '@app/modules/persistence/persistenceListener'
import { discardDraft, openDraft } from '@app/modules/sourceFiles/draftThunks'
import { importFiles } from '@app/modules/sourceFiles/importFiles'
import { selectJobRequest, updateParams } from '@app/modules/sourceFiles/sourceFilesSlice'
import type { PickedFile } from '@app/services/FilePicker'
import type { Services } from '@app/services/Services'
import { createStore, type AppThunk } from '@app/store'
import { constants, promises as fs } from 'node:fs'
import path from 'node:path'
import { fileURLToPath, pathToFileURL } from 'node:url'
import type { JobCommand } from './parseArguments'

export interface JobReport {
  state: JobState
  /** From Run to the job's end. */
  elapsedMs: number
  sources: SourceFile[]
  items: (JobItem & { outputPath: string | null })[]
}

export type JobCommandResult = { report: JobReport } | { blockedMessage: string }

async function toPickedFile(sourcePath: string, services: Services): Promise<PickedFile> {
  const uri = pathToFileURL(sourcePath).href
  const sizeBytes = (await services.fileStore.getFileInfo(uri))?.sizeBytes ?? null
  return { uri, name: path.basename(sourcePath), sizeBytes, mimeType: null, isTemporaryCopy: false }
}

/** Moves the item's output into `directory`, never over a file. Resolves with its new path. */
function moveOutput(item: JobItem, directory: string): AppThunk<Promise<string | null>> {
  return async (dispatch, getState, { fileStore }) => {
    const output = selectOutput(getState(), item.outputId ?? '')
    if (output === undefined) return null
    const parts = { ...splitFileName(output.name), suffix: '' }
    const outputPath = path.join(
      directory,
      resolveNameCollision(parts, await fs.readdir(directory)),
    )
    const workspacePath = fileURLToPath(fileStore.getUri('outputs', output.name))
    // A link cannot cross file systems.
    await fs
      .link(workspacePath, outputPath)
      .catch(() => fs.copyFile(workspacePath, outputPath, constants.COPYFILE_EXCL))
    await dispatch(deleteOutputs([output.id]))
    return outputPath
  }
}

/** Does what a user does on the screens: picks the files, sets the options and taps Run. */
export async function runJobCommand(
  command: JobCommand,
  services: Services,
  cancelSignal: AbortSignal,
): Promise<JobCommandResult> {
  const { dispatch, getState } = createStore(services)
  await fs.mkdir(command.outputDirectory, { recursive: true })
  await dispatch(launchApp())
  const draftId = dispatch(openDraft(command.tool))
  const files = await Promise.all(command.sourcePaths.map(file => toPickedFile(file, services)))
  await dispatch(importFiles(files))
  dispatch(updateParams(command.changes))
  const sources = selectJobRequest(getState())?.sources ?? []
  if (sources.length === 0) return { blockedMessage: selectNotice(getState()) ?? 'No files.' }
  if (sources.length < files.length) {
    console.error(`Only the first ${sources.length} of ${files.length} files were kept.`)
  }

  const startTimeMs = performance.now()
  const result = await dispatch(startJob())
  if (result.outcome === 'ignored') throw new Error('startJob ignored a complete draft')
  if (result.outcome === 'blocked') {
    await dispatch(discardDraft(draftId))
    return { blockedMessage: result.message }
  }
  const cancel = (): void => void dispatch(cancelJob(result.jobId))
  if (cancelSignal.aborted) cancel()
  cancelSignal.addEventListener('abort', cancel)
  await result.ended
  const elapsedMs = Math.round(performance.now() - startTimeMs)

  const job = selectJob(getState(), result.jobId)
  if (job === undefined) throw new Error(`job ${result.jobId} is not in the store`)
  const items: JobReport['items'] = []
  for (const item of job.items) {
    items.push({ ...item, outputPath: await dispatch(moveOutput(item, command.outputDirectory)) })
  }
  await dispatch(closeSummary(job.id))
  await dispatch(saveRecords())
  return { report: { state: job.state, elapsedMs, sources, items } }
}
