import { getDisplayMeasure, html, UNIT_SYMBOLS, UNIT_SYSTEMS, type Html } from '@furrow/core';

const dateFormatter = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });

/** Formats a `YYYY-MM-DD` date with the month's name, which no country can misread. */
export function formatDate(date: string): string {
  return dateFormatter.format(new Date(date));
}

/** The landowner's preferred units are unknown, so it has both. */
export function formatArea(areaM2: number): string {
  return UNIT_SYSTEMS.map((unitSystem) => {
    const { value, unit } = getDisplayMeasure('area', areaM2, unitSystem);
    return `${value.toLocaleString('en')} ${UNIT_SYMBOLS[unit]}`;
  }).join(' · ');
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
