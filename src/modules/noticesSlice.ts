import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

const initialState: string[] = []

/** Short messages for the user, shown one at a time. */
export const noticesSlice = createSlice({
  name: 'notices',
  initialState,
  reducers: {
    showNotice(notices, { payload: text }: PayloadAction<string>) {
      if (!notices.includes(text)) notices.push(text)
    },
    dismissNotice(notices) {
      notices.shift()
    },
  },
  selectors: {
    selectNotice: notices => notices[0] ?? null,
  },
})

export const { showNotice, dismissNotice } = noticesSlice.actions
export const { selectNotice } = noticesSlice.selectors
