import { expect, test } from 'vitest';

import {
  buildEdit,
  buildFindRecord,
  buildFlagRecord,
  buildHuntRecord,
  buildPreferencesRecord,
  buildTombstone,
} from '../../test-utils/records';
import { setUpTestServer } from '../../test-utils/setUpTestServer';
import { createUserClient } from '../../test-utils/testClient';

const { server } = await setUpTestServer();

async function createClientWithFind() {
  const client = await createUserClient(server);
  const find = buildFindRecord();
  await client.pushRecords([find]);
  return { client, find };
}

test('returns every entity exactly as it was pushed', async () => {
  const client = await createUserClient(server);
  const hunt = buildHuntRecord();
  const preferences = buildPreferencesRecord(client.user.id, {
    region: 'scotland',
    contributeAnonData: true,
    withdrawalCount: 2,
  });
  const records = [preferences, hunt, buildFindRecord(), buildFlagRecord(hunt.id)];

  await client.pushRecords(records);

  expect(await client.getStoredRecords()).toEqual(records);
});

test('keeps quotes, markup and emoji in text', async () => {
  const client = await createUserClient(server);
  const find = buildFindRecord({ notes: `O'Neill's "penny"; \\u0000 <b>½</b> 🪙\n$1` });

  await client.pushRecords([find]);

  expect(await client.getStoredRecords()).toEqual([find]);
});

test('accepts a newer version', async () => {
  const { client, find } = await createClientWithFind();
  const edit = buildEdit(find, { title: 'Groat' });

  const response = await client.pushRecords([edit]);

  expect(response).toMatchObject({
    acceptedIds: [find.id],
    supersededRecords: [],
    rejectedRecords: [],
  });
  expect(await client.getStoredRecords()).toEqual([edit]);
});

test.each([
  ['an older version', -1],
  ['a tie with a lesser value', 0],
])('answers %s with the stored record', async (_name, offsetMs) => {
  const { client, find } = await createClientWithFind();

  const response = await client.pushRecords([buildEdit(find, { title: 'Groat' }, offsetMs)]);

  expect(response).toMatchObject({
    acceptedIds: [],
    supersededRecords: [find],
    rejectedRecords: [],
  });
});

test('accepts a repeated push without recording a change', async () => {
  const client = await createUserClient(server);
  const records = [buildHuntRecord(), buildFindRecord(), buildTombstone(buildFindRecord())];
  await client.pushRecords(records);
  const { cursor } = await client.pullRecords();

  const { acceptedIds } = await client.pushRecords(records);

  expect(acceptedIds).toEqual(records.map(({ id }) => id));
  expect((await client.pullRecords(cursor)).records).toEqual([]);
});

test('keeps the newest of several versions of one record in a push', async () => {
  const client = await createUserClient(server);
  const find = buildFindRecord();
  const edit = buildEdit(find, { title: 'Groat' });

  const { acceptedIds } = await client.pushRecords([find, edit, edit, find]);

  expect(acceptedIds).toEqual([find.id]);
  expect(await client.getStoredRecords()).toEqual([edit]);
});

test('lets an older tombstone delete a newer version', async () => {
  const { client, find } = await createClientWithFind();
  const tombstone = buildTombstone(find, -1000);

  await client.pushRecords([tombstone]);

  expect(await client.getStoredRecords()).toEqual([tombstone]);
});

test('answers a newer edit of a deleted record with its tombstone', async () => {
  const { client, find } = await createClientWithFind();
  const tombstone = buildTombstone(find);
  await client.pushRecords([tombstone]);

  const response = await client.pushRecords([buildEdit(find, { title: 'Groat' }, 1000)]);

  expect(response.supersededRecords).toEqual([tombstone]);
});

test("deletes a hunt's closed flags with it and keeps its finds", async () => {
  const client = await createUserClient(server);
  const hunt = buildHuntRecord();
  const find = buildFindRecord({ huntId: hunt.id });
  const flag = buildEdit(buildFlagRecord(hunt.id), { closedAt: hunt.updatedAt, outcome: 'trash' });
  await client.pushRecords([hunt, find, flag]);

  await client.pushRecords([buildTombstone(hunt)]);

  const records = await client.getStoredRecords();
  expect(records.map(({ entity, deletedAt }) => [entity, deletedAt !== null])).toEqual([
    ['find', false],
    ['hunt', true],
    ['flag', true],
  ]);
});

test('keeps a new open flag of a deleted hunt, without its hunt', async () => {
  const client = await createUserClient(server);
  const hunt = buildHuntRecord();
  const flag = buildFlagRecord(hunt.id);
  await client.pushRecords([buildTombstone(hunt)]);

  const response = await client.pushRecords([flag]);

  expect(response).toMatchObject({
    acceptedIds: [],
    supersededRecords: [{ id: flag.id, payload: { huntId: null } }],
  });
});

test("does not return another user's records", async () => {
  await createClientWithFind();
  const otherClient = await createUserClient(server);

  expect(await otherClient.getStoredRecords()).toEqual([]);
});

test.each([
  ['an older version', (find) => buildEdit(find, { title: 'Groat' }, -1)],
  ['a newer version', (find) => buildEdit(find, { title: 'Groat' })],
  ['a tombstone', buildTombstone],
])(
  'neither reveals nor changes a record when another user pushes %s',
  async (_name, buildRecord) => {
    const { client, find } = await createClientWithFind();
    const otherClient = await createUserClient(server);

    const response = await otherClient.pushRecords([
      { ...buildRecord(find), userId: client.user.id },
    ]);

    expect(response.supersededRecords).toEqual([]);
    expect(await client.getStoredRecords()).toEqual([find]);
  },
);

test('keeps a withdrawal of consent when a later edit of the preferences has missed it', async () => {
  const client = await createUserClient(server);
  const consent = buildPreferencesRecord(client.user.id, { contributeAnonData: true });
  await client.pushRecords([buildEdit(consent, { contributeAnonData: false, withdrawalCount: 1 })]);

  await client.pushRecords([buildEdit(consent, { unitSystem: 'imperial' }, 1000)]);

  expect(await client.getStoredRecords()).toMatchObject([
    { payload: { unitSystem: 'imperial', contributeAnonData: false } },
  ]);
});
