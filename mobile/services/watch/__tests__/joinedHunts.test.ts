import { expect, test } from 'vitest';

import { buildFindInput } from '../../../test-utils/buildFindInput';
import { createLinkedDevices } from '../../../test-utils/linkedDevices';
import {
  captureMessages,
  createWatchHuntDevices,
  deliverOneByOne,
  readWatchFixTimes,
  runOnWatch,
  walkWithWatch,
} from '../../../test-utils/watchHunts';

/** The watch records 100 m alone. Then the phone starts too, and both record the next 100 m. */
async function startBothApart() {
  const devices = await createWatchHuntDevices('outOfRange');
  await walkWithWatch(devices, { distanceM: 100 });
  await devices.logItem('flag');
  const { id: huntId } = await devices.startHunt({ siteName: 'Long Meadow' });
  await devices.account.findService.createFind(
    buildFindInput({ huntId, createdAt: '2027-01-02T09:01:40.000Z' }),
  );
  await walkWithWatch(devices, { distanceM: 100, northM: 100, phone: 'carried' });
  return devices;
}

const endOnWatch = (devices) => runOnWatch(devices, 'endHunt');
const endOnPhone = (devices) => devices.endHunt();
const reconnect = (devices) => devices.setLinkStatus('linked');

test.each([
  ['both are running', [reconnect, endOnWatch]],
  ['the watch has ended its own', [endOnWatch, reconnect]],
  ['the phone has ended its own', [endOnPhone, reconnect, endOnWatch]],
  ['both have ended', [endOnPhone, endOnWatch, reconnect]],
])('makes one hunt of two that were started apart, when %s', async (_name, steps) => {
  const devices = await startBothApart();

  for (const runStep of steps) await runStep(devices);

  const hunts = devices.getRecords('hunt');
  expect(hunts).toMatchObject([
    {
      siteName: 'Long Meadow',
      startedAt: '2027-01-02T09:00:00.000Z',
      endedAt: '2027-01-02T09:03:20.000Z',
      distanceM: expect.closeTo(200, -1),
    },
  ]);
  const items = [...devices.getRecords('flag'), ...devices.getRecords('find')];
  expect(items).toMatchObject([{ huntId: hunts[0].id }, { huntId: hunts[0].id }]);
  expect((await readWatchFixTimes(devices, hunts[0])).length).toBeGreaterThan(66);
});

test("keeps the watch's trail from the time that was trimmed from the phone's hunt", async () => {
  const devices = await startBothApart();
  await endOnPhone(devices);
  await endOnWatch(devices);
  const [{ id, startedAt }] = devices.getRecords('hunt');
  const startMs = Date.parse(startedAt);
  await devices.account.huntCorrectionService.trimHunt(id, { startMs, endMs: startMs + 20_000 });

  await reconnect(devices);

  expect(devices.getRecords('hunt')).toMatchObject([{ distanceM: expect.closeTo(200, -1) }]);
});

test('leaves one track file after a join', async () => {
  const devices = await startBothApart();

  await reconnect(devices);

  expect(devices.adapters.fileStore.contentsByPath.size).toBe(1);
});

test("joins a start on the watch to the phone's earlier hunt", async () => {
  const devices = await createLinkedDevices();
  await devices.setLinkStatus('outOfRange');
  const { id } = await devices.startHunt();
  await devices.advanceBy(600_000);
  await runOnWatch(devices, 'startHunt');

  await reconnect(devices);

  expect(devices.getRecords('hunt')).toMatchObject([{ id, status: 'recording' }]);
  expect(devices.getWatchState().hunt.id).toBe(id);
});

test("joins the phone's later hunt to that of a watch without GPS", async () => {
  const devices = await createWatchHuntDevices('outOfRange');
  await devices.advanceBy(1_200_000);
  await devices.startHunt();

  await reconnect(devices);

  expect(devices.getRecords('hunt')).toHaveLength(1);
  expect(devices.getWatchHuntState().hunt.elapsedMs).toBe(1_200_000);
});

test("keeps the phone's hunt running when an earlier end arrives after the join", async () => {
  const devices = await createLinkedDevices();
  const messages = await captureMessages(devices, async () => {
    await runOnWatch(devices, 'startHunt');
    await devices.advanceBy(600_000);
    await endOnWatch(devices);
  });
  await devices.advanceBy(600_000);
  await devices.startHunt();
  await devices.advanceBy(60_000);

  await deliverOneByOne(devices, messages);

  const { huntState } = JSON.parse(await devices.link.watchEnd.readPeerState());
  expect(huntState.hunt).toMatchObject({ status: 'recording', elapsedMs: 660_000 });
});

test("counts the watch's trail although the phone's hunt was paused", async () => {
  const devices = await createLinkedDevices();
  await devices.setLinkStatus('outOfRange');
  await devices.startHunt();
  await devices.account.recordingService.pauseHunt();
  await devices.advanceBy(600_000);
  await runOnWatch(devices, 'startHunt');
  await walkWithWatch(devices, { distanceM: 100 });
  await endOnWatch(devices);

  await reconnect(devices);

  expect(devices.getRecords('hunt')).toMatchObject([{ distanceM: expect.closeTo(100, -1) }]);
});

test("ends yesterday's paused hunt instead of joining it", async () => {
  const devices = await createLinkedDevices();
  await devices.setLinkStatus('outOfRange');
  await devices.startHunt();
  await devices.account.recordingService.pauseHunt();
  await devices.advanceBy(24 * 3_600_000);
  await runOnWatch(devices, 'startHunt');

  await reconnect(devices);

  expect(devices.getRecords('hunt')).toMatchObject([
    { endedAt: '2027-01-02T09:00:00.000Z' },
    { startedAt: '2027-01-03T09:00:00.000Z', status: 'recording' },
  ]);
});

test("keeps yesterday's unfinished watch hunt apart from today's on the phone", async () => {
  const devices = await createWatchHuntDevices('outOfRange');
  await walkWithWatch(devices, { distanceM: 100 });
  await devices.advanceBy(24 * 3_600_000);
  await devices.startHunt();

  await reconnect(devices);

  expect(devices.getRecords('hunt')).toMatchObject([
    { status: 'recording' },
    { endedAt: '2027-01-02T09:01:40.000Z', distanceM: expect.closeTo(100, 0) },
  ]);
});

test("gives the phone's next hunt the fixes of a watch that missed its start", async () => {
  const devices = await createWatchHuntDevices();
  await devices.setLinkStatus('outOfRange');
  await devices.endHunt();
  await devices.advanceBy(600_000);
  const { id } = await devices.startHunt();
  await walkWithWatch(devices, { distanceM: 100 });
  await reconnect(devices);

  await devices.endHunt();

  expect(devices.getRecords('hunt')).toMatchObject([
    { distanceM: 0 },
    { id, distanceM: expect.closeTo(100, 0) },
  ]);
});
