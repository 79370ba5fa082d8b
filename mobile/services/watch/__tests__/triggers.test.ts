import { setImmediate as flushPromises } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';

import { createFakeAdapters, restartFakeAdapters } from '../../../../dev/fakes/createFakeAdapters';
import { FakeLink } from '../../../../dev/watch/FakeLink';
import { createTestApp, TEST_START_MS } from '../../../test-utils/createTestApp';
import { deliverFix, walkNorth } from '../../../test-utils/walking';
import { createServices } from '../../createServices';

/** A recording app whose inbox gained a flag while its JavaScript received no event. */
async function createAppWithUnreadFlag() {
  const link = new FakeLink();
  const watchLink = { ...link.phoneEnd, onArrival: () => () => undefined };
  const app = await createTestApp({ ...createFakeAdapters(TEST_START_MS), watchLink });
  await app.account.recordingService.startHunt();
  await flushPromises();
  const item = { id: crypto.randomUUID(), type: 'flag', lat: 52.1, lon: 0.9, at: TEST_START_MS };
  await link.watchEnd.sendMessage(item.id, JSON.stringify(item));
  return app;
}

async function createAppWithSpiedLink(status) {
  const link = new FakeLink();
  link.setStatus(status);
  const app = await createTestApp({
    ...createFakeAdapters(TEST_START_MS),
    watchLink: link.phoneEnd,
  });
  await flushPromises();
  const readInbox = vi.spyOn(link.phoneEnd, 'readInbox');
  return { ...app, link, readInbox, publishState: vi.spyOn(link.phoneEnd, 'publishState') };
}

test('reads the inbox every five minutes of a hunt while nothing arrives', async () => {
  const app = await createAppWithSpiedLink('linked');

  await app.account.recordingService.startHunt();
  await walkNorth(app, { distanceM: 600 });

  expect(app.readInbox).toHaveBeenCalledTimes(2);
});

test('neither reads nor publishes during a hunt without a paired watch', async () => {
  const app = await createAppWithSpiedLink('notPaired');

  await app.account.recordingService.startHunt();
  await walkNorth(app, { distanceM: 600 });

  expect(app.readInbox).not.toHaveBeenCalled();
  expect(app.publishState).not.toHaveBeenCalled();
});

test('opens no account for an empty inbox in a headless launch', async () => {
  const { adapters } = await createAppWithSpiedLink('linked');
  const services = createServices({
    ...restartFakeAdapters(adapters),
    watchLink: new FakeLink().phoneEnd,
  });

  await services.watchService.pollLink();

  expect(services.sessionService.store.getState().status).toBe('loading');
});

test('publishes the hunt to a watch that is paired during it', async () => {
  const { account, link } = await createAppWithSpiedLink('notPaired');
  const { id } = await account.recordingService.startHunt();

  link.setStatus('linked');
  await flushPromises();

  expect(JSON.parse(await link.watchEnd.readPeerState()).huntState.hunt.id).toBe(id);
});

test('drains the inbox from the location task after five minutes', async () => {
  const app = await createAppWithUnreadFlag();
  app.adapters.clock.advanceBy(300_000);

  await deliverFix(app);

  expect(app.account.stores.flag.getState().getAll()).toHaveLength(1);
});

test('drains the inbox when the app comes to the foreground', async () => {
  const app = await createAppWithUnreadFlag();

  app.adapters.device.setIsInForeground(true);
  await flushPromises();

  expect(app.account.stores.flag.getState().getAll()).toHaveLength(1);
});
