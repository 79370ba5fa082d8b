import { expect, test } from 'vitest';

import { DEV_RESOURCE_LIMITS } from '../../../dev/server/startDevServer';
import { runMaintenance } from '../../maintenance/maintenance';
import {
  buildEdit,
  buildFindRecord,
  buildHuntRecord,
  buildTombstone,
} from '../../test-utils/records';
import { setUpTestServer } from '../../test-utils/setUpTestServer';
import { createUserClient } from '../../test-utils/testClient';

const { server } = await setUpTestServer({
  resourceLimits: {
    ...DEV_RESOURCE_LIMITS,
    recordsPerUser: { ...DEV_RESOURCE_LIMITS.recordsPerUser, find: 2 },
    tombstonesPerUser: 3,
    historyRowsPerUser: 2,
  },
});

async function createClientAtQuota() {
  const client = await createUserClient(server);
  const find = buildFindRecord({ findNumber: 1 });
  await client.pushRecords([find, buildFindRecord({ findNumber: 2 })]);
  return { client, find };
}

test('rejects only the finds of a push that are past the quota', async () => {
  const client = await createUserClient(server);
  const finds = [1, 2, 3].map((findNumber) => buildFindRecord({ findNumber }));

  const response = await client.pushRecords(finds);

  expect(response).toMatchObject({
    acceptedIds: [finds[0].id, finds[1].id],
    supersededRecords: [],
    rejectedRecords: [
      { id: finds[2].id, code: 'quota_exceeded', message: 'The limit is 2 finds per user' },
    ],
  });
  expect(await client.getStoredRecords()).toHaveLength(2);
});

test.each([
  ['an edit', (find) => [buildEdit(find, { title: 'Groat' })]],
  ['a deletion', (find) => [buildTombstone(find)]],
  ['the deletion of a find that it never stored', () => [buildTombstone(buildFindRecord())]],
  ['another entity', () => [buildHuntRecord()]],
  ['a find for which a deletion makes room', (find) => [buildFindRecord(), buildTombstone(find)]],
])('at the quota, accepts %s', async (_name, buildRecords) => {
  const { client, find } = await createClientAtQuota();

  expect((await client.pushRecords(buildRecords(find))).rejectedRecords).toEqual([]);
});

test('past the quota of tombstones, rejects only new ids', async () => {
  const { client, find } = await createClientAtQuota();
  await client.pushRecords(Array.from({ length: 3 }, () => buildTombstone(buildFindRecord())));
  const newRecords = [buildHuntRecord(), buildTombstone(buildFindRecord())];

  const { rejectedRecords } = await client.pushRecords([...newRecords, buildTombstone(find)]);

  expect(rejectedRecords.map(({ id }) => id)).toEqual(newRecords.map(({ id }) => id));
});

/** Resolves to the cursor after each of five versions of a hunt's track. */
async function pushTrackVersions(client) {
  const hunt = buildHuntRecord();
  const cursors = [];
  for (let offsetMs = 0; offsetMs < 5; offsetMs += 1) {
    const trackKey = `track-${crypto.randomUUID()}.csv`;
    cursors.push((await client.pushRecords([buildEdit(hunt, { trackKey }, offsetMs)])).cursor);
  }
  return cursors;
}

test("maintenance keeps only a user's latest revisions", async () => {
  const client = await createUserClient(server);
  const cursors = await pushTrackVersions(client);

  await runMaintenance(server.dependencies);

  const responses = await Promise.all(
    cursors.map((since) => client.http.get('/sync/pull').query({ formatVersion: 2, since })),
  );
  expect(responses.map(({ status }) => status)).toEqual([409, 409, 200, 200, 200]);
});

test("maintenance bounds the keys of a user's erased files", async () => {
  const client = await createUserClient(server);
  await pushTrackVersions(client);

  await runMaintenance(server.dependencies);

  const { rowCount } = await server.dependencies.pool.query(
    'SELECT FROM released_media WHERE user_id = $1',
    [client.user.id],
  );
  expect(rowCount).toBe(2);
});
