import { screen } from '@testing-library/react-native';

import { createTestApp } from '../../../test-utils/createTestApp';
import { pressButton } from '../../../test-utils/pressButton';
import { renderApp } from '../../../test-utils/renderApp';
import { setProState } from '../../../test-utils/setProState';

/** 17 × 23 km. */
const REGION = {
  bbox: [-1.404, 51.902, -1.157, 52.106],
  baseStyle: 'satellite',
  minZoom: 10,
  maxZoom: 18,
};

async function createAppWithArea(proState, { isOnline = true } = {}) {
  const app = await createTestApp();
  app.adapters.connectivity.setIsOnline(isOnline);
  await setProState(app, proState);
  const area = await app.account.offlineAreaService.createArea('Manor Farm', REGION);
  return { app, area };
}

test('deletes an area after Pro has lapsed', async () => {
  const { app } = await createAppWithArea('lapsed');
  await renderApp(app, '/more');
  await pressButton(/Offline areas/);

  await pressButton('Delete Manor Farm');
  await pressButton('Delete area');

  expect(app.account.offlineAreaService.store.getState().areas).toEqual([]);
});

test('shows the tile pack limit as nearly used while half of the space is free', async () => {
  const { app } = await createAppWithArea('active');

  await renderApp(app, '/offline-areas');

  expect(screen.getByRole('progressbar', { name: 'Space used' })).toHaveAccessibilityValue({
    now: 49,
  });
  expect(screen.getByRole('progressbar', { name: 'Ground used' })).toHaveAccessibilityValue({
    now: 96,
  });
});

test('shows the failure on the page of an area', async () => {
  const { app, area } = await createAppWithArea('active', { isOnline: false });

  await renderApp(app, `/offline-areas/${area.id}`);

  expect(screen.getByText(/The download stopped/)).toBeOnTheScreen();
});
