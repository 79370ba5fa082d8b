import { computeGridLines, type BoundingBox, type GridSizeM } from '@furrow/core';

import { COLORS } from '@furrow/theme';
import type { GeoJsonMapSource } from '../../adapters/map/mapSource';
import type { CameraTarget } from '../../adapters/map/mapView';
import { toLineCoordinates } from './lineCoordinates';
import { getPointsPerMeter } from './mercator';

/** Denser lines would obscure the base map. This also bounds the line count by the screen size. */
const MIN_CELL_SIZE_POINTS = 9;
const LINE_PAINT = { 'line-color': COLORS.white, 'line-width': 1, 'line-opacity': 0.7 };
/** Shows the grid on the outdoors style and over a pale overlay. */
const CASING_PAINT = { 'line-color': COLORS.background, 'line-width': 2.5, 'line-opacity': 0.5 };

export function isGridLegible(sizeM: GridSizeM, { center, zoom }: Required<CameraTarget>): boolean {
  return sizeM * getPointsPerMeter(center.lat, zoom) >= MIN_CELL_SIZE_POINTS;
}

export function buildGridSource(bbox: BoundingBox, sizeM: GridSizeM): GeoJsonMapSource {
  const { rowLines, columnLines } = computeGridLines(bbox, sizeM);
  const coordinates = [...rowLines, ...columnLines].map(toLineCoordinates);
  return {
    type: 'geojson',
    id: 'grid',
    data: { type: 'MultiLineString', coordinates },
    layers: [
      { id: 'grid-casing', slot: 'grid', type: 'line', paint: CASING_PAINT },
      { id: 'grid', slot: 'grid', type: 'line', paint: LINE_PAINT },
    ],
  };
}
