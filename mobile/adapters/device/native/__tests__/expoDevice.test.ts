import { AppState } from 'react-native';

import { expoDevice } from '../expoDevice';

test.each([
  ['active', true],
  ['background', false],
])('reports app state %s as foreground %s', (appState, isInForeground) => {
  const listener = jest.fn();
  expoDevice.onForegroundChange(listener);
  const [, handleChange] = AppState.addEventListener.mock.lastCall;

  handleChange(appState);

  expect(listener).toHaveBeenCalledWith(isInForeground);
});
