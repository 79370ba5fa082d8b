import { describe, expect, test, vi } from 'vitest';

import { createFakeAdapters } from '../../../../dev/fakes/createFakeAdapters';
import { recordHuntInOneBatch } from '../../../../dev/replay/headlessHunt';
import { GPS_NOISE } from '../../../../dev/simulation/gpsNoise';
import { simulateHunt } from '../../../../dev/simulation/simulateHunt';
import { TEST_START_MS } from '../../../test-utils/createTestApp';
import { createHuntingDevices, createLinkedDevices } from '../../../test-utils/linkedDevices';
import { buildFix, deliverFix, FIELD_ORIGIN } from '../../../test-utils/walking';
import {
  captureMessages,
  deliverOneByOne,
  getQueuedMessages,
  readWatchFixTimes,
  runOnWatch,
  walkWithWatch,
} from '../../../test-utils/watchHunts';

/** Lanes with a dig of three minutes in every quarter of an hour. */
function simulateFixes(hourCount) {
  const phases = Array.from({ length: hourCount * 4 }).flatMap(() => [
    { activity: { type: 'lanes' }, durationSeconds: 720 },
    { activity: { type: 'dig' }, durationSeconds: 180 },
  ]);
  const plan = { seed: 1, startPosition: FIELD_ORIGIN, noise: GPS_NOISE.typical, phases };
  return simulateHunt({ ...plan, startedAtMs: TEST_START_MS }).fixes;
}

async function recordOnWatch(devices, fixes) {
  await runOnWatch(devices, 'startHunt');
  devices.watch.display.lowerWrist();
  for (const fix of fixes) {
    await devices.advanceBy(fix.recordedAtMs - devices.adapters.clock.getNowMs());
    devices.watch.locationProvider.emitFix(fix);
  }
  await runOnWatch(devices, 'endHunt');
}

test("gives six hours recorded out of range the figures of the phone's own recording", async () => {
  const fixes = simulateFixes(6);
  const devices = await createLinkedDevices();
  await devices.setLinkStatus('outOfRange');
  await recordOnWatch(devices, fixes);

  await devices.setLinkStatus('linked');

  const { activeSeconds, idleSeconds, distanceM, areaM2, simplifiedTrack, endedAt } =
    await recordHuntInOneBatch(createFakeAdapters(TEST_START_MS), fixes);
  expect(distanceM).toBeGreaterThan(3000);
  expect(devices.getRecords('hunt')).toMatchObject([
    { activeSeconds, idleSeconds, distanceM, areaM2, simplifiedTrack, endedAt },
  ]);
});

describe('a backlog whose chunks arrive one by one', () => {
  async function captureBacklog() {
    const devices = await createLinkedDevices();
    const messages = await captureMessages(devices, () => recordOnWatch(devices, simulateFixes(2)));
    await deliverOneByOne(devices, messages.slice(0, 3));
    return { devices, chunks: messages.slice(3) };
  }

  test('writes one new track version', async () => {
    const { devices, chunks } = await captureBacklog();
    const appendText = vi.spyOn(devices.phoneFiles, 'appendText');

    await deliverOneByOne(devices, chunks);

    expect(chunks.length).toBeGreaterThan(5);
    expect(appendText).toHaveBeenCalledTimes(1);
  });

  test('is merged 5 s after the last arrival when the final chunk is lost', async () => {
    const { devices, chunks } = await captureBacklog();
    await deliverOneByOne(devices, chunks.slice(0, -1));

    await devices.advanceBy(5000);

    expect(await devices.link.phoneEnd.readInbox()).toEqual([]);
  });
});

describe('a phone that is recording too', () => {
  test.each(['carried', 'parked'])('adds no distance when it is %s', async (phone) => {
    const devices = await createHuntingDevices();
    await walkWithWatch(devices, { distanceM: 300, phone });

    await runOnWatch(devices, 'endHunt');

    expect(devices.getRecords('hunt')).toMatchObject([
      { distanceM: expect.closeTo(300, -1), simplifiedTrack: [expect.any(String)] },
    ]);
  });

  test.each([
    ['has fixes', (devices) => deliverFix(devices, { eastM: -200 })],
    ['has no GPS', () => undefined],
  ])('raises no reminder for an hour in the car when it %s', async (_name, runPhoneStep) => {
    const devices = await createHuntingDevices();
    const reminders = new Set();
    devices.account.recordingService.store.subscribe(({ reminder }) => reminders.add(reminder));
    await devices.setLinkStatus('outOfRange');

    for (let northM = 0; northM < 1800; northM += 5) {
      await devices.advanceBy(10_000);
      devices.watch.locationProvider.emitFix(buildFix(devices, { northM }));
      await runPhoneStep(devices);
    }
    await devices.setLinkStatus('linked');

    expect([...reminders]).toEqual([null]);
  });
});

describe('fixes that arrive after the phone has ended the hunt', () => {
  async function endBeforeDelivery() {
    const devices = await createHuntingDevices();
    await devices.setLinkStatus('outOfRange');
    await walkWithWatch(devices, { distanceM: 200 });
    await devices.endHunt();
    return devices;
  }

  function readStoredText({ phoneFiles, phoneStorage }) {
    return [...phoneFiles.contentsByPath.values(), ...phoneStorage.valuesByKey.values()].join();
  }

  test('update the figures, and queue the new track for upload', async () => {
    const devices = await endBeforeDelivery();

    await devices.setLinkStatus('linked');

    const [hunt] = devices.getRecords('hunt');
    expect(hunt.distanceM).toBeCloseTo(200, 0);
    const { mediaTasks } = devices.account.storage.getStoredRecord('hunt', hunt.id);
    expect(mediaTasks).toContainEqual({ action: 'upload', mediaKey: hunt.trackKey });
  });

  test('are dropped outside a trim', async () => {
    const devices = await endBeforeDelivery();
    const endedAtMs = TEST_START_MS + 100_000;
    await devices.account.recordingService.reviseTrack(devices.hunt.id, (track) => ({
      ...track,
      endedAtMs,
    }));

    await devices.setLinkStatus('linked');

    const [hunt] = devices.getRecords('hunt');
    expect((await readWatchFixTimes(devices, hunt)).at(-1)).toBeLessThanOrEqual(endedAtMs);
    expect(readStoredText(devices)).not.toMatch(/51\.973/);
  });

  test('are acknowledged and stored nowhere when the hunt was deleted', async () => {
    const devices = await endBeforeDelivery();
    await devices.account.huntService.deleteHunt(devices.hunt.id);

    await devices.setLinkStatus('linked');

    expect(getQueuedMessages(devices)).toEqual([]);
    expect(readStoredText(devices)).not.toMatch(/51\.97/);
  });

  test.each([
    ['interrupted', (devices) => devices.launchPhone()],
    ['paused', (devices) => runOnWatch(devices, 'pauseHunt')],
  ])('extend a hunt that it ended where it was %s', async (_name, stopRecording) => {
    const devices = await createHuntingDevices();
    await stopRecording(devices);
    await devices.setLinkStatus('outOfRange');
    await devices.advanceBy(60_000);
    await runOnWatch(devices, 'resumeHunt');
    await walkWithWatch(devices, { distanceM: 200 });
    await devices.endHunt();

    await devices.setLinkStatus('linked');

    expect(devices.getRecords('hunt')).toMatchObject([
      { endedAt: '2027-01-02T09:04:20.000Z', distanceM: expect.closeTo(200, 0) },
    ]);
  });
});

test("fills the gap of a killed phone app with the watch's fixes", async () => {
  const devices = await createHuntingDevices();
  await walkWithWatch(devices, { distanceM: 58, phone: 'carried' });
  devices.phoneProcess.kill();
  await walkWithWatch(devices, { distanceM: 170, northM: 58 });

  await devices.launchPhone();
  await walkWithWatch(devices, { distanceM: 4, northM: 228 });

  expect(devices.account.recordingService.store.getState()).toMatchObject({
    status: 'recording',
    figures: { distanceM: expect.closeTo(230, -1) },
  });
});
