/**
 * Returns the leading `records` that fit in one request or response, and at least one. Sizes are
 * counted in UTF-16 code units of JSON, which equal bytes for ASCII text.
 */
export function takeSyncBatch<T>(
  records: readonly T[],
  { maxCount, maxBytes }: { maxCount: number; maxBytes: number },
): T[] {
  const batch: T[] = [];
  let batchBytes = 0;
  for (const record of records.slice(0, maxCount)) {
    batchBytes += JSON.stringify(record).length;
    if (batchBytes > maxBytes && batch.length > 0) break;
    batch.push(record);
  }
  return batch;
}
