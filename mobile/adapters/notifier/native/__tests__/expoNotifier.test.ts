import * as Notifications from 'expo-notifications';

import { expoNotifier } from '../expoNotifier';

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

test('does not prompt after a final denial', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

  await expoNotifier.requestPermission();

  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test.each([
  [60_000, 60],
  [0, 1],
])('schedules a delay of %d ms as %d s', async (delayMs, seconds) => {
  await expoNotifier.scheduleNotification({
    id: 'no-fixes',
    channel: 'recording',
    title: 'No GPS',
    body: '',
    atMs: Date.now() + delayMs,
    route: '/',
  });

  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    identifier: 'no-fixes',
    content: { data: { route: '/' } },
    trigger: { seconds, channelId: 'recording-alerts' },
  });
});

test('reports and clears the tap that launched the app', () => {
  const request = { content: { data: { route: '/history' } } };
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: { request } });
  const listener = jest.fn();

  expoNotifier.onNotificationPress(listener);

  expect(listener).toHaveBeenCalledWith('/history');
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
