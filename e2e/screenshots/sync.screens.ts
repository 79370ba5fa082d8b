import { openNewFind, pressButton } from '../support/findSteps';
import { test } from '../support/fixtures';
import { endHunt, pressFlag, startHunt } from '../support/liveHunt';
import {
  dragDown,
  getSyncButton,
  holdRequests,
  logCoinWithPhoto,
  replacePhone,
} from '../support/syncSteps';

test('sync without pending work', async ({ page, preview, phone, captureScreen }) => {
  await preview.startAs('sample');
  await getSyncButton(phone, 'Synced').waitFor();
  await dragDown(page, phone.getByRole('heading').first());
  await captureScreen('sync-map-pull');
  await page.mouse.up();
  await phone.getByRole('tab', { name: 'History' }).click();
  await captureScreen('sync-history-synced');
  await getSyncButton(phone, 'Synced').click();
  await captureScreen('sync-synced');
  await page.route('**/sync/pull*', (route) => route.fulfill({ status: 503 }));
  await pressButton(phone, 'Sync now');
  await captureScreen('sync-server-failed');
});

test('sync with pending work', async ({ page, preview, phone, captureScreen }) => {
  await preview.startAs('new');
  await getSyncButton(phone, 'Synced').waitFor();
  await preview.setIsAirplaneMode(true);
  await startHunt(phone);
  await preview.walkMeters(40);
  await captureScreen('sync-map-hunt-offline');
  await pressFlag(phone);
  await logCoinWithPhoto(phone);
  await preview.advanceClock(12_000);
  await getSyncButton(phone, 'Offline').click();
  await captureScreen('sync-offline');
  await page.route('**/media/*', (route) => route.abort());
  const releasePush = await holdRequests(page, '**/sync/push');
  await preview.setIsAirplaneMode(false);
  await captureScreen('sync-syncing');
  releasePush();
  await phone.getByText('Waiting to sync').waitFor();
  await captureScreen('sync-waiting');
  await openNewFind(preview, { findNumber: 2, notes: 'Pasted \0' });
  await preview.openRoute('/history');
  await getSyncButton(phone, 'Sync failed').waitFor();
  await captureScreen('sync-history-failed');
  await getSyncButton(phone, 'Sync failed').click();
  await captureScreen('sync-refused');
});

test('sync past the quota', async ({ page, preview, phone, captureScreen }) => {
  const json = { error: { code: 'quota_exceeded', message: 'Past the quota' } };
  await page.route('**/media/photo-*', (route) => route.fulfill({ status: 413, json }));
  await preview.startAs('new');
  await startHunt(phone);
  await logCoinWithPhoto(phone);
  await preview.advanceClock(12_000);
  await getSyncButton(phone, 'Sync failed').click();
  await captureScreen('sync-quota');

  await holdRequests(page, '**/sync/push');
  const account = await preview.getAccount();
  await account.evaluate(({ storage }) =>
    storage.writeRecords(() =>
      storage.getStoredRecords().map((stored) => {
        const { entity, payload } = stored.record;
        if (entity === 'find') {
          return { ...stored, isDirty: true, rejection: { code: 'quota_exceeded', field: null } };
        }
        if (entity !== 'hunt' || !payload) return stored;
        const concurrentTrack = { ...payload, trackKey: `track-${crypto.randomUUID()}.csv` };
        return { ...stored, isDirty: true, concurrentTrack };
      }),
    ),
  );
  await phone.getByText(/^Kept on this phone/).scrollIntoViewIfNeeded();
  await captureScreen('sync-quota-record');

  await phone.getByText('Also changed on another phone').scrollIntoViewIfNeeded();
  await captureScreen('sync-concurrent-track');
});

test('the first pull', async ({ page, preview, phone, captureScreen }) => {
  await holdRequests(page, '**/sync/pull*');
  await preview.startAs('new', { route: '/history' });
  await captureScreen('sync-first-pull-hunts');
  await phone.getByRole('tab', { name: 'Finds' }).click();
  await captureScreen('sync-first-pull-finds');
  await preview.setIsAirplaneMode(true);
  await preview.relaunchApp('/history');
  await phone.getByText('Used Furrow before?').waitFor();
  await captureScreen('sync-first-pull-offline');
});

/** Each entry applies on top of the previous ones. */
const STATE_CHANGES_BY_NAME = {
  'files-online': { deferredFileCount: 29_750 },
  'low-space': { isLowOnSpace: true },
  'newer-records': { deferredFileCount: 0, newerRecordCount: 3 },
  restoring: { newerRecordCount: 0, isRestoring: true },
  intercepted: { isRestoring: false, failureCode: 'invalid_response' },
  busy: { failureCode: 'rate_limited' },
  'update-needed': { failureCode: 'update_required' },
} as const;

test('sync notices', async ({ preview, phone, captureScreen }) => {
  await preview.startAs('sample');
  await getSyncButton(phone, 'Synced').click();
  const account = await preview.getAccount();
  for (const [name, changes] of Object.entries(STATE_CHANGES_BY_NAME)) {
    await account.evaluate(({ syncService }, state) => syncService.store.setState(state), changes);
    await captureScreen(`sync-${name}`);
  }
});

test('files that are not on this phone', async ({ page, preview, phone, captureScreen }) => {
  await preview.startAs('new');
  await startHunt(phone);
  await preview.walkMeters(50);
  await logCoinWithPhoto(phone);
  const upload = page.waitForResponse('**/media/track-*.csv');
  await endHunt(phone);
  await upload;
  await holdRequests(page, '**/media/*');
  await replacePhone(preview, phone);
  await phone.getByRole('button', { name: /Long Meadow/ }).click();
  await phone.getByText('Full trail not on this phone yet').waitFor();
  await captureScreen('sync-trail-downloading');
  await preview.openRoute('/history');
  await phone.getByRole('tab', { name: 'Finds' }).click();
  await phone.getByRole('button', { name: /Coin 1/ }).click();
  await phone.getByText('Downloading photo…').waitFor();
  await captureScreen('sync-photo-downloading');
  await preview.setIsAirplaneMode(true);
  await preview.relaunchApp('/history');
  await phone.getByRole('tab', { name: 'Finds' }).click();
  await phone.getByRole('button', { name: /Coin 1/ }).click();
  await phone.getByText('It downloads when you have signal.').waitFor();
  await captureScreen('sync-photo-offline');
});
