import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestApp } from '../../../test-utils/createTestApp';
import { pressButton } from '../../../test-utils/pressButton';
import { advanceTimers, renderApp } from '../../../test-utils/renderApp';
import { setProState } from '../../../test-utils/setProState';

async function pressLockedTool(app, role, name) {
  const view = await renderApp(app);
  await pressButton('Map layers');
  await advanceTimers(500);
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTimers(500);
  return view;
}

async function completePurchase(app) {
  await act(() => setProState(app, 'active'));
  await pressButton('Done');
  await advanceTimers(500);
}

function getMapSettings({ account }) {
  return account.mapSettingsService.store.getState();
}

test.each([false, true])(
  'shows the grid after a purchase when isGridVisible was %s',
  async (isGridVisible) => {
    const app = await createTestApp();
    await app.account.mapSettingsService.updateSettings({ isGridVisible });
    await pressLockedTool(app, 'switch', /Grid/);

    await completePurchase(app);

    expect(getMapSettings(app).isGridVisible).toBe(true);
  },
);

test('opens the tapped tool after a purchase', async () => {
  const app = await createTestApp();
  const view = await pressLockedTool(app, 'button', /Measure/);

  await completePurchase(app);

  expect(view.getPathname()).toBe('/measure');
});

test('discards the action when the Paywall closes without a purchase', async () => {
  const app = await createTestApp();
  await pressLockedTool(app, 'switch', /Grid/);

  await pressButton('Close');

  expect(app.account.proActionStore.getState().pendingAction).toBeNull();
  expect(getMapSettings(app).isGridVisible).toBe(false);
});
