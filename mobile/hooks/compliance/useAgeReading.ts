import { readAgeText, type AgeReading } from '@furrow/core';

import { getCurrentYear } from '../../services/compliance/currentYear';
import { useAdapters } from '../useServices';

export function useAgeReading(text: string): AgeReading | null {
  return readAgeText(text, getCurrentYear(useAdapters().clock));
}
