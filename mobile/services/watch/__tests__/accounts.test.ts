import { setImmediate as flushPromises } from 'node:timers/promises';
import { describe, expect, test } from 'vitest';

import { buildFakeSession } from '../../../../dev/fakes/buildFakeSession';
import { createFakeAdapters } from '../../../../dev/fakes/createFakeAdapters';
import { FakeLink } from '../../../../dev/watch/FakeLink';
import { TEST_START_MS } from '../../../test-utils/createTestApp';
import { createHuntingDevices } from '../../../test-utils/linkedDevices';
import { createServices } from '../../createServices';

const OTHER_USER_ID = '00000000-0000-4000-8000-000000000002';

describe("another account's item", () => {
  async function deliverFindAfterAccountSwitch() {
    const devices = await createHuntingDevices();
    await devices.setLinkStatus('outOfRange');
    await devices.logItem('find');
    await devices.startSession(buildFakeSession(OTHER_USER_ID));
    await devices.setLinkStatus('linked');
    return devices;
  }

  test('is hidden from the open account', async () => {
    const devices = await deliverFindAfterAccountSwitch();

    expect(devices.getRecords('find')).toEqual([]);
  });

  test('is acknowledged', async () => {
    const devices = await deliverFindAfterAccountSwitch();

    expect(devices.getWatchState().outbox.entries).toEqual([]);
  });

  test('is merged when its owner signs in after a restart', async () => {
    const devices = await deliverFindAfterAccountSwitch();
    await devices.launchPhone();

    await devices.startSession(buildFakeSession());

    expect(devices.getRecords('find')).toMatchObject([{ huntId: devices.hunt.id }]);
  });
});

test("clears the watch's hunt when its account closes", async () => {
  const devices = await createHuntingDevices();

  await devices.startSession(buildFakeSession(OTHER_USER_ID));

  expect(devices.getWatchHuntState()).toMatchObject({ userId: OTHER_USER_ID, hunt: null });
});

test("clears the watch's user and hunt at sign-out", async () => {
  const devices = await createHuntingDevices();

  await devices.services.sessionService.endSession();
  await flushPromises();

  expect(devices.getWatchHuntState()).toMatchObject({ userId: null, hunt: null });
});

describe('with no account open', () => {
  async function deliverFindWhileSignedOut() {
    const link = new FakeLink();
    const adapters = { ...createFakeAdapters(TEST_START_MS), watchLink: link.phoneEnd };
    const services = createServices(adapters);
    const item = { id: crypto.randomUUID(), type: 'find', lat: 52.1, lon: 0.9, at: TEST_START_MS };
    await link.watchEnd.sendMessage(item.id, JSON.stringify(item));
    await flushPromises();
    return { link, services };
  }

  test('publishes no user, no hunt and no acknowledgement', async () => {
    const { link } = await deliverFindWhileSignedOut();

    expect(JSON.parse(await link.watchEnd.readPeerState())).toMatchObject({
      huntState: { userId: null, hunt: null },
      acknowledgements: [],
    });
  });

  test('keeps the item for the next sign-in', async () => {
    const { services } = await deliverFindWhileSignedOut();

    const account = await services.sessionService.startSession(buildFakeSession());
    await flushPromises();

    expect(account.stores.find.getState().getAll()).toHaveLength(1);
  });
});
