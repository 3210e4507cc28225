import { MIME_TYPES } from '@app/lib/formats'
import type { ToolId } from '@app/lib/models'
import { createInitialParams, TOOLS } from '@app/lib/tools'
import type { PickedFile } from '@app/services/FilePicker'
import type { AppThunk } from '@app/store'
import { deleteTemporaryCopies } from '../fileCleanup'
import { showNotice } from '../noticesSlice'
import { selectOutputsByIds } from '../outputs/outputsSlice'
import { importFiles } from './importFiles'
import { deleteUnusedSources } from './sourceCleanup'
import { removeEntry, selectDraft, setDraft } from './sourceFilesSlice'

/** `files` filters by the tool's kind, `allFiles` does not, and `photos` offers videos. */
export type PickOrigin = 'files' | 'allFiles' | 'photos'

/** Replaces any earlier draft, starts importing `files`, and returns the new draft's id. */
export function openDraft(tool: ToolId, files: PickedFile[] = []): AppThunk<string> {
  return (dispatch, getState, { generateUuid }) => {
    const id = generateUuid()
    const params = createInitialParams(tool, getState().settings)
    dispatch(setDraft({ id, tool, params, entries: [], omittedCount: 0, status: 'editing' }))
    void dispatch(deleteUnusedSources())
    void dispatch(importFiles(files))
    return id
  }
}

/** Abandons the draft and its copies. Does nothing if it was submitted or replaced. */
export function discardDraft(draftId: string): AppThunk {
  return async (dispatch, getState) => {
    const draft = selectDraft(getState())
    if (draft?.id !== draftId || draft.status === 'submitted') return
    dispatch(setDraft(null))
    await dispatch(deleteUnusedSources())
  }
}

export function pickFiles(origin: PickOrigin): AppThunk {
  return async (dispatch, getState, { filePicker, fileStore }) => {
    const draft = selectDraft(getState())
    if (draft === null) return
    const { acceptedKind, maxFileCount } = TOOLS[draft.tool]
    const kind = origin === 'allFiles' ? 'any' : acceptedKind
    let files: PickedFile[]
    try {
      files = await (origin === 'photos'
        ? filePicker.pickVideosFromPhotos()
        : filePicker.pickFiles({ kind, allowsMultiple: maxFileCount > 1 }))
    } catch {
      dispatch(showNotice("The files couldn't be opened. Try picking them again."))
      return
    }
    if (selectDraft(getState())?.id === draft.id) await dispatch(importFiles(files))
    else await deleteTemporaryCopies(fileStore, files)
  }
}

/** Adds copies of outputs to the draft, in the order of `outputIds`. */
export function importOutputs(outputIds: string[]): AppThunk {
  return (dispatch, getState, { fileStore }) => {
    const files = selectOutputsByIds(getState(), outputIds).map(({ name, sizeBytes, format }) => ({
      uri: fileStore.getUri('outputs', name),
      name,
      sizeBytes,
      mimeType: MIME_TYPES[format],
      isTemporaryCopy: false,
    }))
    return dispatch(importFiles(files))
  }
}

/** "Use in another tool". Returns the new draft's id. */
export function openDraftWithOutputs(tool: ToolId, outputIds: string[]): AppThunk<string> {
  return dispatch => {
    const draftId = dispatch(openDraft(tool))
    void dispatch(importOutputs(outputIds))
    return draftId
  }
}

export function removeSource(entryId: string): AppThunk {
  return async dispatch => {
    dispatch(removeEntry(entryId))
    await dispatch(deleteUnusedSources())
  }
}
