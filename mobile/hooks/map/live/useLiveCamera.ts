import type { Position } from '@furrow/core';
import { useEffect, useState } from 'react';

import type { CameraChange, InitialCamera } from '../../../adapters/map/mapView';
import { getInitialCamera } from '../../../services/map/initialCamera';
import { getQueryArea, type QueryArea } from '../../../utils/map/queryArea';
import { useAccount, useAdapters } from '../../useServices';
import { useFollowCamera, type FollowCamera } from '../useFollowCamera';

interface LiveCamera extends FollowCamera {
  initialCamera: InitialCamera;
  /** Null until the map reports its viewport, and while it is zoomed far out. */
  queryArea: QueryArea | null;
}

export function useLiveCamera(position: Position | null): LiveCamera {
  const { clock } = useAdapters();
  const account = useAccount();
  const [initialCamera] = useState(() => getInitialCamera(account, clock));
  const [queryArea, setQueryArea] = useState<QueryArea | null>(null);
  const followCamera = useFollowCamera(position);
  const { recenterCamera } = followCamera;

  // Makes the first fix zoom in from an overview, unless the user touches the map before it.
  useEffect(() => recenterCamera(), [recenterCamera]);

  function handleCameraChange(change: CameraChange): void {
    followCamera.handleCameraChange(change);
    account.liveCameraStore.setState({ camera: change });
    const nextArea = getQueryArea(queryArea, change);
    if (nextArea !== queryArea) setQueryArea(nextArea);
  }

  return { ...followCamera, initialCamera, queryArea, handleCameraChange };
}
