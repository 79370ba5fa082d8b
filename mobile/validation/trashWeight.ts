import type { UnitSystem } from '@furrow/core';
import { z } from 'zod';

import { createWeightSchema } from './findMeasures';

/** A bag is weighed in larger units than a find. */
export const BAG_UNITS = { metric: 'kilogram', imperial: 'pound' } as const;
const BAG_SUFFIXES = { metric: 'kg', imperial: 'lb' };

/** The output's `weight` is in kilograms, or null for blank text. */
export function createTrashWeightSchema(
  unitSystem: UnitSystem,
  decimalSeparator: string | null,
): z.ZodType<{ weight: number | null }, { weight: string }> {
  const addSuffix = (text: string): string =>
    /^[^a-z]+$/i.test(text) ? `${text} ${BAG_SUFFIXES[unitSystem]}` : text;
  return z.object({
    weight: z
      .string()
      .trim()
      .transform(addSuffix)
      .pipe(createWeightSchema(unitSystem, decimalSeparator)),
  });
}
