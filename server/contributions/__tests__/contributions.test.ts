import supertest from 'supertest';
import { expect, test } from 'vitest';

import { setUpTestServer } from '../../test-utils/setUpTestServer';

const { server } = await setUpTestServer();
const { pool } = server.dependencies;
const http = supertest(server.url);

function buildContribution(overrides = {}) {
  const figures = { activeMinutes: 90, areaM2: 3100, findCount: 1, trashCount: 2 };
  return {
    id: crypto.randomUUID(),
    lat: 51.97,
    lon: -1.39,
    month: '2027-01',
    ...figures,
    ...overrides,
  };
}

async function selectRows({ id }) {
  return (await pool.query('SELECT * FROM contributions WHERE id = $1', [id])).rows;
}

test('stores a row without a user, a hunt, free text or a timestamp', async () => {
  const contribution = buildContribution();

  await http.post('/contrib').send(contribution).expect(204);

  expect(await selectRows(contribution)).toEqual([
    {
      id: contribution.id,
      lat: '51.97',
      lon: '-1.39',
      month: '2027-01',
      active_minutes: 90,
      area_m2: 3100,
      find_count: 1,
      trash_count: 2,
    },
  ]);
});

test('keeps the first row when an id is repeated', async () => {
  const contribution = buildContribution();
  await http.post('/contrib').send(contribution);

  await http
    .post('/contrib')
    .send({ ...contribution, findCount: 9 })
    .expect(204);

  expect(await selectRows(contribution)).toMatchObject([{ find_count: 1 }]);
});

test.each([
  ['lat', 51.972],
  ['lon', 181],
  ['month', '2027-01-02'],
  ['areaM2', 3140],
  ['findCount', -1],
  ['huntId', crypto.randomUUID()],
])('refuses an invalid %s and names it', async (field, value) => {
  const response = await http.post('/contrib').send(buildContribution({ [field]: value }));

  expect(response.body.error).toEqual({
    code: 'invalid_request',
    message: expect.stringContaining(field),
  });
});

test('deletes only the withdrawn ids', async () => {
  const [withdrawn, retained] = [buildContribution(), buildContribution()];
  await http.post('/contrib').send(withdrawn);
  await http.post('/contrib').send(retained);

  await http
    .post('/contrib/withdraw')
    .send({ ids: [withdrawn.id, crypto.randomUUID()] })
    .expect(204);

  expect(await selectRows(withdrawn)).toHaveLength(0);
  expect(await selectRows(retained)).toHaveLength(1);
});

test('refuses a withdrawal of more than 500 ids', async () => {
  const ids = Array.from({ length: 501 }, () => crypto.randomUUID());

  const response = await http.post('/contrib/withdraw').send({ ids });

  expect(response.status).toBe(400);
});
