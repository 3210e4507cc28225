import type { JobRequest } from '@app/lib/jobRequests'
import type { JobParams, SourceFile, ToolId } from '@app/lib/models'
import { TOOLS } from '@app/lib/tools'
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit'

export interface SourceEntry {
  id: string
  name: string
  /** The app's copy. */
  uri: string
  status: 'importing' | 'probing' | 'ready'
  /** Set when `status` is `ready`, for an unreadable file too. */
  source: SourceFile | null
}

/** A job in preparation: what the picker and options screens edit. */
export interface Draft {
  id: string
  tool: ToolId
  params: JobParams
  entries: SourceEntry[]
  /** How many of the files last picked were over the tool's limit. */
  omittedCount: number
  /** A submitted draft stays for the screens that are closing. Its job owns the copies. */
  status: 'editing' | 'submitting' | 'submitted'
}

const initialState: { draft: Draft | null } = { draft: null }

export const sourceFilesSlice = createSlice({
  name: 'sourceFiles',
  initialState,
  reducers: {
    setDraft(state, { payload: draft }: PayloadAction<Draft | null>) {
      state.draft = draft
    },
    setDraftStatus({ draft }, { payload }: PayloadAction<Pick<Draft, 'id' | 'status'>>) {
      if (draft?.id === payload.id) draft.status = payload.status
    },
    addEntries({ draft }, { payload }: PayloadAction<Pick<Draft, 'entries' | 'omittedCount'>>) {
      if (draft === null) return
      const { maxFileCount, initialParams } = TOOLS[draft.tool]
      if (maxFileCount === 1) {
        // A new file replaces the only one, and the old file's range does not apply to it.
        draft.entries = []
        Object.assign(draft.params, initialParams)
      }
      draft.entries.push(...payload.entries)
      draft.omittedCount = payload.omittedCount
    },
    updateEntry({ draft }, { payload }: PayloadAction<Partial<SourceEntry> & { id: string }>) {
      const entry = draft?.entries.find(({ id }) => id === payload.id)
      if (entry) Object.assign(entry, payload)
    },
    removeEntry({ draft }, { payload: entryId }: PayloadAction<string>) {
      if (draft === null) return
      draft.entries = draft.entries.filter(({ id }) => id !== entryId)
      draft.omittedCount = 0
    },
    /** Choosing an `outputFormat` ends `keepsSourceFormat`, unless `changes` sets that too. */
    updateParams({ draft }, { payload: changes }: PayloadAction<Partial<JobParams>>) {
      if (draft === null) return
      if (changes.outputFormat !== undefined) draft.params.keepsSourceFormat = false
      Object.assign(draft.params, changes)
    },
  },
  selectors: {
    selectDraft: state => state.draft,
    /** True while a file is being copied or probed. Next waits for it. */
    selectIsImporting: ({ draft }) =>
      draft?.entries.some(entry => entry.status !== 'ready') ?? false,
  },
})

export const { setDraft, setDraftStatus, addEntries, updateEntry, removeEntry, updateParams } =
  sourceFilesSlice.actions
export const { selectDraft, selectIsImporting } = sourceFilesSlice.selectors

const selectDraftSources = createSelector(
  [(state: Parameters<typeof selectDraft>[0]) => selectDraft(state)?.entries],
  (entries = []) => entries.flatMap(entry => entry.source ?? []),
)

/** The input of `findRunBlocker`, `createItemRequests` and the estimates. */
export const selectJobRequest = createSelector(
  [selectDraft, selectDraftSources],
  (draft, sources): JobRequest | null =>
    draft && { tool: draft.tool, params: draft.params, sources },
)
