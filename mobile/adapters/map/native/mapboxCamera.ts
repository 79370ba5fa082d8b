import { toCoordinates, wrapLongitude, type Position } from '@furrow/core';
import type { CameraStop, MapState } from '@rnmapbox/maps';

import type { BoundsTarget, CameraTarget, MapViewport } from '../mapView';

/** Mapbox keeps the padding of an earlier stop unless a later one resets it. */
const NO_PADDING = { paddingTop: 0, paddingRight: 0, paddingBottom: 0, paddingLeft: 0 };

export function parsePosition([lon, lat]: readonly number[]): Position {
  if (lon === undefined || lat === undefined) {
    throw new Error(`Cannot read map coordinates: lon is ${lon}, lat is ${lat}`);
  }
  return { lat, lon: wrapLongitude(lon) };
}

export function parseViewport({ properties }: MapState): MapViewport {
  const southWest = parsePosition(properties.bounds.sw);
  const northEast = parsePosition(properties.bounds.ne);
  return {
    center: parsePosition(properties.center),
    zoom: properties.zoom,
    bounds: [southWest.lon, southWest.lat, northEast.lon, northEast.lat],
  };
}

export function buildCameraStop(target: CameraTarget | BoundsTarget): CameraStop {
  if ('center' in target) {
    return {
      centerCoordinate: toCoordinates(target.center),
      zoomLevel: target.zoom,
      padding: NO_PADDING,
    };
  }
  const [west, south, east, north] = target.bounds;
  const { top, right, bottom, left } = target.padding;
  const crossesAntimeridian = west > east;
  return {
    bounds: { sw: [west, south], ne: [crossesAntimeridian ? east + 360 : east, north] },
    padding: { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
  };
}
