import { expect, test } from 'vitest';

import {
  buildFields,
  buildPermissionPayload,
} from '../../../../core/permissions/__tests__/permissionFixtures';
import { createTestApp, TEST_START_MS } from '../../../test-utils/createTestApp';
import { setUpSyncServer, syncPhones } from '../../../test-utils/syncedApps';
import { listPermissionEntries } from '../../../utils/permissions/permissionList';

const { signInPhone } = await setUpSyncServer();

function createAgreement({ account }, overrides = {}) {
  return account.permissionService.createAgreement(
    buildPermissionPayload({ agreementType: 'verbal', ...overrides }),
  );
}

test('an open-ended agreement for two fields reaches another phone', async () => {
  const phone = await signInPhone();
  const terms = { validTo: null, boundary: buildFields([0, 200]) };
  await createAgreement(phone, terms);

  await syncPhones(phone);

  const { account } = await signInPhone(phone.email);
  expect(account.stores.permission.getState().getAll()).toMatchObject([
    { ...terms, status: 'granted', agreementType: 'verbal', signatureName: null },
  ]);
});

test('an agreement is not announced as a landowner’s answer', async () => {
  const phone = await signInPhone();

  await createAgreement(phone);

  expect(phone.account.permissionService.answerStore.getState().unannouncedAnswers).toEqual([]);
});

test.each([
  [null, { status: 'verbal', state: 'granted' }],
  ['2026-12-31', { status: 'expired', state: 'expired' }],
])('an agreement with validTo %s is listed as %o', async (validTo, expectedEntry) => {
  const agreement = await createAgreement(await createTestApp(), { validTo });

  expect(listPermissionEntries([agreement], TEST_START_MS)).toMatchObject([expectedEntry]);
});

test('an edit keeps a photo that was added after the form opened', async () => {
  const app = await createTestApp();
  const { permissionService, photoService } = app.account;
  const [removedKey, concurrentKey, addedKey] = await Promise.all(
    ['a', 'b', 'c'].map(photoService.importPhoto),
  );
  const { id } = await createAgreement(app, { photoKeys: [removedKey, concurrentKey] });

  const { photoKeys } = await permissionService.updateAgreement(id, { photoKeys: [addedKey] }, [
    removedKey,
  ]);

  expect(photoKeys).toEqual([concurrentKey, addedKey]);
});
