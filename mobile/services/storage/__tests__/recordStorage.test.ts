import { expect, test, vi } from 'vitest';

import {
  buildFindRecord,
  buildFlagRecord,
  buildHuntRecord,
} from '../../../../dev/server/buildSyncRecords';
import { createTestApp, restartTestApp } from '../../../test-utils/createTestApp';
import { damageStoredRecord, storeSyncedRecords } from '../../../test-utils/storedRecords';

const [FIND, OTHER_FIND] = [buildFindRecord(), buildFindRecord()];

async function createAppWithFinds() {
  const app = await createTestApp();
  await storeSyncedRecords(app, [FIND, OTHER_FIND]);
  return app;
}

async function launchWithDamagedFind(text, damagedText) {
  const app = await createAppWithFinds();
  await damageStoredRecord(app, FIND, text, damagedText);
  return restartTestApp(app);
}

function quarantineInvalidRecords({ account, adapters }) {
  return account.storage.quarantineInvalidRecords(adapters.device.yieldToUi);
}

function getFindIds({ account }) {
  return account.stores.find
    .getState()
    .getAll()
    .map(({ id }) => id);
}

test("a launch gives the store a synced record's fields, id and updatedAt", async () => {
  const { account } = await restartTestApp(await createAppWithFinds());

  const { id, updatedAt, payload } = FIND;
  expect(account.stores.find.getState().getById(id)).toEqual({ id, updatedAt, ...payload });
});

test("a launch adds nothing to a synced record's payload", async () => {
  const { account } = await restartTestApp(await createAppWithFinds());

  expect(account.storage.getStoredRecord('find', FIND.id).record).toEqual(FIND);
});

test('a launch lists the keys once', async () => {
  const app = await createAppWithFinds();
  const getAllKeys = vi.spyOn(app.adapters.keyValueStore, 'getAllKeys');

  await (await restartTestApp(app)).services.watchService.exchangeMessages();

  expect(getAllKeys).toHaveBeenCalledTimes(1);
});

test.each([buildHuntRecord(), buildFindRecord(), buildFlagRecord(null)])(
  'no damaged name or text in a signed $entity stops a launch',
  async (record) => {
    const app = await createAppWithFinds();

    for (const text of JSON.stringify(record).match(/"\w[^"]*"/g)) {
      await storeSyncedRecords(app, [record]);
      await damageStoredRecord(app, record, text, `"?${text.slice(2)}`);

      expect(getFindIds(await restartTestApp(app))).toContain(FIND.id);
    }
  },
);

test('a find whose damage stops the achievement totals is quarantined', async () => {
  vi.spyOn(console, 'warn').mockImplementation(() => undefined);
  const app = await launchWithDamagedFind('"photoKeys"', '"photoKeyx"');

  await storeSyncedRecords(app, [buildFindRecord()]);

  await expect.poll(app.account.storage.getUnreadableIds).toEqual([FIND.id]);
});

test('quarantine removes only the invalid record from its store', async () => {
  const app = await launchWithDamagedFind('"createdAt":"2', '"createdAt":"x');

  await quarantineInvalidRecords(app);

  expect(getFindIds(app)).toEqual([OTHER_FIND.id]);
});

test('a quarantined record is unreadable at the next launch', async () => {
  const app = await launchWithDamagedFind('"createdAt":"2', '"createdAt":"x');
  await quarantineInvalidRecords(app);

  const { account } = await restartTestApp(app);

  expect(account.storage.getUnreadableIds()).toEqual([FIND.id]);
});
