import { FIND_CATEGORIES, FIND_MATERIALS, RECORD_LIMITS, type UnitSystem } from '@furrow/core';
import { z } from 'zod';

import { i18n } from '../i18n/i18n';
import type { FindDetails } from '../services/finds/findService';
import { formatNumber } from '../utils/measureFormatters';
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
  material: z.enum(FIND_MATERIALS).nullable(),
  quantity: z.string(),
  estAge: z.string(),
  depth: z.string(),
  weight: z.string(),
  detectorReading: z.string(),
  notes: z.string(),
});
export type FindFields = z.infer<typeof findFieldsSchema>;

export type ParsedFindFields = Omit<FindDetails, 'photoKeys'>;

export const EMPTY_FIND_FIELDS: FindFields = {
  category: null,
  title: '',
  material: null,
  quantity: '',
  estAge: '',
  depth: '',
  weight: '',
  detectorReading: '',
  notes: '',
};

function createOptionalNameSchema(): z.ZodType<string | null, string> {
  return createTextSchema(RECORD_LIMITS.nameLength).transform((text) => text || null);
}

/** Blank text is 1. */
function createQuantitySchema(): z.ZodType<number, string> {
  const message = i18n.t('finds.form.errors.quantity', {
    maxQuantity: formatNumber(RECORD_LIMITS.quantity),
  });
  return z
    .string()
    .trim()
    .regex(/^(\d*|[1-9]\d{0,2}[., ]\d{3})$/, message)
    .transform((text) => (text ? Number(text.replace(/\D/, '')) : 1))
    .pipe(z.number(message).min(1, message).max(RECORD_LIMITS.quantity, message));
}

export function createFindFormSchema(
  unitSystem: UnitSystem,
  decimalSeparator: string | null = null,
): z.ZodType<ParsedFindFields, FindFields> {
  return z
    .object({
      category: findFieldsSchema.shape.category.pipe(
        z.enum(FIND_CATEGORIES, i18n.t('finds.form.errors.categoryRequired')),
      ),
      title: createTextSchema(RECORD_LIMITS.nameLength),
      material: findFieldsSchema.shape.material,
      quantity: createQuantitySchema(),
      estAge: createOptionalNameSchema(),
      depth: createDepthSchema(unitSystem, decimalSeparator),
      weight: createWeightSchema(unitSystem, decimalSeparator),
      detectorReading: createOptionalNameSchema(),
      notes: createTextSchema(RECORD_LIMITS.notesLength),
    })
    .transform(({ depth, weight, ...fields }) => ({ ...fields, depthCm: depth, weightKg: weight }));
}

/** A field that `find` lacks is empty. */
export function formatFindFields(
  find: Partial<ParsedFindFields>,
  unitSystem: UnitSystem,
): FindFields {
  const { quantity = 1 } = find;
  return {
    category: find.category ?? null,
    title: find.title ?? '',
    material: find.material ?? null,
    quantity: quantity > 1 ? String(quantity) : '',
    estAge: find.estAge ?? '',
    depth: formatDepthInput(find.depthCm ?? null, unitSystem),
    weight: formatWeightInput(find.weightKg ?? null, unitSystem),
    detectorReading: find.detectorReading ?? '',
    notes: find.notes ?? '',
  };
}
