import { expect, test } from 'vitest';

import { listUserFiles } from '../../test-utils/mediaFiles';
import { createOverlayClient, OVERLAY_BOUNDS } from '../../test-utils/overlays';
import { setUpTestServer } from '../../test-utils/setUpTestServer';

const { server } = await setUpTestServer();
const [TOP_LEFT, TOP_RIGHT, BOTTOM_RIGHT, BOTTOM_LEFT] = OVERLAY_BOUNDS;
const ID = '7d444840-9dc0-41d1-b245-5ffdce74fad2';

test('a pull delivers a saved overlay', async () => {
  const client = await createOverlayClient(server);

  const { id, imageKey } = await client.createOverlay();

  expect(await client.getStoredRecords()).toMatchObject([
    {
      entity: 'overlay',
      id,
      payload: { name: 'Tithe map', imageKey, bounds: OVERLAY_BOUNDS, opacity: 0.7 },
    },
  ]);
});

test('an edit in the same millisecond is still the newer version', async () => {
  const client = await createOverlayClient(server);
  const overlay = await client.createOverlay();

  const { body } = await client.saveOverlay(overlay, { opacity: 0.4 });

  expect(Date.parse(body.updatedAt) - Date.parse(overlay.updatedAt)).toBe(1);
});

test('keeps the changes of two editors of one overlay', async () => {
  const client = await createOverlayClient(server);
  const { id } = await client.createOverlay();
  await client.http.patch(`/overlays/${id}`).send({ name: 'Estate map' });

  const { body } = await client.http.patch(`/overlays/${id}`).send({ opacity: 0.4 });

  expect(body).toMatchObject({ name: 'Estate map', opacity: 0.4, bounds: OVERLAY_BOUNDS });
});

test('normalizes the spaces in a name', async () => {
  const client = await createOverlayClient(server);

  const { name } = await client.createOverlay({ name: '  Tithe \t map\0 🗺 ' });

  expect(name).toBe('Tithe map 🗺');
});

test("lists only the user's own overlays", async () => {
  const client = await createOverlayClient(server);
  const overlay = await client.createOverlay();
  await (await createOverlayClient(server)).createOverlay();

  const { body } = await client.http.get('/overlays');

  expect(body).toEqual({ overlays: [overlay] });
});

test('a deletion leaves a tombstone and no file', async () => {
  const client = await createOverlayClient(server);
  const { id } = await client.createOverlay();

  await client.http.delete(`/overlays/${id}`).expect(204);

  expect(await client.getStoredRecords()).toMatchObject([{ id, payload: null }]);
  expect(listUserFiles(server, client.user.id)).toEqual([]);
});

test('a deleted overlay cannot be saved again', async () => {
  const client = await createOverlayClient(server);
  const overlay = await client.createOverlay();
  await client.http.delete(`/overlays/${overlay.id}`);

  const { status } = await client.saveOverlay(overlay);

  expect(status).toBe(404);
});

test.each([
  ['a blank name', { name: '  ' }],
  ['a name with a lone surrogate', { name: 'Map \ud83d' }],
  ['an invisible overlay', { opacity: 0 }],
  ['crossed corners', { bounds: [TOP_LEFT, BOTTOM_RIGHT, TOP_RIGHT, BOTTOM_LEFT] }],
  ['mirrored corners', { bounds: [TOP_RIGHT, TOP_LEFT, BOTTOM_LEFT, BOTTOM_RIGHT] }],
  ['an extent over 100 km', { bounds: [[-3, 51.98], TOP_RIGHT, BOTTOM_RIGHT, BOTTOM_LEFT] }],
  ["another overlay's image", { imageKey: `overlay-${ID}.jpg` }],
])('refuses %s, naming the field', async (_description, changes) => {
  const client = await createOverlayClient(server);

  const { body } = await client.saveOverlay(await client.uploadSample(), changes).expect(400);

  expect(body.error.message).toContain(`${Object.keys(changes)[0]}: `);
});

test("refuses to save another user's upload", async () => {
  const upload = await (await createOverlayClient(server)).uploadSample();
  const client = await createOverlayClient(server);

  const { status } = await client.saveOverlay(upload);

  expect(status).toBe(404);
});

test.each([
  ['get', '/overlays'],
  ['put', `/overlays/${ID}`],
  ['delete', `/overlays/${ID}`],
  ['post', '/overlays/images'],
  ['get', `/overlays/images/overlay-${ID}.jpg`],
  ['get', `/overlays/thumbnails/overlay-${ID}.jpg`],
  ['get', '/portal/api/map-style'],
  ['get', '/portal/api/sites'],
])('%s %s requires Pro', async (method, path) => {
  const client = await createOverlayClient(server, 'lapsed');

  const { body } = await client.http[method](path).expect(403);

  expect(body.error.code).toBe('pro_required');
});

test('a pull still delivers overlays after Pro has lapsed', async () => {
  const client = await createOverlayClient(server);
  await client.createOverlay();

  await client.setProState('lapsed');

  expect(await client.getStoredRecords()).toMatchObject([{ payload: { name: 'Tithe map' } }]);
});
