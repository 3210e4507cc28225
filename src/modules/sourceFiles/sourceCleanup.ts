import type { AppThunk, RootState } from '@app/store'
import { cleanDirectory } from '../fileCleanup'

function isSourceInUse({ sourceFiles: { draft }, jobs }: RootState, uri: string): boolean {
  const draftEntries = draft === null || draft.status === 'submitted' ? [] : draft.entries
  const jobSources = Object.values(jobs.sourcesByJobId).flat()
  return [...draftEntries, ...jobSources].some(user => user.uri === uri)
}

/** Deletes every source copy that neither the draft nor a job refers to. */
export function deleteUnusedSources(): AppThunk {
  return (_, getState, { fileStore }) =>
    cleanDirectory(fileStore, 'sources', uri => isSourceInUse(getState(), uri))
}
