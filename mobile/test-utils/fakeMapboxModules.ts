import '@rnmapbox/maps/setup-jest';

import { DeviceEventEmitter, NativeModules } from 'react-native';

const RESOURCE_SIZE_BYTES = 1000;

/** Follows `RNMBXOfflineModule.kt` of @rnmapbox/maps. */
class FakeMapboxOfflineModule {
  packsByName = new Map();
  addListener = () => undefined;
  removeListeners = () => undefined;

  async createPack(options) {
    const status = { name: options.name, state: 'inactive', percentage: null };
    const metadata = JSON.stringify({
      name: options.name,
      _rnmapbox: { styleURI: options.styleURL },
    });
    this.packsByName.set(options.name, { options, metadata, status, loadCount: 1 });
    return { bounds: options.bounds, metadata };
  }

  async getPacks() {
    return [...this.packsByName.values()].map(({ metadata }) => ({ metadata }));
  }

  async getPackStatus(name) {
    return this.packsByName.get(name).status;
  }

  async resumePackDownload(name) {
    this.packsByName.get(name).loadCount += 1;
  }

  async deletePack(name) {
    this.packsByName.delete(name);
  }

  /** `state` is `complete` whenever the counts are equal, also for 0 of 0. */
  async emitProgress(name, completedResourceCount, requiredResourceCount) {
    const payload = {
      name,
      state: completedResourceCount === requiredResourceCount ? 'complete' : 'active',
      completedResourceCount,
      completedResourceSize: completedResourceCount * RESOURCE_SIZE_BYTES,
      requiredResourceCount,
    };
    this.packsByName.get(name).status = payload;
    DeviceEventEmitter.emit(mapboxModule.OfflineCallbackName.Progress, { payload });
  }

  async emitError(name, message) {
    DeviceEventEmitter.emit(mapboxModule.OfflineCallbackName.Error, {
      payload: { name, message },
    });
  }
}

// These correct the library's own stubs. Import this file before the library, which reads them once.
export const mapboxModule = NativeModules.RNMBXModule;
export const offlineModule = new FakeMapboxOfflineModule();
NativeModules.RNMBXOfflineModule = offlineModule;
mapboxModule.OfflinePackDownloadState.Complete = 'complete';
mapboxModule.EventTypes.CameraChanged = 'CameraChanged';
mapboxModule.EventTypes.MapLoadingError = 'MapLoadingError';
