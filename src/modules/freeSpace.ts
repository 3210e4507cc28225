import { AppError, type ErrorCode } from '@app/lib/errors'
import { formatStorageShortage } from '@app/lib/labels'
import type { FileStore } from '@app/services/FileStore'

/** Below this, a file operation that failed is taken to have failed for lack of space. */
const FULL_DISK_BYTES = 5_000_000

/** The text that blocks an operation, or null. An unreadable free space blocks nothing. */
export async function findStorageShortage(
  fileStore: FileStore,
  requiredBytes: number,
): Promise<string | null> {
  const missingBytes = requiredBytes - (await fileStore.getFreeBytes().catch(() => Infinity))
  return missingBytes > 0 ? formatStorageShortage(missingBytes) : null
}

/** File system errors carry no portable code, so a full disk is detected by measuring it. */
export async function classifyFailure(
  fileStore: FileStore,
  error: unknown,
  defaultCode: ErrorCode,
  requiredBytes: number = 0,
): Promise<ErrorCode> {
  if (error instanceof AppError) return error.code
  const shortage = await findStorageShortage(fileStore, requiredBytes + FULL_DISK_BYTES)
  return shortage === null ? defaultCode : 'storage_full'
}
