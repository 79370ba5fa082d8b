import { getBoundingBoxAround } from '@furrow/core';
import { expect, test } from 'vitest';

import { buildFindInput } from '../../../test-utils/buildFindInput';
import { createTestApp } from '../../../test-utils/createTestApp';
import { buildFix, createRecordingApp, FIELD_ORIGIN, walkNorth } from '../../../test-utils/walking';

async function recordHunt(app, { siteName = null, eastM = 0 } = {}) {
  await app.account.recordingService.startHunt({ siteName });
  await walkNorth(app, { eastM, distanceM: 30 });
  return app.account.recordingService.endHunt();
}

test('edits the notes and keeps the name', async () => {
  const app = await createTestApp();
  const { id } = await recordHunt(app, { siteName: 'Long Meadow' });

  const hunt = await app.account.huntService.updateHunt(id, { notes: 'Wet clay ' });

  expect(hunt).toMatchObject({ siteName: 'Long Meadow', notes: 'Wet clay' });
});

test('removes the name when the new one is blank', async () => {
  const app = await createTestApp();
  const { id } = await recordHunt(app, { siteName: 'Long Meadow' });

  const hunt = await app.account.huntService.updateHunt(id, { siteName: '  ' });

  expect(hunt.siteName).toBeNull();
});

test('refuses to edit a hunt that another device is recording', async () => {
  const { account, hunt } = await createRecordingApp();
  await account.repository.updateRecord('hunt', hunt.id, {
    recordingDeviceId: crypto.randomUUID(),
  });

  await expect(account.huntService.updateHunt(hunt.id, { notes: 'Dry' })).rejects.toThrow(
    'on another device',
  );
});

test('deletes a hunt with its closed flags and track file', async () => {
  const app = await createTestApp();
  const { flagService, huntService, stores } = app.account;
  const { id } = await recordHunt(app);
  const flag = await flagService.createFlag(id, buildFix(app));
  await app.account.repository.updateRecord('flag', flag.id, { closedAt: flag.createdAt });

  await huntService.deleteHunt(id);

  expect(stores.hunt.getState().getAll()).toEqual([]);
  expect(stores.flag.getState().getAll()).toEqual([]);
  expect(await huntService.loadTrack(id)).toBeNull();
});

test('keeps the open flags of a deleted hunt', async () => {
  const app = await createTestApp();
  const { id } = await recordHunt(app);
  await app.account.flagService.createFlag(id, buildFix(app));

  await app.account.huntService.deleteHunt(id);

  expect(app.account.stores.flag.getState().getAll()).toMatchObject([{ huntId: null }]);
});

test('leaves the finds of a deleted hunt untouched', async () => {
  const app = await createTestApp();
  const { id } = await recordHunt(app);
  const find = await app.account.findService.createFind(buildFindInput({ huntId: id }));

  await app.account.huntService.deleteHunt(id);

  expect(app.account.stores.find.getState().getAll()).toEqual([find]);
});

test('finds only the hunts near a bounding box', async () => {
  const app = await createTestApp();
  const nearHunt = await recordHunt(app, { eastM: 200 });
  await recordHunt(app, { eastM: 5000 });

  const hunts = app.account.huntService.getFinishedHuntsNear(
    getBoundingBoxAround(FIELD_ORIGIN, 500),
  );

  expect(hunts).toEqual([nearHunt]);
});
