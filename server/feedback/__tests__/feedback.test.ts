import supertest from 'supertest';
import { expect, test } from 'vitest';

import { setUpTestServer } from '../../test-utils/setUpTestServer';
import { createUserClient } from '../../test-utils/testClient';

const { server } = await setUpTestServer();
const { pool } = server.dependencies;

function buildFeedback(overrides = {}) {
  return {
    id: crypto.randomUUID(),
    topic: 'idea',
    message: 'Tide times',
    diagnostics: null,
    ...overrides,
  };
}

async function selectMessages({ user }) {
  const { rows } = await pool.query('SELECT * FROM feedback WHERE user_id = $1', [user.id]);
  return rows.map(({ message }) => message);
}

test('stores a repeated request once', async () => {
  const client = await createUserClient(server);
  const feedback = buildFeedback();
  await client.http.post('/feedback').send(feedback);

  await client.http.post('/feedback').send(feedback).expect(204);

  expect(await selectMessages(client)).toEqual(['Tide times']);
});

test('removes only the characters that PostgreSQL cannot store', async () => {
  const client = await createUserClient(server);

  await client.http.post('/feedback').send(buildFeedback({ message: `It's <b>🪙</b>\0\ud83e` }));

  expect(await selectMessages(client)).toEqual([`It's <b>🪙</b>`]);
});

test.each([
  ['a blank message', { message: ' \n' }],
  ['a message of 5,001 characters', { message: 'a'.repeat(5001) }],
  ['an unknown topic', { topic: 'praise' }],
  ['malformed diagnostics', { diagnostics: { lat: 51.972 } }],
])('refuses %s', async (_description, overrides) => {
  const client = await createUserClient(server);

  const response = await client.http.post('/feedback').send(buildFeedback(overrides));

  expect(response.body.error.code).toBe('invalid_request');
});

test('requires a session', async () => {
  const response = await supertest(server.url).post('/feedback').send(buildFeedback());

  expect(response.status).toBe(401);
});
