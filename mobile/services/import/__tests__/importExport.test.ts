import { IMPORTED_ENTITIES } from '@furrow/core/import';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';

import format1Phone from '../../../../dev/fixtures/format1/phone.json';
import { createTestApp } from '../../../test-utils/createTestApp';
import { finishHunts } from '../../../test-utils/finishHunts';
import { GRANTED, insertPermission } from '../../../test-utils/insertPermission';
import {
  captureRequests,
  readMedia,
  setUpSyncServer,
  syncPhones,
} from '../../../test-utils/syncedApps';
import {
  buildGpx,
  countRecords,
  exportZip,
  importContents,
  listRecords,
  PHOTO_CONTENTS,
  recordOuting,
} from './importSteps';

const { signInPhone } = await setUpSyncServer();

async function createSourceApp() {
  const app = await createTestApp();
  await recordOuting(app);
  return app;
}

/** The records with each id replaced by its entity, and each media key by the file's contents. */
async function readContents(app, entity) {
  const entitiesById = new Map(
    IMPORTED_ENTITIES.flatMap((name) => listRecords(app, name).map(({ id }) => [id, name])),
  );
  const [
    { updatedAt, importId, importKey, recordingDeviceId, trackKey, photoKeys = [], ...fields },
  ] = listRecords(app, entity);
  return {
    files: await Promise.all((trackKey ? [trackKey] : photoKeys).map((key) => readMedia(app, key))),
    ...JSON.parse(JSON.stringify(fields), (_, value) => entitiesById.get(value) ?? value),
  };
}

/** What release 1.0.0 exports of the records and files of the format 1 fixture. */
function buildFormat1Zip() {
  const records = { hunt: [], find: [], flag: [], permission: [] };
  for (const [key, json] of Object.entries(format1Phone.values)) {
    const { entity, id, updatedAt, payload } = key.includes('/records/')
      ? JSON.parse(json).record
      : {};
    if (payload) records[entity]?.push({ ...payload, id, updatedAt });
  }
  const files = Object.entries(format1Phone.files).map(([path, text]) => [
    path,
    strToU8(text, true),
  ]);
  const mediaPaths = Object.fromEntries(files.map(([path]) => [path.split('/').at(-1), path]));
  const json = JSON.stringify({ formatVersion: 1, records, mediaPaths });
  return { records, zip: zipSync({ ...Object.fromEntries(files), 'records.json': strToU8(json) }) };
}

test('an export gives a second phone of another account the same records and files', async () => {
  const source = await createSourceApp();
  const phone = await signInPhone();

  await importContents(phone, await exportZip(source));
  await syncPhones(phone);

  const secondPhone = await signInPhone(phone.email);
  for (const entity of ['site', 'hunt', 'find', 'flag']) {
    expect(await readContents(secondPhone, entity)).toEqual(await readContents(source, entity));
  }
});

test.each([
  ['signed', GRANTED, { status: 'granted', agreementType: 'paper' }],
  [
    'requested',
    { status: 'requested', shareToken: 'token' },
    { status: 'draft', agreementType: null },
  ],
  [
    'declined',
    { ...GRANTED, status: 'declined', answer: 'declined', agreementType: null },
    { status: 'revoked' },
  ],
  ['revoked', { ...GRANTED, status: 'revoked' }, { status: 'revoked', agreementType: 'paper' }],
])(
  'a %s permission is imported and synced without a request or a signature',
  async (_, fields, expected) => {
    const source = await createTestApp();
    await insertPermission(source, fields);
    const phone = await signInPhone();

    await importContents(phone, await exportZip(source));
    await syncPhones(phone);

    expect(listRecords(await signInPhone(phone.email), 'permission')).toMatchObject([
      { ...expected, shareToken: null, answer: null, signatureName: null },
    ]);
  },
);

test('an export of format 1 gives all its records, with finished hunts and sites', async () => {
  const { records, zip } = buildFormat1Zip();
  const app = await createTestApp();

  await importContents(app, zip);

  for (const entity of Object.keys(records))
    expect(listRecords(app, entity)).toHaveLength(records[entity].length);
  expect(
    listRecords(app, 'hunt').filter((hunt) => hunt.status !== 'finished' || hunt.distanceM === 0),
  ).toEqual([]);
  expect(listRecords(app, 'hunt').filter((hunt) => hunt.siteName && !hunt.siteId)).toEqual([]);
});

test('a later part of an export adds its photos once', async () => {
  const source = await createSourceApp();
  const app = await createTestApp();
  await importContents(app, await exportZip(source, false));

  await importContents(app, await exportZip(source));
  await importContents(app, await exportZip(source));

  expect((await readContents(app, 'find')).files).toEqual([PHOTO_CONTENTS]);
});

test.each(['zip', 'finds.csv', '.gpx'])(
  'the %s file of an export adds nothing to its own account',
  async (name) => {
    const app = await createSourceApp();
    const zip = await exportZip(app);
    const [, contents = zip] =
      Object.entries(unzipSync(zip)).find(([path]) => path.endsWith(name)) ?? [];

    await importContents(app, contents);

    expect(countRecords(app)).toBe(5);
  },
);

test('an undo after a sync removes the records from other phones', async () => {
  const phone = await signInPhone();
  const importId = await importContents(phone, await exportZip(await createSourceApp()));
  await syncPhones(phone);
  const secondPhone = await signInPhone(phone.email);

  await phone.account.importService.undoImport(importId);
  await syncPhones(phone, secondPhone);

  expect(countRecords(secondPhone)).toBe(0);
});

test('imported hunts are not contributed', async () => {
  const phone = await signInPhone();
  await phone.account.contributionService.grantConsent();
  const requests = captureRequests(phone);

  await importContents(phone, buildGpx());
  await syncPhones(phone);

  expect(requests.filter(({ path }) => path.includes('contribut'))).toEqual([]);
});

test('imported hunts do not count toward the store rating', async () => {
  const phone = await signInPhone();
  await importContents(phone, buildGpx([14, 15]));

  await finishHunts(phone);

  expect(phone.account.storeRatingService.store.getState().status).toBe('waiting');
});
