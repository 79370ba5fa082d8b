import { expect, test, vi } from 'vitest';

import { createTestWatch } from '../../test-utils/createTestWatch';

test('delivers two items that the transport lost after the watch app restarts', async () => {
  const watch = await createTestWatch();
  watch.link.faultRates = { drop: 1 };
  await watch.logItem('flag');
  await watch.logItem('find');
  watch.link.faultRates = {};

  await watch.launchApp();

  expect(await watch.drainPhoneInbox()).toMatchObject([{ type: 'flag' }, { type: 'find' }]);
});

test('sends the outbox when the phone becomes reachable', async () => {
  const watch = await createTestWatch();
  await watch.setLinkStatus('notPaired');
  await watch.logItem('flag');

  await watch.setLinkStatus('linked');

  expect(await watch.drainPhoneInbox()).toMatchObject([{ type: 'flag' }]);
});

test('keeps a delivered item until its own acknowledgement', async () => {
  const watch = await createTestWatch();
  await watch.logItem('flag');
  await watch.logItem('find');
  await watch.drainPhoneInbox();

  await watch.acknowledgeFirstMessage();

  expect(watch.getQueuedMessages()).toMatchObject([{ type: 'find' }]);
});

test('resends an unacknowledged item with a doubling delay', async () => {
  const watch = await createTestWatch();
  await watch.logItem('flag');
  const arrivalSeconds = [];

  for (let second = 0; second <= 70; second += 1) {
    if ((await watch.drainPhoneInbox()).length > 0) arrivalSeconds.push(second);
    await watch.advanceBy(1000);
  }

  expect(arrivalSeconds).toEqual([0, 10, 30, 70]);
});

test('applies an acknowledgement that arrived while the app was closed', async () => {
  const watch = await createTestWatch();
  await watch.logItem('find');
  const [{ id }] = watch.getQueuedMessages();
  await watch.exitApp();
  await watch.publishState({}, [{ id, findNumber: 42 }]);

  await watch.launchApp();

  expect(watch.getState().recentFinds).toMatchObject([{ findNumber: 42 }]);
});

test('is not blocked by a malformed phone message', async () => {
  const watch = await createTestWatch();
  await watch.logItem('flag');
  await watch.link.phoneEnd.sendMessage('1', '{"huntState":');

  await watch.acknowledgeFirstMessage();

  expect(watch.getQueuedMessages()).toEqual([]);
});

test("keeps a user's queue but hides their finds after they sign out", async () => {
  const watch = await createTestWatch();
  await watch.logItem('find');

  await watch.publishState({ userId: null, hunt: null });

  expect(watch.getQueuedMessages()).toHaveLength(1);
  expect(watch.getState()).toMatchObject({ recentFinds: [], lastItem: null });
});

test('does not overwrite an outbox that failed to load', async () => {
  vi.spyOn(console, 'warn').mockImplementation(() => undefined);
  const watch = await createTestWatch();
  await watch.logItem('flag');
  vi.spyOn(watch.keyValueStore, 'getItem').mockRejectedValueOnce(new Error('Read error'));
  await watch.launchApp();

  await watch.logItem('find');

  expect(watch.getQueuedMessages()).toMatchObject([{ type: 'flag' }, { type: 'find' }]);
});

test('keeps a copy of an unreadable stored state', async () => {
  const watch = await createTestWatch();
  await watch.keyValueStore.setItem('furrow/v1/state', '{"outbox":');

  await watch.launchApp();

  expect([...watch.keyValueStore.valuesByKey.values()]).toContain('{"outbox":');
});
