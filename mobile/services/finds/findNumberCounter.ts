import { Mutex } from 'async-mutex';

import type { AccountContext } from '../accountContext';
import { openAccountState } from '../storage/storedState';

/** A find number is written on a bag, so it is never issued twice, even after a deletion. */
export interface FindNumberCounter {
  reserveFindNumber(): Promise<number>;
  /** Skips the numbers up to `usedFindNumber`, which another phone issued. Never lowers the counter. */
  raiseCounter(usedFindNumber: number): Promise<void>;
}

export async function openFindNumberCounter(context: AccountContext): Promise<FindNumberCounter> {
  const storedCounter = await openAccountState(context, 'lastFindNumber');
  const mutex = new Mutex();
  let lastFindNumber = storedCounter.store.getState();
  for (const { findNumber } of context.stores.find.getState().getAll()) {
    lastFindNumber = Math.max(lastFindNumber, findNumber ?? 0);
  }

  return {
    reserveFindNumber: () =>
      mutex.runExclusive(async () => {
        await storedCounter.writeState(lastFindNumber + 1);
        lastFindNumber += 1;
        return lastFindNumber;
      }),

    raiseCounter: (usedFindNumber) =>
      mutex.runExclusive(async () => {
        if (usedFindNumber <= lastFindNumber) return;
        await storedCounter.writeState(usedFindNumber);
        lastFindNumber = usedFindNumber;
      }),
  };
}
