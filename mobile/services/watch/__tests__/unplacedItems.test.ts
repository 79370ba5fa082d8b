import { describe, expect, test } from 'vitest';

import {
  createHuntingDevices,
  createLinkedDevices,
  NO_WATCH_FIX,
} from '../../../test-utils/linkedDevices';
import { walkNorth } from '../../../test-utils/walking';
import { selectQuickFinds, selectUnplacedItems } from '../watchItems';

const PIN_POSITION = { lat: 51.5, lon: -1.2, accuracyM: null };

function getUnplacedItems({ getRecords }) {
  return selectUnplacedItems(getRecords('find'), getRecords('flag'));
}

describe('an item without a usable watch fix', () => {
  test.each([
    ['no position', NO_WATCH_FIX],
    ['position 0,0', { lat: 0, lon: 0 }],
  ])("with %s takes the phone's position at the gesture, not at delivery", async (_name, fix) => {
    const devices = await createHuntingDevices();
    devices.link.faultRates = { drop: 1 };
    await devices.logItem('find', fix);
    await walkNorth(devices, { distanceM: 100 });

    await devices.deliverWithoutFaults();

    expect(devices.getRecords('find')[0].lat).toBeCloseTo(51.972, 4);
  });

  test('has no position on either device when the phone was out of range', async () => {
    const devices = await createHuntingDevices();
    await walkNorth(devices, { distanceM: 20 });
    await devices.setLinkStatus('outOfRange');
    await devices.logItem('find', NO_WATCH_FIX);

    await devices.setLinkStatus('linked');

    expect(devices.getRecords('find')).toMatchObject([{ lat: null, accuracyM: null }]);
    expect(devices.getWatchRecentItems()).toMatchObject([{ hasPosition: false }]);
  });

  test('at 0,0 leaves the distance unchanged', async () => {
    const devices = await createHuntingDevices();
    await walkNorth(devices, { distanceM: 50 });
    const { store } = devices.account.recordingService;
    const { distanceM } = store.getState().figures;

    await devices.logItem('find', { lat: 0, lon: 0 });

    expect(store.getState().figures.distanceM).toBe(distanceM);
  });

  test('waits for manual placement when the phone has no track', async () => {
    const devices = await createHuntingDevices();

    await devices.logItem('find', { lat: 0, lon: 0 });

    expect(getUnplacedItems(devices)).toMatchObject([{ huntId: devices.hunt.id, lat: null }]);
  });
});

describe('the list of unplaced items', () => {
  async function createDevicesWithUnplacedItem(type) {
    const devices = await createLinkedDevices();
    const message = await devices.logItem(type);
    return { devices, message, item: getUnplacedItems(devices)[0] };
  }

  test('receives an item whose hunt was deleted', async () => {
    const devices = await createHuntingDevices();
    await devices.setLinkStatus('outOfRange');
    await devices.logItem('flag');
    await devices.account.huntService.deleteHunt(devices.hunt.id);

    await devices.setLinkStatus('linked');

    expect(getUnplacedItems(devices)).toMatchObject([{ type: 'flag', huntId: null }]);
  });

  test('sends the number of a find to the watch before the find is placed', async () => {
    const { devices } = await createDevicesWithUnplacedItem('find');

    expect(devices.getWatchRecentItems()).toMatchObject([{ numberLabel: '1' }]);
  });

  test('keeps one copy of an item through a restart and a redelivery', async () => {
    const { devices, message } = await createDevicesWithUnplacedItem('find');

    await devices.launchPhone();
    await devices.deliverMessage(message);

    expect(getUnplacedItems(devices)).toMatchObject([{ findNumber: 1 }]);
  });

  test.each(['find', 'flag'])('holds a %s as a record that waits for sync', async (type) => {
    const { devices, message } = await createDevicesWithUnplacedItem(type);

    expect(devices.account.storage.getPendingRecords()).toMatchObject([
      { isDirty: true, record: { entity: type, id: message.id } },
    ]);
  });

  test('releases a find that is completed without a hunt, under its number', async () => {
    const { devices, item } = await createDevicesWithUnplacedItem('find');

    await devices.account.findService.updateFind(item.id, { category: 'coin' });

    expect(devices.getRecords('find')).toMatchObject([{ huntId: null, findNumber: 1 }]);
    expect(getUnplacedItems(devices)).toEqual([]);
  });

  test('still offers a find for completion once it is placed', async () => {
    const { devices, item } = await createDevicesWithUnplacedItem('find');
    const { id: huntId } = await devices.startHunt();

    await devices.account.watchItemService.placeItem(item, huntId, PIN_POSITION);

    expect(selectQuickFinds(devices.getRecords('find'))).toMatchObject([{ huntId, lat: 51.5 }]);
  });

  test("moves a flag into the chosen hunt, after that hunt's flags", async () => {
    const { devices, item } = await createDevicesWithUnplacedItem('flag');
    const { id: huntId } = await devices.startHunt();
    await devices.logItem('flag', { lat: 53 });

    await devices.account.watchItemService.placeItem(item, huntId);

    expect(devices.account.repository.getRecord('flag', item.id)).toMatchObject({
      huntId,
      flagNumber: 2,
      lat: 52.1,
    });
    expect(getUnplacedItems(devices)).toEqual([]);
  });

  test('ignores the redelivery of a discarded item', async () => {
    const { devices, message, item } = await createDevicesWithUnplacedItem('find');
    await devices.account.watchItemService.discardItem(item);

    await devices.deliverMessage(message);

    expect(getUnplacedItems(devices)).toEqual([]);
  });

  test('drops an item that the watch undoes', async () => {
    const { devices } = await createDevicesWithUnplacedItem('find');

    await devices.undoLastItem();

    expect(getUnplacedItems(devices)).toEqual([]);
  });
});
