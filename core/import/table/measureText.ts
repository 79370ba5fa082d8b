import { convertFromUnit, parseDecimal, type DecimalResult } from '../../units';

export const COLUMN_UNITS = {
  depth: ['centimeter', 'inch', 'millimeter'],
  weight: ['gram', 'ounce', 'kilogram', 'pound'],
} as const;

export type MeasureField = keyof typeof COLUMN_UNITS;
export type ColumnUnit = (typeof COLUMN_UNITS)[MeasureField][number];
export type DecimalSeparator = '.' | ',';

/** A meter is 100 of the unit `centimeter`. */
export interface UnitMultiple {
  unit: ColumnUnit;
  factor: number;
}

const MAX_TEXT_LENGTH = 40;
const UNIT_PATTERNS: Record<MeasureField, [RegExp, ColumnUnit, factor?: number][]> = {
  depth: [
    [/^(cms?|centimet(er|re)s?)$/, 'centimeter'],
    [/^(mm|millimet(er|re)s?)$/, 'millimeter'],
    [/^(m|met(er|re)s?)$/, 'centimeter', 100],
    [/^(ins?|inch(es)?|["”“″]|'')$/, 'inch'],
    [/^(ft|foot|feet|['’′])$/, 'inch', 12],
  ],
  weight: [
    [/^(g|gr|gms?|gram(me)?s?)$/, 'gram'],
    [/^(kgs?|kilo(gram)?s?)$/, 'kilogram'],
    [/^(ozs?|ounces?)$/, 'ounce'],
    [/^(lbs?|pounds?)$/, 'pound'],
    [/^grains?$/, 'gram', 0.06479891],
    [/^dwt$/, 'gram', 1.55517384],
  ],
};
const UNIT_WORD_PATTERN = /([a-z]+|''|["”“″'’′])\.?/;

function parseUnit(word: string, field: MeasureField): UnitMultiple | null {
  const [, unit, factor = 1] = UNIT_PATTERNS[field].find(([pattern]) => pattern.test(word)) ?? [];
  return unit ? { unit, factor } : null;
}

export function isUnitName(text: string): boolean {
  const word = text.toLowerCase().replace(/[()[\].]/g, '');
  return parseUnit(word, 'depth') !== null || parseUnit(word, 'weight') !== null;
}

/** The last unit in `text`, because the first word of "in cm" is also one. */
export function findUnit(text: string, field: MeasureField): UnitMultiple | null {
  const words = text.toLowerCase().split(UNIT_WORD_PATTERN);
  return words.map((word) => parseUnit(word, field)).findLast(Boolean) ?? null;
}

/** The separator of a number in `text` that cannot be a thousands separator. */
export function findDecimalSeparator(text: string): DecimalSeparator | null {
  const [number] = /\d+[.,]\d+/.exec(removeDigitGrouping(text.slice(0, MAX_TEXT_LENGTH))) ?? [];
  if (!number || parseDecimal(number).status !== 'valid') return null;
  return number.includes(',') ? ',' : '.';
}

/** Only where it is certain: in "1,250.5", "1.250,5" and "1 250". */
function removeDigitGrouping(text: string): string {
  return text.replace(/(\d)(?:,(?=\d{3}\.\d)|\.(?=\d{3},\d)|\s(?=\d{3}\b))/, '$1');
}

function parseAmount(text: string, separator: DecimalSeparator | null): DecimalResult {
  const result = parseDecimal(removeDigitGrouping(text));
  if (result.status !== 'ambiguous' || !separator) return result;
  const value = Number(text.replace(/[.,]/, (found) => (found === separator ? '.' : '')));
  return { status: 'valid', value };
}

/** Parses `12,5`, `7 1/2"` or `1 lb 4 oz` to centimeters or kilograms. */
export function parseMeasureText(
  text: string,
  field: MeasureField,
  defaultUnit: UnitMultiple,
  separator: DecimalSeparator | null,
): DecimalResult {
  if (text.length > MAX_TEXT_LENGTH) return { status: 'invalid' };
  const parts = text
    .toLowerCase()
    .replace(/^(~|about|approx\.?|ca?\.?(?= ?\d))/, '')
    .split(UNIT_WORD_PATTERN);
  if (parts.length > 1 && parts.pop() !== '') return { status: 'invalid' };

  let value = 0;
  for (let index = 0; index < parts.length; index += 2) {
    const amount = parseAmount(parts[index] ?? '', separator);
    const unitWord = parts[index + 1];
    const multiple = unitWord ? parseUnit(unitWord, field) : defaultUnit;
    if (amount.status !== 'valid') return amount;
    if (!multiple) return { status: 'invalid' };
    value += convertFromUnit(amount.value * multiple.factor, multiple.unit);
  }
  return { status: 'valid', value };
}
