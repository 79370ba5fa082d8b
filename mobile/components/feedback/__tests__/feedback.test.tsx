import { fireEvent, screen } from '@testing-library/react-native';

import { createTestApp, throwStorageError } from '../../../test-utils/createTestApp';
import { pressButton } from '../../../test-utils/pressButton';
import { renderApp } from '../../../test-utils/renderApp';

async function renderForm(message) {
  const app = await createTestApp();
  await renderApp(app, '/feedback');
  fireEvent.changeText(screen.getByLabelText('Message'), message);
  return app;
}

function getQueue({ account }) {
  return account.feedbackService.store.getState().queuedFeedback;
}

test('attaches no diagnostics by default', async () => {
  const app = await renderForm(' Tide times ');

  await pressButton('Send');

  expect(getQueue(app)).toMatchObject([{ message: 'Tide times', diagnostics: null }]);
});

test('attaches diagnostics when the switch is on', async () => {
  const app = await renderForm('Tide times');
  fireEvent.press(screen.getByRole('switch'));

  await pressButton('Send');

  expect(getQueue(app)).toMatchObject([{ diagnostics: { deviceModel: 'Fake phone' } }]);
});

test('refuses a blank message', async () => {
  await renderForm('  ');

  await pressButton('Send');

  expect(screen.getByText('Write a few words first.')).toBeOnTheScreen();
});

test('keeps the message when it cannot be stored', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const app = await renderForm('Tide times');
  app.adapters.keyValueStore.beforeWrite = throwStorageError;

  await pressButton('Send');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Tide times');
});

test('asks before discarding a message', async () => {
  await renderForm('Tide times');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
