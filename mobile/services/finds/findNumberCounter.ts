import { Mutex } from 'async-mutex';
import { z } from 'zod';

import type { AccountContext } from '../accountContext';
import { getAccountPrefix } from '../storage/storageKeys';
import { createStoredValue } from '../storage/storedValue';

/** A find number is written on a bag, so it is never issued twice, even after a deletion. */
export interface FindNumberCounter {
  reserveFindNumber(): Promise<number>;
  /** Skips the numbers up to `usedFindNumber`, which another phone issued. Never lowers the counter. */
  raiseCounter(usedFindNumber: number): Promise<void>;
}

export async function openFindNumberCounter({
  adapters,
  userId,
  stores,
}: AccountContext): Promise<FindNumberCounter> {
  const key = `${getAccountPrefix(userId)}lastFindNumber`;
  const storedCounter = createStoredValue(adapters.keyValueStore, key, z.int());
  const mutex = new Mutex();
  let lastFindNumber = (await storedCounter.readValue()) ?? 0;
  for (const { findNumber } of stores.find.getState().getAll()) {
    lastFindNumber = Math.max(lastFindNumber, findNumber ?? 0);
  }

  return {
    reserveFindNumber: () =>
      mutex.runExclusive(async () => {
        await storedCounter.writeValue(lastFindNumber + 1);
        lastFindNumber += 1;
        return lastFindNumber;
      }),

    raiseCounter: (usedFindNumber) =>
      mutex.runExclusive(async () => {
        if (usedFindNumber <= lastFindNumber) return;
        await storedCounter.writeValue(usedFindNumber);
        lastFindNumber = usedFindNumber;
      }),
  };
}
