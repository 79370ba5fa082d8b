import { MS_PER_SECOND } from '@furrow/core';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '../../../i18n/i18n';
import type { Notifier } from '../notifier';

const CHANNEL_ID = 'recording-alerts';
const VIBRATION_PATTERN_MS = [0, 500, 250, 500];

/** No notification handler is set, so nothing shows in the foreground, where the map has a banner. */
export const expoNotifier: Notifier = {
  async requestPermission() {
    // Android 13 shows the prompt only once a channel exists.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: i18n.t('system.alertChannelName'),
        importance: Notifications.AndroidImportance.HIGH,
        vibrationPattern: VIBRATION_PATTERN_MS,
      });
    }
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
  },

  async scheduleNotification({ id, title, body, delayMs }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
        // iOS rejects an interval of zero.
        seconds: Math.max(1, Math.round(delayMs / MS_PER_SECOND)),
        channelId: CHANNEL_ID,
      },
    });
  },

  async cancelNotification(id) {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },
};
