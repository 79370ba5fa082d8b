import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildOpenFlag, HUNT, RECENT_FIND, START_MS } from '../../test-utils/createTestWatch';
import { deliverTap, getButton, renderWatch, startPress } from '../../test-utils/renderWatch';

describe('controls', () => {
  const renderControls = (options) => renderWatch({ page: 'controls', ...options });

  test('open for a screen reader', async () => {
    await renderWatch();

    fireEvent(getButton('Show controls'), 'accessibilityAction');

    expect(getButton('Rain lock')).toBeOnTheScreen();
  });

  test.each([
    ['Flag', 'flag', HUNT],
    ['Find', 'find', HUNT],
    ['Find', 'find', null],
    ['Trash', 'trash', HUNT],
    ['Start', 'start', null],
    ['Pause', 'pause', HUNT],
    ['Resume', 'resume', { ...HUNT, status: 'paused' }],
  ])('%s queues a %s (%#)', async (name, type, hunt) => {
    const watch = await renderControls({ hunt });

    await watch.pressButton(name);

    expect(watch.getQueuedMessages()).toMatchObject([{ type }]);
  });

  test('log no extra flag when Find is double tapped', async () => {
    const watch = await renderControls();

    await watch.pressButton('Find');
    deliverTap(watch.clock.getNowMs() + 340);
    await watch.advanceBy(1000);

    expect(watch.getQueuedMessages()).toMatchObject([{ type: 'find' }]);
  });

  test('ignore a touch that starts just after they appeared', async () => {
    const watch = await renderControls();

    startPress(getButton('Pause'));
    await watch.advanceBy(500);
    fireEvent.press(getButton('Pause'));
    await watch.advanceBy(0);

    expect(watch.getQueuedMessages()).toEqual([]);
  });

  test.each([
    [1199, 'recording'],
    [1200, 'finished'],
  ])('after End is held for %i ms, the hunt is %s', async (durationMs, expectedStatus) => {
    const watch = await renderControls();

    await watch.holdButton('Hold to end', durationMs);

    expect(watch.getState().hunt.status).toBe(expectedStatus);
  });

  test("end the hunt at a reminder's suggested time", async () => {
    const suggestedEndAtMs = START_MS - 20 * 60_000;
    const watch = await renderControls({
      reminders: [{ id: '1', type: 'leftField', suggestedEndAtMs }],
    });

    await watch.holdButton('Hold to end at 11:02', 1200);

    expect(watch.getQueuedMessages()).toMatchObject([{ type: 'end', at: suggestedEndAtMs }]);
  });

  test('show a scroll indicator', async () => {
    await renderControls();

    fireEvent(getButton('Recent'), 'contentSizeChange', 192, 400);

    expect(
      screen.getByTestId('watch-scroll-indicator', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  test('turn Gloves on', async () => {
    const watch = await renderControls();

    fireEvent.press(screen.getByRole('switch', { name: 'Gloves' }));
    await watch.advanceBy(0);

    expect(screen.getByRole('switch', { name: 'Gloves' })).toBeChecked();
  });

  test('ask for a denied location again', async () => {
    const watch = await renderControls({ isLocationGranted: false });

    await watch.pressButton(/Allow location/);

    expect(watch.device.locationProvider.permissionRequestCount).toBe(2);
  });
});

describe('Recent', () => {
  const renderRecent = () => renderWatch({ page: 'recent', recentItems: [RECENT_FIND] });

  test('asks before removing an item', async () => {
    const watch = await renderRecent();

    await watch.pressButton(/No\. 214/);

    expect(screen.getByText('Remove No. 214?')).toBeOnTheScreen();
    expect(watch.getQueuedMessages()).toEqual([]);
  });

  test('removes nothing when the second tap of a double tap lands on Remove', async () => {
    const watch = await renderRecent();
    await watch.pressButton(/No\. 214/);
    await watch.advanceBy(340);

    startPress(getButton('Remove'));
    fireEvent.press(getButton('Remove'));
    await watch.advanceBy(0);

    expect(watch.getQueuedMessages()).toEqual([]);
  });

  test('says that the phone kept an edited find', async () => {
    const watch = await renderRecent();
    await watch.pressButton(/No\. 214/);
    await watch.pressButton('Remove');

    await act(() => watch.acknowledgeFirstMessage({}, true));

    expect(screen.getByText('Find kept')).toBeOnTheScreen();
  });

  test('drops a find that was deleted on the phone', async () => {
    const watch = await renderRecent();

    await act(() => watch.publishState({ recentItems: [] }));

    expect(screen.getByText('Nothing yet')).toBeOnTheScreen();
  });
});

describe('Flags', () => {
  async function renderFlags(northM, options) {
    const openFlags = [buildOpenFlag(3, northM), buildOpenFlag(1, 80)];
    const watch = await renderWatch({ page: 'flags', openFlags, ...options });
    await act(() => watch.emitFix());
    return watch;
  }

  test.each([
    ['metric', '14 m'],
    ['imperial', '46 ft'],
  ])('shows a %s distance as %s', async (unitSystem, expectedText) => {
    await renderFlags(14, { unitSystem });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('selects the next flag on a tap', async () => {
    const watch = await renderFlags(14);

    await watch.pressButton(/Flag 3/);

    expect(screen.getByText('Flag 1 · 1 more')).toBeOnTheScreen();
  });

  test.each(['Find', 'Trash', 'Nothing'])('closes the flag with %s on arrival', async (name) => {
    const watch = await renderFlags(2);

    await watch.pressButton(name);

    expect(screen.getByText('Flag 3 closed')).toBeOnTheScreen();
  });

  test.each(['Find', 'Nothing'])('reopens the flag when %s is undone', async (name) => {
    const watch = await renderFlags(2);
    await watch.pressButton(name);

    await watch.tapButton('Undo');

    expect(watch.getQueuedMessages().at(-1)).toMatchObject({ type: 'flagOutcome', outcome: null });
  });

  test('offers to close the flag under a find', async () => {
    const watch = await renderFlags(2, { page: 'face' });
    await act(() => watch.logItem('find'));

    await watch.tapButton('Close flag 3');

    expect(watch.getQueuedMessages()).toMatchObject([{ type: 'find' }, { outcome: 'find' }]);
  });
});
