import type { Position } from '@furrow/core';
import { useCallback, useEffect, useState } from 'react';

import type { CameraChange, InitialCamera } from '../../../adapters/map/mapView';
import { findLastKnownPosition, getInitialCamera } from '../../../services/map/initialCamera';
import type { QueryArea } from '../../../utils/map/queryArea';
import { useAccount, useAdapters } from '../../useServices';
import { useFollowCamera, type FollowCamera } from '../useFollowCamera';
import { useQueryArea } from '../useQueryArea';

interface LiveCamera extends FollowCamera {
  initialCamera: InitialCamera;
  /** Null until the map reports its viewport, and while it is zoomed far out. */
  queryArea: QueryArea | null;
}

export function useLiveCamera(position: Position | null): LiveCamera {
  const { clock } = useAdapters();
  const account = useAccount();
  const [initialCamera] = useState(() => getInitialCamera(account, clock));
  const { queryArea, trackViewport } = useQueryArea();
  const followCamera = useFollowCamera(position);
  const { recenterCamera } = followCamera;

  // Makes the first fix zoom in from an overview, unless the user touches the map before it.
  useEffect(() => recenterCamera(), [recenterCamera]);

  const returnToPosition = useCallback(
    () => recenterCamera(findLastKnownPosition(account)),
    [account, recenterCamera],
  );

  function handleCameraChange(change: CameraChange): void {
    followCamera.handleCameraChange(change);
    account.liveCameraStore.setState({ camera: change });
    trackViewport(change);
  }

  return {
    ...followCamera,
    initialCamera,
    queryArea,
    handleCameraChange,
    recenterCamera: returnToPosition,
  };
}
