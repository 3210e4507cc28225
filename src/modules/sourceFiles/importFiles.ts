import { ERROR_MESSAGES, getErrorCode, type ErrorCode } from '@app/lib/errors'
import { NO_AUDIO, type MediaInfo, type SourceFile } from '@app/lib/models'
import { splitFileName } from '@app/lib/names'
import { TOOLS } from '@app/lib/tools'
import type { PickedFile } from '@app/services/FilePicker'
import type { FileStore } from '@app/services/FileStore'
import type { AppThunk, ThunkContext } from '@app/store'
import { deleteTemporaryCopies, deleteWorkingFiles } from '../fileCleanup'
import { classifyFailure, findStorageShortage } from '../freeSpace'
import { showNotice } from '../noticesSlice'
import { deleteUnusedSources } from './sourceCleanup'
import {
  addEntries,
  removeEntry,
  selectDraft,
  updateEntry,
  type Draft,
  type SourceEntry,
} from './sourceFilesSlice'

const UNREADABLE_MEDIA: MediaInfo = { ...NO_AUDIO, container: '', kind: 'audio' }

function createEntry(file: PickedFile, { fileStore, generateUuid }: ThunkContext): SourceEntry {
  const id = generateUuid()
  const { extension } = splitFileName(file.name)
  const uri = fileStore.getUri('sources', extension === '' ? id : `${id}.${extension}`)
  return { id, name: file.name, uri, status: 'importing', source: null }
}

function createSource(
  entry: SourceEntry,
  sizeBytes: number,
  probeResult: MediaInfo | ErrorCode,
): SourceFile {
  const file = { id: entry.id, uri: entry.uri, originalName: entry.name, sizeBytes }
  return typeof probeResult === 'string'
    ? {
        ...file,
        ...UNREADABLE_MEDIA,
        probeErrorCode: probeResult,
        probeError: ERROR_MESSAGES[probeResult],
      }
    : { ...file, ...probeResult, probeErrorCode: null, probeError: null }
}

function getCopyBytes(file: PickedFile): number {
  return file.isTemporaryCopy ? 0 : (file.sizeBytes ?? 0)
}

/** Resolves with the copy's size, or with the reason why there is no copy. */
async function copyToCache(
  fileStore: FileStore,
  file: PickedFile,
  uri: string,
): Promise<number | ErrorCode> {
  try {
    await fileStore.createDirectory('sources')
    if (file.isTemporaryCopy) await fileStore.moveFile(file.uri, uri)
    else await fileStore.copyFile(file.uri, uri)
    return (await fileStore.getFileInfo(uri))?.sizeBytes ?? 'file_unavailable'
  } catch (error) {
    const code = await classifyFailure(fileStore, error, 'file_unavailable', getCopyBytes(file))
    await deleteWorkingFiles(fileStore, [uri])
    return code
  }
}

function importEntry(entry: SourceEntry, file: PickedFile): AppThunk {
  return async (dispatch, getState, { audioEngine, fileStore }) => {
    const wasRemoved = !selectDraft(getState())?.entries.some(({ id }) => id === entry.id)
    if (wasRemoved) return
    const copyResult = await copyToCache(fileStore, file, entry.uri)
    dispatch(updateEntry({ id: entry.id, status: 'probing' }))
    const source =
      typeof copyResult === 'string'
        ? createSource(entry, file.sizeBytes ?? 0, copyResult)
        : createSource(entry, copyResult, await audioEngine.probe(entry.uri).catch(getErrorCode))
    dispatch(updateEntry({ id: entry.id, status: 'ready', source }))
  }
}

function countFreeSlots({ tool, entries }: Draft): number {
  const { maxFileCount } = TOOLS[tool]
  return maxFileCount === 1 ? 1 : maxFileCount - entries.length
}

/** Adds the files to the draft at once, then copies and probes them in order. */
export function importFiles(files: PickedFile[]): AppThunk {
  return async (dispatch, getState, context) => {
    const { fileStore } = context
    const draft = selectDraft(getState())
    if (draft?.status !== 'editing' || files.length === 0) {
      return deleteTemporaryCopies(fileStore, files)
    }
    const imports = files
      .slice(0, countFreeSlots(draft))
      .map(file => ({ file, entry: createEntry(file, context) }))
    const entries = imports.map(({ entry }) => entry)
    dispatch(addEntries({ entries, omittedCount: files.length - entries.length }))

    const copyBytes = imports.reduce((total, { file }) => total + getCopyBytes(file), 0)
    const shortage = await findStorageShortage(fileStore, copyBytes)
    if (shortage === null) {
      for (const { entry, file } of imports) await dispatch(importEntry(entry, file))
    } else {
      entries.forEach(({ id }) => dispatch(removeEntry(id)))
      dispatch(showNotice(shortage))
    }
    await deleteTemporaryCopies(fileStore, files)
    await dispatch(deleteUnusedSources())
  }
}
