import type { Settings } from '@app/lib/models'
import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { restoreState } from './launchSlice'

export const DEFAULT_SETTINGS: Settings = { defaultFormat: 'mp3', keepNames: false }

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    updateSettings(settings, { payload: changes }: PayloadAction<Partial<Settings>>) {
      Object.assign(settings, changes)
    },
  },
  extraReducers: builder => builder.addCase(restoreState, (_, { payload }) => payload.settings),
  selectors: {
    selectSettings: settings => settings,
  },
})

export const { updateSettings } = settingsSlice.actions
export const { selectSettings } = settingsSlice.selectors
