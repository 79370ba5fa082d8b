import type { ErrorResponse } from '@furrow/core';
import type { NextFunction, Request, Response } from 'express';
import { z } from 'zod';

import { renderErrorPage } from '../pages/errorPage';
import { ApiError } from './apiError';
import { discardBody } from './discardBody';

/** What Express, its body parsers and `sendFile` throw for a request that they refuse. */
const clientErrorSchema = z.object({
  status: z.int().min(400).max(499),
  limit: z.int().optional(),
});

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const { data: clientError } = clientErrorSchema.safeParse(error);
  switch (clientError?.status) {
    case undefined:
      return new ApiError('internal_error', 'The request failed. Retry it later');
    case 404:
      return new ApiError('not_found', 'The file does not exist');
    case 413:
      return new ApiError('payload_too_large', `The body exceeds ${clientError.limit} bytes`);
    case 415:
      return new ApiError('unsupported_media_type', 'Unsupported charset or Content-Encoding');
    default:
      return new ApiError('invalid_request', 'The URL, a header or the body is malformed');
  }
}

export function handleUnknownRoute(request: Request): never {
  throw new ApiError('not_found', `No ${request.method} route matches the path`);
}

/** Answers a browser with a page, and every other client with an `ErrorResponse`. */
export function handleError(
  error: unknown,
  request: Request,
  response: Response,
  _next: NextFunction,
): void {
  const { status, code, message, details } = convertToApiError(error);
  if (status >= 500 && !request.readableAborted) {
    request.log.error({ err: error }, 'Request failed');
  }
  if (response.headersSent) {
    response.destroy();
    return;
  }

  void discardBody(request);
  response.status(status);
  if (details.retryAfterSeconds) response.set('Retry-After', String(details.retryAfterSeconds));
  if (request.accepts('json', 'html') === 'html') {
    response.type('html').send(renderErrorPage(code));
  } else {
    response.type('json').send({ error: { code, message, ...details } } satisfies ErrorResponse);
  }
}
