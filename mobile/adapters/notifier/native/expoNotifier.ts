import { MS_PER_SECOND } from '@furrow/core';
import * as Notifications from 'expo-notifications';
import type { Href } from 'expo-router';
import { Platform } from 'react-native';
import { z } from 'zod';

import { i18n } from '../../../i18n/i18n';
import type { NotificationChannel, Notifier } from '../notifier';

const CHANNEL_IDS: Record<NotificationChannel, string> = {
  recording: 'recording-alerts',
  deadlines: 'reporting-deadlines',
};
const VIBRATION_PATTERN_MS = [0, 500, 250, 500];

const dataSchema = z.object({ route: z.custom<Href>((route) => typeof route === 'string') });

async function createChannel(channel: NotificationChannel): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_IDS[channel], {
    name: i18n.t(`system.channelNames.${channel}`),
    importance: Notifications.AndroidImportance.HIGH,
    vibrationPattern: VIBRATION_PATTERN_MS,
  });
}

/** No notification handler is set, so nothing shows in the foreground, where the map has a banner. */
export const expoNotifier: Notifier = {
  async requestPermission() {
    // Android 13 shows the prompt only once a channel exists.
    if (Platform.OS === 'android') {
      await createChannel('recording');
      await createChannel('deadlines');
    }
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
  },

  async scheduleNotification({ id, channel, title, body, atMs, route }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { route } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
        // iOS rejects an interval of zero.
        seconds: Math.max(1, Math.round((atMs - Date.now()) / MS_PER_SECOND)),
        channelId: CHANNEL_IDS[channel],
      },
    });
  },

  async cancelNotification(id) {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },

  onNotificationPress(listener) {
    function handleResponse({ notification }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      const { data } = dataSchema.safeParse(notification.request.content.data);
      if (data) listener(data.route);
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
