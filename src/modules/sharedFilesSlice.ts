import { guessMediaKinds } from '@app/lib/mediaKind'
import type { ToolId } from '@app/lib/models'
import { findFittingTools } from '@app/lib/tools'
import type { PickedFile } from '@app/services/FilePicker'
import type { AppThunk, RootState } from '@app/store'
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { deleteTemporaryCopies } from './fileCleanup'
import { openDraft } from './sourceFiles/draftThunks'

const initialState: PickedFile[] = []

/** Files from another app that wait for the user to choose a tool. */
export const sharedFilesSlice = createSlice({
  name: 'sharedFiles',
  initialState,
  reducers: {
    receiveSharedFiles: (files, { payload }: PayloadAction<PickedFile[]>) => [...files, ...payload],
    clearSharedFiles: () => [],
  },
})

export const { receiveSharedFiles } = sharedFilesSlice.actions
const { clearSharedFiles } = sharedFilesSlice.actions

export const selectSharedFiles = (state: RootState): PickedFile[] => state.sharedFiles

export const selectToolsForSharedFiles = createSelector([selectSharedFiles], files =>
  findFittingTools(
    files.flatMap(file => guessMediaKinds(file.name, file.mimeType)),
    files.length,
  ),
)

/** Returns the id of the new draft. */
export function openSharedFiles(tool: ToolId): AppThunk<string> {
  return (dispatch, getState) => {
    const files = selectSharedFiles(getState())
    dispatch(clearSharedFiles())
    return dispatch(openDraft(tool, files))
  }
}

export function dismissSharedFiles(): AppThunk {
  return async (dispatch, getState, { fileStore }) => {
    const files = selectSharedFiles(getState())
    dispatch(clearSharedFiles())
    await deleteTemporaryCopies(fileStore, files)
  }
}
