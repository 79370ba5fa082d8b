import { computeGridLines, toCoordinates, type BoundingBox, type GridSizeM } from '@furrow/core';

import { COLORS } from '@furrow/theme';
import type { GeoJsonMapSource } from '../../adapters/map/mapSource';
import type { BaseStyle, CameraTarget } from '../../adapters/map/mapView';
import { getPointsPerMeter } from './mercator';

/** Denser lines would obscure the base map. This also bounds the line count by the screen size. */
const MIN_CELL_SIZE_POINTS = 9;
const LINE_COLORS = { satellite: COLORS.white, outdoors: COLORS.background };

export function isGridLegible(sizeM: GridSizeM, { center, zoom }: Required<CameraTarget>): boolean {
  return sizeM * getPointsPerMeter(center.lat, zoom) >= MIN_CELL_SIZE_POINTS;
}

export function buildGridSource(
  bbox: BoundingBox,
  sizeM: GridSizeM,
  baseStyle: BaseStyle,
): GeoJsonMapSource {
  const { rowLines, columnLines } = computeGridLines(bbox, sizeM);
  const coordinates = [...rowLines, ...columnLines].map((line) => line.map(toCoordinates));
  const paint = { 'line-color': LINE_COLORS[baseStyle], 'line-width': 1, 'line-opacity': 0.36 };
  return {
    type: 'geojson',
    id: 'grid',
    data: { type: 'MultiLineString', coordinates },
    layers: [{ id: 'grid', slot: 'grid', type: 'line', paint }],
  };
}
