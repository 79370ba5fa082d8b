import { z } from 'zod';

import { createBoundedArraySchema } from './boundedArray';
import { regionIdSchema } from './fields';

const MAX_CONTRIBUTION_SECRET_COUNT = 1000;

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

/** The fields of a user that the phone may write. The record's id is the user's id. */
export const preferencesPayloadSchema = z.object({
  unitSystem: z.enum(UNIT_SYSTEMS),
  /** The id of the region whose reporting rules apply. Null until the user has chosen. */
  region: regionIdSchema.nullable(),
  contributeAnonData: z.boolean(),
  /** Counts withdrawals of `contributeAnonData`, so that an offline phone detects each one. */
  withdrawalCount: z.int32().nonnegative(),
  /** A sorted set that never shrinks. The ids of contributions are derived from its values. */
  contributionSecrets: createBoundedArraySchema(z.uuid(), {
    maxLength: MAX_CONTRIBUTION_SECRET_COUNT,
  }),
  /** The user's latest choice of the next find number. Each phone applies an `id` once. */
  findNumberReset: z.object({ id: z.uuid(), nextFindNumber: z.int32().positive() }).nullable(),
});

export const PREFERENCES_DEFAULTS = {
  region: null,
  contributeAnonData: false,
  withdrawalCount: 0,
  contributionSecrets: [],
  findNumberReset: null,
} satisfies Omit<z.infer<typeof preferencesPayloadSchema>, 'unitSystem'>;
