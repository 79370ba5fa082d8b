import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { AppState, Linking } from 'react-native';

import type { Device } from '../device';

export const expoDevice: Device = {
  createUuid: randomUUID,
  getRegionCode: () => getLocales()[0].regionCode,
  isInForeground: () => AppState.currentState === 'active',
  onForegroundChange(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
  openSettings: () => Linking.openSettings(),
};
