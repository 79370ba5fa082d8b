import { ApiError } from '@furrow/core';
import { afterAll } from 'vitest';

import { createFakeAdapters, restartFakeAdapters } from '../../dev/fakes/createFakeAdapters';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { startTestServer } from '../../dev/server/startTestServer';
import { createServices } from '../services/createServices';
import { getMediaPath } from '../services/media/mediaPaths';
import { getSyncStatus } from '../services/sync/syncState';
import { buildFindInput } from './buildFindInput';
import { createTestApp, TEST_START_MS } from './createTestApp';

export const JPEG_CONTENTS = '\xff\xd8\xff\xe0 pixels';

/** Starts the real server on its own database for one test file. */
export async function setUpSyncServer(options = {}) {
  const server = await startTestServer(options);
  afterAll(() => server.stop());

  /** An empty phone that has signed in as `email` and finished its first sync. */
  async function signInPhone(email = `${crypto.randomUUID()}@example.com`) {
    const adapters = createFakeAdapters(TEST_START_MS);
    adapters.apiClient.serverUrl = server.url;
    const services = createServices(adapters);
    const account = await services.sessionService.startSession(await server.createSession(email));
    const phone = { adapters, services, account, email };
    await waitUntilIdle(phone);
    return phone;
  }

  return { server, signInPhone };
}

/** As `setUpSyncServer`, with a server whose clock moves only with those of the phones. */
export async function setUpTimedSyncServer() {
  const clock = new FakeClock(TEST_START_MS);
  const { server, signInPhone } = await setUpSyncServer({ clock });

  function advanceClocks(phones, durationMs = 60_000) {
    clock.advanceBy(durationMs);
    for (const { adapters } of phones) adapters.clock.advanceBy(durationMs);
  }

  return { server, signInPhone, advanceClocks };
}

export function waitUntilIdle({ account }) {
  const { store } = account.syncService;
  return new Promise<void>((resolve) => {
    const resolveIfIdle = () => store.getState().activeRunCount === 0 && resolve();
    store.subscribe(resolveIfIdle);
    resolveIfIdle();
  });
}

export async function syncPhones(...phones) {
  for (const phone of phones) {
    await phone.account.syncService.syncRecordsAndMedia();
    await waitUntilIdle(phone);
  }
}

export async function disconnectPhone(phone) {
  await waitUntilIdle(phone);
  phone.adapters.connectivity.setIsOnline(false);
}

export function reconnectPhone(phone) {
  phone.adapters.connectivity.setIsOnline(true);
  return waitUntilIdle(phone);
}

export async function restartPhone(phone) {
  await waitUntilIdle(phone);
  const restartedPhone = {
    ...phone,
    ...(await createTestApp(restartFakeAdapters(phone.adapters))),
  };
  await waitUntilIdle(restartedPhone);
  return restartedPhone;
}

export function getStatus({ account }) {
  return getSyncStatus(account.syncService.store.getState());
}

export function readMedia({ adapters, account }, mediaKey) {
  return adapters.fileStore.readText(getMediaPath(account.userId, mediaKey));
}

/** Logs a find and waits for the sync that this starts. */
export async function logFind(phone, overrides = {}) {
  const findNumber = await phone.account.findNumberCounter.reserveFindNumber();
  const find = await phone.account.findService.createFind(
    buildFindInput({ findNumber, ...overrides }),
  );
  await waitUntilIdle(phone);
  return find;
}

export async function createPhotoFile(phone, contents = JPEG_CONTENTS) {
  const photoKey = `photo-${crypto.randomUUID()}.jpg`;
  await phone.adapters.fileStore.appendText(getMediaPath(phone.account.userId, photoKey), contents);
  return photoKey;
}

export async function logFindWithPhoto(phone, contents = JPEG_CONTENTS, overrides = {}) {
  const photoKey = await createPhotoFile(phone, contents);
  return { photoKey, find: await logFind(phone, { ...overrides, photoKeys: [photoKey] }) };
}

/** A hook for `FakeApiClient` that drops the connection of the requests under `pathPrefix`. */
export function dropConnections(pathPrefix) {
  return ({ path }) => {
    if (path.startsWith(pathPrefix)) throw new ApiError('offline', `${path} got no response`);
  };
}

export function captureRequests({ adapters }) {
  const requests = [];
  adapters.apiClient.beforeRequest = (request) => requests.push(request);
  return requests;
}
