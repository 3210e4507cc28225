import type { Job, OutputFile, Settings } from '@app/lib/models'
import { createAction, createSlice } from '@reduxjs/toolkit'

export interface StoredState {
  settings: Settings
  jobs: Job[]
  outputs: OutputFile[]
}

export const restoreState = createAction<StoredState>('launch/restoreState')

export const launchSlice = createSlice({
  name: 'launch',
  initialState: { isReady: false },
  reducers: {},
  extraReducers: builder => builder.addCase(restoreState, () => ({ isReady: true })),
  selectors: {
    /** The UI waits for this: no other thunk may run before the stored state is restored. */
    selectIsReady: state => state.isReady,
  },
})

export const { selectIsReady } = launchSlice.selectors
