import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { WearApp } from '../WearApp';
import { createTestWatch } from './createTestWatch';

/** Outlasts the appearance guard and the cooldown of an earlier gesture. */
const REST_MS = 1000;

/** Delivers one contact at once, with the timestamps of a contact of 60 ms. */
export function deliverTap(timestamp, element = screen.getByTestId('watch-gesture-surface')) {
  const touch = { pageX: 96, pageY: 96 };
  fireEvent(element, 'responderStart', { nativeEvent: { ...touch, timestamp } });
  fireEvent(element, 'responderRelease', { nativeEvent: { ...touch, timestamp: timestamp + 60 } });
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function startPress(element) {
  fireEvent(element, 'pressIn', { nativeEvent: { pageX: 96, pageY: 96 } });
}

/** Renders the whole app on the fakes of `createTestWatch`. */
export async function renderWatch({ page = 'face', ...options } = {}) {
  const watch = await createTestWatch(options);
  const advanceBy = (durationMs) => act(() => watch.advanceBy(durationMs));
  await watch.showPage(page);
  render(<WearApp services={watch.getServices()} />);
  await advanceBy(0);

  return {
    ...watch,
    advanceBy,

    /** For a `FaceButton`, whose touches go through the gesture reducer. */
    async tapButton(name) {
      await advanceBy(REST_MS);
      deliverTap(watch.clock.getNowMs() - 60, getButton(name));
      await advanceBy(350);
    },

    async pressButton(name) {
      await advanceBy(REST_MS);
      startPress(getButton(name));
      fireEvent.press(getButton(name));
      await advanceBy(0);
    },

    async holdButton(name, durationMs) {
      await advanceBy(REST_MS);
      const button = getButton(name);
      startPress(button);
      await advanceBy(durationMs);
      fireEvent(button, 'pressOut');
      await advanceBy(REST_MS);
    },
  };
}
