import { fireEvent, screen } from '@testing-library/react-native';

import { buildHuntRecord } from '../../../../dev/server/buildSyncRecords';
import { createTestApp, restartTestApp } from '../../../test-utils/createTestApp';
import { renderApp } from '../../../test-utils/renderApp';
import { damageStoredRecord, storeSyncedRecords } from '../../../test-utils/storedRecords';

test('Try again opens the Map without the damaged hunt that crashed it', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const app = await createTestApp();
  const hunt = buildHuntRecord();
  await storeSyncedRecords(app, [hunt]);
  await damageStoredRecord(app, hunt, '"simplifiedTrack"', '"simplifiedTracx"');
  await renderApp(await restartTestApp(app), '/');

  fireEvent.press(await screen.findByRole('button', { name: 'Try again', busy: false }));

  expect(await screen.findByRole('button', { name: 'Start hunt' })).toBeOnTheScreen();
});
