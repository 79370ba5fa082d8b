import { getBoundingBoxAround } from '@furrow/core';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTimers, renderApp } from '../../../../test-utils/renderApp';
import { setProState } from '../../../../test-utils/setProState';
import { createRecordingApp, FIELD_ORIGIN, walkNorth } from '../../../../test-utils/walking';

function getDrawnSlots() {
  const { sources } = screen.getByTestId('map').props;
  return sources.flatMap(({ layers }) => layers.map(({ slot }) => slot));
}

function reportViewport(zoom) {
  const bounds = getBoundingBoxAround(FIELD_ORIGIN, 60 * 2 ** (18 - zoom));
  const change = { center: FIELD_ORIGIN, zoom, bounds, isGesture: true };
  fireEvent(screen.getByTestId('map'), 'cameraChange', change);
}

async function createProApp() {
  const app = await createRecordingApp();
  await walkNorth(app, { distanceM: 30 });
  await setProState(app, 'active');
  await app.account.mapSettingsService.updateSettings({
    isGridVisible: true,
    isLiveHeatmapVisible: true,
    isHuntDetailHeatmapVisible: true,
  });
  return app;
}

describe.each(['heatmap', 'grid'])('the live %s', (slot) => {
  test('is drawn for a Pro user', async () => {
    await renderApp(await createProApp());

    reportViewport(18);

    expect(getDrawnSlots()).toContain(slot);
  });

  test('is hidden when Pro lapses', async () => {
    const app = await createProApp();
    await renderApp(app);
    reportViewport(18);

    await act(() => setProState(app, 'lapsed'));

    expect(getDrawnSlots()).not.toContain(slot);
  });
});

test('gives the grid size in feet to an imperial user', async () => {
  const app = await createProApp();
  await app.account.preferencesService.updatePreferences({ unitSystem: 'imperial' });
  await renderApp(app);

  reportViewport(18);

  expect(screen.getByText('33 ft grid')).toBeOnTheScreen();
});

test('draws no grid when its cells are too small to see', async () => {
  await renderApp(await createProApp());

  reportViewport(14);

  expect(getDrawnSlots()).not.toContain('grid');
});

test.each([
  ['active', true],
  ['lapsed', false],
])('with Pro %s, whether Hunt Detail draws the heatmap is %s', async (proState, expected) => {
  const app = await createProApp();
  await app.recordingService.endHunt();
  await setProState(app, proState);

  await renderApp(app, `/hunt/${app.hunt.id}`);
  await advanceTimers(500);

  expect(getDrawnSlots().includes('heatmap')).toBe(expected);
});

test.each([
  ['switch', /Heatmap/],
  ['switch', /Grid/],
  ['button', /Measure/],
  ['button', /Offline areas/],
])('the %s %s opens the Paywall for a free user', async (role, name) => {
  const view = await renderApp(await createRecordingApp());
  fireEvent.press(screen.getByRole('button', { name: 'Map layers' }));
  await advanceTimers(500);

  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTimers(500);

  expect(view.getPathname()).toBe('/paywall');
});
