import { fireEvent, screen } from '@testing-library/react-native';

import { buildFindInput } from '../../../../test-utils/buildFindInput';
import { createTestApp, throwStorageError } from '../../../../test-utils/createTestApp';
import { HOME_POSITION, recordForgottenHunt } from '../../../../test-utils/forgottenHunt';
import { pressButton } from '../../../../test-utils/pressButton';
import { advanceTimers, renderApp } from '../../../../test-utils/renderApp';

/** A hunt from 09:00 that was ended at 09:12, during the drive home. */
async function createForgottenApp() {
  const app = await createTestApp();
  app.adapters.device.yieldToUi = async () => undefined;
  return { ...app, hunt: await recordForgottenHunt(app, 12) };
}

function renderTrim(app) {
  return renderApp(app, `/hunt/${app.hunt.id}/trim`, { '(account)/(tabs)/index': () => null });
}

test('suggests ending when the user left', async () => {
  await renderTrim(await createForgottenApp());

  expect(screen.getByText('You left the field at 09:07')).toBeOnTheScreen();
  expect(screen.getByText('The last 5 min will be erased. Your finds stay.')).toBeOnTheScreen();
});

test('moves a handle by a minute with a screen reader', async () => {
  await renderTrim(await createForgottenApp());
  const handle = screen.getByLabelText('Start time');

  fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  await advanceTimers(0);

  expect(handle).toHaveAccessibilityValue({ text: '09:01' });
});

test('updates the distance when a button moves the end', async () => {
  await renderTrim(await createForgottenApp());

  await pressButton('End earlier');

  expect(screen.getByLabelText(/^Distance: 3[01]\d m$/)).toBeOnTheScreen();
});

test('keeps a pin on the erased trail when the user chooses to', async () => {
  const app = await createForgottenApp();
  const { findService, repository } = app.account;
  await findService.createFind(buildFindInput({ huntId: app.hunt.id }));
  const find = await findService.createFind(
    buildFindInput({
      ...HOME_POSITION,
      findNumber: 2,
      huntId: app.hunt.id,
      createdAt: app.hunt.endedAt,
    }),
  );
  await renderTrim(app);
  await pressButton('Trim hunt');

  await pressButton('Trim and keep pin');

  expect(repository.getRecord('hunt', app.hunt.id).endedAt).toBe('2027-01-02T09:07:00.000Z');
  expect(repository.getRecord('find', find.id)).toMatchObject(HOME_POSITION);
});

test('says that nothing was erased when storage is full', async () => {
  const app = await createForgottenApp();
  await renderTrim(app);
  await pressButton('Trim hunt');
  app.adapters.fileStore.beforeWrite = throwStorageError;

  await pressButton('Trim');

  expect(screen.getByText(/Nothing was erased/)).toBeOnTheScreen();
});

test('requests a track that is only on the server', async () => {
  const app = await createForgottenApp();
  app.adapters.fileStore.contentsByPath.clear();
  const fetchMedia = jest.spyOn(app.account.syncService, 'fetchMedia').mockResolvedValue('offline');

  await renderTrim(app);

  expect(fetchMedia).toHaveBeenCalledWith(app.hunt.trackKey, expect.anything());
  expect(screen.getByText(/It downloads when you have signal/)).toBeOnTheScreen();
});
