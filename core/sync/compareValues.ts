function sortKeys(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(
    Object.entries(value).sort(([firstKey], [secondKey]) => (firstKey < secondKey ? -1 : 1)),
  );
}

/** Does not depend on the order of keys. Null is the empty string, so it sorts first. */
function serializeValue(value: unknown): string {
  return value === null || value === undefined ? '' : JSON.stringify(value, sortKeys);
}

/** A total order of the JSON values of one field. Numbers are in numeric order, after null. */
export function compareValues(first: unknown, second: unknown): number {
  if (first === second) return 0;
  if (typeof first === 'number' && typeof second === 'number') return first - second;
  const [firstText, secondText] = [serializeValue(first), serializeValue(second)];
  return Number(firstText > secondText) - Number(firstText < secondText);
}

export function areValuesEqual(first: unknown, second: unknown): boolean {
  return compareValues(first, second) === 0;
}

/** Returns the candidate with the greater sort key. Keys are compared element by element. */
export function selectGreater<T>(first: T, second: T, getSortKey: (candidate: T) => unknown[]): T {
  const secondKey = getSortKey(second);
  for (const [index, value] of getSortKey(first).entries()) {
    const order = compareValues(value, secondKey[index]);
    if (order !== 0) return order > 0 ? first : second;
  }
  return first;
}
