/** Oldest first. Each timestamp is parsed once, not once per comparison. */
export function sortByTime<T>(records: readonly T[], getTimestamp: (record: T) => string): T[] {
  return records
    .map((record) => ({ record, timeMs: Date.parse(getTimestamp(record)) }))
    .sort((first, second) => first.timeMs - second.timeMs)
    .map(({ record }) => record);
}
