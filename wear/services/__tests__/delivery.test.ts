import { expect, test, vi } from 'vitest';

import { selectRecentItems } from '../../store/selectors';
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

test('resends a lost item although newer ones keep being logged', async () => {
  const watch = await createTestWatch();
  await watch.logItem('find');
  await watch.drainPhoneInbox();
  await watch.advanceBy(9000);

  await watch.logItem('trash');
  await watch.advanceBy(1000);

  expect(await watch.drainPhoneInbox()).toMatchObject([{ type: 'trash' }, { type: 'find' }]);
});

test('sends nothing to a phone of protocol version 1', async () => {
  const watch = await createTestWatch({ protocolVersion: undefined });

  await watch.logItem('trash');
  await watch.emitSamples(30);

  expect(await watch.drainPhoneInbox()).toEqual([]);
});

test('sends what it held once the phone app is updated', async () => {
  const watch = await createTestWatch({ protocolVersion: undefined });
  await watch.logItem('trash');
  await watch.emitSamples(30);

  await watch.publishState({ protocolVersion: 2 });

  expect(await watch.drainPhoneInbox()).toMatchObject([{ type: 'trash' }, { type: 'fixes' }]);
});

test('applies an acknowledgement that arrived while the app was closed', async () => {
  const watch = await createTestWatch();
  await watch.logItem('find');
  const [{ id }] = watch.getQueuedMessages();
  watch.device.killApp();
  await watch.publishState({}, [{ id, findNumber: 42 }]);

  await watch.launchApp();

  expect(watch.getQueuedMessages()).toEqual([]);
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
  expect(selectRecentItems(watch.getState())).toEqual([]);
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
