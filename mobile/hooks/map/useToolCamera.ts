import { useState } from 'react';

import type { CameraTarget } from '../../adapters/map/mapView';
import { getInitialCamera } from '../../services/map/initialCamera';
import { useAccount, useAdapters } from '../useServices';

/** Returns the camera of `liveCameraStore`, with its `zoom` limited to `maxZoom`. */
export function useToolCamera(maxZoom: number): Required<CameraTarget> {
  const { clock } = useAdapters();
  const account = useAccount();
  const [camera] = useState(() => {
    const { center, zoom } =
      account.liveCameraStore.getState().camera ?? getInitialCamera(account, clock);
    return { center, zoom: Math.min(zoom, maxZoom) };
  });
  return camera;
}
