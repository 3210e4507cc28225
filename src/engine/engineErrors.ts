import { AppError, type ErrorCode } from '@app/lib/errors'

const CODES_BY_NATIVE_KIND: Record<string, ErrorCode> = {
  not_found: 'file_unavailable',
  invalid_data: 'damaged_file',
  unsupported_codec: 'unsupported_codec',
  no_space: 'storage_full',
  cancelled: 'cancelled',
}

/** The first bracketed word is the kind. The detail after it can hold a file name with brackets. */
const NATIVE_KIND = /\[([a-z_]+)\]/

export function convertToAppError(error: unknown): AppError {
  if (error instanceof AppError) return error
  const message = error instanceof Error ? error.message : String(error)
  const kind = NATIVE_KIND.exec(message)?.[1] ?? 'internal'
  return new AppError(CODES_BY_NATIVE_KIND[kind] ?? 'processing_failed', message, { cause: error })
}

export function throwIfCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw new AppError('cancelled')
}
