import { describe, expect, test } from 'vitest';

import {
  createHuntingDevices,
  createLinkedDevices,
  NO_WATCH_FIX,
} from '../../../test-utils/linkedDevices';
import { walkNorth } from '../../../test-utils/walking';

const PIN_POSITION = { lat: 51.5, lon: -1.2, accuracyM: null };

describe('an item without a usable watch fix', () => {
  test.each([
    ['no position', NO_WATCH_FIX],
    ['position 0,0', { lat: 0, lon: 0 }],
  ])("with %s takes the phone's position at the gesture, not at delivery", async (_name, fix) => {
    const devices = await createHuntingDevices();
    await devices.setLinkStatus('outOfRange');
    await devices.logItem('find', fix);
    await walkNorth(devices, { distanceM: 100 });

    await devices.setLinkStatus('linked');

    expect(devices.getRecords('find')[0].lat).toBeCloseTo(51.972, 4);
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

    expect(devices.getUnassignedItems()).toMatchObject([
      { huntId: devices.hunt.id, position: null },
    ]);
  });
});

describe('the review list', () => {
  async function createDevicesWithUnassignedItem(type) {
    const devices = await createLinkedDevices();
    const message = await devices.logItem(type);
    return { devices, message, item: devices.getUnassignedItems()[0] };
  }

  test('receives an item whose hunt was deleted', async () => {
    const devices = await createHuntingDevices();
    await devices.setLinkStatus('outOfRange');
    await devices.logItem('flag');
    await devices.account.huntService.deleteHunt(devices.hunt.id);

    await devices.setLinkStatus('linked');

    expect(devices.getUnassignedItems()).toMatchObject([{ type: 'flag', huntId: null }]);
  });

  test('sends the number of a find to the watch before the find is reviewed', async () => {
    const { devices } = await createDevicesWithUnassignedItem('find');

    expect(devices.getWatchState().recentFinds).toMatchObject([{ findNumber: 1 }]);
  });

  test('keeps one copy of an item through a restart and a redelivery', async () => {
    const { devices, message } = await createDevicesWithUnassignedItem('find');

    await devices.launchPhone();
    await devices.deliverMessage(message);

    expect(devices.getUnassignedItems()).toMatchObject([{ findNumber: 1 }]);
  });

  test('saves a find without a hunt under its number', async () => {
    const { devices, item } = await createDevicesWithUnassignedItem('find');

    await devices.account.watchReviewService.saveItem(item, {
      huntId: null,
      position: PIN_POSITION,
    });

    expect(devices.getRecords('find')).toMatchObject([
      { huntId: null, findNumber: 1, lat: 51.5, needsCompletion: true },
    ]);
  });

  test('moves a flag into the chosen hunt', async () => {
    const { devices, item } = await createDevicesWithUnassignedItem('flag');
    const { id: huntId } = await devices.startHunt();

    await devices.account.watchReviewService.saveItem(item, { huntId, position: item.position });

    expect(devices.getRecords('flag')).toMatchObject([{ huntId }]);
    expect(devices.getUnassignedItems()).toEqual([]);
  });

  test('refuses a flag without a hunt', async () => {
    const { devices, item } = await createDevicesWithUnassignedItem('flag');

    const result = devices.account.watchReviewService.saveItem(item, item);

    await expect(result).rejects.toThrow('huntId is null');
  });

  test('ignores the redelivery of a discarded item', async () => {
    const { devices, message, item } = await createDevicesWithUnassignedItem('find');
    await devices.account.watchReviewService.discardItem(item);

    await devices.deliverMessage(message);

    expect(devices.getUnassignedItems()).toEqual([]);
  });

  test('drops an item that the watch undoes', async () => {
    const { devices } = await createDevicesWithUnassignedItem('find');

    await devices.undoLastItem();

    expect(devices.getUnassignedItems()).toEqual([]);
  });

  test('omits a saved item when the app died before removing it', async () => {
    const { devices, item } = await createDevicesWithUnassignedItem('find');
    devices.shouldCrash = () => devices.getRecords('find').length > 0;
    void devices.account.watchReviewService.saveItem(item, item);
    await devices.advanceBy(0);
    devices.shouldCrash = () => false;

    await devices.launchPhone();

    expect(devices.getUnassignedItems()).toEqual([]);
  });
});
