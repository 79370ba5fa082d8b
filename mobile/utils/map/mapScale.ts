import { convertFromUnit, convertToUnit, type Unit, type UnitSystem } from '@furrow/core';

import type { CameraTarget } from '../../adapters/map/mapView';
import { getPointsPerMeter } from './mercator';

const MAX_WIDTH_POINTS = 96;
const SCALE_UNITS = {
  metric: { short: 'meter', long: 'kilometer' },
  imperial: { short: 'foot', long: 'mile' },
} as const;

interface MapScale {
  length: number;
  unit: Unit;
  widthPoints: number;
}

/** The longest length of 1, 2 or 5 times a power of ten that fits `MAX_WIDTH_POINTS`. */
export function computeMapScale(
  { center, zoom }: Required<CameraTarget>,
  unitSystem: UnitSystem,
): MapScale {
  const pointsPerMeter = getPointsPerMeter(center.lat, zoom);
  const maxLengthM = MAX_WIDTH_POINTS / pointsPerMeter;
  const { short, long } = SCALE_UNITS[unitSystem];
  const unit = convertToUnit(maxLengthM, long) >= 1 ? long : short;
  const maxLength = convertToUnit(maxLengthM, unit);
  const magnitude = 10 ** Math.floor(Math.log10(maxLength));
  const length = magnitude * ([5, 2].find((factor) => factor * magnitude <= maxLength) ?? 1);
  return { length, unit, widthPoints: Math.round(convertFromUnit(length, unit) * pointsPerMeter) };
}
