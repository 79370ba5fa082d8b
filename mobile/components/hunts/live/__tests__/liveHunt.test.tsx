import { getBoundingBoxAround, offsetPosition } from '@furrow/core';
import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  createTestApp,
  restartTestApp,
  throwStorageError,
} from '../../../../test-utils/createTestApp';
import { pressControl } from '../../../../test-utils/pressButton';
import { advanceTimers, renderApp } from '../../../../test-utils/renderApp';
import {
  createRecordingApp,
  deliverFix,
  FIELD_ORIGIN,
  walkNorth,
} from '../../../../test-utils/walking';

function getMap() {
  return screen.getByTestId('map', { includeHiddenElements: true });
}

function getSourceIds() {
  return getMap().props.sources.map(({ id }) => id);
}

async function reportViewport(center) {
  const bounds = getBoundingBoxAround(center, 60);
  fireEvent(getMap(), 'cameraChange', { center, zoom: 18, bounds, isGesture: true });
  await advanceTimers(0);
}

async function createAppWithFinishedHunt() {
  const app = await createTestApp();
  await app.account.recordingService.startHunt({ siteName: 'Long Meadow' });
  await walkNorth(app, { distanceM: 30 });
  await app.account.recordingService.endHunt();
  // The searched ground then loads without a real timeout.
  app.adapters.device.yieldToUi = () => Promise.resolve();
  return app;
}

describe('starting and ending', () => {
  test('names the hunt after the selected recent site', async () => {
    const app = await createTestApp();
    await app.account.siteService.findOrCreateSite('Long Meadow');
    await renderApp(app);

    await pressControl('Start hunt');
    await pressControl('Long Meadow', 'radio');
    await pressControl('Start recording');

    expect(await screen.findByRole('heading', { name: 'Long Meadow' })).toBeOnTheScreen();
  });

  test('keeps the typed site name when the hunt cannot be saved', async () => {
    const app = await createTestApp();
    await renderApp(app);
    await pressControl('Start hunt');
    fireEvent.changeText(screen.getByLabelText('Site name'), 'Mill Ground');
    app.adapters.keyValueStore.beforeWrite = throwStorageError;

    await pressControl('Start recording');

    expect(screen.getByText(/Couldn’t start recording/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Mill Ground')).toBeOnTheScreen();
  });

  test('stops the timer of an interrupted hunt at its last fix', async () => {
    const app = await createRecordingApp();
    await walkNorth(app, { distanceM: 30 });
    app.adapters.clock.advanceBy(7_200_000);

    await renderApp(await restartTestApp(app));

    expect(screen.getByLabelText('Time: 0:00:30')).toBeOnTheScreen();
  });

  test('keeps recording when the end is not confirmed', async () => {
    const app = await createRecordingApp();
    await renderApp(app);

    await pressControl('End hunt');
    await pressControl('Not yet');

    expect(app.recordingService.store.getState().status).toBe('recording');
  });
});

describe('GPS', () => {
  test('refuses a flag when the latest fix is stale', async () => {
    const app = await createRecordingApp();
    await deliverFix(app);
    app.adapters.clock.advanceBy(20_000);
    await renderApp(app);

    await pressControl('Flag');

    expect(screen.getByText(/Not flagged/)).toBeOnTheScreen();
    expect(app.account.stores.flag.getState().getAll()).toEqual([]);
  });

  test('registers the background task again on Restart GPS', async () => {
    const app = await createRecordingApp();
    app.adapters.locationProvider.isBackgroundTaskRegistered = false;
    app.adapters.clock.advanceBy(60_000);
    await renderApp(app);

    await pressControl('Restart GPS');

    expect(app.adapters.locationProvider.isBackgroundTaskRegistered).toBe(true);
  });

  test('opens the system settings after a permanent denial', async () => {
    const app = await createTestApp();
    const { locationProvider, device } = app.adapters;
    locationProvider.access = {
      ...locationProvider.access,
      permission: 'denied',
      canAskAgain: false,
    };
    await app.services.locationService.refreshAccess();
    await renderApp(app);

    await pressControl('Open Settings');

    expect(device.openSettingsCallCount).toBe(1);
  });

  test('stops watching the position on another tab', async () => {
    const app = await createTestApp();
    await renderApp(app);

    await pressControl('More', 'tab');
    await act(() => deliverFix(app));

    expect(app.services.locationService.store.getState().latestFix).toBeNull();
  });
});

describe('map', () => {
  test('zooms in on the first fix', async () => {
    const app = await createTestApp();
    await renderApp(app);

    await act(() => deliverFix(app, { lat: 52, lon: -1 }));

    expect(getMap().props.camera).toEqual({ center: { lat: 52, lon: -1 }, zoom: 18 });
  });

  test('draws an earlier hunt inside the viewport', async () => {
    await renderApp(await createAppWithFinishedHunt());

    await reportViewport(FIELD_ORIGIN);

    expect(getSourceIds()).toContain('searched-ground');
  });

  test('drops an earlier hunt once the viewport is far from it', async () => {
    await renderApp(await createAppWithFinishedHunt());
    await reportViewport(FIELD_ORIGIN);

    await reportViewport(offsetPosition(FIELD_ORIGIN, { eastM: 2000, northM: 0 }));

    expect(getSourceIds()).not.toContain('searched-ground');
  });

  test('hides earlier hunts when their layer is switched off', async () => {
    await renderApp(await createAppWithFinishedHunt());
    await reportViewport(FIELD_ORIGIN);

    await pressControl('Map layers');
    await pressControl(/Earlier hunts/, 'switch');

    expect(getSourceIds()).not.toContain('searched-ground');
  });
});

describe('last hunt row', () => {
  async function dragRow(distancePoints) {
    const row = screen.getByRole('button', { name: /Last hunt/ });
    fireEvent(row, 'pressIn', { nativeEvent: { pageY: 150 } });
    fireEvent.press(row, { nativeEvent: { pageY: 150 + distancePoints } });
    await advanceTimers(500);
  }

  test('opens the hunt on a tap', async () => {
    const { getPathname } = await renderApp(await createAppWithFinishedHunt());

    await dragRow(2);

    expect(getPathname()).toMatch(/^\/hunt\//);
  });

  test('stays on the map after a pull', async () => {
    const { getPathname } = await renderApp(await createAppWithFinishedHunt());

    await dragRow(80);

    expect(getPathname()).toBe('/');
  });
});

describe('rendering', () => {
  test('does not rebuild the searched ground when a hunt starts', async () => {
    const app = await createAppWithFinishedHunt();
    await renderApp(app);
    await reportViewport(FIELD_ORIGIN);
    const source = getMap().props.sources.find(({ id }) => id === 'searched-ground');

    await act(() => app.account.recordingService.startHunt());

    expect(getMap().props.sources).toContain(source);
  });

  test('advances the timer without rendering the map', async () => {
    const app = await createRecordingApp();
    await renderApp(app);
    const { sources } = getMap().props;

    act(() => app.adapters.clock.advanceBy(5000));

    expect(screen.getByLabelText('Time: 0:00:05')).toBeOnTheScreen();
    expect(getMap().props.sources).toBe(sources);
  });

  test('does not render fixes while the app is in the background', async () => {
    const app = await createRecordingApp();
    await renderApp(app);
    await act(async () => app.adapters.device.setIsInForeground(false));
    const { sources } = getMap().props;

    await act(() => walkNorth(app, { distanceM: 30 }));

    expect(getMap().props.sources).toBe(sources);
  });

  test('shows the distance walked in the background on return', async () => {
    const app = await createRecordingApp();
    await renderApp(app);
    await act(async () => app.adapters.device.setIsInForeground(false));
    await act(() => walkNorth(app, { distanceM: 30 }));

    await act(async () => app.adapters.device.setIsInForeground(true));

    expect(screen.getByLabelText('Distance: 30 m')).toBeOnTheScreen();
  });
});
