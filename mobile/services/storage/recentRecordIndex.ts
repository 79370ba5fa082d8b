import { formatTimestamp, type EntityRecord } from '@furrow/core';

import type { AccountContext } from '../accountContext';

/**
 * Returns a function that lists the records created after `minCreatedAtMs`. While that bound does
 * not decrease, a call reads only the previous result and the records written since.
 */
export function createRecentRecordIndex<E extends 'find' | 'flag'>(
  { storage, stores }: Pick<AccountContext, 'storage' | 'stores'>,
  entity: E,
): (minCreatedAtMs: number) => EntityRecord<E>[] {
  let candidateIds = new Set<string>();
  let previousMinMs = Infinity;

  storage.onWrite((writes) => {
    for (const { next } of writes) {
      if (next.record.entity === entity) candidateIds.add(next.record.id);
    }
  });

  return (minCreatedAtMs) => {
    const { getAll, getById } = stores[entity].getState();
    const candidates =
      minCreatedAtMs < previousMinMs
        ? getAll()
        : [...candidateIds].flatMap((id) => getById(id) ?? []);
    // Comparing the UTC date as text spares parsing the `createdAt` of every older record.
    const minDate = formatTimestamp(minCreatedAtMs).slice(0, 'YYYY-MM-DD'.length);
    const records = candidates.filter(
      ({ createdAt }) => createdAt > minDate && Date.parse(createdAt) > minCreatedAtMs,
    );
    candidateIds = new Set(records.map(({ id }) => id));
    previousMinMs = minCreatedAtMs;
    return records;
  };
}
