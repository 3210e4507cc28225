export const ERROR_MESSAGES = {
  unsupported_codec: "This file uses a codec the app can't read.",
  damaged_file: 'The file appears damaged or incomplete.',
  file_unavailable: 'The original file is no longer available; pick it again.',
  no_audio_track: 'This video has no audio track.',
  silent_file: 'File is silent.',
  duration_limit: 'This file is longer than the 24-hour limit.',
  channel_limit: 'This file has more than the limit of 8 channels.',
  sample_rate_limit: "This file's sample rate is above the 384 kHz limit.",
  storage_full: 'Not enough storage — free up some space and try again.',
  processing_failed: "This file couldn't be processed. Try again, or choose another format.",
  interrupted: 'Interrupted.',
  cancelled: 'Cancelled.',
} as const

export type ErrorCode = keyof typeof ERROR_MESSAGES

/** A failure with a known cause. `message` is for developers; users see `ERROR_MESSAGES[code]`. */
export class AppError extends Error {
  readonly code: ErrorCode

  constructor(code: ErrorCode, message: string = code, options?: ErrorOptions) {
    super(message, options)
    this.name = 'AppError'
    this.code = code
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'processing_failed'
}
