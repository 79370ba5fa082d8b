import type { ApiErrorCode, ErrorResponse } from './errors';

/**
 * The code of the server's refusal, or:
 * - `offline`: no response arrived in time. The server may still have acted on the request.
 * - `aborted`: the request's signal aborted.
 * - `invalid_response`: the response is not the API's, such as a proxy's error page.
 */
export type ApiFailureCode = ApiErrorCode | 'offline' | 'aborted' | 'invalid_response';

type ApiErrorDetails = Omit<ErrorResponse['error'], 'code' | 'message'>;

export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ApiFailureCode,
    message: string,
    readonly details: ApiErrorDetails = {},
  ) {
    super(message);
  }
}

export function hasApiErrorCode(error: unknown, ...codes: ApiFailureCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}
