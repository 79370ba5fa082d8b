import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTimers } from './renderApp';

const MODAL_ANIMATION_MS = 400;
const SECOND_TAP_DELAY_MS = 150;

/** Also waits for one modal to close and the next one to open. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTimers(0);
  await advanceTimers(MODAL_ANIMATION_MS);
  await advanceTimers(MODAL_ANIMATION_MS);
}

export function pressButton(name) {
  return pressControl(name, 'button');
}

/** Unlike `pressButton`, its event has a time and a position, so `Pressable` can ignore it. */
export async function tapButton(name, { timeMs = 0, pageX = 100 } = {}) {
  const event = { timeStamp: timeMs, nativeEvent: { timestamp: timeMs, pageX, pageY: 100 } };
  fireEvent.press(screen.getByRole('button', { name }), event);
  await advanceTimers(0);
}

/** Taps twice at one position. `secondName` is the button that is there after the first tap. */
export async function doubleTapButton(firstName, secondName = firstName) {
  await tapButton(firstName);
  await tapButton(secondName, { timeMs: SECOND_TAP_DELAY_MS });
}
