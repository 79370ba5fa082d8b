import { randomUUID } from 'expo-crypto';
import { modelName, osVersion } from 'expo-device';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState, Linking, Platform } from 'react-native';

import { readBuildSettings } from '../../readBuildSettings';
import type { Device } from '../device';

/** Android suspends timers in the background, so this never waits for one there. */
async function yieldToUi(): Promise<void> {
  if (AppState.currentState !== 'active') return;
  await new Promise<void>((resolve) => {
    const timeoutId = setTimeout(stopWaiting, 0);
    const subscription = AppState.addEventListener('change', stopWaiting);

    function stopWaiting(): void {
      clearTimeout(timeoutId);
      subscription.remove();
      resolve();
    }
  });
}

export const expoDevice: Device = {
  createUuid: randomUUID,
  getDeviceInfo: () => ({
    appVersion: readBuildSettings().appVersion,
    deviceModel: modelName ?? '',
    // expo-device's `osName` is a build fingerprint on some Android phones.
    systemVersion: `${Platform.OS === 'ios' ? 'iOS' : 'Android'} ${osVersion ?? ''}`,
  }),
  getRegionCode: () => getLocales()[0].regionCode,
  getDecimalSeparator: () => getLocales()[0].decimalSeparator,
  uses24HourClock: () => getCalendars()[0].uses24hourClock !== false,
  isInForeground: () => AppState.currentState === 'active',
  onForegroundChange(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
  yieldToUi,
  openSettings: () => Linking.openSettings(),
};
