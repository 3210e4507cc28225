import type { OutputFile } from '@app/lib/models'
import type { RootState } from '@app/store'
import { createSelector, createSlice, current, type PayloadAction } from '@reduxjs/toolkit'
import { restoreState } from '../launchSlice'

const RECENT_OUTPUT_COUNT = 5

const initialState: OutputFile[] = []

/** The sort is stable, so of two outputs with the same time the one listed first stays first. */
function sortNewestFirst(outputs: OutputFile[]): OutputFile[] {
  return outputs.sort(
    (a, b) => Number(a.createdAt < b.createdAt) - Number(a.createdAt > b.createdAt),
  )
}

export const outputsSlice = createSlice({
  name: 'outputs',
  initialState,
  reducers: {
    addOutput: (outputs, { payload: output }: PayloadAction<OutputFile>) =>
      sortNewestFirst([output, ...current(outputs)]),
    setOutputName(outputs, { payload }: PayloadAction<Pick<OutputFile, 'id' | 'name'>>) {
      const output = outputs.find(({ id }) => id === payload.id)
      if (output) output.name = payload.name
    },
    removeOutputs(outputs, { payload: outputIds }: PayloadAction<string[]>) {
      const removedIds = new Set(outputIds)
      return current(outputs).filter(({ id }) => !removedIds.has(id))
    },
  },
  extraReducers: builder =>
    builder.addCase(restoreState, (_, { payload }) => sortNewestFirst([...payload.outputs])),
})

export const { addOutput, setOutputName, removeOutputs } = outputsSlice.actions

/** Newest first. */
export const selectOutputs = (state: RootState): OutputFile[] => state.outputs

const selectOutputMap = createSelector(
  [selectOutputs],
  outputs => new Map(outputs.map(output => [output.id, output])),
)

export function selectOutput(state: RootState, outputId: string): OutputFile | undefined {
  return selectOutputMap(state).get(outputId)
}

/** In the order of `outputIds`, without those that no longer exist. Returns a new array. */
export function selectOutputsByIds(state: RootState, outputIds: string[]): OutputFile[] {
  return outputIds.flatMap(outputId => selectOutput(state, outputId) ?? [])
}

export const selectRecentOutputs = createSelector([selectOutputs], outputs =>
  outputs.slice(0, RECENT_OUTPUT_COUNT),
)

export const selectStorageUsedBytes = createSelector([selectOutputs], outputs =>
  outputs.reduce((total, output) => total + output.sizeBytes, 0),
)
