import { findFreeSuffix, formatFindNumber, sortByTime } from '@furrow/core';

import type { AccountContext } from '../accountContext';

/** Gives the later of two finds with `findNumber` a suffix, as the server would at the next sync. */
export async function resolveFindNumberCollision(
  { repository, storage, stores }: AccountContext,
  findNumber: number,
): Promise<void> {
  const finds = stores.find
    .getState()
    .getAll()
    .filter((find) => find.findNumber === findNumber);
  const [, laterFind] = sortByTime(
    finds.filter(({ findNumberSuffix }) => findNumberSuffix === null),
    ({ createdAt }) => createdAt,
  );
  if (!laterFind) return;

  const findNumberSuffix = findFreeSuffix(findNumber, new Set(finds.map(formatFindNumber)));
  await repository.updateRecord('find', laterFind.id, { findNumberSuffix });
  await storage.writeRecords(() => {
    const stored = storage.getStoredRecord('find', laterFind.id);
    return stored ? [{ ...stored, hasUnannouncedSuffix: true }] : [];
  });
}
