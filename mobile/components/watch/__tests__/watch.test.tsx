import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createFakeAdapters } from '../../../../dev/fakes/createFakeAdapters';
import { FakeLink } from '../../../../dev/watch/FakeLink';
import { createTestApp, TEST_START_MS } from '../../../test-utils/createTestApp';
import { pressControl } from '../../../test-utils/pressButton';
import { advanceTimers, renderApp } from '../../../test-utils/renderApp';

async function renderWatchScreen() {
  const link = new FakeLink();
  const app = await createTestApp({
    ...createFakeAdapters(TEST_START_MS),
    watchLink: link.phoneEnd,
  });
  await app.account.recordingService.startHunt();
  await renderApp(app, '/watch');
  return { ...app, link };
}

async function deliverMessage({ link }, fields) {
  const message = { id: crypto.randomUUID(), lat: 52.1, lon: 0.9, at: TEST_START_MS, ...fields };
  await act(() => link.watchEnd.sendMessage(message.id, JSON.stringify(message)));
  await advanceTimers(100);
  return message;
}

async function tapPracticePad(tapCount, intervalMs = 160) {
  const pad = screen.getByRole('button', { name: 'Practice pad' });
  const buildEvent = (timestamp) => ({ nativeEvent: { timestamp, pageX: 0, pageY: 0 } });
  for (let tapIndex = 0; tapIndex < tapCount; tapIndex += 1) {
    fireEvent(pad, 'responderStart', buildEvent(tapIndex * intervalMs));
    fireEvent(pad, 'responderRelease', buildEvent(tapIndex * intervalMs + 60));
  }
  await advanceTimers(650);
}

describe('link status', () => {
  test.each([
    ['notPaired', 'No watch paired'],
    ['appNotInstalled', 'Get Furrow on your watch'],
    ['linked', 'Watch linked'],
    ['outOfRange', 'Open Furrow on your watch'],
  ])('%s is titled "%s"', async (status, title) => {
    const { link } = await renderWatchScreen();

    await act(async () => link.setStatus(status));

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });

  test('outOfRange is titled "Watch out of range" on Android, which can tell', async () => {
    const { link } = await renderWatchScreen();
    const platform = jest.replaceProperty(Platform, 'OS', 'android');

    await act(async () => link.setStatus('outOfRange'));
    platform.restore();

    expect(screen.getByRole('heading', { name: 'Watch out of range' })).toBeOnTheScreen();
  });

  test('shows the last contact with a watch that is out of range', async () => {
    const { link } = await renderWatchScreen();

    await act(async () => link.setStatus('outOfRange'));

    expect(screen.getByText('Last contact Sat 2 Jan at 09:00')).toBeOnTheScreen();
  });
});

describe('practice pad', () => {
  test.each([
    [1, 'That’s a flag'],
    [2, 'That’s a find'],
    [4, 'Ignored'],
  ])('answers %i taps with "%s"', async (tapCount, text) => {
    await renderWatchScreen();

    await tapPracticePad(tapCount);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('takes a slow double tap as a find with Gloves on', async () => {
    await renderWatchScreen();
    await pressControl(/Gloves/, 'switch');

    await tapPracticePad(2, 600);

    expect(screen.getByText('That’s a find')).toBeOnTheScreen();
  });

  test('saves nothing', async () => {
    const { account } = await renderWatchScreen();

    await tapPracticePad(2);

    expect(account.stores.find.getState().getAll()).toEqual([]);
  });
});

describe('arrival toast', () => {
  test('names a find by its number', async () => {
    const app = await renderWatchScreen();

    await deliverMessage(app, { type: 'find' });
    await advanceTimers(400);

    expect(screen.getByText('No. 1 from your watch')).toBeOnTheScreen();
  });

  test('names an undone find by its number', async () => {
    const app = await renderWatchScreen();
    const item = await deliverMessage(app, { type: 'find' });
    await advanceTimers(400);

    await deliverMessage(app, { type: 'undo', itemId: item.id, itemType: 'find' });
    await advanceTimers(400);

    expect(screen.getByText('No. 1 undone on your watch')).toBeOnTheScreen();
  });

  test('summarizes a burst', async () => {
    const app = await renderWatchScreen();

    for (const type of ['find', 'flag', 'trash', 'find']) await deliverMessage(app, { type });
    await advanceTimers(400);

    expect(
      screen.getByText('2 finds, 1 flag and 1 piece of trash from your watch'),
    ).toBeOnTheScreen();
  });

  test('announces a hunt that the watch has ended', async () => {
    const app = await renderWatchScreen();
    const { huntId } = app.account.recordingService.store.getState();

    await deliverMessage(app, { type: 'end', huntId, huntStartedAtMs: TEST_START_MS });
    await advanceTimers(400);

    expect(screen.getByText('Hunt saved from your watch')).toBeOnTheScreen();
  });

  test('waits until the app returns to the foreground', async () => {
    const app = await renderWatchScreen();
    await act(async () => app.adapters.device.setIsInForeground(false));
    await deliverMessage(app, { type: 'flag' });
    await advanceTimers(400);
    await advanceTimers(60_000);

    await act(async () => app.adapters.device.setIsInForeground(true));
    await advanceTimers(400);

    expect(screen.getByText('Flag from your watch')).toBeOnTheScreen();
  });
});
