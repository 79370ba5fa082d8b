import { describe, expect, test, vi } from 'vitest';

import { throwStorageError } from '../../../test-utils/createTestApp';
import { createHuntingDevices } from '../../../test-utils/linkedDevices';

describe('arrival', () => {
  test('saves a double tap as a quick find in the hunt', async () => {
    const devices = await createHuntingDevices();

    await devices.logItem('find');

    expect(devices.getRecords('find')).toMatchObject([
      {
        huntId: devices.hunt.id,
        category: 'other',
        photoKeys: [],
        lat: 52.1,
        lon: 0.9,
        source: 'watch',
        needsCompletion: true,
        createdAt: '2027-01-02T09:00:00.000Z',
      },
    ]);
  });

  test('saves a tap as a flag in the hunt', async () => {
    const devices = await createHuntingDevices();

    await devices.logItem('flag');

    expect(devices.getRecords('flag')).toMatchObject([
      { huntId: devices.hunt.id, source: 'watch' },
    ]);
  });

  test('sends the find number to the watch', async () => {
    const devices = await createHuntingDevices();
    await devices.account.findNumberCounter.reserveFindNumber();
    await devices.advanceBy(0);

    await devices.logItem('find');

    expect(devices.getWatchRecentItems()).toContainEqual(
      expect.objectContaining({ id: devices.lastItem.id, numberLabel: '2' }),
    );
  });

  test('attaches queued items to their ended hunt while another is recording', async () => {
    const devices = await createHuntingDevices();
    await devices.setLinkStatus('outOfRange');
    for (let count = 0; count < 3; count += 1) await devices.logItem('find');
    await devices.endHunt();
    await devices.startHunt();

    await devices.setLinkStatus('linked');

    expect(devices.account.stores.find.getState().getByHuntId(devices.hunt.id)).toHaveLength(3);
  });

  test('attaches an item to the next hunt when the watch missed its start', async () => {
    const devices = await createHuntingDevices();
    await devices.setLinkStatus('outOfRange');
    await devices.endHunt();
    await devices.advanceBy(30_000);
    const nextHunt = await devices.startHunt();
    await devices.logItem('flag');

    await devices.setLinkStatus('linked');

    expect(devices.getRecords('flag')).toMatchObject([{ huntId: nextHunt.id }]);
  });

  test('receives the items that were queued before the watch app restarted', async () => {
    const devices = await createHuntingDevices();
    devices.link.faultRates = { drop: 1 };
    await devices.logItem('flag');
    await devices.logItem('flag');
    devices.link.faultRates = {};

    await devices.launchWatch();

    expect(devices.getRecords('flag')).toHaveLength(2);
  });

  test('merges at launch what arrived while the app was not running', async () => {
    const devices = await createHuntingDevices();
    devices.phoneProcess.kill();
    await devices.logItem('find');

    await devices.launchPhone();

    expect(devices.getRecords('find')).toHaveLength(1);
  });

  test('acknowledges a backlog that needs several messages', async () => {
    const devices = await createHuntingDevices();
    await devices.setLinkStatus('outOfRange');
    for (let count = 0; count < 250; count += 1) await devices.logItem('flag');

    await devices.setLinkStatus('linked');

    expect(devices.getWatchState().outbox.entries).toEqual([]);
  });
});

describe('redelivery', () => {
  test('keeps an edit', async () => {
    const devices = await createHuntingDevices();
    const item = await devices.logItem('find');
    await devices.account.findService.updateFind(item.id, { title: 'Groat' });

    await devices.deliverMessage(item);

    expect(devices.getRecords('find')).toMatchObject([{ title: 'Groat' }]);
  });

  test('keeps a deletion', async () => {
    const devices = await createHuntingDevices();
    const item = await devices.logItem('find');
    await devices.account.findService.deleteFind(item.id);

    await devices.deliverMessage(item);

    expect(devices.getRecords('find')).toEqual([]);
  });

  test('is acknowledged with the same find number', async () => {
    const devices = await createHuntingDevices();
    const item = await devices.logItem('find');
    await devices.logItem('find');
    devices.watchProcess.kill();

    await devices.deliverMessage(item);

    const [{ json }] = await devices.link.watchEnd.readInbox();
    expect(JSON.parse(json).acknowledgements.at(-1)).toEqual({ id: item.id, findNumber: 1 });
  });
});

describe('undo', () => {
  test('removes the record', async () => {
    const devices = await createHuntingDevices();
    await devices.logItem('flag');

    await devices.undoLastItem();

    expect(devices.getRecords('flag')).toEqual([]);
  });

  test('holds when it arrives before its item', async () => {
    const devices = await createHuntingDevices();
    devices.link.faultRates = { drop: 1 };
    const item = await devices.logItem('find');
    devices.link.faultRates = {};
    await devices.undoLastItem();

    await devices.deliverMessage(item);

    expect(devices.getRecords('find')).toEqual([]);
  });

  test('spares a find that was edited on the phone', async () => {
    const devices = await createHuntingDevices();
    const item = await devices.logItem('find');
    await devices.account.findService.updateFind(item.id, { category: 'coin' });

    await devices.undoLastItem();

    expect(devices.getRecords('find')).toMatchObject([{ category: 'coin' }]);
  });
});

describe('full storage', () => {
  async function logFindWithFullStorage() {
    vi.spyOn(console, 'warn').mockReturnValue(undefined);
    const devices = await createHuntingDevices();
    devices.phoneStorage.beforeWrite = throwStorageError;
    await devices.logItem('find');
    return devices;
  }

  test('leaves the item unacknowledged on the watch', async () => {
    const devices = await logFindWithFullStorage();

    expect(devices.getWatchState().outbox.entries).toHaveLength(1);
  });

  test('is reported in the link state', async () => {
    const devices = await logFindWithFullStorage();

    expect(devices.services.watchService.linkStore.getState().hasUnsavedItems).toBe(true);
  });

  test('delays the item until there is space', async () => {
    const devices = await logFindWithFullStorage();
    devices.phoneStorage.beforeWrite = () => undefined;

    await devices.advanceBy(11_000);

    expect(devices.getRecords('find')).toMatchObject([{ findNumber: 1 }]);
  });
});

describe('malformed message', () => {
  const MALFORMED_JSON = '{"id":"broken","type":"find","lat":"north"}';

  test('is acknowledged', async () => {
    const devices = await createHuntingDevices();

    await devices.deliverMessage(MALFORMED_JSON);

    const { acknowledgements } = JSON.parse(await devices.link.watchEnd.readPeerState());
    expect(acknowledgements).toEqual([{ id: 'broken', findNumber: null }]);
  });

  test('is kept in storage', async () => {
    const devices = await createHuntingDevices();

    await devices.deliverMessage(MALFORMED_JSON);

    const json = await devices.phoneStorage.getItem('watch/quarantine');
    expect(JSON.parse(json)).toEqual([MALFORMED_JSON]);
  });

  test('is not kept when it holds fixes', async () => {
    const devices = await createHuntingDevices();

    await devices.deliverMessage('{"id":"broken","type":"fixes","fixes":[[1,52.1,0.9]]}');

    expect(await devices.phoneStorage.getItem('watch/quarantine')).toBeNull();
  });

  test('does not block the item behind it', async () => {
    const devices = await createHuntingDevices();
    await devices.setLinkStatus('outOfRange');
    await devices.deliverMessage('not JSON');
    await devices.logItem('flag');

    await devices.setLinkStatus('linked');

    expect(devices.getRecords('flag')).toHaveLength(1);
    expect(await devices.link.phoneEnd.readInbox()).toEqual([]);
  });
});
