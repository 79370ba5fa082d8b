import { setImmediate as flushPromises } from 'node:timers/promises';
import { expect, test } from 'vitest';

import { createFakeAdapters } from '../../../../dev/fakes/createFakeAdapters';
import { FakeLink } from '../../../../dev/watch/FakeLink';
import { createTestApp, TEST_START_MS } from '../../../test-utils/createTestApp';
import { deliverFix } from '../../../test-utils/walking';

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

test('drains the inbox before the location task returns', async () => {
  const app = await createAppWithUnreadFlag();

  await deliverFix(app);

  expect(app.account.stores.flag.getState().getAll()).toHaveLength(1);
});

test('drains the inbox when the app comes to the foreground', async () => {
  const app = await createAppWithUnreadFlag();

  app.adapters.device.setIsInForeground(true);
  await flushPromises();

  expect(app.account.stores.flag.getState().getAll()).toHaveLength(1);
});
