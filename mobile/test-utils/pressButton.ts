import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTimers } from './renderApp';

const OVERLAY_ANIMATION_MS = 400;

/** Also waits for one overlay to close and the next one to open. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTimers(0);
  await advanceTimers(OVERLAY_ANIMATION_MS);
  await advanceTimers(OVERLAY_ANIMATION_MS);
}

export function pressButton(name) {
  return pressControl(name, 'button');
}
