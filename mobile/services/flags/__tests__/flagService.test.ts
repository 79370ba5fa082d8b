import { findOpenFlagsNear } from '@furrow/core';
import { expect, test } from 'vitest';

import { buildFix, createRecordingApp, walkNorth } from '../../../test-utils/walking';

test.each([
  ['trims a note', '  Deep signal\n', 'Deep signal'],
  ['stores a blank note as none', '  ', null],
])('%s', async (_description, note, expectedNote) => {
  const app = await createRecordingApp();
  const flag = await app.account.flagService.createFlag(app.hunt.id, buildFix(app));

  const updatedFlag = await app.account.flagService.updateFlagNote(flag.id, note);

  expect(updatedFlag.note).toBe(expectedNote);
});

test('stores a moved flag at its pin, without an accuracy', async () => {
  const app = await createRecordingApp();
  const { id } = await app.account.flagService.createFlag(app.hunt.id, buildFix(app));

  const flag = await app.account.flagService.moveFlag(id, { lat: 52, lon: -1, accuracyM: null });

  expect(flag).toMatchObject({ lat: 52, lon: -1, accuracyM: null, flagNumber: 1 });
});

test('keeps a dug flag in its hunt, with its outcome', async () => {
  const app = await createRecordingApp();
  const { id } = await app.account.flagService.createFlag(app.hunt.id, buildFix(app));

  await app.account.flagService.closeFlag(id, 'nothing');

  expect(app.account.stores.flag.getState().getByHuntId(app.hunt.id)).toMatchObject([
    { id, outcome: 'nothing', closedAt: '2027-01-02T09:00:00.000Z' },
  ]);
});

test('reopens a flag with its number', async () => {
  const app = await createRecordingApp();
  const { id } = await app.account.flagService.createFlag(app.hunt.id, buildFix(app));
  await app.account.flagService.closeFlag(id, 'nothing');

  const flag = await app.account.flagService.reopenFlag(id);

  expect(flag).toMatchObject({ flagNumber: 1, outcome: null, closedAt: null });
});

test('lists the open flags within a radius, nearest first', async () => {
  const app = await createRecordingApp();
  const { flagService } = app.account;
  for (const northM of [80, 20, 300])
    await flagService.createFlag(app.hunt.id, buildFix(app, { northM }));
  const dugFlag = await flagService.createFlag(app.hunt.id, buildFix(app));
  await flagService.closeFlag(dugFlag.id, 'nothing');
  await flagService.createFlag(app.hunt.id, null);

  const flags = findOpenFlagsNear(app.account.stores.flag.getState().getAll(), buildFix(app), 100);

  expect(flags.map(({ flagNumber }) => flagNumber)).toEqual([2, 1]);
});

test('gives a flag without a hunt the site at its position', async () => {
  const app = await createRecordingApp();
  const { flagService, siteService } = app.account;
  await walkNorth(app, { distanceM: 30 });
  await app.recordingService.endHunt();
  const site = await siteService.findOrCreateSite('Long Meadow');
  await siteService.setHuntSite(app.hunt.id, site.id);

  const flag = await flagService.createFlag(null, buildFix(app));

  expect(flag.siteId).toBe(site.id);
});
