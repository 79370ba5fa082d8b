import {
  formatCoordinates,
  formatGridReference,
  getDisplayMeasure,
  hasPosition,
  type OptionalPosition,
  type Position,
  type Quantity,
  type UnitSystem,
} from '@furrow/core';

import { i18n } from '../i18n/i18n';

export interface FormattedMeasure {
  /** "3,140" */
  value: string;
  /** "m²" */
  unit: string;
  /** "3,140 m²" */
  text: string;
}

export interface MeasureFormatters {
  formatDistance(distanceM: number): FormattedMeasure;
  formatArea(areaM2: number): FormattedMeasure;
  formatDepth(depthCm: number): FormattedMeasure;
  formatWeight(weightKg: number): FormattedMeasure;
  /** "±3 m" */
  formatAccuracy(accuracyM: number): string;
  /** "SP 41827 30564 · ±3 m", or "No position". A null `accuracyM` is omitted. */
  formatFindspot(findspot: OptionalPosition): string;
}

// Intl's `unit` style is not used: Hermes on iOS converts the value to the locale's unit.
const numberFormat = new Intl.NumberFormat(i18n.language);

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** A grid reference in Great Britain, and latitude and longitude elsewhere. */
export function formatPosition(position: Position): string {
  return formatGridReference(position) ?? formatCoordinates(position);
}

/** Joins the parts of a caption, and skips those that are absent. */
export function joinCaption(parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function createMeasureFormatters(unitSystem: UnitSystem): MeasureFormatters {
  function formatMeasure(quantity: Quantity, storedValue: number): FormattedMeasure {
    const measure = getDisplayMeasure(quantity, storedValue, unitSystem);
    const value = formatNumber(measure.value);
    const unit = i18n.t(`units.symbols.${measure.unit}`);
    return { value, unit, text: i18n.t('units.measure', { value, unit }) };
  }

  function formatAccuracy(accuracyM: number): string {
    const distance = formatMeasure('distance', Math.max(accuracyM, 1)).text;
    return i18n.t('units.accuracy', { distance });
  }

  return {
    formatDistance: (distanceM) => formatMeasure('distance', distanceM),
    formatArea: (areaM2) => formatMeasure('area', areaM2),
    formatDepth: (depthCm) => formatMeasure('depth', depthCm),
    formatWeight: (weightKg) => formatMeasure('weight', weightKg),
    formatAccuracy,
    formatFindspot: (findspot) => {
      if (!hasPosition(findspot)) return i18n.t('finds.noPosition');
      const { accuracyM } = findspot;
      return joinCaption([
        formatPosition(findspot),
        // A findspot often wraps, and must not leave the unit alone on a line.
        accuracyM !== null && formatAccuracy(accuracyM).replace(' ', '\u00a0'),
      ]);
    },
  };
}
