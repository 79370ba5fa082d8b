import {
  computeBoundingBox,
  getBoundaryVertices,
  type Boundary,
  type BoundingBox,
} from '@furrow/core';

import { COLORS, type ColorName } from '@furrow/theme';
import type { GeoJsonMapSource } from '../../adapters/map/mapSource';

export function getBoundaryBounds(boundary: Boundary): BoundingBox {
  const bounds = computeBoundingBox(getBoundaryVertices(boundary));
  if (!bounds) throw new Error('Cannot compute the bounds of a boundary without vertices');
  return bounds;
}

/** A later outline draws on top of an earlier one. Each source on one map needs its own `idPrefix`. */
export function buildBoundarySource(
  outlines: readonly { boundary: Boundary; color: ColorName }[],
  fillOpacity: number,
  idPrefix = '',
): GeoJsonMapSource {
  return {
    type: 'geojson',
    id: `${idPrefix}boundaries`,
    data: {
      type: 'FeatureCollection',
      features: outlines.map(({ boundary, color }) => ({
        type: 'Feature',
        geometry: boundary,
        properties: { color: COLORS[color] },
      })),
    },
    layers: [
      {
        id: `${idPrefix}boundary-fill`,
        slot: 'boundary',
        type: 'fill',
        paint: { 'fill-color': ['get', 'color'], 'fill-opacity': fillOpacity },
      },
      {
        id: `${idPrefix}boundary-casing`,
        slot: 'boundary',
        type: 'line',
        paint: { 'line-color': COLORS.background, 'line-width': 4, 'line-opacity': 0.4 },
      },
      {
        id: `${idPrefix}boundary-outline`,
        slot: 'boundary',
        type: 'line',
        paint: { 'line-color': ['get', 'color'], 'line-width': 2, 'line-dasharray': [3.5, 2] },
      },
    ],
  };
}
