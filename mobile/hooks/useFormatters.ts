import { useMemo } from 'react';

import { createMeasureFormatters, type MeasureFormatters } from '../utils/measureFormatters';
import { usePreferences } from './usePreferences';

/** Formatters for the user's unit system. */
export function useFormatters(): MeasureFormatters {
  const { unitSystem } = usePreferences();
  return useMemo(() => createMeasureFormatters(unitSystem), [unitSystem]);
}
