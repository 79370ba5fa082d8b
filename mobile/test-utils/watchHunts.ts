import { setImmediate as flushPromises } from 'node:timers/promises';

import { readTrackEntries } from '../services/hunts/trackFiles';
import { createLinkedDevices } from './linkedDevices';
import { buildFix, buildWalkFixes } from './walking';

/** Runs a method of the watch's hunt service, such as `startHunt`. */
export async function runOnWatch(devices, methodName) {
  void devices.watch.getServices().huntService[methodName]();
  await flushPromises();
}

/** Linked devices with a hunt that has just been started on the watch. */
export async function createWatchHuntDevices(linkStatus = 'linked') {
  const devices = await createLinkedDevices();
  await devices.setLinkStatus(linkStatus);
  await runOnWatch(devices, 'startHunt');
  return devices;
}

/**
 * The wearer walks due north at 1 m/s. `phone` is `off` for no fixes, `carried`, or `parked` 200 m
 * to the west.
 */
export async function walkWithWatch(devices, { phone = 'off', ...walk }) {
  for (const [index, fix] of buildWalkFixes(devices, walk).entries()) {
    if (index > 0) await devices.advanceBy(1000);
    devices.watch.locationProvider.emitFix(fix);
    if (phone === 'off') continue;
    const phoneFix = phone === 'carried' ? fix : buildFix(devices, { eastM: -200 });
    await devices.adapters.locationProvider.deliverFixes([phoneFix]);
  }
  await flushPromises();
}

/** The watch's unacknowledged messages, chunks last. */
export function getQueuedMessages(devices) {
  const { outbox, chunks } = devices.getWatchState();
  return [...outbox.entries.map(({ message }) => message), ...chunks];
}

/** Runs `action` while the link loses everything, then stops the watch and returns its queue. */
export async function captureMessages(devices, action) {
  devices.link.faultRates = { drop: 1 };
  await action();
  const messages = getQueuedMessages(devices);
  devices.watchProcess.kill();
  devices.link.faultRates = {};
  return messages;
}

export async function deliverOneByOne(devices, messages) {
  for (const message of messages) await devices.deliverMessage(message);
}

/** The times of the watch's fixes in the hunt's track file, in ascending order. */
export async function readWatchFixTimes({ account }, hunt) {
  const entries = await readTrackEntries(account, hunt);
  return entries
    .filter(({ type }) => type === 'watchFix')
    .map(({ recordedAtMs }) => recordedAtMs)
    .sort();
}
