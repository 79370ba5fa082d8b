import { expect, test } from 'vitest';

import {
  disconnectPhone,
  dropConnections,
  reconnectPhone,
  restartPhone,
  setUpSyncServer,
} from '../../../test-utils/syncedApps';
import { buildDiagnostics } from '../buildDiagnostics';

const { server, signInPhone } = await setUpSyncServer();
const { pool } = server.dependencies;

async function submitFeedback({ account }, diagnostics = null) {
  await account.feedbackService.enqueueFeedback({ topic: 'idea', message: 'Tides', diagnostics });
  await account.feedbackService.sendQueuedFeedback();
}

async function selectRowsOnceSent({ account }) {
  const getQueue = () => account.feedbackService.store.getState().queuedFeedback;
  await expect.poll(getQueue, { timeout: 20_000 }).toEqual([]);
  const query = 'SELECT message, diagnostics FROM feedback WHERE user_id = $1';
  return (await pool.query(query, [account.userId])).rows;
}

test('sends feedback that was written offline after a restart', async () => {
  const phone = await signInPhone();
  await disconnectPhone(phone);
  await submitFeedback(phone);
  const restartedPhone = await restartPhone(phone);

  await reconnectPhone(restartedPhone);

  expect(await selectRowsOnceSent(restartedPhone)).toEqual([
    { message: 'Tides', diagnostics: null },
  ]);
});

test('retries after a lost response, without a duplicate', async () => {
  const phone = await signInPhone();
  phone.adapters.apiClient.afterResponse = dropConnections('/feedback');
  await submitFeedback(phone);
  phone.adapters.apiClient.afterResponse = () => undefined;

  phone.adapters.clock.advanceBy(60_000);

  expect(await selectRowsOnceSent(phone)).toHaveLength(1);
});

test('stores the attached diagnostics', async () => {
  const phone = await signInPhone();

  await submitFeedback(phone, buildDiagnostics(phone.adapters.device, phone.services.errorLog));

  expect(await selectRowsOnceSent(phone)).toMatchObject([
    { diagnostics: { deviceModel: 'Fake phone' } },
  ]);
});
