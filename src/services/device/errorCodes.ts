/** True for an Expo module's error whose `code` is one of `codes`. */
export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return (
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    codes.some(code => code === error.code)
  )
}
