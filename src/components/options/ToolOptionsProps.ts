import type { JobRequest } from '@app/lib/jobRequests'
import type { JobParams } from '@app/lib/models'

/** The draft that an options screen edits, and the function that changes its parameters. */
export interface ToolOptionsProps {
  request: JobRequest
  onChange: (changes: Partial<JobParams>) => void
}
