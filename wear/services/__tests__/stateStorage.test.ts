import { describe, expect, test, vi } from 'vitest';

import { createTestWatch } from '../../test-utils/createTestWatch';
import format1State from './format1State.json';

describe('Rain lock', () => {
  test('survives a restart', async () => {
    const watch = await createTestWatch();
    await watch.setIsRainLocked(true);

    await watch.launchApp();

    expect(watch.getState().isRainLocked).toBe(true);
  });

  test('can be turned off with full storage', async () => {
    vi.spyOn(console, 'warn').mockImplementation(() => undefined);
    const watch = await createTestWatch();
    await watch.setIsRainLocked(true);
    watch.setStorageFull(true);

    await watch.setIsRainLocked(false);

    expect(watch.getState().isRainLocked).toBe(false);
  });
});

// The first release wrote `format1State.json`, with three items and two undos queued.
describe('format 1', () => {
  const queuedMessages = format1State.outbox.entries.map(({ message }) => message);

  async function createUpdatedWatch() {
    const watch = await createTestWatch({ isLaunched: false, nextFindNumber: 14 });
    await watch.legacyStore.setItem('furrow/v1/state', JSON.stringify(format1State));
    return watch;
  }

  test('sends every queued item and undo unchanged', async () => {
    const watch = await createUpdatedWatch();

    await watch.launchApp();

    expect(await watch.drainPhoneInbox()).toEqual(queuedMessages);
  });

  test('is removed once it is migrated', async () => {
    const watch = await createUpdatedWatch();

    await watch.launchApp();

    expect(await watch.legacyStore.getAllKeys()).toEqual([]);
  });

  test('leaves a number for its queued find', async () => {
    const watch = await createUpdatedWatch();
    await watch.launchApp();

    await watch.logItem('find');

    expect(watch.getQueuedMessages().at(-1).findNumber).toBe(15);
  });

  test.each(['keyValueStore', 'legacyStore'])(
    'survives a kill at the write to %s',
    async (storeName) => {
      const watch = await createUpdatedWatch();
      watch[storeName].beforeWrite = vi.fn().mockImplementationOnce(() => watch.device.killApp());
      await watch.launchApp();

      await watch.launchApp();

      expect(watch.getQueuedMessages()).toEqual(queuedMessages);
      expect(await watch.legacyStore.getAllKeys()).toEqual([]);
    },
  );

  test('survives a launch with full storage', async () => {
    vi.spyOn(console, 'warn').mockImplementation(() => undefined);
    const watch = await createUpdatedWatch();
    watch.setStorageFull(true);
    await watch.launchApp();
    watch.setStorageFull(false);

    await watch.launchApp();

    expect(watch.getQueuedMessages()).toEqual(queuedMessages);
  });
});
