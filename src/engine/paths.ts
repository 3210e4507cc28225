import { AppError } from '@app/lib/errors'

const FILE_SCHEME = /^file:(\/\/)?(?=\/)/

export function convertUriToPath(uri: string): string {
  if (!FILE_SCHEME.test(uri)) {
    throw new AppError('processing_failed', `uri (${uri}) is not a local file URI`)
  }
  return decodeURIComponent(uri.replace(FILE_SCHEME, ''))
}
