import dayjs from 'dayjs';

/** Uses the phone's format, so that a time written on a bag matches the find there. */
export function formatTimeOfDay(epochMs: number): string {
  return dayjs(epochMs).format('HH:mm');
}

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

export function formatHoursAndMinutes(durationMs: number): string {
  const minuteCount = Math.floor(durationMs / 60_000);
  return `${Math.floor(minuteCount / 60)}:${padNumber(minuteCount % 60)}`;
}

export function formatHuntTimer(durationMs: number): string {
  return `${formatHoursAndMinutes(durationMs)}:${padNumber(Math.floor(durationMs / 1000) % 60)}`;
}
