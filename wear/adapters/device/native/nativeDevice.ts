import { randomUUID } from 'expo-crypto';
import { BackHandler } from 'react-native';

import { WearSession } from '../../../modules/wear-session';
import type { WearDevice } from '../device';

export const nativeDevice: WearDevice = {
  createUuid: randomUUID,
  exitApp: () => WearSession.exitApp(),

  onBackPress(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};
