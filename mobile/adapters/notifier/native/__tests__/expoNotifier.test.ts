import { installFakeModule } from '../../../../test-utils/installFakeModule';
import { expoNotifier } from '../expoNotifier';

/** Follows `EmitterModule.swift` and `NotificationsEmitter.kt`. */
function launchByTap(content) {
  let lastResponse = { notification: { request: { content } } };
  installFakeModule('ExpoNotificationsEmitter', {
    addListener: () => undefined,
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse: () => (lastResponse = null),
  });
}

test.each([
  [true, 1],
  [false, 0],
])('with canAskAgain %s, shows %i prompts', async (canAskAgain, expectedCount) => {
  const { requestPermissionsAsync } = installFakeModule('ExpoNotificationPermissionsModule', {
    getPermissionsAsync: async () => ({ granted: false, canAskAgain }),
    requestPermissionsAsync: jest.fn(),
  });

  await expoNotifier.requestPermission();

  expect(requestPermissionsAsync).toHaveBeenCalledTimes(expectedCount);
});

test.each([
  [60_000, 60],
  [0, 1],
])('schedules a delay of %d ms as %d s', async (delayMs, seconds) => {
  const { scheduleNotificationAsync } = installFakeModule('ExpoNotificationScheduler', {
    scheduleNotificationAsync: jest.fn(),
  });

  await expoNotifier.scheduleNotification({
    id: 'no-fixes',
    channel: 'recording',
    title: 'No GPS',
    body: '',
    atMs: Date.now() + delayMs,
    route: '/',
  });

  expect(scheduleNotificationAsync).toHaveBeenCalledWith(
    'no-fixes',
    { title: 'No GPS', body: '', sound: true, data: { route: '/' } },
    { type: 'timeInterval', seconds, repeats: false, channelId: 'recording-alerts' },
  );
});

test.each([
  ['iOS', { data: { route: '/history' } }],
  ['Android', { dataString: '{"route":"/history"}' }],
])('reports the tap that launched the app once on %s', (_platform, content) => {
  launchByTap(content);
  const listener = jest.fn();

  expoNotifier.onNotificationPress(listener);
  expoNotifier.onNotificationPress(listener);

  expect(listener.mock.calls).toEqual([['/history']]);
});
