import { getPhotoKey, getTrackKey } from '@furrow/core';
import { describe, expect, test } from 'vitest';

import { buildFindInput } from '../../../test-utils/buildFindInput';
import { insertHunt } from '../../../test-utils/buildFinishedHunt';
import { createTestApp, throwStorageError } from '../../../test-utils/createTestApp';
import { GRANTED, insertPermission } from '../../../test-utils/insertPermission';

test('writes nothing for an edit that changes no value', async () => {
  const app = await createTestApp();
  const hunt = await insertHunt(app);
  app.adapters.keyValueStore.beforeWrite = throwStorageError;

  expect(await app.account.repository.updateRecord('hunt', hunt.id, { ...hunt })).toEqual(hunt);
});

test('derives removedPhotoKeys from photoKeys', async () => {
  const { account } = await createTestApp();
  const photoKeys = [getPhotoKey(crypto.randomUUID())];
  const { id } = await account.findService.createFind(buildFindInput({ photoKeys }));

  const find = await account.repository.updateRecord('find', id, { photoKeys: [] });

  expect(find.removedPhotoKeys).toEqual(photoKeys);
});

test('applies none of several edits when one record is deleted', async () => {
  const app = await createTestApp();
  const { repository } = app.account;
  const hunts = [await insertHunt(app), await insertHunt(app)];
  await repository.deleteRecord('hunt', hunts[1].id);

  const write = repository.writeEdits(
    hunts.map(({ id }) => ({ type: 'update', entity: 'hunt', id, changes: { notes: 'Stubble' } })),
  );

  await expect(write).rejects.toMatchObject({ name: 'RecordConflictError', reason: 'deleted' });
  expect(repository.getRecord('hunt', hunts[0].id).notes).toBe('');
});

describe('the terms of a granted permission', () => {
  async function editTerms(overrides) {
    const app = await createTestApp();
    const { id } = await insertPermission(app, overrides);
    return app.account.repository.updateRecord('permission', id, { validTo: null });
  }

  test('are frozen once signed', async () => {
    await expect(editTerms(GRANTED)).rejects.toMatchObject({ reason: 'frozen' });
  });

  test('can be edited for a verbal agreement', async () => {
    expect((await editTerms({ status: 'granted', agreementType: 'verbal' })).validTo).toBeNull();
  });
});

describe('recomputed figures', () => {
  async function recomputeHunt(overrides) {
    const app = await createTestApp();
    const hunt = await insertHunt(app);
    app.adapters.clock.advanceBy(60_000);
    const figures = { trackKey: hunt.trackKey, figuresVersion: 2, distanceM: 850, ...overrides };
    await app.account.repository.writeRecomputedFigures(hunt.id, figures);
    return { hunt, recomputedHunt: app.account.repository.getRecord('hunt', hunt.id) };
  }

  test('keep the time of the hunt', async () => {
    const { hunt, recomputedHunt } = await recomputeHunt({});

    expect(recomputedHunt).toEqual({ ...hunt, figuresVersion: 2, distanceM: 850 });
  });

  test('of a superseded track are discarded', async () => {
    const { hunt, recomputedHunt } = await recomputeHunt({
      trackKey: getTrackKey(crypto.randomUUID()),
    });

    expect(recomputedHunt).toEqual(hunt);
  });
});
