import { z } from 'zod';

import { createBoundedArraySchema, latitudeSchema, longitudeSchema } from '../records';
import { roundToDigits } from '../units';

export const CONTRIBUTION_PRECISION = {
  coordinateDigits: 2,
  activeMinutesStep: 10,
  areaStepM2: 100,
} as const;

export const MAX_WITHDRAWAL_ID_COUNT = 500;

const { coordinateDigits, activeMinutesStep, areaStepM2 } = CONTRIBUTION_PRECISION;
const UNROUNDED_COORDINATE_MESSAGE = `Expected at most ${coordinateDigits} decimals`;

function isRoundedCoordinate(degrees: number): boolean {
  return roundToDigits(degrees, coordinateDigits) === degrees;
}

/** `POST /contrib`. It is strict, so that the server refuses any extra field or precision. */
export const contributionSchema = z.strictObject({
  /** From `deriveContributionId`. Without its secret, it cannot be linked to a user. */
  id: z.uuid(),
  lat: latitudeSchema.refine(isRoundedCoordinate, UNROUNDED_COORDINATE_MESSAGE),
  lon: longitudeSchema.refine(isRoundedCoordinate, UNROUNDED_COORDINATE_MESSAGE),
  month: z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'Expected YYYY-MM'),
  activeMinutes: z.int32().nonnegative().multipleOf(activeMinutesStep),
  areaM2: z.int32().nonnegative().multipleOf(areaStepM2),
  /** Excludes trash. */
  findCount: z.int32().nonnegative(),
  trashCount: z.int32().nonnegative(),
});
export type Contribution = z.infer<typeof contributionSchema>;

/** `POST /contrib/withdraw` */
export const withdrawalSchema = z.strictObject({
  ids: createBoundedArraySchema(z.uuid(), { minLength: 1, maxLength: MAX_WITHDRAWAL_ID_COUNT }),
});
