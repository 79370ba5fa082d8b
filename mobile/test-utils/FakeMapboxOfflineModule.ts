import { DeviceEventEmitter } from 'react-native';

const RESOURCE_SIZE_BYTES = 1000;

/** The constants of `RNMBXModule` that `offlineManager` reads. */
export const MAPBOX_CONSTANTS = {
  OfflineCallbackName: {
    Progress: 'MapboxOfflineRegionProgress',
    Error: 'MapboxOfflineRegionError',
  },
  OfflinePackDownloadState: { Complete: 'complete' },
};

/** Follows `RNMBXOfflineModule.kt` of @rnmapbox/maps. */
export class FakeMapboxOfflineModule {
  packsByName = new Map();
  addListener = () => undefined;
  removeListeners = () => undefined;

  async createPack(options) {
    const status = { name: options.name, state: 'inactive', percentage: null };
    this.packsByName.set(options.name, { options, status, loadCount: 1 });
    return { bounds: options.bounds, metadata: options.metadata };
  }

  async getPacks() {
    return [...this.packsByName.values()].map(({ options }) => ({ metadata: options.metadata }));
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
    DeviceEventEmitter.emit(MAPBOX_CONSTANTS.OfflineCallbackName.Progress, { payload });
  }

  async emitError(name, message) {
    DeviceEventEmitter.emit(MAPBOX_CONSTANTS.OfflineCallbackName.Error, {
      payload: { name, message },
    });
  }
}
