import type { FillPolygon } from '@furrow/core';
import { COLORS } from '@furrow/theme';

import type { GeoJsonMapSource } from '../../adapters/map/mapSource';

export function buildSearchedGroundSource(polygons: FillPolygon[]): GeoJsonMapSource {
  return {
    type: 'geojson',
    id: 'searched-ground',
    data: { type: 'MultiPolygon', coordinates: polygons },
    layers: [
      {
        id: 'searched-ground-fill',
        slot: 'earlierHunt',
        type: 'fill',
        // Antialiasing outlines each polygon, which would show the borders between tiles.
        paint: { 'fill-color': COLORS.searched, 'fill-opacity': 0.42, 'fill-antialias': false },
      },
    ],
  };
}
