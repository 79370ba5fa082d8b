/** A stable sort. Each timestamp is parsed once, not once per comparison. */
export function sortByTime<T>(
  records: readonly T[],
  getTimestamp: (record: T) => string,
  order: 'oldestFirst' | 'newestFirst' = 'oldestFirst',
): T[] {
  const direction = order === 'oldestFirst' ? 1 : -1;
  return records
    .map((record) => ({ record, timeMs: Date.parse(getTimestamp(record)) }))
    .sort((first, second) => direction * (first.timeMs - second.timeMs))
    .map(({ record }) => record);
}
