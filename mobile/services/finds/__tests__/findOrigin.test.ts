import { MS_PER_DAY, MS_PER_MINUTE } from '@furrow/core';
import { describe, expect, test } from 'vitest';

import { createTestApp, restartTestApp, TEST_START_MS } from '../../../test-utils/createTestApp';
import {
  DISTANT_FINDSPOT,
  FINDSPOT,
  getDraft,
  getFinds,
  insertFlag,
  openCoinDraft,
  openEditDraft,
  reportFix,
} from '../../../test-utils/findDrafts';
import { createRecordingApp, walkNorth } from '../../../test-utils/walking';
import { suggestPhotoOrigin } from '../originSuggestion';

async function saveCoinFrom({ account }, source) {
  const editor = await account.findDraftService.openDraft(source);
  await editor.updateFields({ category: 'coin' });
  return (await editor.saveDraft()).find;
}

async function createAppAfterHunt() {
  const app = await createRecordingApp();
  await walkNorth(app, { distanceM: 60 });
  await app.recordingService.endHunt();
  app.adapters.clock.advanceBy(MS_PER_DAY);
  return { ...app, hunt: app.account.stores.hunt.getState().getAll()[0] };
}

test('keeps a find out of a hunt that was interrupted the day before', async () => {
  const app = await createRecordingApp();
  await walkNorth(app, { distanceM: 20 });
  app.adapters.clock.advanceBy(MS_PER_DAY);

  const find = await saveCoinFrom(await restartTestApp(app), { type: 'new' });

  expect(find.huntId).toBeNull();
});

test('adds a find to the hunt that starts a minute later', async () => {
  const app = await createTestApp();
  await saveCoinFrom(app, { type: 'new' });
  app.adapters.clock.advanceBy(MS_PER_MINUTE);

  const hunt = await app.account.recordingService.startHunt();

  await expect.poll(() => getFinds(app)).toMatchObject([{ huntId: hunt.id }]);
});

test("gives a find that is added to a finished hunt that hunt's time and no position", async () => {
  const { hunt, ...app } = await createAppAfterHunt();
  reportFix(app, DISTANT_FINDSPOT);

  const find = await saveCoinFrom(app, { type: 'hunt', id: hunt.id });

  expect(find).toMatchObject({ huntId: hunt.id, createdAt: hunt.endedAt, lat: null });
});

test('dates the find of an earlier flag to the hunt that digs it', async () => {
  const app = await createTestApp();
  const flag = await insertFlag(app);
  app.adapters.clock.advanceBy(MS_PER_DAY);
  const hunt = await app.account.recordingService.startHunt();

  const find = await saveCoinFrom(app, { type: 'flag', id: flag.id });

  expect(find).toMatchObject({
    ...FINDSPOT,
    huntId: hunt.id,
    createdAt: '2027-01-03T09:00:00.000Z',
  });
});

test.each([
  ['today, when the user stands at it', FINDSPOT, '2027-02-01T09:00:00.000Z'],
  ['the flag, when the user is elsewhere', DISTANT_FINDSPOT, '2027-01-02T09:00:00.000Z'],
])('without a hunt, dates the find of an old flag to %s', async (_name, position, createdAt) => {
  const app = await createTestApp();
  const flag = await insertFlag(app);
  app.adapters.clock.advanceBy(30 * MS_PER_DAY);
  reportFix(app, position);

  const find = await saveCoinFrom(app, { type: 'flag', id: flag.id });

  expect(find.createdAt).toBe(createdAt);
});

test('copies the position and details to another find from the same hole', async () => {
  const app = await createTestApp();
  const details = { title: 'Nummus', material: 'copper_alloy', estAge: 'Roman' };
  const { find } = await (await openCoinDraft(app, details)).saveDraft();
  reportFix(app, DISTANT_FINDSPOT);

  await saveCoinFrom(app, { type: 'sameHole', id: find.id });

  const expectedFields = { ...FINDSPOT, ...details, groupId: find.id };
  expect(getFinds(app)).toMatchObject([expectedFields, expectedFields]);
});

test('stores a corrected time, hunt and site', async () => {
  const editor = await openEditDraft(await createTestApp());
  const origin = {
    createdAt: '2026-12-27T14:05:00.000Z',
    huntId: crypto.randomUUID(),
    siteId: crypto.randomUUID(),
  };
  await editor.setOrigin(origin);

  expect((await editor.saveDraft()).find).toMatchObject(origin);
});

describe('a gallery photo', () => {
  async function suggestOrigin(app, photo) {
    const draft = getDraft(await openCoinDraft(app));
    return suggestPhotoOrigin(app.account, draft, { uri: 'coin.jpg', position: null, ...photo });
  }

  test("offers its time, and the hunt and the trail's position at that time", async () => {
    const { hunt, ...app } = await createAppAfterHunt();
    const [, south, , north] = hunt.bbox;

    const suggestion = await suggestOrigin(app, { takenAtMs: TEST_START_MS + 30_000 });

    expect(suggestion).toMatchObject({
      origin: { createdAt: '2027-01-02T09:00:30.000Z', huntId: hunt.id },
      findspot: { lat: expect.closeTo((south + north) / 2, 4) },
    });
  });

  test("offers its time without the phone's present position", async () => {
    const suggestion = await suggestOrigin(await createTestApp(), {
      takenAtMs: TEST_START_MS - MS_PER_DAY,
    });

    expect(suggestion).toMatchObject({ kind: 'photoTime', findspot: null });
  });

  test('offers nothing when it was taken a minute ago', async () => {
    expect(
      await suggestOrigin(await createTestApp(), { takenAtMs: TEST_START_MS - MS_PER_MINUTE }),
    ).toBeNull();
  });
});
