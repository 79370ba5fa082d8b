import { formatLocalTime } from '../../../utils/timeFormatters';
import { useAdapters } from '../../useServices';

/** Formats a time of day as the phone's clock showed it, also across a daylight saving change. */
export function useTimeFormatter(): (atMs: number) => string {
  const { clock } = useAdapters();
  return (atMs) => formatLocalTime(atMs, clock.getUtcOffsetMinutes(atMs), 'time');
}
