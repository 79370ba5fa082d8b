import { offsetPosition } from '@furrow/core';
import { expect, test } from 'vitest';

import { createHuntingDevices } from '../../../test-utils/linkedDevices';
import { FIELD_ORIGIN } from '../../../test-utils/walking';
import { captureMessages, deliverOneByOne, walkWithWatch } from '../../../test-utils/watchHunts';

async function setOutcome(devices, flag, outcome) {
  await devices.advanceBy(1000);
  await devices.watch.getServices().itemService.setFlagOutcome(flag, outcome);
}

/** The messages that drop a flag, close it as `nothing` and reopen it. */
async function captureFlagMessages() {
  const devices = await createHuntingDevices();
  const [flag, closing, reopening] = await captureMessages(devices, async () => {
    const item = await devices.logItem('flag');
    await setOutcome(devices, item, 'nothing');
    await setOutcome(devices, item, null);
  });
  return { devices, flag, closing, reopening };
}

function createFlag({ account }, eastM) {
  const position = { ...offsetPosition(FIELD_ORIGIN, { eastM, northM: 0 }), accuracyM: 4 };
  return account.flagService.createFlag(null, position);
}

test.each([
  ['find', ['other']],
  ['trash', ['trash']],
  ['nothing', []],
])('closes a flag that is dug on the watch as %s', async (outcome, categories) => {
  const devices = await createHuntingDevices();
  const flag = await devices.logItem('flag');

  await devices.watch.getServices().itemService.digFlag(flag, outcome);
  await devices.advanceBy(0);

  expect(devices.getRecords('flag')).toMatchObject([{ outcome }]);
  expect(devices.getRecords('find').map(({ category }) => category)).toEqual(categories);
});

test('applies an outcome that arrives before its flag', async () => {
  const { devices, flag, closing } = await captureFlagMessages();

  await deliverOneByOne(devices, [closing, flag]);

  expect(devices.getRecords('flag')).toMatchObject([
    { outcome: 'nothing', closedAt: '2027-01-02T09:00:01.000Z' },
  ]);
});

test('keeps the later of two outcomes that arrive in reverse', async () => {
  const { devices, flag, closing, reopening } = await captureFlagMessages();

  await deliverOneByOne(devices, [flag, reopening, closing]);

  expect(devices.getRecords('flag')).toMatchObject([{ outcome: null }]);
});

test('keeps a flag that was reopened on the phone open when its outcome is redelivered', async () => {
  const { devices, flag, closing } = await captureFlagMessages();
  await deliverOneByOne(devices, [closing, flag]);
  await devices.account.flagService.reopenFlag(flag.id);

  await deliverOneByOne(devices, [closing, flag]);

  expect(devices.getRecords('flag')).toMatchObject([{ outcome: null }]);
});

test('sends the watch the open flags of earlier visits, and no closed one', async () => {
  const devices = await createHuntingDevices();
  const [openFlag, closedFlag] = [await createFlag(devices, 10), await createFlag(devices, 20)];

  await devices.account.flagService.closeFlag(closedFlag.id, 'nothing');
  await devices.advanceBy(0);

  expect(devices.getWatchHuntState().openFlags).toMatchObject([{ id: openFlag.id }]);
});

test('sends the watch the 50 flags nearest to its trail', async () => {
  const devices = await createHuntingDevices();
  const nearFlag = await createFlag(devices, 10);
  await devices.advanceBy(1000);
  for (let count = 0; count < 50; count += 1) await createFlag(devices, 5000);

  await walkWithWatch(devices, { distanceM: 70 });

  const flagIds = devices.getWatchHuntState().openFlags.map(({ id }) => id);
  expect(flagIds).toHaveLength(50);
  expect(flagIds).toContain(nearFlag.id);
});
