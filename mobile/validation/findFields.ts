import { FIND_CATEGORIES, RECORD_LIMITS, type UnitSystem } from '@furrow/core';
import { z } from 'zod';

import { i18n } from '../i18n/i18n';
import type { FindDetails } from '../services/finds/findService';
import {
  createDepthSchema,
  createWeightSchema,
  formatDepthInput,
  formatWeightInput,
} from './findMeasures';
import { createTextSchema } from './textSchema';

/** The form's fields as typed, valid or not. */
export const findFieldsSchema = z.object({
  category: z.enum(FIND_CATEGORIES).nullable(),
  title: z.string(),
  estAge: z.string(),
  depth: z.string(),
  weight: z.string(),
  notes: z.string(),
});
export type FindFields = z.infer<typeof findFieldsSchema>;

/** A new field of a find is part of this type unless `FindDetails` omits it. */
export type ParsedFindFields = Omit<
  FindDetails,
  'photoKeys' | 'material' | 'quantity' | 'detectorReading'
>;

export const EMPTY_FIND_FIELDS: FindFields = {
  category: null,
  title: '',
  estAge: '',
  depth: '',
  weight: '',
  notes: '',
};

export function createFindFormSchema(
  unitSystem: UnitSystem,
): z.ZodType<ParsedFindFields, FindFields> {
  return z
    .object({
      category: findFieldsSchema.shape.category.pipe(
        z.enum(FIND_CATEGORIES, i18n.t('finds.form.errors.categoryRequired')),
      ),
      title: createTextSchema(RECORD_LIMITS.nameLength),
      estAge: createTextSchema(RECORD_LIMITS.nameLength).transform((text) => text || null),
      depth: createDepthSchema(unitSystem),
      weight: createWeightSchema(unitSystem),
      notes: createTextSchema(RECORD_LIMITS.notesLength),
    })
    .transform(({ depth, weight, ...fields }) => ({ ...fields, depthCm: depth, weightKg: weight }));
}

export function formatFindFields(find: ParsedFindFields, unitSystem: UnitSystem): FindFields {
  return {
    category: find.category,
    title: find.title,
    estAge: find.estAge ?? '',
    depth: formatDepthInput(find.depthCm, unitSystem),
    weight: formatWeightInput(find.weightKg, unitSystem),
    notes: find.notes,
  };
}
