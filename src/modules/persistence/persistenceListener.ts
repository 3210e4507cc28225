import type { AppThunk, StartListening } from '@app/store'
import { showNotice } from '../noticesSlice'

/** Resolves when the current state is stored, or when the user has been told that it is not. */
export function saveRecords(): AppThunk {
  return async (dispatch, getState, { recordStore }) => {
    const { settings, jobs, outputs } = getState()
    try {
      await recordStore.save({ settings, jobs: jobs.jobs, outputs })
    } catch {
      dispatch(showNotice("Your latest changes couldn't be saved. Your files are safe."))
    }
  }
}

export function listenForRecordChanges(startListening: StartListening): void {
  startListening({
    predicate: (_, state, previousState) =>
      state.settings !== previousState.settings ||
      state.jobs.jobs !== previousState.jobs.jobs ||
      state.outputs !== previousState.outputs,
    effect: (_, { dispatch }) => dispatch(saveRecords()),
  })
}
