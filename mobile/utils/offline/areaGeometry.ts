import { getDistanceM, type BoundingBox, type Coordinates, type OfflineArea } from '@furrow/core';

import { COLORS } from '@furrow/theme';
import type { GeoJsonMapSource } from '../../adapters/map/mapSource';

export function getAreaDimensions([west, south, east, north]: BoundingBox): {
  widthM: number;
  heightM: number;
} {
  const lat = (south + north) / 2;
  return {
    widthM: getDistanceM({ lat, lon: west }, { lat, lon: east }),
    heightM: getDistanceM({ lat: south, lon: west }, { lat: north, lon: west }),
  };
}

function buildRing([west, south, wrappedEast, north]: BoundingBox): Coordinates[] {
  const east = wrappedEast < west ? wrappedEast + 360 : wrappedEast;
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

export function buildAreaOutlinesSource(areas: readonly OfflineArea[]): GeoJsonMapSource {
  const lineLayer = { slot: 'boundary', type: 'line' } as const;
  return {
    type: 'geojson',
    id: 'offline-areas',
    data: { type: 'MultiLineString', coordinates: areas.map(({ bbox }) => buildRing(bbox)) },
    layers: [
      {
        ...lineLayer,
        id: 'offline-areas-casing',
        paint: { 'line-color': COLORS.background, 'line-width': 5, 'line-opacity': 0.5 },
      },
      {
        ...lineLayer,
        id: 'offline-areas-line',
        paint: { 'line-color': COLORS.info, 'line-width': 2.5 },
      },
    ],
  };
}
