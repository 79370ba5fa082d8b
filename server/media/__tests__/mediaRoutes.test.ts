import { createHash } from 'node:crypto';

import { expect, onTestFinished, test, vi } from 'vitest';

import { listTemporaryFiles, listUserFiles } from '../../test-utils/mediaFiles';
import { generatePhotoKey } from '../../test-utils/records';
import { setUpTestServer } from '../../test-utils/setUpTestServer';
import { startUpload } from '../../test-utils/startUpload';
import { createUserClient, JPEG_BYTES } from '../../test-utils/testClient';

const WAIT_TIMEOUT_MS = 20_000;
const OTHER_JPEG_BYTES = Buffer.from([0xff, 0xd8, 0xff, 9]);

const { server } = await setUpTestServer();
const key = generatePhotoKey();

async function interruptUpload(session) {
  const { upload } = startUpload(server.url, session, key, { 'Content-Length': 1000 });
  await vi.waitUntil(() => listTemporaryFiles(server).length === 1, WAIT_TIMEOUT_MS);
  upload.destroy();
  await vi.waitUntil(() => listTemporaryFiles(server).length === 0, WAIT_TIMEOUT_MS);
}

test('returns an uploaded photo', async () => {
  const client = await createUserClient(server);
  await client.uploadPhoto(key).expect(200);

  const response = await client.http.get(`/media/${key}`);

  expect([response.type, response.body]).toEqual(['image/jpeg', JPEG_BYTES]);
});

test.each(['1,2,3\n', ''])('returns the uploaded track %j', async (content) => {
  const { http } = await createUserClient(server);
  const path = `/media/track-${crypto.randomUUID()}.csv`;
  await http.put(path).type('text/csv').send(content).expect(200);

  const response = await http.get(path);

  expect([response.type, response.text]).toEqual(['text/csv', content]);
});

test("answers 404 for another user's photo", async () => {
  await (await createUserClient(server)).uploadPhoto(key);
  const otherClient = await createUserClient(server);

  const { status, body } = await otherClient.http.get(`/media/${key}`);

  expect([status, body.error.code]).toEqual([404, 'not_found']);
});

test('keeps a photo when another user uploads to the same key', async () => {
  const client = await createUserClient(server);
  await client.uploadPhoto(key);

  await (await createUserClient(server)).uploadPhoto(key, OTHER_JPEG_BYTES);

  expect((await client.http.get(`/media/${key}`)).body).toEqual(JPEG_BYTES);
});

test.each([`..%2F${key}`, 'photo.jpg', `${key}%00`, '%E0'])(
  'refuses the key %s',
  async (invalidKey) => {
    const client = await createUserClient(server);

    expect((await client.uploadPhoto(invalidKey)).body.error.code).toBe('invalid_request');
  },
);

test('leaves no file after an interrupted upload', async () => {
  const { session, user } = await createUserClient(server);

  await interruptUpload(session);

  expect(listUserFiles(server, user.id)).toEqual([]);
});

test('keeps the previous file after an interrupted replacement', async () => {
  const client = await createUserClient(server);
  await client.uploadPhoto(key, OTHER_JPEG_BYTES);

  await interruptUpload(client.session);

  expect((await client.http.get(`/media/${key}`)).body).toEqual(OTHER_JPEG_BYTES);
});

test.each([
  [413, { 'Content-Length': 10_485_761 }],
  [415, { 'Content-Type': 'image/gif' }],
])('answers %i to the header %o before the body has arrived', async (expectedStatus, headers) => {
  const { upload, status } = startUpload(server.url, await server.createSession(), key, headers);
  onTestFinished(() => void upload.destroy());

  expect(await status).toBe(expectedStatus);
});

test('refuses a body without a Content-Length once it passes the limit', async () => {
  const { upload, status } = startUpload(server.url, await server.createSession(), key);
  onTestFinished(() => void upload.destroy());

  upload.write(Buffer.alloc(10_485_760));

  expect(await status).toBe(413);
  expect(listTemporaryFiles(server)).toEqual([]);
});

test.each(['<html></html>', ''])('refuses %j as a JPEG', async (content) => {
  const client = await createUserClient(server);

  const { body } = await client.uploadPhoto(key, Buffer.from(content));

  expect(body.error.code).toBe('unsupported_media_type');
});

test('reports the checksum of the stored bytes', async () => {
  const client = await createUserClient(server);

  const upload = await client.uploadPhoto(key);
  const checksum = await client.http.get(`/media/${key}/checksum`);

  const sha256 = createHash('sha256').update(JPEG_BYTES).digest('hex');
  expect([upload.body, checksum.body]).toEqual([{ sha256 }, { sha256 }]);
});

test('lists the keys that have no file', async () => {
  const client = await createUserClient(server);
  const missingKey = generatePhotoKey();
  await client.uploadPhoto(key);

  const { body } = await client.http.post('/media/missing').send({ mediaKeys: [key, missingKey] });

  expect(body).toEqual({ mediaKeys: [missingKey] });
});

test('refuses a list of more than 1,000 keys', async () => {
  const { http } = await createUserClient(server);

  const { body } = await http.post('/media/missing').send({ mediaKeys: Array(1001).fill(key) });

  expect(body.error.code).toBe('invalid_request');
});
