import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { HUNT, RECENT_FIND } from '../../test-utils/createTestWatch';
import { renderWatch } from '../../test-utils/renderWatch';

test('says that the GPS is ready before a hunt', async () => {
  const watch = await renderWatch({ hunt: null });

  await act(() => watch.emitFix());

  expect(screen.getByText('GPS ready')).toBeOnTheScreen();
});

test('asks for an update of a phone app of protocol version 1', async () => {
  await renderWatch({ protocolVersion: undefined });

  expect(screen.getByText('Update phone app')).toBeOnTheScreen();
});

test.each(['face', 'controls', 'recent', 'flags'])(
  'has no text under 12 sp or with a capped scale on %s',
  async (page) => {
    await renderWatch({ page });

    for (const { props } of screen.getAllByText(/\w/)) {
      expect(StyleSheet.flatten(props.style).fontSize).toBeGreaterThanOrEqual(12);
      expect(props.maxFontSizeMultiplier).toBeUndefined();
    }
  },
);

test.each([
  ['recording', '1:42:11'],
  ['paused', '1:42:08'],
])('shows the timer of a %s hunt as %s after 3 s', async (status, expectedText) => {
  const watch = await renderWatch({ hunt: { ...HUNT, status } });

  await watch.advanceBy(3000);

  expect(screen.getByRole('timer')).toHaveTextContent(expectedText);
});

test('scales with its container', async () => {
  await renderWatch();

  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 240, height: 240 } } });

  expect(screen.getByRole('timer')).toHaveStyle({ fontSize: 41.25 });
});

test('shows the site while the GPS has a fix', async () => {
  const watch = await renderWatch();

  await act(() => watch.emitFix());

  expect(screen.getByText('Long Meadow')).toBeOnTheScreen();
});

test('warns when the fixes stop', async () => {
  const watch = await renderWatch();
  await act(() => watch.emitFix());

  await watch.advanceBy(11_000);

  expect(screen.getByText('No GPS')).toBeOnTheScreen();
});

test('says how to allow a denied location', async () => {
  await renderWatch({ isLocationGranted: false });

  expect(screen.getByText('Swipe left to allow')).toBeOnTheScreen();
});

test('omits the seconds while dimmed', async () => {
  const watch = await renderWatch();

  await act(() => watch.lowerWrist());

  expect(screen.getByText('1:42')).toBeOnTheScreen();
});

test('counts the items that wait for the phone', async () => {
  const watch = await renderWatch();
  await act(() => watch.logItem('flag'));
  await act(() => watch.logItem('find'));

  await watch.advanceBy(5000);

  expect(screen.getByText('2 waiting')).toBeOnTheScreen();
});

test('says that it records the trail when the phone is out of range', async () => {
  const watch = await renderWatch();
  await act(() => watch.emitFix());

  await act(() => watch.setLinkStatus('outOfRange'));

  expect(screen.getByText('Recording here')).toBeOnTheScreen();
});

test.each(['linked', 'outOfRange'])('shows the bag number at once when %s', async (status) => {
  const watch = await renderWatch();
  await act(() => watch.setLinkStatus(status));

  await act(() => watch.logItem('find'));

  expect(screen.getByText('No. 215')).toBeOnTheScreen();
});

test('shows the time for the bag when the phone has published no number', async () => {
  const watch = await renderWatch({ nextFindNumber: null });

  await act(() => watch.logItem('find'));

  expect(screen.getByText(/11:22/)).toBeOnTheScreen();
});

test.each([
  ['under Rain lock', HUNT, true],
  ['without a hunt', null, false],
  ['under Rain lock without a hunt', null, true],
])('still shows the bag number after its confirmation %s', async (_name, hunt, isRainLocked) => {
  const watch = await renderWatch({ hunt });
  await act(() => watch.setIsRainLocked(isRainLocked));
  await act(() => watch.logItem('find'));

  await watch.advanceBy(5000);

  expect(screen.getByText(/Last find No\. 215/)).toBeOnTheScreen();
});

test('shows the last find, until it is deleted on the phone', async () => {
  const watch = await renderWatch({ recentItems: [RECENT_FIND] });
  expect(screen.getByText('Last find No. 214')).toBeOnTheScreen();

  await act(() => watch.publishState({ recentItems: [] }));

  expect(screen.queryByText(/Last find/)).toBeNull();
});

test.each([
  ['linked', 'No watch GPS'],
  ['outOfRange', 'No position'],
])('confirms an item without a fix while %s with "%s"', async (status, expectedText) => {
  const watch = await renderWatch();
  await act(() => watch.setLinkStatus(status));

  await act(() => watch.logItem('find'));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  [true, 'Placed by phone'],
  [false, 'No position'],
])('reports hasPosition %s from the phone as "%s"', async (hasPosition, expectedText) => {
  const watch = await renderWatch();
  await act(() => watch.logItem('find'));
  const [{ id }] = watch.getQueuedMessages();

  await act(() =>
    watch.acknowledgeFirstMessage({ recentItems: [{ ...RECENT_FIND, id, hasPosition }] }),
  );

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('shows the totals of an ended hunt', async () => {
  await renderWatch({ hunt: { ...HUNT, status: 'finished', flagCount: 1 } });

  expect(screen.getByLabelText('1 flag')).toBeOnTheScreen();
  expect(screen.getByLabelText('7 finds')).toBeOnTheScreen();
});

test('offers Start hunt after Done', async () => {
  const watch = await renderWatch({ hunt: { ...HUNT, status: 'finished' } });

  await watch.tapButton('Done');

  expect(screen.getByText('Start hunt')).toBeOnTheScreen();
});

test.each([
  ['trailNotRecording', 'Trail not recording', 'OK', 'recording'],
  ['stillPaused', 'Still paused?', 'Resume', 'paused'],
  ['leftField', 'Still detecting?', 'Keep going', 'recording'],
  ['permissionExpired', 'Permission expired', 'OK', 'recording'],
])('shows the reminder %s as "%s" until %s', async (type, title, answer, status) => {
  const reminders = [{ id: '1', type, suggestedEndAtMs: null }];
  const watch = await renderWatch({ hunt: { ...HUNT, status }, reminders });
  expect(screen.getByText(title)).toBeOnTheScreen();

  await watch.tapButton(answer);

  expect(screen.getByRole('timer')).toBeOnTheScreen();
});
