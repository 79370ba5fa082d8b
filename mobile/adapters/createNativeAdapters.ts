import { PORTAL_PATH } from '@furrow/core';

import type { Adapters } from './adapters';
import { createApiClient } from './api/createApiClient';
import { expoFileTransfer } from './api/native/expoFileTransfer';
import { createExpoBilling } from './billing/native/createExpoBilling';
import { expoCameraPermission } from './camera/native/expoCameraPermission';
import { ExpoCameraView } from './camera/native/ExpoCameraView';
import { systemClock } from './clock/native/systemClock';
import { expoCompass } from './compass/native/expoCompass';
import { expoConnectivity } from './connectivity/native/expoConnectivity';
import { NativeDatePicker } from './datePicker/native/NativeDatePicker';
import { expoDevice } from './device/native/expoDevice';
import { expoFilePicker } from './filePicker/native/expoFilePicker';
import { expoFileStore } from './fileStore/native/expoFileStore';
import { createIdentityProviders } from './identity/native/createIdentityProviders';
import { ExpoAppleButton } from './identity/native/ExpoAppleButton';
import { asyncKeyValueStore } from './keyValueStore/native/asyncKeyValueStore';
import { asyncLegacyStore } from './keyValueStore/native/asyncLegacyStore';
import { expoLocationProvider } from './location/native/expoLocationProvider';
import { createMapboxMapView } from './map/native/createMapboxMapView';
import { expoNotifier } from './notifier/native/expoNotifier';
import { createMapboxOfflinePacks } from './offlinePacks/native/createMapboxOfflinePacks';
import { expoPdfPrinter } from './pdf/native/expoPdfPrinter';
import { WebDocumentView } from './pdf/native/WebDocumentView';
import { expoPhotoEncoder } from './photos/native/expoPhotoEncoder';
import { expoPhotoPicker } from './photos/native/expoPhotoPicker';
import { createWebSocketPush } from './push/createWebSocketPush';
import { readBuildSettings } from './readBuildSettings';
import { expoShareSheet } from './shareSheet/native/expoShareSheet';
import { expoStoreRating } from './storeRating/native/expoStoreRating';
import { secureTokenStore } from './tokenStore/native/secureTokenStore';
import { nativeWatchLink } from './watchLink/native/nativeWatchLink';

export function createNativeAdapters(): Adapters {
  const { apiUrl, appVersion, googleWebClientId, googleIosClientId, mapboxAccessToken } =
    readBuildSettings();
  return {
    apiClient: createApiClient({
      baseUrl: apiUrl,
      appVersion,
      fileStore: expoFileStore,
      fileTransfer: expoFileTransfer,
    }),
    billing: createExpoBilling(),
    cameraPermission: expoCameraPermission,
    clock: systemClock,
    compass: expoCompass,
    connectivity: expoConnectivity,
    device: expoDevice,
    fileStore: expoFileStore,
    filePicker: expoFilePicker,
    identityProviders: createIdentityProviders({ googleWebClientId, googleIosClientId }),
    keyValueStore: asyncKeyValueStore,
    legacyStore: asyncLegacyStore,
    locationProvider: expoLocationProvider,
    notifier: expoNotifier,
    offlinePacks: createMapboxOfflinePacks(mapboxAccessToken),
    pdfPrinter: expoPdfPrinter,
    photoEncoder: expoPhotoEncoder,
    photoPicker: expoPhotoPicker,
    push: createWebSocketPush({
      baseUrl: apiUrl,
      clock: systemClock,
      connectivity: expoConnectivity,
    }),
    shareSheet: expoShareSheet,
    storeRating: expoStoreRating,
    tokenStore: secureTokenStore,
    watchLink: nativeWatchLink,
    AppleButton: ExpoAppleButton,
    CameraView: ExpoCameraView,
    DatePicker: NativeDatePicker,
    DocumentView: WebDocumentView,
    MapView: createMapboxMapView(mapboxAccessToken, expoConnectivity),
    portalUrl: `${apiUrl}${PORTAL_PATH}`,
    uiClock: systemClock,
  };
}
