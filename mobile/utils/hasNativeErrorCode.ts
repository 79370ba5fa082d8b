/** Whether `error` is an Expo module's rejection with `code`. */
export function hasNativeErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}
