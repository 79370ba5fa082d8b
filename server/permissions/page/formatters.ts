import { getDisplayMeasure, type Quantity, type UnitSystem } from '@furrow/core';
import { units } from '@furrow/mobile/i18n/en/units';

const dateFormatter = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });

/** Formats a `YYYY-MM-DD` date with the month's name, which no country can misread. */
export function formatDate(date: string): string {
  return dateFormatter.format(new Date(date));
}

export function formatMeasure(
  quantity: Quantity,
  storedValue: number,
  unitSystem: UnitSystem,
): string {
  const { value, unit } = getDisplayMeasure(quantity, storedValue, unitSystem);
  return `${value.toLocaleString('en')} ${units.symbols[unit]}`;
}
