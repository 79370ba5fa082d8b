import { describe, expect, test, vi } from 'vitest';

import { buildFindInput } from '../../../test-utils/buildFindInput';
import { throwStorageError } from '../../../test-utils/createTestApp';
import { createHuntingDevices, createLinkedDevices } from '../../../test-utils/linkedDevices';
import {
  captureMessages,
  createWatchHuntDevices,
  deliverOneByOne,
  getQueuedMessages,
  runOnWatch,
  walkWithWatch,
} from '../../../test-utils/watchHunts';

const getRecording = ({ account }) => account.recordingService.store.getState();

/** 100 m, a find, a pause of 10 minutes and another 100 m. */
async function recordWholeHunt(devices) {
  await runOnWatch(devices, 'startHunt');
  await walkWithWatch(devices, { distanceM: 100 });
  await devices.logItem('find');
  await runOnWatch(devices, 'pauseHunt');
  await devices.advanceBy(600_000);
  await runOnWatch(devices, 'resumeHunt');
  await walkWithWatch(devices, { distanceM: 100, eastM: 50 });
  await runOnWatch(devices, 'endHunt');
}

const WHOLE_HUNT = {
  status: 'finished',
  startedAt: '2027-01-02T09:00:00.000Z',
  endedAt: '2027-01-02T09:13:20.000Z',
  pausedSeconds: 600,
  distanceM: expect.closeTo(200, -1),
};

describe('a hunt that is started on the watch', () => {
  test('counts a night with a flat battery as a pause', async () => {
    const devices = await createWatchHuntDevices('outOfRange');
    await walkWithWatch(devices, { distanceM: 60 });
    devices.watchProcess.kill();
    await devices.advanceBy(72_000_000);
    await devices.launchWatch();

    await runOnWatch(devices, 'endHunt');
    await devices.setLinkStatus('linked');
    await devices.advanceBy(5000);

    expect(devices.getRecords('hunt')).toMatchObject([
      { pausedSeconds: expect.closeTo(72_000, -1) },
    ]);
  });

  test('becomes the live hunt on the phone', async () => {
    const devices = await createWatchHuntDevices();

    const huntId = devices.getWatchState().hunt.id;
    expect(getRecording(devices)).toMatchObject({ status: 'recording', huntId });
  });

  test("starts the phone's GPS when the phone app is opened", async () => {
    const devices = await createLinkedDevices();
    devices.phoneProcess.kill();
    await runOnWatch(devices, 'startHunt');
    await walkWithWatch(devices, { distanceM: 100 });

    await devices.launchPhone();

    expect(getRecording(devices).status).toBe('recording');
    expect(devices.adapters.locationProvider.isBackgroundTaskRegistered).toBe(true);
  });

  test.each(['linked', 'outOfRange'])('arrives whole when recorded while %s', async (status) => {
    const devices = await createLinkedDevices();
    await devices.setLinkStatus(status);
    await recordWholeHunt(devices);
    await devices.advanceBy(3_600_000);

    await devices.setLinkStatus('linked');

    expect(devices.getRecords('hunt')).toMatchObject([WHOLE_HUNT]);
    expect(getQueuedMessages(devices)).toEqual([]);
  });

  test.each([
    ['in order', (messages) => messages],
    ['in reverse', (messages) => [...messages].reverse()],
    ['twice', (messages) => [...messages, ...messages]],
  ])('is the same when its messages arrive one by one, %s', async (_name, arrange) => {
    const devices = await createLinkedDevices();
    const messages = await captureMessages(devices, () => recordWholeHunt(devices));

    await deliverOneByOne(devices, arrange(messages));

    const hunts = devices.getRecords('hunt');
    expect(hunts).toMatchObject([WHOLE_HUNT]);
    expect(devices.getRecords('find')).toMatchObject([{ huntId: hunts[0].id }]);
  });

  test('stays apart from the next hunt, whose start overtakes its end', async () => {
    const devices = await createWatchHuntDevices();
    const [end, start] = await captureMessages(devices, async () => {
      await devices.advanceBy(60_000);
      await runOnWatch(devices, 'endHunt');
      await devices.advanceBy(60_000);
      await runOnWatch(devices, 'startHunt');
    });

    await deliverOneByOne(devices, [start, end]);

    expect(devices.account.repository.getRecord('hunt', end.huntId).endedAt).toBe(
      '2027-01-02T09:01:00.000Z',
    );
    expect(getRecording(devices).huntId).toBe(start.huntId);
  });

  test.each([
    ['pauseHunt', 'paused'],
    ['endHunt', 'finished'],
  ])('follows %s on the phone', async (methodName, status) => {
    const devices = await createWatchHuntDevices();

    await devices.account.recordingService[methodName]();
    await devices.advanceBy(0);

    expect(devices.getWatchState().hunt.status).toBe(status);
  });

  test('keeps a chunk on the watch until the track file holds it', async () => {
    vi.spyOn(console, 'warn').mockReturnValue(undefined);
    const devices = await createWatchHuntDevices();
    devices.adapters.fileStore.beforeWrite = throwStorageError;

    await walkWithWatch(devices, { distanceM: 90 });

    expect(getQueuedMessages(devices)).toMatchObject([{ type: 'fixes' }]);
  });
});

describe('a hunt that is started on the phone', () => {
  async function runOutOfRangeAfterOneMinute(methodName) {
    const devices = await createHuntingDevices();
    await devices.setLinkStatus('outOfRange');
    await devices.advanceBy(60_000);
    await runOnWatch(devices, methodName);
    await devices.advanceBy(3_600_000);
    return devices;
  }

  test('pauses at the time of a late pause', async () => {
    const devices = await runOutOfRangeAfterOneMinute('pauseHunt');

    await devices.setLinkStatus('linked');

    expect(devices.getWatchHuntState().hunt).toMatchObject({ status: 'paused', elapsedMs: 60_000 });
  });

  test('is resumed from the watch', async () => {
    const devices = await createHuntingDevices();
    await devices.account.recordingService.pauseHunt();
    await devices.advanceBy(60_000);

    await runOnWatch(devices, 'resumeHunt');

    expect(getRecording(devices).status).toBe('recording');
  });

  test('ends at the time of a late end', async () => {
    const devices = await runOutOfRangeAfterOneMinute('endHunt');

    await devices.setLinkStatus('linked');

    expect(devices.getRecords('hunt')).toMatchObject([{ endedAt: '2027-01-02T09:01:00.000Z' }]);
  });

  test('keeps the earlier end when both devices ended it', async () => {
    const devices = await runOutOfRangeAfterOneMinute('endHunt');
    await devices.endHunt();

    await devices.setLinkStatus('linked');

    expect(devices.getRecords('hunt')).toMatchObject([{ endedAt: '2027-01-02T09:01:00.000Z' }]);
  });

  test('ignores a late end when the user has since logged a find on the phone', async () => {
    const devices = await runOutOfRangeAfterOneMinute('endHunt');
    await devices.account.findService.createFind(
      buildFindInput({ huntId: devices.hunt.id, createdAt: '2027-01-02T10:00:00.000Z' }),
    );

    await devices.setLinkStatus('linked');

    expect(getRecording(devices).status).toBe('recording');
  });

  test('ignores a redelivered end after the phone has lengthened it', async () => {
    const devices = await createHuntingDevices();
    const [end] = await captureMessages(devices, () => runOnWatch(devices, 'endHunt'));
    await devices.deliverMessage(end);
    const endedAtMs = Date.parse('2027-01-02T09:01:00.000Z');
    await devices.account.recordingService.reviseTrack(end.huntId, (track) => ({
      ...track,
      endedAtMs,
    }));

    await devices.deliverMessage(end);

    expect(devices.getRecords('hunt')).toMatchObject([{ endedAt: '2027-01-02T09:01:00.000Z' }]);
  });

  test('releases a later find that overtook the end', async () => {
    const devices = await createHuntingDevices();
    const [end, find] = await captureMessages(devices, async () => {
      await runOnWatch(devices, 'endHunt');
      await devices.advanceBy(600_000);
      await devices.logItem('find');
    });

    await deliverOneByOne(devices, [find, end]);

    expect(devices.getRecords('find')).toMatchObject([{ huntId: null }]);
  });
});
