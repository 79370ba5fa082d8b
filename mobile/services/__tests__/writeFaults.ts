import { setImmediate as flushPromises } from 'node:timers/promises';

import { expect, vi } from 'vitest';

import { dropConnections } from '../../test-utils/syncedApps';

/** After a kill no write or request succeeds, and the app confirms nothing more to the user. */
export const WRITE_FAULTS = [
  { name: 'an error', isFatal: false },
  { name: 'a kill', isFatal: true },
];

/** A failed append leaves the first half of its text in the file. */
export const PARTIAL_APPEND_FAULTS = WRITE_FAULTS.map(({ name, isFatal }) => ({
  name: `${name} with a partial append`,
  isFatal,
  isPartial: true,
}));

class InjectedWriteError extends Error {}

export function createWriteFault({ isFatal, isPartial = false }, failingWriteIndex) {
  let writeCount = 0;
  const hasOccurred = () => writeCount > failingWriteIndex;
  const isKilled = () => isFatal && hasOccurred();

  /** Resolves to the confirmed result, or to undefined after a kill. The user retries an error. */
  async function runUserAction(action) {
    if (isKilled()) return undefined;
    try {
      const result = await action();
      return isKilled() ? undefined : result;
    } catch (error) {
      if (!(error instanceof InjectedWriteError)) throw error;
      return runUserAction(action);
    }
  }

  /** Counts the key-value and file writes of `scenario`, and fails the one at `failingWriteIndex`. */
  async function injectInto({ apiClient, fileStore, keyValueStore }, scenario, onKill = () => {}) {
    function countWrite() {
      writeCount += 1;
      if (isKilled()) {
        apiClient.beforeRequest = dropConnections('/');
        onKill();
      }
      if (isKilled() || writeCount === failingWriteIndex + 1) throw new InjectedWriteError();
    }

    // The writes that the setup started are not part of `scenario`.
    await flushPromises();
    keyValueStore.beforeWrite = countWrite;
    fileStore.beforeWrite = (path, text) => {
      if (isPartial && writeCount === failingWriteIndex) {
        const contents = fileStore.contentsByPath.get(path) ?? '';
        fileStore.contentsByPath.set(path, contents + text.slice(0, text.length / 2));
      }
      countWrite();
    };
    const result = await scenario(runUserAction);
    keyValueStore.beforeWrite = () => undefined;
    fileStore.beforeWrite = () => undefined;
    return result;
  }

  return { hasOccurred, injectInto };
}

/** Runs `check` with a fault at write 0, then at write 1, until a run has no write left to fail. */
export async function failEachWrite(faultType, check) {
  vi.spyOn(console, 'warn').mockImplementation(() => undefined);
  for (let writeIndex = 0; ; writeIndex += 1) {
    const fault = createWriteFault(faultType, writeIndex);
    await check(fault).catch((error) => {
      error.message = `With ${faultType.name} at write ${writeIndex}: ${error.message}`;
      throw error;
    });
    if (!fault.hasOccurred()) return expect(writeIndex).toBeGreaterThan(0);
  }
}
