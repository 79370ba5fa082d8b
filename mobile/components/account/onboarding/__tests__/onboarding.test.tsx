import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createFakeAdapters } from '../../../../../dev/fakes/createFakeAdapters';
import { createServices } from '../../../../services/createServices';
import { TEST_START_MS } from '../../../../test-utils/createTestApp';
import { advanceTimers, renderApp } from '../../../../test-utils/renderApp';

const SKIP_ALL_LABELS = ['Get started', 'Continue', 'Not now', 'Not now'];

function createFirstLaunchAdapters() {
  const adapters = createFakeAdapters(TEST_START_MS);
  adapters.locationProvider.access.permission = 'undetermined';
  adapters.cameraPermission.access.permission = 'undetermined';
  return adapters;
}

function launchApp(adapters) {
  return renderApp({ adapters, services: createServices(adapters) }, '/', {
    '(auth)/sign-in': () => null,
  });
}

async function pressButtons(labels) {
  for (const name of labels) {
    fireEvent.press(await screen.findByRole('button', { name }));
    await advanceTimers(0);
  }
}

test('requests location while in use, then always, then the camera', async () => {
  const adapters = createFirstLaunchAdapters();
  await launchApp(adapters);

  await pressButtons([
    'Get started',
    'Continue',
    'Allow location',
    'Allow all the time',
    'Allow camera',
  ]);

  expect(adapters.locationProvider.access.permission).toBe('always');
  expect(adapters.cameraPermission.access.permission).toBe('granted');
});

test('requests nothing when every permission is skipped', async () => {
  const adapters = createFirstLaunchAdapters();
  await launchApp(adapters);

  await pressButtons(SKIP_ALL_LABELS);

  expect(adapters.locationProvider.access.permission).toBe('undetermined');
  expect(adapters.cameraPermission.access.permission).toBe('undetermined');
});

test('ends at sign-in with no step left in the history', async () => {
  const app = await launchApp(createFirstLaunchAdapters());

  await pressButtons(SKIP_ALL_LABELS);

  expect(app.getPathname()).toBe('/sign-in');
  expect(router.canGoBack()).toBe(false);
});

test('opens at sign-in on the next launch', async () => {
  const adapters = createFirstLaunchAdapters();
  await launchApp(adapters);
  await pressButtons(SKIP_ALL_LABELS);
  screen.unmount();

  const app = await launchApp(adapters);

  expect(app.getPathname()).toBe('/sign-in');
});
