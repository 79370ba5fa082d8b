/** Constructing a formatter is slow on Hermes, and lists derive a status for every row. */
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function createFormatter(timeZone: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
}

export function isKnownTimeZone(timeZone: string): boolean {
  try {
    createFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}

/**
 * Returns the `YYYY-MM-DD` date at `epochMs` in `timeZone`. An old phone can receive a zone that
 * is newer than its time zone database, and then uses UTC.
 */
export function getLocalDate(epochMs: number, timeZone: string): string {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    createFormatter(isKnownTimeZone(timeZone) ? timeZone : 'UTC');
  formattersByTimeZone.set(timeZone, formatter);
  const [month, day, year] = formatter.format(epochMs).split('/');
  return `${year}-${month}-${day}`;
}
