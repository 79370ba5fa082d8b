import { formatFindNumber, sortByTime } from '@furrow/core';
import { describe, expect, test, vi } from 'vitest';

import { buildFindInput } from '../../../test-utils/buildFindInput';
import { TEST_START_MS } from '../../../test-utils/createTestApp';
import { createHuntingDevices, createLinkedDevices } from '../../../test-utils/linkedDevices';
import { captureMessages, deliverOneByOne } from '../../../test-utils/watchHunts';

function getLabelsInDiggingOrder(devices) {
  return sortByTime(devices.getRecords('find'), ({ createdAt }) => createdAt).map(formatFindNumber);
}

async function logFinds(devices, findCount) {
  for (let count = 0; count < findCount; count += 1) {
    await devices.advanceBy(60_000);
    await devices.logItem('find');
  }
}

async function logFindOnPhone({ account }, createdAt) {
  const findNumber = await account.findNumberCounter.reserveFindNumber();
  return account.findService.createFind(buildFindInput({ findNumber, createdAt }));
}

describe('bag numbers', () => {
  test('stay in digging order when the finds arrive in another', async () => {
    const devices = await createHuntingDevices();
    await devices.account.findNumberCounter.setNextFindNumber(14);
    const [first, second, third] = await captureMessages(devices, () => logFinds(devices, 3));

    await deliverOneByOne(devices, [second, third, first]);

    expect(getLabelsInDiggingOrder(devices)).toEqual(['14', '15', '16']);
  });

  test('skip that of a find whose undo arrived first', async () => {
    const devices = await createHuntingDevices();
    const [find, undo] = await captureMessages(devices, async () => {
      await devices.logItem('find');
      await devices.undoLastItem();
    });

    await deliverOneByOne(devices, [undo, find]);

    expect(await devices.account.findNumberCounter.reserveFindNumber()).toBe(2);
  });

  test.each([
    ['watch', '2027-01-02T09:00:30.000Z'],
    ['phone', '2027-01-02T09:01:30.000Z'],
  ])('that both devices issued get a suffix on the later find, from the %s', async (source, at) => {
    const devices = await createHuntingDevices();
    await devices.setLinkStatus('outOfRange');
    await logFinds(devices, 1);
    await logFindOnPhone(devices, at);

    await devices.setLinkStatus('linked');

    const { findService, repository } = devices.account;
    const [announcedId] = findService.suffixStore.getState().unannouncedFindIds;
    expect(getLabelsInDiggingOrder(devices)).toEqual(['1', '1b']);
    expect(repository.getRecord('find', announcedId).source).toBe(source);
  });
});

describe('trash', () => {
  test('is stored without a number, and needs no completion', async () => {
    const devices = await createHuntingDevices();

    await devices.logItem('trash');

    expect(devices.getRecords('find')).toMatchObject([
      { category: 'trash', huntId: devices.hunt.id, findNumber: null, needsCompletion: false },
    ]);
  });

  test('is counted apart from finds', async () => {
    const devices = await createHuntingDevices();

    await devices.logItem('trash');

    expect(devices.getWatchHuntState().hunt).toMatchObject({ findCount: 0, trashCount: 1 });
  });

  test('is removed by an undo', async () => {
    const devices = await createHuntingDevices();
    await devices.logItem('trash');

    await devices.undoLastItem();

    expect(devices.getRecords('find')).toEqual([]);
  });
});

describe("the watch's report of an undo", () => {
  test('is "removed" for an unedited find', async () => {
    const devices = await createHuntingDevices();
    await devices.logItem('find');

    await devices.undoLastItem();

    expect(devices.getWatchState().notice.type).toBe('removed');
  });

  test.each(['find', 'trash'])('is "kept" for %s that was edited on the phone', async (type) => {
    const devices = await createHuntingDevices();
    const { id } = await devices.logItem(type);
    await devices.account.findService.updateFind(id, { title: 'Musket ball' });

    await devices.undoLastItem();

    expect(devices.getWatchState().notice.type).toBe('kept');
  });
});

test('removes from the watch a find that is deleted on the phone', async () => {
  const devices = await createHuntingDevices();
  const { id } = await devices.logItem('find');

  await devices.account.findService.deleteFind(id);
  await devices.advanceBy(0);

  expect(devices.getWatchRecentItems()).toEqual([]);
});

test('gives no hunt to a find logged three days after the phone ended it', async () => {
  const devices = await createHuntingDevices();
  await devices.setLinkStatus('outOfRange');
  await devices.endHunt();
  await devices.advanceBy(3 * 24 * 3_600_000);
  await devices.logItem('find');

  await devices.setLinkStatus('linked');

  expect(devices.getRecords('find')).toMatchObject([{ huntId: null }]);
});

test('stores a find that is logged without a hunt', async () => {
  const devices = await createLinkedDevices();

  await devices.logItem('find');

  expect(devices.getRecords('find')).toMatchObject([{ huntId: null, findNumber: 1, lat: 52.1 }]);
});

test.each(['find', 'flag'])('gives a %s the UTC offset after the clocks change', async (type) => {
  const devices = await createHuntingDevices();
  vi.spyOn(devices.adapters.clock, 'getUtcOffsetMinutes').mockImplementation((atMs) =>
    atMs > TEST_START_MS ? 60 : 0,
  );
  await devices.advanceBy(60_000);

  await devices.logItem(type);

  expect(devices.getRecords(type)).toMatchObject([{ utcOffsetMinutes: 60 }]);
});

describe('a watch of protocol version 1', () => {
  function buildItem({ account, hunt }, minute) {
    const position = { lat: 52.1, lon: 0.9, accuracyM: 4 };
    const at = TEST_START_MS + minute * 60_000;
    const { userId } = account;
    return { id: crypto.randomUUID(), type: 'find', ...position, at, userId, huntId: hunt.id };
  }

  test('has its find stored whole, and is told the number', async () => {
    const devices = await createHuntingDevices();
    const item = buildItem(devices, 0);

    await devices.deliverMessage(item);

    const { acknowledgements } = JSON.parse(await devices.link.watchEnd.readPeerState());
    expect(acknowledgements).toEqual([{ id: item.id, findNumber: 1 }]);
    expect(devices.getRecords('find')).toMatchObject([
      { id: item.id, huntId: devices.hunt.id, lat: 52.1, lon: 0.9, accuracyM: 4 },
    ]);
  });

  test('has its queue numbered in digging order', async () => {
    const devices = await createHuntingDevices();
    await devices.setLinkStatus('outOfRange');
    await deliverOneByOne(
      devices,
      [2, 3, 1].map((minute) => buildItem(devices, minute)),
    );

    await devices.setLinkStatus('linked');

    expect(getLabelsInDiggingOrder(devices)).toEqual(['1', '2', '3']);
  });
});
