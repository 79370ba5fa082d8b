import { ApiError } from '@furrow/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildFakeSession } from '../../../../../dev/fakes/buildFakeSession';
import { createFakeAdapters } from '../../../../../dev/fakes/createFakeAdapters';
import { createServices } from '../../../../services/createServices';
import { createTestApp, TEST_START_MS } from '../../../../test-utils/createTestApp';
import { pressButton } from '../../../../test-utils/pressButton';
import { advanceTimers, renderApp } from '../../../../test-utils/renderApp';

const EMPTY_ROUTES = { '(account)/(tabs)/index': () => null };

beforeAll(() => jest.spyOn(console, 'warn').mockImplementation(() => undefined));

async function renderSignIn() {
  const adapters = createFakeAdapters(TEST_START_MS);
  const sendRequest = jest.spyOn(adapters.apiClient, 'sendRequest').mockResolvedValue(undefined);
  const app = await renderApp(
    { adapters, services: createServices(adapters) },
    '/sign-in',
    EMPTY_ROUTES,
  );
  return { app, sendRequest };
}

async function submitEmail(email) {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  await pressButton('Email me a link');
}

async function openLink(route) {
  act(() => router.navigate(route));
  await advanceTimers(0);
}

test('shows an invalid address beside its field', async () => {
  await renderSignIn();

  await submitEmail('digger');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Enter a full address, like you@example.com.',
  );
});

test('keeps the address when there is no connection', async () => {
  const { sendRequest } = await renderSignIn();
  sendRequest.mockRejectedValue(new ApiError('offline', 'No network'));

  await submitEmail('digger@example.com');

  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('digger@example.com');
});

test('resends the link to the same address', async () => {
  const { sendRequest } = await renderSignIn();
  await submitEmail(' Digger@example.com');

  await pressButton('Send it again');

  const emails = sendRequest.mock.calls.map(([{ body }]) => body.email);
  expect(emails).toEqual(['digger@example.com', 'digger@example.com']);
});

test('returns to the typed address to change it', async () => {
  await renderSignIn();
  await submitEmail('diger@example.com');

  await pressButton('Use another address');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('diger@example.com');
});

test('says that the account chooser was canceled', async () => {
  await renderSignIn();

  await pressButton('Continue with Google');

  expect(screen.getByText('Sign-in with Google was canceled.')).toBeOnTheScreen();
});

test('opens the Map with no sign-in screen left in the history', async () => {
  const { app, sendRequest } = await renderSignIn();
  await submitEmail('detectorist@example.com');
  sendRequest.mockResolvedValueOnce(buildFakeSession());

  await openLink('/verify?token=valid');

  expect(app.getPathname()).toBe('/');
  expect(router.canGoBack()).toBe(false);
});

test('ignores a link without a token', async () => {
  const app = await renderApp(await createTestApp(), '/verify', EMPTY_ROUTES);

  expect(app.getPathname()).toBe('/');
});

test('fills in the address of an expired session', async () => {
  const testApp = await createTestApp();
  await testApp.services.onboardingService.completeOnboarding();
  await renderApp(testApp, '/', EMPTY_ROUTES);

  await act(() => testApp.services.sessionService.expireSession());

  expect(await screen.findByLabelText('Email')).toHaveDisplayValue('detectorist@example.com');
});
