import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Adapters } from './adapters';
import { expoCameraPermission } from './camera/native/expoCameraPermission';
import { ExpoCameraView } from './camera/native/ExpoCameraView';
import { systemClock } from './clock/native/systemClock';
import { expoDevice } from './device/native/expoDevice';
import { expoFileStore } from './fileStore/native/expoFileStore';
import { expoLocationProvider } from './location/native/expoLocationProvider';
import { MapboxMapView } from './map/native/MapboxMapView';
import { expoNotifier } from './notifier/native/expoNotifier';
import { expoPhotoEncoder } from './photos/native/expoPhotoEncoder';
import { expoPhotoPicker } from './photos/native/expoPhotoPicker';
import { secureTokenStore } from './tokenStore/native/secureTokenStore';
import { nativeWatchLink } from './watchLink/native/nativeWatchLink';

export function createNativeAdapters(): Adapters {
  return {
    cameraPermission: expoCameraPermission,
    clock: systemClock,
    device: expoDevice,
    fileStore: expoFileStore,
    keyValueStore: AsyncStorage,
    locationProvider: expoLocationProvider,
    notifier: expoNotifier,
    photoEncoder: expoPhotoEncoder,
    photoPicker: expoPhotoPicker,
    tokenStore: secureTokenStore,
    watchLink: nativeWatchLink,
    CameraView: ExpoCameraView,
    MapView: MapboxMapView,
  };
}
