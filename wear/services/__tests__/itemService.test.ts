import { beforeEach, describe, expect, test, vi } from 'vitest';

import { createTestWatch, RECENT_FIND, START_MS } from '../../test-utils/createTestWatch';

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
    const { retryFailedSave } = watch.getServices();
    await watch.emitFix();
    watch.setStorageFull(true);
    await watch.logItem('find');
    await watch.advanceBy(60_000);
    watch.setStorageFull(false);

    await Promise.all([retryFailedSave(), retryFailedSave()]);

    expect(watch.getQueuedMessages()).toMatchObject([{ type: 'find', at: START_MS, lat: 52.1 }]);
  });
});

describe('bag number', () => {
  test('follows digging order out of range, across a restart', async () => {
    const watch = await createTestWatch({ nextFindNumber: 14 });
    await watch.setLinkStatus('outOfRange');

    await Promise.all([watch.logItem('find'), watch.logItem('find')]);
    await watch.launchApp();
    await watch.logItem('find');

    expect(watch.getQueuedMessages().map(({ findNumber }) => findNumber)).toEqual([14, 15, 16]);
  });

  test('is not given to trash', async () => {
    const watch = await createTestWatch();

    await watch.logItem('trash');

    expect(watch.getQueuedMessages()[0]).not.toHaveProperty('findNumber');
  });
});

test.each([
  ['linked', true],
  ['outOfRange', false],
])('with the link %s, an item has isPhoneInRange %s', async (status, isPhoneInRange) => {
  const watch = await createTestWatch();
  await watch.setLinkStatus(status);

  await watch.logItem('find');

  expect(watch.getQueuedMessages()).toMatchObject([{ lat: null, isPhoneInRange }]);
});

describe('undo', () => {
  test('sends its own message for an item that the phone has stored', async () => {
    const watch = await createTestWatch({ recentItems: [RECENT_FIND] });

    await watch.removeItem(RECENT_FIND.id);

    expect(await watch.drainPhoneInbox()).toMatchObject([
      { type: 'undo', itemId: RECENT_FIND.id, itemType: 'find' },
    ]);
  });

  test('sends one message when pressed twice', async () => {
    const watch = await createTestWatch({ recentItems: [RECENT_FIND] });

    await Promise.all([watch.removeItem(RECENT_FIND.id), watch.removeItem(RECENT_FIND.id)]);

    expect(watch.getQueuedMessages()).toMatchObject([{ type: 'undo' }]);
  });

  test('claims no removal before the phone has answered', async () => {
    const watch = await createTestWatch({ recentItems: [RECENT_FIND] });

    await watch.removeItem(RECENT_FIND.id);

    expect(watch.getState().notice.type).toBe('removing');
  });

  test.each([
    ['removed', false],
    ['kept', true],
  ])('reports that the phone %s the item', async (expectedType, isItemKept) => {
    const watch = await createTestWatch({ recentItems: [RECENT_FIND] });
    await watch.removeItem(RECENT_FIND.id);

    await watch.acknowledgeFirstMessage({}, isItemKept);

    expect(watch.getState().notice.type).toBe(expectedType);
  });

  test('shows a refusal that arrived while dimmed at a later wrist raise', async () => {
    const watch = await createTestWatch({ recentItems: [RECENT_FIND] });
    await watch.removeItem(RECENT_FIND.id);
    await watch.lowerWrist();
    await watch.acknowledgeFirstMessage({}, true);
    await watch.advanceBy(60_000);

    await watch.raiseWrist();

    expect(watch.getState().notice.type).toBe('kept');
  });
});
