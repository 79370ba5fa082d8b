import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CameraTarget } from '../adapters/map/mapView';

interface LiveCameraState {
  /** Null until the live map has been displayed. It changes on every frame of a camera move. */
  camera: Required<CameraTarget> | null;
}

export type LiveCameraStore = StoreApi<LiveCameraState>;

export function createLiveCameraStore(): LiveCameraStore {
  return createStore<LiveCameraState>(() => ({ camera: null }));
}
