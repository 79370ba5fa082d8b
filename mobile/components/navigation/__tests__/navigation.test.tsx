import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeAdapters } from '../../../../dev/fakes/createFakeAdapters';
import { createServices } from '../../../services/createServices';
import { insertHunt } from '../../../test-utils/buildFinishedHunt';
import { createTestApp, TEST_START_MS, throwStorageError } from '../../../test-utils/createTestApp';
import { renderApp, renderComponent } from '../../../test-utils/renderApp';
import { ScreenHeader } from '../../layout/ScreenHeader';

const EMPTY_ROUTES = {
  '(account)/(tabs)/index': () => null,
  '(account)/(tabs)/history': () => null,
  '(account)/log-find': () => null,
};

function insertRecordingHunt(account, recordingDeviceId) {
  return insertHunt({ account }, { status: 'recording', endedAt: null, recordingDeviceId });
}

describe('tab bar', () => {
  test('opens the pressed tab', async () => {
    const app = await renderApp(await createTestApp(), '/', EMPTY_ROUTES);

    fireEvent.press(screen.getByRole('tab', { name: 'History' }));

    expect(app.getPathname()).toBe('/history');
  });

  test('opens Log Find from the round button', async () => {
    const app = await renderApp(await createTestApp(), '/', EMPTY_ROUTES);

    fireEvent.press(screen.getByRole('button', { name: 'Log find' }));

    expect(app.getPathname()).toBe('/log-find');
  });

  test('hides the round button on the Map during a hunt', async () => {
    const testApp = await createTestApp();
    await insertRecordingHunt(testApp.account, testApp.account.deviceId);

    await renderApp(testApp, '/', EMPTY_ROUTES);

    expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
    expect(screen.queryByRole('button', { name: 'Log find' })).toBeNull();
  });

  test('keeps the round button while another phone records', async () => {
    const testApp = await createTestApp();
    await insertRecordingHunt(testApp.account, crypto.randomUUID());

    await renderApp(testApp, '/', EMPTY_ROUTES);

    expect(screen.getByRole('button', { name: 'Log find' })).toBeOnTheScreen();
  });
});

describe('deep links', () => {
  test('goes back to the Map from a linked screen', async () => {
    const app = await renderComponent(await createTestApp(), () => <ScreenHeader />);

    fireEvent.press(screen.getByRole('button', { name: 'Back' }));

    expect(app.getPathname()).toBe('/');
  });

  test('leads from an unknown link to the Map', async () => {
    const app = await renderApp(await createTestApp(), '/unknown', EMPTY_ROUTES);

    fireEvent.press(screen.getByRole('button', { name: 'Back to Furrow' }));

    expect(app.getPathname()).toBe('/');
  });
});

describe('failures', () => {
  beforeAll(() => {
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
  });

  test('starts on a retry after storage has failed', async () => {
    const adapters = createFakeAdapters(TEST_START_MS);
    adapters.keyValueStore.beforeWrite = throwStorageError;
    await renderApp({ adapters, services: createServices(adapters) });
    adapters.keyValueStore.beforeWrite = () => undefined;

    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  });

  test('shows the error screen when a screen throws', async () => {
    await renderComponent(await createTestApp(), () => {
      throw new Error('Render failed');
    });

    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  });
});
