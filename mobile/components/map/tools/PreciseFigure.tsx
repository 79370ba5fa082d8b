import { convertToUnit, getDisplayMeasure } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Drawing } from '../../../hooks/map/useDrawing';
import { usePreferences } from '../../../hooks/usePreferences';
import { formatNumber } from '../../../utils/measureFormatters';
import { Text } from '../../ui/Text';

const SMALLEST_UNITS = {
  distance: { metric: 'meter', imperial: 'foot' },
  area: { metric: 'squareMeter', imperial: 'squareFoot' },
} as const;

/** Shows the measurement in `SMALLEST_UNITS` when `DrawingPanel` rounds it in a larger unit. */
export function PreciseFigure({ drawing }: { drawing: Drawing }): ReactElement | null {
  const { t } = useTranslation();
  const { unitSystem } = usePreferences();
  const { shape, measurement } = drawing;
  const quantity = shape === 'line' ? 'distance' : 'area';
  const storedValue = shape === 'line' ? measurement.lengthM : (measurement.areaM2 ?? 0);
  const unit = SMALLEST_UNITS[quantity][unitSystem];
  if (getDisplayMeasure(quantity, storedValue, unitSystem).unit === unit) return null;

  return (
    <Text variant="footnote" isTabular className="text-center">
      {t('map.tools.measure.precise', {
        value: formatNumber(Math.round(convertToUnit(storedValue, unit))),
        unit: t(`units.symbols.${unit}`),
      })}
    </Text>
  );
}
