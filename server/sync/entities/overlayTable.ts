import { overlayInputSchema } from '@furrow/core';
import { z } from 'zod';

import type { EntityTable } from '../entityTable';
import { describeSchemaError } from '../violations';

const pushedOverlaySchema = z
  .object({ id: z.string(), payload: overlayInputSchema.nullable() })
  .refine(({ id, payload }) => !payload || payload.imageKey.includes(id), {
    path: ['payload', 'imageKey'],
    message: "Expected the key to hold the overlay's id",
  });

export const overlayTable: EntityTable<'overlay'> = {
  tableName: 'overlays',
  columnTypes: {
    name: 'text',
    imageKey: 'text',
    bounds: 'jsonb',
    opacity: 'float8',
    createdAt: 'timestamptz',
  },

  /** A phone pushes only what a restored backup lacks, which the user owns even after a lapse. */
  findViolation(record, { isPro, proExpiresAt }) {
    if (!isPro && proExpiresAt === null) {
      return { code: 'pro_required', field: null, message: 'Expected a user who has had Pro' };
    }
    const { error } = pushedOverlaySchema.safeParse(record);
    return error ? describeSchemaError(error) : null;
  },
};
