import AsyncStorage from '@react-native-async-storage/async-storage';

import type { WearAdapters } from './adapters';
import { systemClock } from './clock/native/systemClock';
import { nativeDevice } from './device/native/nativeDevice';
import { nativeDisplay } from './display/native/nativeDisplay';
import { nativeLocationProvider } from './location/native/nativeLocationProvider';
import { nativePhoneLink } from './phoneLink/native/nativePhoneLink';
import { nativeVibrator } from './vibrator/native/nativeVibrator';

export function createNativeAdapters(): WearAdapters {
  return {
    clock: systemClock,
    device: nativeDevice,
    display: nativeDisplay,
    keyValueStore: AsyncStorage,
    locationProvider: nativeLocationProvider,
    phoneLink: nativePhoneLink,
    vibrator: nativeVibrator,
  };
}
