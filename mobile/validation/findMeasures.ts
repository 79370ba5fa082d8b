import {
  convertDepth,
  convertFromUnit,
  convertToUnit,
  parseDecimal,
  RECORD_LIMITS,
  roundToDigits,
  type UnitSystem,
} from '@furrow/core';
import { z } from 'zod';

import { i18n } from '../i18n/i18n';
import { createMeasureFormatters } from '../utils/measureFormatters';

export type FindQuantity = 'depth' | 'weight';
type MeasureSchema = z.ZodType<number | null, string>;

/** The unit of a number that is typed without a suffix. */
export const INPUT_UNITS = {
  depth: { metric: 'centimeter', imperial: 'inch' },
  weight: { metric: 'gram', imperial: 'ounce' },
} as const;

const CM_PER_METER = 100;

/** Each suffix, after the size of its unit in cm or kg. */
const SUFFIX_PATTERNS: Record<FindQuantity, [unitSize: number, pattern: RegExp][]> = {
  depth: [
    [convertFromUnit(1, 'millimeter'), /^(mm|millimet(er|re)s?)$/],
    [convertFromUnit(1, 'centimeter'), /^(cms?|centimet(er|re)s?)$/],
    [CM_PER_METER, /^(m|met(er|re)s?)$/],
    [convertFromUnit(1, 'inch'), /^(ins?|inch(es)?|["”″]|'')$/],
    [convertFromUnit(12, 'inch'), /^(ft|foot|feet|['’′])$/],
  ],
  weight: [
    [convertFromUnit(1, 'gram'), /^(g|gms?|gram(me)?s?)$/],
    [convertFromUnit(1, 'kilogram'), /^(kgs?|kilos?|kilograms?)$/],
    [convertFromUnit(1, 'ounce'), /^(oz|ounces?)$/],
    [convertFromUnit(1, 'pound'), /^(lbs?|pounds?)$/],
  ],
};

const MEASURE_PATTERN = /^([\d.,/¼½¾ -]+)([a-z"”″'’′]+)?\.?$/;
const MAX_MEASURE_LENGTH = 32;
/** Micrograms: precise enough for any typed weight to read back unchanged. */
const WEIGHT_KG_DIGITS = 9;
/** Hundredths of an inch are exact. */
const DEPTH_CM_DIGITS = 4;

function splitMeasure(text: string): { numberText: string; suffix?: string } {
  const match = text.length <= MAX_MEASURE_LENGTH && MEASURE_PATTERN.exec(text.toLowerCase());
  const [, numberText = '', suffix] = match || [];
  return { numberText: numberText.trim(), suffix };
}

export function hasUnitSuffix(text: string): boolean {
  return splitMeasure(text.trim()).suffix !== undefined;
}

function getAmbiguityMessage(numberText: string): string {
  return i18n.t('finds.form.errors.ambiguous', {
    wholeNumber: numberText.replace(/[.,]/, ''),
    decimal: numberText.slice(0, -1),
  });
}

/** Parses text to the quantity's storage unit. Blank text is null. */
function createMeasureSchema(
  quantity: FindQuantity,
  unitSystem: UnitSystem,
  decimalSeparator: string | null,
): MeasureSchema {
  return z
    .string()
    .trim()
    .transform((text, context) => {
      if (text === '') return null;
      const { numberText, suffix } = splitMeasure(text);
      const decimal = parseDecimal(numberText, decimalSeparator);
      const unitSize = suffix
        ? SUFFIX_PATTERNS[quantity].find(([, pattern]) => pattern.test(suffix))?.[0]
        : convertFromUnit(1, INPUT_UNITS[quantity][unitSystem]);
      if (decimal.status === 'valid' && unitSize) return decimal.value * unitSize;

      if (decimal.status === 'invalid') context.addIssue(i18n.t('finds.form.errors.notANumber'));
      else if (decimal.status === 'ambiguous') context.addIssue(getAmbiguityMessage(numberText));
      else context.addIssue(i18n.t(`finds.form.errors.${quantity}Unit`));
      return z.NEVER;
    });
}

/** Accepts the limit as it is displayed in inches, which is slightly deeper. */
function roundDepth(depthCm: number): number {
  const maxCm = Math.round(depthCm) === RECORD_LIMITS.depthCm ? RECORD_LIMITS.depthCm : Infinity;
  return Math.min(roundToDigits(depthCm, DEPTH_CM_DIGITS), maxCm);
}

/** The output is in centimeters. */
export function createDepthSchema(
  unitSystem: UnitSystem,
  decimalSeparator: string | null,
): MeasureSchema {
  const maxMeasure = createMeasureFormatters(unitSystem).formatDepth(RECORD_LIMITS.depthCm).text;
  return createMeasureSchema('depth', unitSystem, decimalSeparator)
    .transform((depthCm) => depthCm && roundDepth(depthCm))
    .pipe(
      z
        .number()
        .max(RECORD_LIMITS.depthCm, i18n.t('finds.form.errors.tooLarge', { maxMeasure }))
        .nullable(),
    );
}

/** The output is in kilograms. */
export function createWeightSchema(
  unitSystem: UnitSystem,
  decimalSeparator: string | null,
): MeasureSchema {
  const maxMeasure = createMeasureFormatters(unitSystem).formatWeight(RECORD_LIMITS.weightKg).text;
  return createMeasureSchema('weight', unitSystem, decimalSeparator)
    .transform((weightKg) => weightKg && roundToDigits(weightKg, WEIGHT_KG_DIGITS))
    .pipe(
      z
        .number()
        .positive(i18n.t('finds.form.errors.zeroWeight'))
        .max(RECORD_LIMITS.weightKg, i18n.t('finds.form.errors.tooLarge', { maxMeasure }))
        .nullable(),
    );
}

export function formatDepthInput(depthCm: number | null, unitSystem: UnitSystem): string {
  if (depthCm === null) return '';
  return String(roundToDigits(convertDepth(depthCm, INPUT_UNITS.depth[unitSystem]), 2));
}

export function formatWeightInput(weightKg: number | null, unitSystem: UnitSystem): string {
  if (weightKg === null) return '';
  const weight = convertToUnit(weightKg, INPUT_UNITS.weight[unitSystem]);
  // With two digits, a small coin's weight in ounces would round to an invalid 0.
  return String(roundToDigits(weight, weight < 1 ? 5 : 2));
}
