import type { Position } from '@furrow/core';
import { useMemo, useRef, useState } from 'react';

import type { CameraTarget, InitialCamera } from '../../adapters/map/mapView';
import { RECENTER_ZOOM } from '../../services/map/followController';
import {
  findPressedMarkers,
  findStacksNear,
  stackMarkers,
  type MapMarker,
  type MarkerStack,
} from '../../utils/map/markerStacks';
import { getBoundsCenter, getScreenDistance, projectToScreen } from '../../utils/map/mercator';

/** A phone repositions every marker view on each frame. Further stacks draw as dots. */
const MAX_VIEW_COUNT = 60;
/** Half the diagonal of a large phone, plus `LAYOUT_STEP_POINTS`, with a margin for padding. */
const VIEW_RADIUS_POINTS = 800;
const LAYOUT_STEP_POINTS = 96;
const LAYOUT_STEP_ZOOM = 0.25;

type Camera = Required<CameraTarget>;

interface MarkerStacks {
  stacks: MarkerStack[];
  /** The stacks nearest the center of the map, in the order of `stacks`. */
  viewStacks: MarkerStack[];
  trackCamera: (camera: Camera) => void;
  findMarkersAt: (position: Position) => MapMarker[];
}

/** Estimates the camera until the first `onCameraChange` event. */
function estimateCamera(initialCamera: InitialCamera): Camera {
  if ('center' in initialCamera) return initialCamera;
  return { center: getBoundsCenter(initialCamera.bounds), zoom: RECENTER_ZOOM };
}

/** Lays `markers` out again at steps of pan and zoom, never on every frame. */
export function useMarkerStacks(
  markers: readonly MapMarker[],
  initialCamera: InitialCamera,
): MarkerStacks {
  const [layoutCamera, setLayoutCamera] = useState(() => estimateCamera(initialCamera));
  const exactZoomRef = useRef(layoutCamera.zoom);
  const { center, zoom } = layoutCamera;

  const stacks = useMemo(() => stackMarkers(markers, zoom), [markers, zoom]);
  const viewStacks = useMemo(() => {
    const nearestStacks = new Set(
      findStacksNear(stacks, center, zoom, VIEW_RADIUS_POINTS).slice(0, MAX_VIEW_COUNT),
    );
    return stacks.filter((stack) => nearestStacks.has(stack));
  }, [stacks, center, zoom]);

  function trackCamera(camera: Camera): void {
    exactZoomRef.current = camera.zoom;
    const steppedZoom = Math.floor(camera.zoom / LAYOUT_STEP_ZOOM) * LAYOUT_STEP_ZOOM;
    const panPoints = getScreenDistance(
      projectToScreen(center, zoom),
      projectToScreen(camera.center, zoom),
    );
    if (steppedZoom !== zoom || panPoints > LAYOUT_STEP_POINTS) {
      setLayoutCamera({ center: camera.center, zoom: steppedZoom });
    }
  }

  return {
    stacks,
    viewStacks,
    trackCamera,
    findMarkersAt: (position) => findPressedMarkers(stacks, position, exactZoomRef.current),
  };
}
