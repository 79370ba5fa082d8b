import { PORTAL_PATH } from '@furrow/core';
import type { Adapters } from '@furrow/mobile/adapters/adapters';

import { createFakeAdapters } from '../../fakes/createFakeAdapters';
import { FakeAppleButton } from '../../fakes/FakeAppleButton';
import { FakeDatePicker } from '../../fakes/FakeDatePicker';
import { FakeOfflinePacks } from '../../fakes/FakeOfflinePacks';
import { MapLibreMapView } from '../../map/MapLibreMapView';
import type { World } from '../world/world';
import { canvasPhotoEncoder, fileInputPhotoPicker } from './browserPhotos';
import { createNetworkAdapters } from './createNetworkAdapters';
import { DrawnCameraView } from './DrawnCameraView';
import { createPreviewCameraPermission } from './previewCameraPermission';
import { createPreviewClock } from './previewClock';
import { PreviewDevice } from './PreviewDevice';
import { PreviewLocationProvider } from './PreviewLocationProvider';
import { createPreviewStoreReview } from './previewStoreReview';

interface PreviewAdapters extends Adapters {
  device: PreviewDevice;
  locationProvider: PreviewLocationProvider;
}

/** `exitSignal` aborts when the phone's frame unloads. */
export function createPreviewAdapters(world: World, exitSignal: AbortSignal): PreviewAdapters {
  // Defined in the phone's frame, so that the error is an instance of that frame's `Error`.
  function checkFreeSpace(name: string): void {
    if (world.store.getState().isStorageFull) {
      throw new Error(`Cannot write ${name}: no space left on device`);
    }
  }
  world.storage.fileStore.beforeWrite = checkFreeSpace;
  world.storage.keyValueStore.beforeWrite = (key, value) => {
    if (value !== null) checkFreeSpace(key);
  };

  const adapters = {
    ...createFakeAdapters(world.clock.getNowMs()),
    ...world.storage,
    ...createNetworkAdapters(world, exitSignal),
    cameraPermission: createPreviewCameraPermission(world),
    clock: createPreviewClock(world.clock, exitSignal),
    device: new PreviewDevice(world.systemPrompts),
    locationProvider: new PreviewLocationProvider(world, exitSignal),
    notifier: world.notifier,
    photoEncoder: canvasPhotoEncoder,
    photoPicker: fileInputPhotoPicker,
    shareSheet: world.shareSheet,
    storeReview: createPreviewStoreReview(world),
    watchLink: world.watchLink.createPhoneEnd(exitSignal),
    AppleButton: FakeAppleButton,
    CameraView: DrawnCameraView,
    DatePicker: FakeDatePicker,
    MapView: MapLibreMapView,
    portalUrl: `${world.devServer.url}${PORTAL_PATH}`,
  };
  return { ...adapters, offlinePacks: new FakeOfflinePacks(adapters) };
}
