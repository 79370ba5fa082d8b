import { beforeEach, describe, expect, test, vi } from 'vitest';

import { createTestWatch, HUNT, START_MS } from '../../test-utils/createTestWatch';

const SILENT_SETTINGS = { isHapticsEnabled: false, isPinchEnabled: false };

describe('vibration', () => {
  test.each(['flag', 'find'])('plays the pattern of a saved %s', async (type) => {
    const watch = await createTestWatch();

    await watch.logItem(type);

    expect(watch.getVibrations()).toEqual([type]);
  });

  test('is off when the phone disables haptics', async () => {
    const watch = await createTestWatch();
    await watch.publishState({ settings: SILENT_SETTINGS });

    await watch.logItem('flag');

    expect(watch.getVibrations()).toEqual([]);
  });
});

describe('failed write', () => {
  beforeEach(() => {
    vi.spyOn(console, 'warn').mockImplementation(() => undefined);
  });

  test('plays only the failure pattern', async () => {
    const watch = await createTestWatch();
    watch.setStorageFull(true);

    await watch.logItem('flag');

    expect(watch.getVibrations()).toEqual(['failure']);
  });

  test('vibrates even with haptics off', async () => {
    const watch = await createTestWatch();
    await watch.publishState({ settings: SILENT_SETTINGS });
    watch.setStorageFull(true);

    await watch.logItem('flag');

    expect(watch.getVibrations()).toEqual(['failure']);
  });

  test('is retried once, with the original time and position', async () => {
    const watch = await createTestWatch();
    const { retryFailedSave } = watch.device.getServices().itemService;
    await watch.emitFix();
    watch.setStorageFull(true);
    await watch.logItem('find');
    await watch.advanceBy(60_000);
    watch.setStorageFull(false);

    await Promise.all([retryFailedSave(), retryFailedSave()]);

    expect(watch.getQueuedMessages()).toMatchObject([{ type: 'find', at: START_MS, lat: 52.1 }]);
  });
});

describe('undo', () => {
  test('sends its own message after the item was acknowledged', async () => {
    const watch = await createTestWatch();
    await watch.logItem('find');
    const [item] = await watch.drainPhoneInbox();
    await watch.acknowledgeFirstMessage(42);

    await watch.undoLastItem();

    expect(await watch.drainPhoneInbox()).toMatchObject([
      { type: 'undo', itemId: item.id, itemType: 'find' },
    ]);
  });

  test('removes one item when pressed twice', async () => {
    const watch = await createTestWatch();
    await watch.logItem('flag');
    await watch.logItem('find');

    await Promise.all([watch.undoLastItem(), watch.undoLastItem()]);

    expect(watch.getQueuedMessages().map(({ type }) => type)).toEqual(['flag', 'find', 'undo']);
  });

  test('does not reach into an earlier hunt', async () => {
    const watch = await createTestWatch();
    await watch.logItem('flag');
    await watch.advanceBy(5000);
    await watch.publishState({ hunt: { ...HUNT, id: 'b0000000-0000-4000-8000-000000000002' } });

    await watch.undoLastItem();

    expect(watch.getQueuedMessages()).toMatchObject([{ type: 'flag' }]);
  });
});
