import supertest from 'supertest';
import { expect, test } from 'vitest';

import { buildPortal } from '../../../../dev/scripts/childProcesses';
import { createOverlayClient } from '../../../test-utils/overlays';
import { buildPermissionRecord } from '../../../test-utils/permissions';
import { buildHuntRecord } from '../../../test-utils/records';
import { setUpTestServer } from '../../../test-utils/setUpTestServer';
import { createMapboxPortalMap } from '../portalMap';

await buildPortal();
const { server } = await setUpTestServer({ portalMap: createMapboxPortalMap('pk.test') });
const http = supertest(server.url);

async function requestLink() {
  const email = `${crypto.randomUUID()}@example.com`;
  await http.post('/portal/api/magic').send({ email }).expect(204);
  return new URL(server.inbox.listMail(email)[0].linkUrl);
}

test('the mailed link returns to the portal', async () => {
  const { origin, pathname } = await requestLink();

  expect(`${origin}${pathname}`).toBe(`${server.url}/portal/verify`);
});

test('opening the mailed link does not consume its token', async () => {
  const { pathname, search, searchParams } = await requestLink();

  await http.get(`${pathname}${search}`).expect(200);

  const { status } = await http.post('/auth/verify').send({ token: searchParams.get('token') });
  expect(status).toBe(200);
});

test('the page may run only its own scripts and reach only the server and the map', async () => {
  const { headers } = await http.get('/portal').expect(200);

  expect(headers['content-security-policy'].split(';')).toEqual(
    expect.arrayContaining([
      "default-src 'none'",
      "script-src 'self'",
      "worker-src 'self'",
      "style-src 'self'",
      "connect-src 'self' blob: https://api.mapbox.com",
    ]),
  );
});

test.each(['/portal/assets/missing.js', '/portal/api/missing'])(
  '%s is not answered with the page',
  async (path) => {
    const { status } = await http.get(path);

    expect(status).toBe(404);
  },
);

test("serves the entry's map style with its attribution", async () => {
  const client = await createOverlayClient(server);

  const { body } = await client.http.get('/portal/api/map-style');

  expect(body.sources.satellite).toMatchObject({
    tiles: [expect.stringContaining('/{z}/{x}/{y}@2x?access_token=pk.test')],
    attribution: expect.stringContaining('© Mapbox'),
  });
});

test('lists the latest hunt at each site, then the permissions', async () => {
  const client = await createOverlayClient(server);
  const earlierHunt = buildHuntRecord({
    siteName: 'Meadow',
    startedAt: '2020-01-01T09:00:00.000Z',
  });
  const latestHunt = buildHuntRecord({ siteName: 'Meadow', startedAt: '2020-03-01T09:00:00.000Z' });
  const otherHunt = buildHuntRecord({ siteName: 'Mill', startedAt: '2020-02-01T09:00:00.000Z' });
  const permission = buildPermissionRecord();
  await client.pushRecords([permission, earlierHunt, otherHunt, latestHunt]);

  const { body } = await client.http.get('/portal/api/sites');

  expect(body.sites.map(({ id }) => id)).toEqual([latestHunt.id, otherHunt.id, permission.id]);
});
