import type { ApiErrorCode, ErrorResponse } from '@furrow/core';

const STATUS_BY_CODE: Record<ApiErrorCode, number> = {
  invalid_request: 400,
  link_invalid: 400,
  identity_invalid: 400,
  purchase_invalid: 400,
  unauthorized: 401,
  pro_required: 403,
  account_deleted: 403,
  provider_disabled: 403,
  not_found: 404,
  account_not_found: 404,
  email_unconfirmed: 409,
  purchase_in_use: 409,
  cursor_unknown: 409,
  clock_skew: 409,
  link_expired: 410,
  link_used: 410,
  payload_too_large: 413,
  too_many_pixels: 413,
  image_too_complex: 413,
  quota_exceeded: 413,
  too_many_records: 413,
  unsupported_media_type: 415,
  update_required: 426,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
};

type ErrorDetails = Omit<ErrorResponse['error'], 'code' | 'message'>;

/** An error that the client is told about. Its `cause` is logged and never sent. */
export class ApiError extends Error {
  readonly status: number;
  readonly details: ErrorDetails;

  constructor(
    readonly code: ApiErrorCode,
    message: string,
    { cause, ...details }: ErrorDetails & ErrorOptions = {},
  ) {
    super(message, { cause });
    this.status = STATUS_BY_CODE[code];
    this.details = details;
  }
}
