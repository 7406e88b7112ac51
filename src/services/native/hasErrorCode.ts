/** A rejection from a native module carries a `code`, and is not always an `Error` instance. */
export function hasErrorCode(error: unknown, code: string): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && error.code === code;
}
