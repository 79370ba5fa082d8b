import { watchHeadingAsync } from 'expo-location';

import { expoCompass } from '../expoCompass';

jest.mock('expo-location', () => ({ watchHeadingAsync: jest.fn() }));

async function startWatching() {
  const subscription = { remove: jest.fn() };
  jest.mocked(watchHeadingAsync).mockResolvedValue(subscription);
  const listener = jest.fn();
  const stopWatching = await expoCompass.watchHeading(listener);
  const [emitHeading, emitError] = jest.mocked(watchHeadingAsync).mock.lastCall;
  return { emitError, emitHeading, listener, stopWatching, subscription };
}

test.each([
  ['reports the true heading', { trueHeading: 92, magHeading: 90, accuracy: 3 }, 92],
  [
    'wraps a heading that a west declination made negative',
    { trueHeading: -12, magHeading: 2, accuracy: 3 },
    348,
  ],
  [
    'reports the magnetic heading while the declination is unknown',
    { trueHeading: -1, magHeading: 90, accuracy: 3 },
    90,
  ],
  ['reports an unreliable heading as null', { trueHeading: 92, magHeading: 90, accuracy: 0 }, null],
])('%s', async (_description, heading, expectedDeg) => {
  const { emitHeading, listener } = await startWatching();

  emitHeading(heading);

  expect(listener).toHaveBeenCalledWith(expectedDeg);
});

test('reports null when the compass fails', async () => {
  const { emitError, listener } = await startWatching();

  emitError('Heading updates not available');

  expect(listener).toHaveBeenCalledWith(null);
});

test('removes its subscription when it is stopped', async () => {
  const { stopWatching, subscription } = await startWatching();

  stopWatching();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
