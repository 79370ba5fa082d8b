import { fireEvent, screen } from '@testing-library/react-native';

import { createTestApp, restartTestApp } from '../../../test-utils/createTestApp';
import { advanceTimers, renderApp } from '../../../test-utils/renderApp';

test('stores the selected unit system', async () => {
  const app = await createTestApp();
  await renderApp(app, '/more');

  fireEvent.press(screen.getByRole('button', { name: /Units/ }));
  fireEvent.press(screen.getByRole('radio', { name: /Imperial/ }));
  await advanceTimers(0);

  expect(app.account.preferencesService.getPreferences().unitSystem).toBe('imperial');
});

test('reports a record that failed to load', async () => {
  const app = await createTestApp();
  await app.adapters.keyValueStore.setItem(`users/${app.account.userId}/records/find/1`, '{');

  await renderApp(await restartTestApp(app), '/more');

  expect(screen.getByText('1 saved entry couldn’t be opened')).toBeOnTheScreen();
});
