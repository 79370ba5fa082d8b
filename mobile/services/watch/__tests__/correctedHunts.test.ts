import { getTrackKey } from '@furrow/core';
import { describe, expect, test, vi } from 'vitest';

import { createHuntingDevices } from '../../../test-utils/linkedDevices';
import {
  deliverOneByOne,
  getQueuedMessages,
  runOnWatch,
  walkWithWatch,
} from '../../../test-utils/watchHunts';

describe('a late end from the watch', () => {
  async function endOnBothDevicesApart() {
    const devices = await createHuntingDevices();
    await walkWithWatch(devices, { distanceM: 40, phone: 'carried' });
    await devices.setLinkStatus('outOfRange');
    await runOnWatch(devices, 'endHunt');
    await devices.endHunt();
    await devices.advanceBy(600_000);
    return devices;
  }

  test('keeps the trail of a hunt that has since been resumed', async () => {
    const devices = await endOnBothDevicesApart();
    const { recordingService } = devices.account;
    await recordingService.reopenHunt(devices.hunt.id);
    await walkWithWatch(devices, { distanceM: 60, eastM: 20, phone: 'carried' });

    await devices.setLinkStatus('linked');

    expect((await recordingService.endHunt()).distanceM).toBeCloseTo(100, -1);
  });

  test('does not end the next hunt when another phone has resumed its own', async () => {
    const devices = await endOnBothDevicesApart();
    const { recordingService, repository } = devices.account;
    await repository.updateRecord('hunt', devices.hunt.id, {
      status: 'recording',
      endedAt: null,
      recordingDeviceId: crypto.randomUUID(),
    });
    const { id: huntId } = await devices.startHunt();
    const end = getQueuedMessages(devices).find(({ type }) => type === 'end');
    devices.watchProcess.kill();
    await devices.setLinkStatus('linked');

    await devices.deliverMessage(end);

    expect(recordingService.store.getState()).toMatchObject({ huntId, status: 'recording' });
  });
});

test('saves a late find, and keeps its fixes queued, while another phone has the track file', async () => {
  const devices = await createHuntingDevices();
  await devices.setLinkStatus('outOfRange');
  await devices.logItem('find');
  await walkWithWatch(devices, { distanceM: 40 });
  await runOnWatch(devices, 'endHunt');
  await devices.endHunt();
  const { repository, syncService } = devices.account;
  const trackKey = getTrackKey(crypto.randomUUID());
  await repository.updateRecord('hunt', devices.hunt.id, { trackKey });
  vi.spyOn(syncService, 'fetchMedia').mockResolvedValue('notUploaded');
  const messages = getQueuedMessages(devices);
  devices.watchProcess.kill();
  await devices.setLinkStatus('linked');

  await deliverOneByOne(devices, messages.reverse());

  expect(devices.getRecords('find')).toMatchObject([{ huntId: devices.hunt.id }]);
  expect(devices.services.watchService.linkStore.getState().hasUnsavedItems).toBe(true);
});
