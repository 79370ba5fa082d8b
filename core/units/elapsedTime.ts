export function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "1:42" */
export function formatElapsedMinutes(totalSeconds: number): string {
  const minuteCount = Math.floor(Math.max(0, totalSeconds) / 60);
  return `${Math.floor(minuteCount / 60)}:${padToTwoDigits(minuteCount % 60)}`;
}

/** "1:42:08" */
export function formatElapsedTime(totalSeconds: number): string {
  const seconds = Math.floor(Math.max(0, totalSeconds)) % 60;
  return `${formatElapsedMinutes(totalSeconds)}:${padToTwoDigits(seconds)}`;
}
