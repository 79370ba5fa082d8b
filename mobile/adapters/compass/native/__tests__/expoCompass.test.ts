import { installFakeModule } from '../../../../test-utils/installFakeModule';
import { expoCompass } from '../expoCompass';

const watchIds = new Set();
const nativeModule = installFakeModule('ExpoLocation', {
  watchDeviceHeading: async (watchId) => watchIds.add(watchId),
  removeWatchAsync: async (watchId) => watchIds.delete(watchId),
});

function emitHeading(heading) {
  for (const watchId of watchIds) nativeModule.emit('Expo.headingChanged', { watchId, heading });
}

/** As in `DeviceHeadingStreamer.swift`, an error ends the stream. */
function emitError(reason) {
  for (const watchId of watchIds) nativeModule.emit('Expo.locationError', { watchId, reason });
  watchIds.clear();
}

async function startWatching() {
  const listener = jest.fn();
  return { listener, stopWatching: await expoCompass.watchHeading(listener) };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  watchIds.clear();
});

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
  const { listener } = await startWatching();

  emitHeading(heading);

  expect(listener).toHaveBeenCalledWith(expectedDeg);
});

test('reports null when the compass fails', async () => {
  const { listener } = await startWatching();

  emitError('Heading updates not available');

  expect(listener).toHaveBeenCalledWith(null);
});

test('reports headings again after magnetic interference', async () => {
  const { listener } = await startWatching();
  emitError('kCLErrorHeadingFailure');

  await jest.advanceTimersByTimeAsync(3000);
  emitHeading({ trueHeading: 92, magHeading: 90, accuracy: 3 });

  expect(listener).toHaveBeenLastCalledWith(92);
});

test('stops the sensor', async () => {
  const { stopWatching } = await startWatching();

  stopWatching();
  await jest.runAllTimersAsync();

  expect(watchIds.size).toBe(0);
});

test('does not restart a failed sensor once it is stopped', async () => {
  const { stopWatching } = await startWatching();
  emitError('kCLErrorHeadingFailure');

  stopWatching();
  await jest.runAllTimersAsync();

  expect(watchIds.size).toBe(0);
});
