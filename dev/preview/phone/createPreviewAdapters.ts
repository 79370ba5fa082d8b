import { PORTAL_PATH } from '@furrow/core';
import type { Adapters } from '@furrow/mobile/adapters/adapters';
import type { Clock } from '@furrow/mobile/adapters/clock/clock';
import { systemClock } from '@furrow/mobile/adapters/clock/native/systemClock';
import type { MapViewProps } from '@furrow/mobile/adapters/map/mapView';
import type { StoreRating } from '@furrow/mobile/adapters/storeRating/storeRating';
import { createElement } from 'react';

import { createFakeAdapters } from '../../fakes/createFakeAdapters';
import { FakeAppleButton } from '../../fakes/FakeAppleButton';
import { FakeDatePicker } from '../../fakes/FakeDatePicker';
import { FakeOfflinePacks } from '../../fakes/FakeOfflinePacks';
import { MapLibreMapView } from '../../map/MapLibreMapView';
import type { PreviewHost } from '../host/previewHost';
import { browserFilePicker } from './browserFilePicker';
import { canvasPhotoEncoder, fileInputPhotoPicker } from './browserPhotos';
import { createNetworkAdapters } from './createNetworkAdapters';
import { DrawnCameraView } from './DrawnCameraView';
import { FrameDocumentView } from './FrameDocumentView';
import { createPreviewCameraPermission } from './previewCameraPermission';
import { PreviewDevice } from './PreviewDevice';
import { PreviewLocationProvider } from './PreviewLocationProvider';
import { createPreviewPdfPrinter } from './previewPdfPrinter';

interface PreviewAdapters extends Adapters {
  device: PreviewDevice;
  locationProvider: PreviewLocationProvider;
}

/** The host's clock in the browser's time zone. No timeout runs after `exitSignal` aborts. */
function createPreviewClock(hostClock: Clock, exitSignal: AbortSignal): Clock {
  return {
    getNowMs: () => hostClock.getNowMs(),
    getUtcOffsetMinutes: (epochMs) => -new Date(epochMs).getTimezoneOffset(),
    startTimeout: (callback, delayMs) =>
      hostClock.startTimeout(() => {
        if (!exitSignal.aborted) callback();
      }, delayMs),
  };
}

function createPreviewStoreRating({ systemPrompts }: PreviewHost): StoreRating {
  return {
    async requestRating() {
      await systemPrompts.showPrompt({
        title: 'Enjoying Furrow?',
        message: 'On a phone, this is the app store’s own rating prompt.',
        options: [{ label: 'Not now', changes: {} }],
      });
    },
  };
}

/** Runs in real time at any `clockSpeed` above 0. At 0, it moves only with the host's clock. */
function createPreviewUiClock(
  host: PreviewHost,
  exitSignal: AbortSignal,
): Pick<Clock, 'startTimeout'> {
  const previewClock = createPreviewClock(host.clock, exitSignal);
  return {
    startTimeout(callback, delayMs) {
      const clock = host.store.getState().clockSpeed === 0 ? previewClock : systemClock;
      return clock.startTimeout(callback, delayMs);
    },
  };
}

/** `exitSignal` aborts when the phone's frame unloads. */
export function createPreviewAdapters(host: PreviewHost, exitSignal: AbortSignal): PreviewAdapters {
  // Defined in the phone's frame, so that the error is an instance of that frame's `Error`.
  function checkFreeSpace(name: string): void {
    if (host.store.getState().isStorageFull) {
      throw new Error(`Cannot write ${name}: no space left on device`);
    }
  }
  host.storage.fileStore.beforeWrite = checkFreeSpace;
  host.storage.keyValueStore.beforeWrite = (key, value) => {
    if (value !== null) checkFreeSpace(key);
  };

  const adapters = {
    ...createFakeAdapters(host.clock.getNowMs()),
    ...host.storage,
    ...createNetworkAdapters(host, exitSignal),
    cameraPermission: createPreviewCameraPermission(host),
    clock: createPreviewClock(host.clock, exitSignal),
    device: new PreviewDevice(host.systemPrompts),
    filePicker: browserFilePicker,
    locationProvider: new PreviewLocationProvider(host, exitSignal),
    notifier: host.notifier,
    pdfPrinter: createPreviewPdfPrinter(host.devServer.url),
    photoEncoder: canvasPhotoEncoder,
    photoPicker: fileInputPhotoPicker,
    shareSheet: host.shareSheet,
    storeRating: createPreviewStoreRating(host),
    watchLink: host.watchLink.createPhoneEnd(exitSignal),
    AppleButton: FakeAppleButton,
    CameraView: DrawnCameraView,
    DatePicker: FakeDatePicker,
    DocumentView: FrameDocumentView,
    MapView: (props: MapViewProps) =>
      createElement(MapLibreMapView, { ...props, hasScenery: host.store.getState().hasMapScenery }),
    portalUrl: `${host.devServer.url}${PORTAL_PATH}`,
    uiClock: createPreviewUiClock(host, exitSignal),
  };
  return { ...adapters, offlinePacks: new FakeOfflinePacks(adapters) };
}
