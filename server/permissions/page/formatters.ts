import {
  getDisplayMeasure,
  UNIT_SYMBOLS,
  UNIT_SYSTEMS,
  type Quantity,
  type UnitSystem,
} from '@furrow/core';

import { html, type Html } from '../../pages/html';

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
  return `${value.toLocaleString('en')} ${UNIT_SYMBOLS[unit]}`;
}

/** The landowner's preferred units are unknown, so it has both. */
export function formatArea(areaM2: number): string {
  return UNIT_SYSTEMS.map((unitSystem) => formatMeasure('area', areaM2, unitSystem)).join(' · ');
}

/** A row of a `facts` list, or nothing when `value` is null. */
export function renderFact(label: string, value: string | null): Html | null {
  return value === null
    ? null
    : html`<div>
        <dt>${label}</dt>
        <dd>${value}</dd>
      </div>`;
}
