import { z } from 'zod';

import { regionIdSchema } from './fields';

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
});

export const PREFERENCES_DEFAULTS = {
  region: null,
  contributeAnonData: false,
  withdrawalCount: 0,
} satisfies Omit<z.infer<typeof preferencesPayloadSchema>, 'unitSystem'>;
