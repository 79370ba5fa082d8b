import dayjs from 'dayjs';

/** Uses the phone's format, so that a time written on a bag matches the find there. */
export function formatTimeOfDay(epochMs: number): string {
  return dayjs(epochMs).format('HH:mm');
}
