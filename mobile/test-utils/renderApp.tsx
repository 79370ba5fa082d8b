import path from 'node:path';

import { act, renderRouter } from 'expo-router/testing-library';

import { FakeAppleButton } from '../../dev/fakes/FakeAppleButton';
import { FakeCameraView } from '../../dev/fakes/FakeCameraView';
import { FakeDatePicker } from '../../dev/fakes/FakeDatePicker';
import { FakeMapView } from '../../dev/fakes/FakeMapView';
import { systemClock } from '../adapters/clock/native/systemClock';
import { AppProviders } from '../components/layout/AppProviders';
import { Screen } from '../components/layout/Screen';

// expo-router's testing library installs Reanimated's mock, which lacks this hook.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('react-native/Libraries/Modal/Modal', () => ({
  default: jest.requireActual('./FakeModal').FakeModal,
}));

const APP_DIRECTORY = path.join(__dirname, '../app');

/** Advances Jest's fake timers, which drive toasts and animations. `FakeClock` does not move. */
export async function advanceTimers(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Renders the real routes on the result of `createTestApp`, and waits for startup.
 * `routes` adds or replaces route files: `{ '(account)/probe': Component }`.
 */
export async function renderApp({ adapters, services }, initialUrl = '/', routes = {}) {
  const allAdapters = {
    ...adapters,
    AppleButton: FakeAppleButton,
    CameraView: FakeCameraView,
    DatePicker: FakeDatePicker,
    MapView: FakeMapView,
    portalUrl: 'https://furrow.example.com/portal',
    uiClock: systemClock,
  };
  const result = renderRouter(
    { appDir: APP_DIRECTORY, overrides: routes },
    {
      initialUrl,
      wrapper: ({ children }) => (
        <AppProviders adapters={allAdapters} services={services}>
          {children}
        </AppProviders>
      ),
    },
  );
  await advanceTimers(0);
  return result;
}

/** Renders `Component` as the only content of a signed-in screen. */
export function renderComponent(testApp, Component) {
  return renderApp(testApp, '/component', {
    '(account)/component': () => (
      <Screen>
        <Component />
      </Screen>
    ),
  });
}
