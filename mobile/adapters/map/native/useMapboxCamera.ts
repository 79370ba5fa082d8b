import type { Camera, CameraStop } from '@rnmapbox/maps';
import { useImperativeHandle, useRef, useState, type ComponentRef, type RefObject } from 'react';

import {
  CAMERA_ANIMATION_MS,
  type BoundsTarget,
  type CameraTarget,
  type InitialCamera,
  type MapViewProps,
} from '../mapView';
import { buildCameraStop } from './mapboxCamera';

type Target = CameraTarget | BoundsTarget;

interface MapboxCamera {
  cameraRef: RefObject<ComponentRef<typeof Camera> | null>;
  defaultStop: CameraStop;
  /**
   * Applies the latest target again. Android applies `defaultSettings` as a `flyTo` before the style
   * has loaded, which can clamp its latitude to the equator.
   */
  restoreTarget: () => void;
  /** Call it when the user takes over the camera. */
  clearTarget: () => void;
}

/** A `next` without a zoom inherits that of `previous`. */
function mergeTargets(previous: Target | null, next: Target): Target {
  if (!previous || !('center' in previous) || !('center' in next)) return next;
  return { center: next.center, zoom: next.zoom ?? previous.zoom };
}

/** Implements the `MapHandle` of `ref`. */
export function useMapboxCamera(
  ref: MapViewProps['ref'],
  initialCamera: InitialCamera,
): MapboxCamera {
  const cameraRef = useRef<ComponentRef<typeof Camera>>(null);
  const targetRef = useRef<Target | null>(initialCamera);
  const [defaultTarget, setDefaultTarget] = useState<Target>(initialCamera);

  useImperativeHandle(ref, () => {
    function animateCamera(target: Target): void {
      targetRef.current = mergeTargets(targetRef.current, target);
      // The library mounts its children, the camera included, only after the first layout.
      if (!cameraRef.current) {
        setDefaultTarget(targetRef.current);
        return;
      }
      cameraRef.current.setCamera({
        ...buildCameraStop(target),
        animationMode: 'easeTo',
        animationDuration: CAMERA_ANIMATION_MS,
      });
    }
    return { moveCamera: animateCamera, fitBounds: animateCamera };
  }, []);

  return {
    cameraRef,
    defaultStop: buildCameraStop(defaultTarget),
    restoreTarget() {
      if (!targetRef.current) return;
      cameraRef.current?.setCamera({
        ...buildCameraStop(targetRef.current),
        animationMode: 'none',
        animationDuration: 0,
      });
    },
    clearTarget() {
      targetRef.current = null;
    },
  };
}
