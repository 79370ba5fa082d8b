import { act, fireEvent, screen } from '@testing-library/react-native';

import { deliverTap, getButton, renderWatch, startPress } from '../../test-utils/renderWatch';

test('confirms a tap as a numbered flag', async () => {
  const watch = await renderWatch();

  deliverTap(watch.clock.getNowMs());
  await watch.advanceBy(350);

  expect(screen.getByText('Flag 4')).toBeOnTheScreen();
});

test('recognizes a double tap whose events arrive together', async () => {
  const watch = await renderWatch();

  deliverTap(watch.clock.getNowMs() - 260);
  deliverTap(watch.clock.getNowMs() - 60);
  await watch.advanceBy(350);

  expect(watch.getQueuedMessages()).toMatchObject([{ type: 'find' }]);
});

test('accepts a gesture while Undo shows', async () => {
  const watch = await renderWatch();
  await act(() => watch.logItem('find'));

  deliverTap(watch.clock.getNowMs());
  await watch.advanceBy(350);

  expect(watch.getQueuedMessages()).toMatchObject([{ type: 'find' }, { type: 'flag' }]);
});

test('starts a hunt on Start hunt', async () => {
  const watch = await renderWatch({ hunt: null });

  await watch.tapButton('Start hunt');

  expect(screen.getByRole('timer')).toHaveTextContent('0:00:00');
});

test('logs a find and starts no hunt for a double tap on Start hunt', async () => {
  const watch = await renderWatch({ hunt: null });
  await watch.advanceBy(1000);

  deliverTap(watch.clock.getNowMs() - 260, getButton('Start hunt'));
  deliverTap(watch.clock.getNowMs() - 60, getButton('Start hunt'));
  await watch.advanceBy(350);

  expect(watch.getQueuedMessages()).toMatchObject([{ type: 'find', huntId: null }]);
});

test('saves a failed item on Try again', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const watch = await renderWatch();
  watch.setStorageFull(true);
  await act(() => watch.logItem('flag'));
  watch.setStorageFull(false);

  await watch.tapButton('Try again');

  expect(screen.getByText('Flag 4')).toBeOnTheScreen();
});

describe('Undo', () => {
  async function renderConfirmation(ageMs) {
    const watch = await renderWatch();
    await act(() => watch.logItem('find'));
    await watch.advanceBy(ageMs);
    return watch;
  }

  test('removes the item', async () => {
    const watch = await renderConfirmation(0);

    await watch.tapButton('Undo');

    expect(screen.getByText('Find removed')).toBeOnTheScreen();
  });

  test('logs a second find for a double tap', async () => {
    const watch = await renderConfirmation(2000);

    deliverTap(watch.clock.getNowMs() - 260, getButton('Undo'));
    deliverTap(watch.clock.getNowMs() - 60, getButton('Undo'));
    await watch.advanceBy(350);

    expect(watch.getQueuedMessages()).toMatchObject([{ type: 'find' }, { type: 'find' }]);
  });

  test('removes nothing for a tap just after it appeared', async () => {
    const watch = await renderConfirmation(399);

    deliverTap(watch.clock.getNowMs(), getButton('Undo'));
    await watch.advanceBy(350);

    expect(watch.getQueuedMessages()).toMatchObject([{ type: 'find' }, { type: 'flag' }]);
  });

  test('completes a press that began before it expired', async () => {
    const watch = await renderConfirmation(4950);
    const nativeEvent = { pageX: 96, pageY: 170, timestamp: watch.clock.getNowMs() };

    fireEvent(getButton('Undo'), 'responderStart', { nativeEvent });
    await watch.advanceBy(50);
    await watch.advanceBy(350);

    expect(screen.getByText('Find removed')).toBeOnTheScreen();
  });
});

describe('Rain lock', () => {
  async function renderLockedWatch() {
    const watch = await renderWatch({ page: 'controls' });
    await watch.pressButton('Rain lock');
    return watch;
  }

  test.each([
    [1199, true],
    [1200, false],
  ])('after a hold of %i ms, isRainLocked is %s', async (durationMs, isRainLocked) => {
    const watch = await renderLockedWatch();

    await watch.holdButton('Turn off rain lock', durationMs);

    expect(watch.getState()).toMatchObject({ isRainLocked });
  });

  test('stays on for a contact that drags', async () => {
    const watch = await renderLockedWatch();
    await watch.advanceBy(1000);

    startPress(getButton('Turn off rain lock'));
    fireEvent(getButton('Turn off rain lock'), 'pressMove', {
      nativeEvent: { pageX: 96, pageY: 130 },
    });
    await watch.advanceBy(2000);

    expect(watch.getState().isRainLocked).toBe(true);
  });

  test('stays on for two contacts, such as a wet sleeve', async () => {
    const watch = await renderLockedWatch();
    await watch.advanceBy(1000);

    startPress(getButton('Turn off rain lock'));
    fireEvent(getButton('Turn off rain lock'), 'touchStart', {
      nativeEvent: { touches: [{}, {}] },
    });
    await watch.advanceBy(2000);

    expect(watch.getState().isRainLocked).toBe(true);
  });

  test('replaces Undo with how to unlock', async () => {
    const watch = await renderLockedWatch();

    await act(() => watch.logItem('find'));

    expect(screen.queryByText('Undo')).toBeNull();
    expect(screen.getByText('Hold to unlock')).toBeOnTheScreen();
  });

  test('turns off for a screen reader', async () => {
    const watch = await renderLockedWatch();

    fireEvent(getButton('Turn off rain lock'), 'accessibilityAction');
    await watch.advanceBy(0);

    expect(watch.getState().isRainLocked).toBe(false);
  });
});
