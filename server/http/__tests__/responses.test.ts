import supertest from 'supertest';
import { expect, test, vi } from 'vitest';

import { startDevServer } from '../../../dev/server/startDevServer';
import { listTemporaryFiles } from '../../test-utils/mediaFiles';
import { buildFindRecord, generatePhotoKey } from '../../test-utils/records';
import { setUpTestServer } from '../../test-utils/setUpTestServer';
import { startUpload } from '../../test-utils/startUpload';
import { createUserClient } from '../../test-utils/testClient';

const { server } = await setUpTestServer();
const http = supertest(server.url);

test('answers malformed JSON in the error shape', async () => {
  const { body } = await http.post('/auth/magic').type('json').send('{"email":').expect(400);

  expect(body).toEqual({
    error: { code: 'invalid_request', message: 'The URL, a header or the body is malformed' },
  });
});

test('answers a browser on an unknown path with a page', async () => {
  const { text } = await http.get('/unknown').accept('text/html').expect(404);

  expect(text).toContain('<h1>Page not found</h1>');
});

test('keeps pages out of caches, search engines and referrers', async () => {
  const { headers } = await http.get('/auth/open');

  expect(headers).toMatchObject({
    'cache-control': 'no-store',
    'x-robots-tag': 'noindex, nofollow',
    'referrer-policy': 'no-referrer',
    'content-security-policy': expect.stringContaining("default-src 'none'"),
  });
});

test('serves every font that the stylesheet of a page names', async () => {
  const page = await http.get('/auth/open');
  const stylesheet = await http.get(page.text.match(/href="([^"]+\.css)"/)[1]);
  const fontPaths = [...stylesheet.text.matchAll(/url\((.+?)\)/g)].map(([, path]) => path);

  const fonts = await Promise.all(fontPaths.map((path) => http.get(path)));

  expect(fonts.map(({ type }) => type)).toEqual(['font/woff2', 'font/woff2', 'font/woff2']);
});

test('compresses a page of records', async () => {
  const client = await createUserClient(server);
  await client.pushRecords(Array.from({ length: 10 }, () => buildFindRecord()));

  const { headers, body } = await client.http
    .get('/sync/pull?formatVersion=2')
    .set('Accept-Encoding', 'gzip');

  expect([headers['content-encoding'], body.records.length]).toEqual(['gzip', 10]);
});

test('finishes an active upload during shutdown', async () => {
  const { databaseUrl, mediaDirectory } = server;
  const instance = await startDevServer({ databaseUrl, mediaDirectory });
  const session = await instance.createSession();
  const { upload, status } = startUpload(instance.url, session, generatePhotoKey());
  await vi.waitUntil(() => listTemporaryFiles(instance).length === 1, 20_000);

  const shutdown = instance.stop();
  upload.end();
  await shutdown;

  expect(await status).toBe(200);
});
