import { MS_PER_DAY, MS_PER_HOUR } from '@furrow/core';
import { describe, expect, test } from 'vitest';

import { buildFindInput } from '../../../test-utils/buildFindInput';
import { createTestApp, restartTestApp, TEST_START_MS } from '../../../test-utils/createTestApp';
import { FINDSPOT, getFinds, getFlags, insertFlag } from '../../../test-utils/findDrafts';

describe('logTrash', () => {
  test('stores one piece without using a number', async () => {
    const { account } = await createTestApp();

    const find = await account.findService.logTrash({ ...FINDSPOT, huntId: null });

    expect(find).toMatchObject({ ...FINDSPOT, category: 'trash', findNumber: null, quantity: 1 });
    expect(account.findNumberCounter.store.getState().nextFindNumber).toBe(1);
  });

  test('closes its flag as trash', async () => {
    const app = await createTestApp();
    const flag = await insertFlag(app);

    await app.account.findService.logTrash({ huntId: null }, flag.id);

    expect(getFlags(app)).toMatchObject([{ outcome: 'trash', closedAt: expect.any(String) }]);
  });

  test('is reverted with its flag by undoFind', async () => {
    const app = await createTestApp();
    const flag = await insertFlag(app);
    const find = await app.account.findService.logTrash({ huntId: null }, flag.id);

    await app.account.findService.undoFind(find.id, flag.id);

    expect(getFinds(app)).toEqual([]);
    expect(getFlags(app)).toMatchObject([{ outcome: null, closedAt: null }]);
  });
});

describe('utcOffsetMinutes', () => {
  test.each([
    ['at once', 2 * MS_PER_HOUR],
    ['a day later', MS_PER_DAY],
  ])('follows a clock change in mid-hunt when the find is stored %s', async (_name, elapsedMs) => {
    const { account, adapters } = await createTestApp();
    adapters.clock.getUtcOffsetMinutes = (atMs) => (atMs < TEST_START_MS + MS_PER_HOUR ? 0 : 60);
    const hunt = await account.recordingService.startHunt();
    adapters.clock.advanceBy(elapsedMs);

    const find = await account.findService.createFind(
      buildFindInput({ huntId: hunt.id, createdAt: '2027-01-02T11:00:00.000Z' }),
    );

    expect(find.utcOffsetMinutes).toBe(60);
  });

  test("is the hunt's after the phone has left its time zone", async () => {
    const { account, adapters } = await createTestApp();
    const hunt = await account.recordingService.startHunt();
    adapters.clock.advanceBy(MS_PER_DAY);
    adapters.clock.utcOffsetMinutes = -300;

    const find = await account.findService.createFind(buildFindInput({ huntId: hunt.id }));

    expect(find.utcOffsetMinutes).toBe(0);
  });
});

describe('findNumberCounter', () => {
  test('continues from a set number after a restart', async () => {
    const app = await createTestApp();
    await app.account.findNumberCounter.setNextFindNumber(214);

    const { account } = await restartTestApp(app);

    expect(await account.findNumberCounter.reserveFindNumber()).toBe(214);
  });

  test('accepts a lower number after a mistyped one', async () => {
    const { findNumberCounter } = (await createTestApp()).account;
    await findNumberCounter.setNextFindNumber(2140);

    await findNumberCounter.setNextFindNumber(214);

    expect(await findNumberCounter.reserveFindNumber()).toBe(214);
  });

  test('refuses a number that a find has', async () => {
    const { account } = await createTestApp();
    await account.findService.createFind(buildFindInput({ findNumber: 7 }));

    await expect(account.findNumberCounter.setNextFindNumber(7)).rejects.toThrow('at least 8');
  });

  test('does not take back a number that another device has also issued', async () => {
    const { findNumberCounter } = (await createTestApp()).account;
    const findNumber = await findNumberCounter.reserveFindNumber();
    await findNumberCounter.raiseCounter(findNumber);

    await findNumberCounter.releaseFindNumber(findNumber);

    expect(await findNumberCounter.reserveFindNumber()).toBe(2);
  });
});
