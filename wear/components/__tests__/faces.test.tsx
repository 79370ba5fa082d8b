import { act, fireEvent, screen } from '@testing-library/react-native';

import { HUNT } from '../../test-utils/createTestWatch';
import { renderWatch } from '../../test-utils/renderWatch';

test('says to start a hunt on the phone when there is none', async () => {
  await renderWatch({ hunt: null });

  expect(screen.getByText('Start one on your phone')).toBeOnTheScreen();
});

test('says that taps are saved when neither a hunt nor the phone is available', async () => {
  const watch = await renderWatch({ hunt: null });

  await act(() => watch.setLinkStatus('outOfRange'));

  expect(screen.getByText('Taps are still saved')).toBeOnTheScreen();
});

test.each([
  ['recording', '1:42:11'],
  ['paused', '1:42:08'],
])('shows the timer of a %s hunt as %s after 3 s', async (status, expectedText) => {
  const watch = await renderWatch({ hunt: { ...HUNT, status } });

  await act(() => watch.advanceBy(3000));

  expect(screen.getByRole('timer')).toHaveTextContent(expectedText);
});

test('scales with its container', async () => {
  await renderWatch();

  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 240, height: 240 } } });

  expect(screen.getByRole('timer')).toHaveStyle({ fontSize: 45 });
});

test('shows the site while the GPS has a fix', async () => {
  const watch = await renderWatch();

  await act(() => watch.emitFix());

  expect(screen.getByText('Long Meadow')).toBeOnTheScreen();
});

test('warns when the fixes stop', async () => {
  const watch = await renderWatch();
  await act(() => watch.emitFix());

  await act(() => watch.advanceBy(11_000));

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

  await act(() => watch.advanceBy(5000));

  expect(screen.getByText('2 waiting')).toBeOnTheScreen();
});

test("puts the bag number in a find's confirmation", async () => {
  const watch = await renderWatch();
  await act(() => watch.logItem('find'));

  await act(() => watch.acknowledgeFirstMessage(42));

  expect(screen.getByText('Bag #42')).toBeOnTheScreen();
});

test('lists a late bag number with the time of its find', async () => {
  const watch = await renderWatch();
  await act(() => watch.logItem('find'));
  await act(() => watch.advanceBy(120_000));

  await act(() => watch.acknowledgeFirstMessage(42));

  expect(screen.getByText('#42')).toBeOnTheScreen();
  expect(screen.getByText('11:22')).toBeOnTheScreen();
});

test('shows the totals of an ended hunt', async () => {
  await renderWatch({ hunt: { ...HUNT, status: 'finished', flagCount: 1 } });

  expect(screen.getByText('1 flag · 7 finds')).toBeOnTheScreen();
});
