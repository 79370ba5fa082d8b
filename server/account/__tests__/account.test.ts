import { MS_PER_DAY } from '@furrow/core';
import { expect, test } from 'vitest';

import { runMaintenance } from '../../maintenance/maintenance';
import { listUserFiles } from '../../test-utils/mediaFiles';
import {
  buildFindRecord,
  buildHuntRecord,
  buildTombstone,
  generatePhotoKey,
} from '../../test-utils/records';
import { setUpTestServer } from '../../test-utils/setUpTestServer';
import {
  buildAppleProof,
  generateTestEmail,
  postJson,
  requestLinkToken,
} from '../../test-utils/signInRequests';
import { createClient, createUserClient } from '../../test-utils/testClient';

const { server, clock } = await setUpTestServer();
const { pool } = server.dependencies;

async function createDeletedAccount() {
  const client = await createUserClient(server);
  const photoKey = generatePhotoKey();
  const find = buildFindRecord({ photoKeys: [photoKey] });
  await client.pushRecords([find, buildTombstone(buildHuntRecord())]);
  await client.uploadPhoto(photoKey).expect(200);
  await client.http.delete('/account').expect(200);
  return { user: client.user, find, photoKey };
}

async function listTablesContaining(text: string) {
  const { rows } = await pool.query("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
  const tableNames = [];
  for (const { tablename } of rows) {
    const { rowCount } = await pool.query(`SELECT FROM ${tablename} t WHERE t::text ~ $1`, [text]);
    if (rowCount > 0) tableNames.push(tablename);
  }
  return tableNames;
}

test('signing out revokes only that session', async () => {
  const phone = await createUserClient(server);
  const tablet = await createUserClient(server, phone.user.email);

  await phone.http.post('/auth/sign-out').expect(204);

  expect((await phone.http.get('/account')).status).toBe(401);
  expect((await tablet.http.get('/account')).status).toBe(200);
});

test('deleting the account ends its other sessions', async () => {
  const phone = await createUserClient(server);
  const tablet = await createUserClient(server, phone.user.email);

  await phone.http.delete('/account');

  expect((await tablet.http.get('/sync/pull')).status).toBe(401);
});

test('signing in to a deleted account says until when it can be restored', async () => {
  const { user } = await createDeletedAccount();
  const token = await requestLinkToken(server, user.email);

  const { body } = await postJson(server, '/auth/verify', { token });

  expect(body.error.code).toBe('account_deleted');
  expect(Date.parse(body.error.restorableUntil) - clock.getNowMs()).toBe(30 * MS_PER_DAY);
});

test('an invalid proof does not reveal that an account is deleted', async () => {
  const { user } = await createDeletedAccount();
  const proof = await server.google.issueCredential(user.email, { aud: 'another-app' });

  expect((await postJson(server, '/auth/google', proof)).body.error.code).toBe('identity_invalid');
});

test.each([
  ['email', '/auth/verify', async (email) => ({ token: await requestLinkToken(server, email) })],
  ['google', '/auth/google', (email) => server.google.issueCredential(email)],
  ['apple', '/auth/apple', (email) => buildAppleProof(server, email)],
])('restores with the %s proof that signing in refused', async (provider, path, buildProof) => {
  const { user } = await createDeletedAccount();
  const proof = await buildProof(user.email);
  await postJson(server, path, proof).expect(403);

  const { body } = await postJson(server, '/auth/restore', { provider, ...proof });

  expect(body.user).toEqual(user);
});

test('an account restored in its last millisecond has its records and photos', async () => {
  const { user, find, photoKey } = await createDeletedAccount();
  clock.advanceBy(30 * MS_PER_DAY - 1);
  await runMaintenance(server.dependencies);
  const token = await requestLinkToken(server, user.email);

  const { body: session } = await postJson(server, '/auth/restore', { token });

  expect(await createClient(server.url, session).getStoredRecords()).toContainEqual(find);
  expect(listUserFiles(server, user.id)).toEqual([photoKey]);
});

test('does not purge a restored account', async () => {
  const { user } = await createDeletedAccount();
  await postJson(server, '/auth/restore', { token: await requestLinkToken(server, user.email) });
  clock.advanceBy(31 * MS_PER_DAY);

  await runMaintenance(server.dependencies);

  expect(await listTablesContaining(user.id)).toContain('finds');
});

test('refuses to restore after 30 days, even before the purge', async () => {
  const { user } = await createDeletedAccount();
  clock.advanceBy(30 * MS_PER_DAY);
  const token = await requestLinkToken(server, user.email);

  const { body } = await postJson(server, '/auth/restore', { token });

  expect(body.error.code).toBe('account_not_found');
});

test('signing in after 30 days starts an empty account, even before the purge', async () => {
  const { user } = await createDeletedAccount();
  clock.advanceBy(30 * MS_PER_DAY);
  const token = await requestLinkToken(server, user.email);

  const { body: session } = await postJson(server, '/auth/verify', { token });

  expect(await createClient(server.url, session).getStoredRecords()).toEqual([]);
});

test('a link that found no account to restore can still sign in', async () => {
  const token = await requestLinkToken(server, generateTestEmail());
  await postJson(server, '/auth/restore', { token }).expect(404);

  expect((await postJson(server, '/auth/verify', { token })).status).toBe(200);
});

test('purges every row and file 30 days after the deletion', async () => {
  const { user } = await createDeletedAccount();
  clock.advanceBy(30 * MS_PER_DAY);

  await runMaintenance(server.dependencies);

  expect(await listTablesContaining(user.id)).toEqual([]);
  expect(listUserFiles(server, user.id)).toEqual([]);
});

test('the deletion of a user cascades to all but the known tables', async () => {
  const { rows } = await pool.query(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND NOT EXISTS (
       SELECT FROM pg_constraint
       WHERE conrelid = to_regclass(tablename) AND confrelid = 'users'::regclass AND confdeltype = 'c'
     ) ORDER BY tablename`,
  );

  expect(rows.map(({ tablename }) => tablename)).toEqual([
    'apple_refresh_tokens',
    'compliance_regions',
    'compliance_rules',
    'contributions',
    'deleted_account_sessions',
    'magic_links',
    'migrations',
    'users',
  ]);
});

test("the purge leaves the user's address in no table", async () => {
  const { user } = await createDeletedAccount();
  await requestLinkToken(server, user.email);
  clock.advanceBy(30 * MS_PER_DAY);

  await runMaintenance(server.dependencies);

  expect(await listTablesContaining(user.email)).toEqual([]);
});

test('keeps the last sync time and the app version as usage data', async () => {
  const { http, user } = await createUserClient(server);

  await http.get('/sync/pull').set('X-App-Version', '1.2.0');

  const { rows } = await pool.query('SELECT * FROM usage_data WHERE user_id = $1', [user.id]);
  const now = new Date(clock.getNowMs()).toISOString();
  expect(rows).toEqual([{ user_id: user.id, last_synced_at: now, app_version: '1.2.0' }]);
});
