import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createPreferencesService } from '../account/preferencesService';
import type { AccountContext } from '../accountContext';
import { openAccountState } from '../storage/storedState';

/** A find number is written on a bag, so it is never issued twice, even after a deletion. */
export interface FindNumberCounter {
  store: StoreApi<{ nextFindNumber: number }>;
  /** Resolves to the first of `count` consecutive numbers. */
  reserveFindNumber(count?: number): Promise<number>;
  /** Takes back a reserved number that no find got, unless another has been issued since. */
  releaseFindNumber(findNumber: number): Promise<void>;
  /** Skips the numbers up to `usedFindNumber`, which another device issued. Never lowers the counter. */
  raiseCounter(usedFindNumber: number): Promise<void>;
  /** The lowest value that `setNextFindNumber` accepts. Only the user can reuse a deleted number. */
  getMinNextFindNumber(): number;
  /** Reaches the user's other phones as the `findNumberReset` of the preferences. */
  setNextFindNumber(nextFindNumber: number): Promise<void>;
  /** Call after a complete pull, with its `highestFindNumber`. Applies a new `findNumberReset`. */
  applyRemoteReset(highestFindNumber: number): Promise<void>;
}

export async function openFindNumberCounter(context: AccountContext): Promise<FindNumberCounter> {
  const storedCounter = await openAccountState(context, 'lastFindNumber');
  const appliedResetId = await openAccountState(context, 'appliedFindNumberResetId');
  const { getPreferences, updatePreferences } = createPreferencesService(context);
  const mutex = new Mutex();
  let highestRemoteNumber = 0;
  const store = createStore(() => ({
    nextFindNumber: Math.max(storedCounter.store.getState() + 1, getMinNextFindNumber()),
  }));
  const getNextFindNumber = (): number => store.getState().nextFindNumber;

  function getMinNextFindNumber(): number {
    const finds = context.stores.find.getState().getAll();
    return finds.reduce((max, find) => Math.max(max, find.findNumber ?? 0), 0) + 1;
  }

  async function writeNextFindNumber(nextFindNumber: number): Promise<void> {
    await storedCounter.writeState(nextFindNumber - 1);
    store.setState({ nextFindNumber });
  }

  async function resetCounter(resetId: string, nextFindNumber: number): Promise<void> {
    await writeNextFindNumber(nextFindNumber);
    highestRemoteNumber = Math.min(highestRemoteNumber, nextFindNumber - 1);
    await appliedResetId.writeState(resetId);
  }

  return {
    store,
    getMinNextFindNumber,

    reserveFindNumber: (count = 1) =>
      mutex.runExclusive(async () => {
        const findNumber = getNextFindNumber();
        await writeNextFindNumber(findNumber + count);
        return findNumber;
      }),

    releaseFindNumber: (findNumber) =>
      mutex.runExclusive(async () => {
        const isLatest = findNumber + 1 === getNextFindNumber() && findNumber > highestRemoteNumber;
        if (isLatest) await writeNextFindNumber(findNumber);
      }),

    raiseCounter: (usedFindNumber) =>
      mutex.runExclusive(async () => {
        highestRemoteNumber = Math.max(highestRemoteNumber, usedFindNumber);
        if (usedFindNumber >= getNextFindNumber()) await writeNextFindNumber(usedFindNumber + 1);
      }),

    setNextFindNumber: (nextFindNumber) =>
      mutex.runExclusive(async () => {
        const minNumber = getMinNextFindNumber();
        if (nextFindNumber < minNumber) {
          throw new Error(
            `Cannot set nextFindNumber to ${nextFindNumber}: expected at least ${minNumber}`,
          );
        }
        const id = context.adapters.device.createUuid();
        await updatePreferences({ findNumberReset: { id, nextFindNumber } });
        await resetCounter(id, nextFindNumber);
      }),

    applyRemoteReset: (highestFindNumber) =>
      mutex.runExclusive(async () => {
        const resetId = getPreferences().findNumberReset?.id;
        if (!resetId || resetId === appliedResetId.store.getState()) return;
        await resetCounter(resetId, Math.max(highestFindNumber + 1, getMinNextFindNumber()));
      }),
  };
}
