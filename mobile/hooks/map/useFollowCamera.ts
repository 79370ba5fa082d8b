import type { Position } from '@furrow/core';
import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';

import type { CameraChange, MapHandle } from '../../adapters/map/mapView';
import { createFollowController, type FollowController } from '../../services/map/followController';
import { useAdapters } from '../useServices';

export interface FollowCamera {
  mapRef: RefObject<MapHandle | null>;
  isFollowing: boolean;
  recenterCamera: (fallbackPosition?: Position) => void;
  handleCameraChange: (change: CameraChange) => void;
  handleTouchChange: (isTouching: boolean) => void;
}

/** Makes a map follow `position`. Pass it `mapRef` and both handlers. */
export function useFollowCamera(position: Position | null): FollowCamera {
  const { clock } = useAdapters();
  const mapRef = useRef<MapHandle>(null);
  const controllerRef = useRef<FollowController>(null);
  const [isFollowing, setIsFollowing] = useState(true);
  const lat = position?.lat;
  const lon = position?.lon;

  useEffect(() => {
    const controller = createFollowController({
      clock,
      moveCamera: (target) => mapRef.current?.moveCamera(target),
      onFollowingChange: setIsFollowing,
    });
    controllerRef.current = controller;
    return () => controller.dispose();
  }, [clock]);

  useEffect(() => {
    if (lat !== undefined && lon !== undefined) controllerRef.current?.setPosition({ lat, lon });
  }, [lat, lon]);

  const recenterCamera = useCallback(
    (fallbackPosition?: Position) => controllerRef.current?.recenterCamera(fallbackPosition),
    [],
  );

  return {
    mapRef,
    isFollowing,
    recenterCamera,
    handleCameraChange: ({ isGesture }) => {
      if (isGesture) controllerRef.current?.handleGesture();
    },
    handleTouchChange: (isTouching) => controllerRef.current?.setTouching(isTouching),
  };
}
