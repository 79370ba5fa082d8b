import { ApiError, type ApiFailureCode } from '@furrow/core';
import type { AccountContext } from '../accountContext';

export type SyncFailureCode = ApiFailureCode | 'storage_error';

/** These occur in normal use, and would push real errors out of the error log. */
const ROUTINE_CODES: SyncFailureCode[] = ['offline', 'aborted', 'unauthorized', 'not_found'];

/** Returns the code of `error`, and logs it unless it is routine. */
export function reportFailure(
  { errorLog }: Pick<AccountContext, 'errorLog'>,
  operation: string,
  error: unknown,
): SyncFailureCode {
  const code = error instanceof ApiError ? error.code : 'storage_error';
  if (!ROUTINE_CODES.includes(code)) errorLog.logError(operation, error);
  return code;
}

/** Call before each write: the data of a closed account can have been erased or opened again. */
export function assertAccountOpen({ closeSignal }: AccountContext): void {
  if (closeSignal.aborted) throw new ApiError('aborted', 'Cannot sync: the account is closed');
}
