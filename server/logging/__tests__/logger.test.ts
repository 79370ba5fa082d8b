import supertest from 'supertest';
import { beforeEach, expect, test, vi } from 'vitest';

import { buildFindRecord } from '../../test-utils/records';
import { setUpTestServer } from '../../test-utils/setUpTestServer';
import { postJson } from '../../test-utils/signInRequests';
import { createUserClient } from '../../test-utils/testClient';

const { server, logLines } = await setUpTestServer();

beforeEach(() => {
  logLines.length = 0;
});

test('logs a request without its URL, headers or IP address', async () => {
  await supertest(server.url).get('/auth/open?token=secret').auth('secret', { type: 'bearer' });

  expect(logLines.map((line) => JSON.parse(line))).toEqual([
    {
      level: 30,
      time: expect.any(String),
      pid: process.pid,
      hostname: expect.any(String),
      reqId: expect.any(Number),
      method: 'GET',
      route: '/auth/open',
      status: 410,
      durationMs: expect.any(Number),
      msg: 'request completed',
    },
  ]);
});

test('logs a database error without the values of the failing row', async () => {
  await server.dependencies.pool.query('ALTER TABLE finds ADD CONSTRAINT south CHECK (lat < 0)');
  const client = await createUserClient(server);

  await client.pushRecords([buildFindRecord({ lat: 52.6309123 })]);

  expect(logLines.join()).toContain('"constraint":"south"');
  expect(logLines.join()).not.toContain('52.6309');
});

test('logs an SMTP error without the recipient', async () => {
  const error = Object.assign(new Error('550 <private@example.com> is unknown'), {
    code: 'EENVELOPE',
    rejected: ['private@example.com'],
  });
  vi.spyOn(server.dependencies.mailer, 'sendMail').mockRejectedValueOnce(error);

  await postJson(server, '/auth/magic', { email: 'private@example.com' });

  expect(logLines.join()).toContain('"code":"EENVELOPE"');
  expect(logLines.join()).not.toContain('private@');
});
