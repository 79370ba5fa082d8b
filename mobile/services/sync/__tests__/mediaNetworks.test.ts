import { setImmediate } from 'node:timers/promises';

import { expect, onTestFinished, test, vi } from 'vitest';

import { listUserFiles } from '../../../../server/test-utils/mediaFiles';
import { startProxy } from '../../../test-utils/startProxy';
import {
  disconnectPhone,
  dropConnections,
  getStatus,
  JPEG_CONTENTS,
  logFind,
  logFindWithPhoto,
  readMedia,
  reconnectPhone,
  setUpSyncServer,
  syncPhones,
} from '../../../test-utils/syncedApps';

const { server, signInPhone } = await setUpSyncServer();

/** Advances the fake timers by the time that each byte takes at 56 kbit/s. */
async function* throttleChunks(chunks) {
  for await (const chunk of chunks) {
    for (let offset = 0; offset < chunk.length; offset += 7000) {
      const slice = chunk.subarray(offset, offset + 7000);
      vi.advanceTimersByTime(slice.length / 7);
      yield slice;
      await setImmediate();
    }
  }
}

async function* alterPhotoChunks(chunks) {
  for await (const chunk of chunks) {
    yield Buffer.from(chunk.toString('latin1').replace('pixels', 'PIXELS'), 'latin1');
  }
}

function answerPhotosWithPage(status) {
  return { getPageStatus: ({ url }) => (url.endsWith('.jpg') ? status : null) };
}

const FAULTY_PROXIES = [
  ['answers with an HTML 200', answerPhotosWithPage(200)],
  ['answers with an HTML 401', answerPhotosWithPage(401)],
  ['answers with an empty 204', answerPhotosWithPage(204)],
  ['alters the bytes', { transformChunks: alterPhotoChunks }],
];

test.each(FAULTY_PROXIES)('repeats an upload after a proxy that %s', async (_fault, options) => {
  const phone = await signInPhone();
  const { removeProxy } = await startProxy(phone, options);
  const { photoKey } = await logFindWithPhoto(phone);
  const statusBehindProxy = getStatus(phone);

  removeProxy();
  await syncPhones(phone);

  expect(statusBehindProxy).toBe('failed');
  expect(await readMedia(await signInPhone(phone.email), photoKey)).toBe(JPEG_CONTENTS);
});

test.each(FAULTY_PROXIES)('stores no download from a proxy that %s', async (_fault, options) => {
  const first = await signInPhone();
  const second = await signInPhone(first.email);
  await startProxy(second, options);
  const { photoKey } = await logFindWithPhoto(first);

  await syncPhones(second);

  expect(await readMedia(second, photoKey)).toBeNull();
  expect(second.adapters.fileStore.cacheContentsByUri.size).toBe(0);
  expect(getStatus(second)).not.toBe('synced');
});

test.each([200, 401])('keeps the token when every request gets an HTML %i', async (status) => {
  const phone = await signInPhone();
  const token = await phone.adapters.tokenStore.readToken();
  await startProxy(phone, { getPageStatus: () => status });

  await logFind(phone);

  expect(await phone.adapters.tokenStore.readToken()).toBe(token);
  expect(getStatus(phone)).toBe('failed');
});

test('does not send a file again when only the response to its upload was lost', async () => {
  const phone = await signInPhone();
  phone.adapters.apiClient.afterResponse = dropConnections('/media');
  await logFindWithPhoto(phone);
  phone.adapters.apiClient.afterResponse = () => undefined;
  await startProxy(phone, { getPageStatus: ({ method }) => (method === 'PUT' ? 503 : null) });

  await syncPhones(phone);

  expect(getStatus(phone)).toBe('synced');
});

test('sends 500 finds and three photos in one run at 56 kbit/s', async () => {
  const phone = await signInPhone();
  await disconnectPhone(phone);
  for (let findNumber = 1; findNumber <= 497; findNumber += 1) await logFind(phone, { findNumber });
  for (const findNumber of [498, 499, 500]) {
    await logFindWithPhoto(phone, JPEG_CONTENTS.padEnd(1_400_000), { findNumber });
  }
  await startProxy(phone, { transformChunks: throttleChunks });
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());

  await reconnectPhone(phone);

  expect(getStatus(phone)).toBe('synced');
  expect(listUserFiles(server, phone.account.userId)).toHaveLength(3);
});
