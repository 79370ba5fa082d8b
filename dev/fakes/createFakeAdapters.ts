import type { ServiceAdapters } from '@furrow/mobile/adapters/adapters';

import { createUnpairedLink } from '../watch/createUnpairedLink';
import { FakeApiClient } from './FakeApiClient';
import { FakeBilling } from './FakeBilling';
import { FakeCameraPermission } from './FakeCameraPermission';
import { FakeClock } from './FakeClock';
import { FakeCompass } from './FakeCompass';
import { FakeConnectivity } from './FakeConnectivity';
import { FakeDevice } from './FakeDevice';
import { FakeFilePicker } from './FakeFilePicker';
import { FakeFileStore } from './FakeFileStore';
import { FakeIdentityProvider } from './FakeIdentityProvider';
import { FakeKeyValueStore } from './FakeKeyValueStore';
import { FakeLegacyStore } from './FakeLegacyStore';
import { FakeLocationProvider } from './FakeLocationProvider';
import { FakeNotifier } from './FakeNotifier';
import { FakeOfflinePacks } from './FakeOfflinePacks';
import { FakePdfPrinter } from './FakePdfPrinter';
import { FakePhotoEncoder } from './FakePhotoEncoder';
import { FakePhotoPicker } from './FakePhotoPicker';
import { FakePush } from './FakePush';
import { FakeShareSheet } from './FakeShareSheet';
import { FakeStoreRating } from './FakeStoreRating';
import { FakeTokenStore } from './FakeTokenStore';
import { createFakeFileTransfer } from './fetchFileTransfer';

export interface FakeAdapters extends ServiceAdapters {
  apiClient: FakeApiClient;
  billing: FakeBilling;
  cameraPermission: FakeCameraPermission;
  clock: FakeClock;
  compass: FakeCompass;
  connectivity: FakeConnectivity;
  device: FakeDevice;
  filePicker: FakeFilePicker;
  fileStore: FakeFileStore;
  identityProviders: FakeIdentityProvider[];
  keyValueStore: FakeKeyValueStore;
  legacyStore: FakeLegacyStore;
  locationProvider: FakeLocationProvider;
  notifier: FakeNotifier;
  offlinePacks: FakeOfflinePacks;
  photoPicker: FakePhotoPicker;
  push: FakePush;
  shareSheet: FakeShareSheet;
  storeRating: FakeStoreRating;
}

type PersistentAdapters = Pick<
  FakeAdapters,
  'fileStore' | 'keyValueStore' | 'legacyStore' | 'tokenStore'
>;

function createEmptyStorage(): PersistentAdapters {
  return {
    fileStore: new FakeFileStore(),
    keyValueStore: new FakeKeyValueStore(),
    legacyStore: new FakeLegacyStore(),
    tokenStore: new FakeTokenStore(),
  };
}

/** A headless phone, for tests, the replay command and the benchmarks. */
export function createFakeAdapters(
  nowMs: number,
  { fileStore, keyValueStore, legacyStore, tokenStore }: PersistentAdapters = createEmptyStorage(),
): FakeAdapters {
  const clock = new FakeClock(nowMs);
  const connectivity = new FakeConnectivity();
  const apiClient = new FakeApiClient(connectivity, fileStore, createFakeFileTransfer(fileStore));
  return {
    apiClient,
    billing: new FakeBilling(apiClient, connectivity),
    cameraPermission: new FakeCameraPermission(),
    clock,
    compass: new FakeCompass(),
    connectivity,
    device: new FakeDevice(),
    filePicker: new FakeFilePicker(),
    fileStore,
    identityProviders: [
      new FakeIdentityProvider('apple', apiClient),
      new FakeIdentityProvider('google', apiClient),
    ],
    keyValueStore,
    legacyStore,
    locationProvider: new FakeLocationProvider(),
    notifier: new FakeNotifier(clock),
    offlinePacks: new FakeOfflinePacks({ clock, connectivity, keyValueStore }),
    pdfPrinter: new FakePdfPrinter(fileStore),
    photoEncoder: new FakePhotoEncoder(fileStore),
    photoPicker: new FakePhotoPicker(),
    push: new FakePush(),
    shareSheet: new FakeShareSheet(),
    storeRating: new FakeStoreRating(),
    tokenStore,
    watchLink: createUnpairedLink(),
  };
}

/** The same phone after its app was killed: storage and system state remain, listeners do not. */
export function restartFakeAdapters(previousAdapters: FakeAdapters): FakeAdapters {
  const { clock, locationProvider, photoPicker } = previousAdapters;
  const adapters = createFakeAdapters(clock.getNowMs(), previousAdapters);
  adapters.apiClient.serverUrl = previousAdapters.apiClient.serverUrl;
  adapters.billing.storeAccount = previousAdapters.billing.storeAccount;
  adapters.connectivity.hasNetwork = previousAdapters.connectivity.hasNetwork;
  adapters.clock.utcOffsetMinutes = clock.utcOffsetMinutes;
  adapters.locationProvider.access = locationProvider.access;
  adapters.locationProvider.isBackgroundTaskRegistered =
    locationProvider.isBackgroundTaskRegistered;
  adapters.photoPicker.pendingUris = photoPicker.pendingUris;
  return adapters;
}
