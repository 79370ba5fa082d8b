import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { buildFakeSession } from '../../../../dev/fakes/buildFakeSession';
import { createFakeAdapters } from '../../../../dev/fakes/createFakeAdapters';
import { buildFindRecord, buildHuntRecord } from '../../../../dev/server/buildSyncRecords';
import { buildFindInput } from '../../../test-utils/buildFindInput';
import { createTestApp, TEST_START_MS } from '../../../test-utils/createTestApp';
import { advanceTimers, renderApp } from '../../../test-utils/renderApp';

const PHOTO_KEYS = [1, 2].map((digit) => `photo-00000000-0000-4000-8000-00000000000${digit}.jpg`);

function answerPullsWith({ adapters }, records) {
  const { user } = buildFakeSession();
  adapters.apiClient.sendRequest = async () => ({
    records,
    cursor: '1',
    hasMore: false,
    user,
    highestFindNumber: 0,
  });
}

async function pullToRefresh() {
  await act(async () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));
  await advanceTimers(0);
}

test('shows a loading state in History during the first pull', async () => {
  const adapters = createFakeAdapters(TEST_START_MS);
  adapters.apiClient.sendRequest = () => new Promise(() => undefined);

  await renderApp(await createTestApp(adapters), '/history');

  expect(screen.getByText('Getting your hunts and finds…')).toBeOnTheScreen();
  expect(screen.queryByText(/No hunts yet/)).toBeNull();
});

test('shows a hunt from another phone after pulling History down', async () => {
  const app = await createTestApp();
  await renderApp(app, '/history');
  answerPullsWith(app, [buildHuntRecord({ siteName: 'Church Piece' })]);

  await pullToRefresh();

  expect(screen.getByText('Church Piece')).toBeOnTheScreen();
});

test('shows an edit from another phone after pulling Find Detail down', async () => {
  const app = await createTestApp();
  const record = buildFindRecord();
  await app.account.storage.writeRecords(() => [{ record, isDirty: false }]);
  await renderApp(app, `/find/${record.id}`);
  const payload = { ...record.payload, title: 'Groat' };
  answerPullsWith(app, [{ ...record, updatedAt: '2027-01-03T10:00:00.000Z', payload }]);

  await pullToRefresh();

  expect(screen.getByText('Groat')).toBeOnTheScreen();
});

test('says that a refresh found no connection', async () => {
  await renderApp(await createTestApp(), '/history');

  await pullToRefresh();

  expect(screen.getByText('You’re offline. Everything is saved on this phone.')).toBeOnTheScreen();
});

test('lists what is waiting when the status is pressed', async () => {
  const app = await createTestApp();
  await app.account.findService.createFind(buildFindInput({ photoKeys: PHOTO_KEYS }));
  await renderApp(app, '/history');

  fireEvent.press(screen.getByRole('button', { name: 'Sync status: Offline' }));
  await advanceTimers(0);

  expect(screen.getByText('Changes to send · 2 photos to upload')).toBeOnTheScreen();
});

test('says why a record was refused', async () => {
  const app = await createTestApp();
  const rejection = { code: 'invalid_text', field: 'payload.notes' };
  await app.account.storage.writeRecords(() => [
    { record: buildFindRecord(), isDirty: true, rejection },
  ]);

  await renderApp(app, '/sync');

  expect(
    screen.getByText('Notes: a character can’t be stored. Retype it to sync.'),
  ).toBeOnTheScreen();
});

test.each([
  [{ deferredFileCount: 30_000 }, '30,000 older files are kept online'],
  [{ downloadCount: 2, isLowOnSpace: true }, 'Your phone is low on space'],
  [{ newerRecordCount: 2 }, '2 items need a newer Furrow'],
  [{ isRestoring: true, failureCode: null }, 'Checking your backup'],
  [{ failureCode: 'update_required' }, 'Update Furrow to sync'],
  [{ failureCode: 'rate_limited' }, 'The server is busy'],
  [{ failureCode: 'invalid_response' }, 'Can’t get through'],
])('explains the state %o', async (state, expectedText) => {
  const app = await createTestApp();
  await renderApp(app, '/sync');

  act(() => app.account.syncService.store.setState(state));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
