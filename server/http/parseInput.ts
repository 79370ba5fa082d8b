import { API_LIMITS } from '@furrow/core';
import express from 'express';
import type { z } from 'zod';

import { ApiError } from './apiError';

export const readJsonBody = express.json({ limit: API_LIMITS.jsonBodyBytes });

/** Parses a body, a query or a path parameter, or throws `invalid_request` naming the field. */
export function parseInput<T>(schema: z.ZodType<T>, input: unknown): T {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const descriptions = result.error.issues.map(({ path, message }) =>
    path.length > 0 ? `${path.join('.')}: ${message}` : message,
  );
  throw new ApiError('invalid_request', descriptions.join('; '));
}
