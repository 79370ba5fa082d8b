import { expect, test, vi } from 'vitest';

import { restartFakeAdapters } from '../../../../../dev/fakes/createFakeAdapters';
import { throwStorageError } from '../../../../test-utils/createTestApp';
import {
  captureRequests,
  disconnectPhone,
  logFind,
  reconnectPhone,
  setUpSyncServer,
  waitUntilIdle,
} from '../../../../test-utils/syncedApps';
import { createServices } from '../../../createServices';

const { signInPhone } = await setUpSyncServer();

/** The first attempt fails at a value that is read after the sync service has opened. */
async function launchAtSecondAttempt(phone) {
  const adapters = restartFakeAdapters(phone.adapters);
  const { keyValueStore } = adapters;
  const getItem = vi
    .spyOn(keyValueStore, 'getItem')
    .mockImplementation(async (key) =>
      key.endsWith('announcedAnswerIds')
        ? throwStorageError()
        : (keyValueStore.valuesByKey.get(key) ?? null),
    );
  const { sessionService } = createServices(adapters);
  await expect(sessionService.loadAccount()).rejects.toThrow('No space left');
  getItem.mockRestore();
  return { adapters, account: await sessionService.loadAccount() };
}

test('an account that failed to open does not sync its outdated records', async () => {
  const phone = await signInPhone();
  await disconnectPhone(phone);
  const { id } = await logFind(phone, { title: 'Penny' });
  const relaunchedPhone = await launchAtSecondAttempt(phone);
  await relaunchedPhone.account.findService.updateFind(id, { title: 'Groat' });
  await waitUntilIdle(relaunchedPhone);
  const requests = captureRequests(relaunchedPhone);

  await reconnectPhone(relaunchedPhone);

  const pushedRecords = requests.flatMap(({ body }) => body?.records ?? []);
  expect(pushedRecords.map(({ payload }) => payload.title)).toEqual(['Groat']);
});
