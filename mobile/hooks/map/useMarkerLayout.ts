import type { Position } from '@furrow/core';
import { useMemo, useRef, useState } from 'react';

import type { MapSource } from '../../adapters/map/mapSource';
import type { CameraTarget, InitialCamera, MapAnnotation } from '../../adapters/map/mapView';
import { RECENTER_ZOOM } from '../../services/map/followController';
import { buildFindDotsSource, findDotsNear, type PlacedFind } from '../../utils/map/findDots';
import { buildAnnotations } from '../../utils/map/markerAnnotations';
import {
  findPressedMarkers,
  HIT_RADIUS_POINTS,
  stackMarkers,
  type MapMarker,
} from '../../utils/map/markerStacks';
import { getBoundsCenter, getDistancePoints } from '../../utils/map/mercator';
import { buildMarkersSource } from '../../utils/map/spriteSources';

const LAYOUT_STEP_POINTS = 96;
const LAYOUT_STEP_ZOOM = 0.25;

type Camera = Required<CameraTarget>;

interface MarkerLayout {
  sources: MapSource[];
  annotations: MapAnnotation[];
  trackCamera: (camera: Camera) => void;
  /** Nearest first. A marker takes the press from the dots around it. */
  findPressedIds: (position: Position) => string[];
}

/** Estimates the camera until the first `onCameraChange` event. */
function estimateCamera(initialCamera: InitialCamera): Camera {
  if ('center' in initialCamera) return initialCamera;
  return { center: getBoundsCenter(initialCamera.bounds), zoom: RECENTER_ZOOM };
}

/** Lays `markers` and `dotFinds` out again at steps of pan and zoom, never on every frame. */
export function useMarkerLayout(
  markers: readonly MapMarker[],
  dotFinds: readonly PlacedFind[],
  initialCamera: InitialCamera,
): MarkerLayout {
  const [layoutCamera, setLayoutCamera] = useState(() => estimateCamera(initialCamera));
  const exactZoomRef = useRef(layoutCamera.zoom);
  const { center, zoom } = layoutCamera;
  const dotZoom = Math.round(zoom);

  const stacks = useMemo(() => stackMarkers(markers, zoom), [markers, zoom]);
  const markersSource = useMemo(() => buildMarkersSource(stacks), [stacks]);
  const dotsSource = useMemo(() => buildFindDotsSource(dotFinds, dotZoom), [dotFinds, dotZoom]);
  const annotations = useMemo(
    () => buildAnnotations(stacks, dotFinds, layoutCamera),
    [dotFinds, layoutCamera, stacks],
  );

  function trackCamera(camera: Camera): void {
    exactZoomRef.current = camera.zoom;
    const steppedZoom = Math.floor(camera.zoom / LAYOUT_STEP_ZOOM) * LAYOUT_STEP_ZOOM;
    const panPoints = getDistancePoints(center, camera.center, zoom);
    if (steppedZoom !== zoom || panPoints > LAYOUT_STEP_POINTS) {
      setLayoutCamera({ center: camera.center, zoom: steppedZoom });
    }
  }

  function findPressedIds(position: Position): string[] {
    const pressedMarkers = findPressedMarkers(stacks, position, exactZoomRef.current);
    if (pressedMarkers.length > 0) return pressedMarkers.map(({ id }) => id);
    return findDotsNear(dotFinds, position, exactZoomRef.current, HIT_RADIUS_POINTS).map(
      ({ id }) => id,
    );
  }

  return { sources: [dotsSource, markersSource], annotations, trackCamera, findPressedIds };
}
