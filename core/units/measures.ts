import type { UnitSystem } from '../records/preferences';

const METERS_PER_FOOT = 0.3048;
const METERS_PER_MILE = 1609.344;
const SQUARE_METERS_PER_ACRE = 4046.8564224;
const KILOGRAMS_PER_POUND = 0.45359237;

/** The size of each unit in its quantity's storage unit: m, m², cm or kg. */
const UNIT_SIZES = {
  meter: 1,
  kilometer: 1000,
  foot: METERS_PER_FOOT,
  mile: METERS_PER_MILE,
  squareMeter: 1,
  hectare: 10_000,
  squareFoot: METERS_PER_FOOT ** 2,
  acre: SQUARE_METERS_PER_ACRE,
  millimeter: 0.1,
  centimeter: 1,
  inch: 2.54,
  gram: 0.001,
  kilogram: 1,
  ounce: KILOGRAMS_PER_POUND / 16,
  pound: KILOGRAMS_PER_POUND,
};

export type Unit = keyof typeof UNIT_SIZES;

export const UNIT_SYMBOLS = {
  meter: 'm',
  kilometer: 'km',
  foot: 'ft',
  mile: 'mi',
  squareMeter: 'm²',
  hectare: 'ha',
  squareFoot: 'ft²',
  acre: 'ac',
  millimeter: 'mm',
  centimeter: 'cm',
  inch: 'in',
  gram: 'g',
  kilogram: 'kg',
  ounce: 'oz',
  pound: 'lb',
} as const satisfies Record<Unit, string>;

export type Quantity = 'distance' | 'area' | 'depth' | 'weight';

export interface Measure {
  value: number;
  unit: Unit;
}

interface DisplayRange {
  unit: Unit;
  fractionDigits: number;
  /** The exclusive upper bound, in `unit`. */
  maxValue: number;
}

function defineRange(unit: Unit, fractionDigits: number, maxValue = Infinity): DisplayRange {
  return { unit, fractionDigits, maxValue };
}

const DISPLAY_RANGES: Record<Quantity, Record<UnitSystem, DisplayRange[]>> = {
  distance: {
    metric: [defineRange('meter', 0, 1000), defineRange('kilometer', 1)],
    imperial: [defineRange('foot', 0, 2640), defineRange('mile', 1)],
  },
  area: {
    metric: [defineRange('squareMeter', 0, 10_000), defineRange('hectare', 1)],
    imperial: [
      defineRange('squareFoot', 0, 10_000),
      defineRange('acre', 2, 10),
      defineRange('acre', 1),
    ],
  },
  depth: {
    metric: [defineRange('centimeter', 1)],
    imperial: [defineRange('inch', 2)],
  },
  weight: {
    metric: [defineRange('gram', 2, 100), defineRange('gram', 0, 1000), defineRange('kilogram', 1)],
    imperial: [defineRange('ounce', 2, 1), defineRange('ounce', 1, 16), defineRange('pound', 1)],
  },
};

export function roundToDigits(value: number, fractionDigits: number): number {
  return Number(value.toFixed(fractionDigits));
}

export function convertToUnit(storedValue: number, unit: Unit): number {
  return storedValue / UNIT_SIZES[unit];
}

export function convertFromUnit(value: number, unit: Unit): number {
  return value * UNIT_SIZES[unit];
}

/** A whole centimeter, which is all that format 1 stored, is only precise to half an inch. */
export function convertDepth(depthCm: number, unit: Unit): number {
  const depth = convertToUnit(depthCm, unit);
  return unit === 'inch' && Number.isInteger(depthCm) ? Math.round(depth * 2) / 2 : depth;
}

/** Converts a value in its storage unit to the unit and precision that suit its size. */
export function getDisplayMeasure(
  quantity: Quantity,
  storedValue: number,
  unitSystem: UnitSystem,
): Measure {
  const convertValue = quantity === 'depth' ? convertDepth : convertToUnit;
  for (const { unit, fractionDigits, maxValue } of DISPLAY_RANGES[quantity][unitSystem]) {
    const value = roundToDigits(convertValue(storedValue, unit), fractionDigits);
    if (value < maxValue) return { value, unit };
  }
  throw new Error(
    `Cannot display ${quantity}: storedValue is ${storedValue}, expected a finite number`,
  );
}
