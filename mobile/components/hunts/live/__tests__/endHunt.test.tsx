import { act, screen } from '@testing-library/react-native';

import { pressControl } from '../../../../test-utils/pressButton';
import { renderApp } from '../../../../test-utils/renderApp';
import { createRecordingApp, walkNorth } from '../../../../test-utils/walking';

function getHunts({ account }) {
  return account.stores.hunt.getState().getAll();
}

async function createAppAfterDrive() {
  const app = await createRecordingApp();
  await walkNorth(app, { distanceM: 60 });
  await walkNorth(app, { northM: 60, distanceM: 900, speedMps: 15 });
  return app;
}

test.each([
  ['End at 09:01, when you left', '2027-01-02T09:01:00.000Z'],
  ['End now and keep it all', '2027-01-02T09:02:00.000Z'],
])('"%s" ends the hunt at %s', async (label, endedAt) => {
  const app = await createAppAfterDrive();
  await renderApp(app);

  await pressControl('I’ve finished');
  await pressControl(label);

  expect(getHunts(app)).toMatchObject([{ endedAt }]);
});

test('opens the map from a reminder’s notification', async () => {
  const app = await createAppAfterDrive();
  const { notifier } = app.adapters;
  const { getPathname } = await renderApp(app);
  await pressControl('More', 'tab');

  act(() => notifier.pressNotification(notifier.store.getState().shownNotifications[0]));

  expect(getPathname()).toBe('/');
});

test('stops asking after Keep going', async () => {
  await renderApp(await createAppAfterDrive());

  await pressControl('Keep going');

  expect(screen.queryByText('Still detecting?')).toBeNull();
});

test('discards a hunt with nothing in it', async () => {
  const app = await createRecordingApp();
  await renderApp(app);

  await pressControl('End hunt');
  await pressControl('Discard hunt');

  expect(getHunts(app)).toEqual([]);
});

test('does not offer to discard a hunt while its watch is away', async () => {
  const app = await createRecordingApp();
  await renderApp(app);
  act(() => app.recordingService.setIsWatchAway(true));

  await pressControl('End hunt');

  expect(screen.queryByText('Discard hunt')).toBeNull();
});
