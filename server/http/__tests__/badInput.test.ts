import { expect, test } from 'vitest';

import { createOverlayClient } from '../../test-utils/overlays';
import { generatePhotoKey } from '../../test-utils/records';
import { setUpTestServer } from '../../test-utils/setUpTestServer';

const { server } = await setUpTestServer();
const client = await createOverlayClient(server);

const ID = '00000000-0000-4000-8000-000000000000';
const UNSTORABLE_TEXT = '\0\ud83e';

test.each([
  ['/auth/magic', { email: `${UNSTORABLE_TEXT}@example.com` }],
  ['/auth/verify', { token: UNSTORABLE_TEXT }],
  ['/auth/google', { identityToken: UNSTORABLE_TEXT }],
  ['/auth/apple', { identityToken: 'a.b.c', authorizationCode: 'code', nonce: UNSTORABLE_TEXT }],
  ['/auth/restore', { provider: 'google', token: 'token' }],
  ['/billing/purchases', { storeName: 'appStore', purchaseToken: 'e30.e30.e30' }],
  ['/contrib', []],
  ['/contrib/withdraw', { ids: [UNSTORABLE_TEXT] }],
  ['/feedback', { id: ID, topic: 'idea', message: UNSTORABLE_TEXT, diagnostics: null }],
  ['/portal/api/magic', undefined],
])('answers 400 to a bad body at %s', async (path, body) => {
  expect((await client.http.post(path).send(body)).status).toBe(400);
});

test.each([
  ['get', '/auth/open?token=a&token=%00', 410],
  ['get', '/sync/pull?since=1&since=2', 400],
  ['get', '/media/%00', 400],
  ['post', '/permissions/%00/request', 400],
  ['get', '/p/%E0%A4%A', 400],
  ['post', '/p/%00', 410],
  ['delete', '/overlays/1', 400],
  ['get', `/overlays/images/overlay-${ID}.png`, 404],
  ['get', `/overlays/thumbnails/overlay-${ID}.png`, 404],
  ['get', '/portal/assets/%00', 404],
])('answers %s %s with %i', async (method, path, expectedStatus) => {
  expect((await client.http[method](path)).status).toBe(expectedStatus);
});

test('answers 400 to a range outside a file', async () => {
  const photoKey = generatePhotoKey();
  await client.uploadPhoto(photoKey);

  const { status } = await client.http.get(`/media/${photoKey}`).set('Range', 'bytes=900-');

  expect(status).toBe(400);
});
