import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderWatch } from '../../test-utils/renderWatch';

/** Delivers one contact at once, with the timestamps of a contact of 60 ms. */
function deliverTap(timestamp) {
  const surface = screen.getByTestId('watch-gesture-surface');
  const touch = { pageX: 96, pageY: 96 };
  fireEvent(surface, 'responderStart', { nativeEvent: { ...touch, timestamp } });
  fireEvent(surface, 'responderRelease', { nativeEvent: { ...touch, timestamp: timestamp + 60 } });
}

async function pressButton(watch, name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(() => watch.advanceBy(0));
}

test('confirms a tap as a flag', async () => {
  const watch = await renderWatch();

  deliverTap(watch.clock.getNowMs());
  await act(() => watch.advanceBy(350));

  expect(screen.getByText('Flagged')).toBeOnTheScreen();
});

test('recognizes a double tap whose events arrive together', async () => {
  const watch = await renderWatch();

  deliverTap(watch.clock.getNowMs() - 260);
  deliverTap(watch.clock.getNowMs() - 60);
  await act(() => watch.advanceBy(350));

  expect(watch.getQueuedMessages()).toMatchObject([{ type: 'find' }]);
});

test('accepts a gesture while Undo shows', async () => {
  const watch = await renderWatch();
  await act(() => watch.logItem('find'));

  deliverTap(watch.clock.getNowMs());
  await act(() => watch.advanceBy(350));

  expect(watch.getQueuedMessages()).toMatchObject([{ type: 'find' }, { type: 'flag' }]);
});

test('removes the item on Undo', async () => {
  const watch = await renderWatch();
  await act(() => watch.logItem('flag'));

  await pressButton(watch, 'Undo');

  expect(screen.getByText('Flag removed')).toBeOnTheScreen();
});

test('saves a failed item on Try again', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const watch = await renderWatch();
  watch.setStorageFull(true);
  await act(() => watch.logItem('flag'));
  watch.setStorageFull(false);

  await pressButton(watch, 'Try again');

  expect(screen.getByText('Flagged')).toBeOnTheScreen();
});

describe('controls page', () => {
  async function renderControls(options) {
    const watch = await renderWatch(options);
    await pressButton(watch, 'Show controls');
    return watch;
  }

  test.each([
    ['Flag', 'flag'],
    ['Find', 'find'],
  ])('logs an item with the %s button', async (name, type) => {
    const watch = await renderControls();

    await pressButton(watch, name);

    expect(watch.getQueuedMessages()).toMatchObject([{ type }]);
  });

  test('logs no extra flag when Find is double tapped', async () => {
    const watch = await renderControls();

    await pressButton(watch, 'Find');
    deliverTap(watch.clock.getNowMs() + 100);
    await act(() => watch.advanceBy(1000));

    expect(watch.getQueuedMessages()).toMatchObject([{ type: 'find' }]);
  });

  test('undoes the last item after its confirmation has gone', async () => {
    const watch = await renderControls();
    await act(() => watch.logItem('find'));
    await act(() => watch.advanceBy(60_000));

    await pressButton(watch, /Undo last/);

    expect(screen.getByText('Find removed')).toBeOnTheScreen();
  });

  test('disables logging without a hunt', async () => {
    await renderControls({ hunt: null });

    expect(screen.getByRole('button', { name: 'Flag' })).toBeDisabled();
  });

  test('closes when the wrist is lowered', async () => {
    const watch = await renderControls();

    await act(() => watch.lowerWrist());
    await act(() => watch.raiseWrist());

    expect(screen.getByRole('timer')).toBeOnTheScreen();
  });

  test('closes on the hardware back button', async () => {
    const watch = await renderControls();

    act(() => watch.device.backPressListeners.emitValue());

    expect(screen.getByRole('timer')).toBeOnTheScreen();
  });

  test('asks for a denied location again', async () => {
    const watch = await renderControls({ isLocationGranted: false });

    await pressButton(watch, /Allow location/);

    expect(watch.device.locationProvider.permissionRequestCount).toBe(2);
  });

  test('closes the app on Exit', async () => {
    const watch = await renderControls();

    await pressButton(watch, /Exit/);

    expect(watch.device.processStore.getState().services).toBeNull();
  });

  test.each([
    ['press', true],
    ['longPress', false],
    ['accessibilityAction', false],
  ])('after a %s on the rain lock, isInputLocked is %s', async (eventName, isInputLocked) => {
    const watch = await renderControls();
    await pressButton(watch, 'Rain lock');

    fireEvent(screen.getByRole('button', { name: /Rain lock on/ }), eventName);

    expect(watch.getState()).toMatchObject({ isInputLocked });
  });
});
