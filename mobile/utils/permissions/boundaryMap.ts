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

/** A later outline draws on top of an earlier one. */
export function buildBoundarySource(
  outlines: readonly { boundary: Boundary; color: ColorName }[],
  fillOpacity: number,
): GeoJsonMapSource {
  return {
    type: 'geojson',
    id: 'boundaries',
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
        id: 'boundary-fill',
        slot: 'boundary',
        type: 'fill',
        paint: { 'fill-color': ['get', 'color'], 'fill-opacity': fillOpacity },
      },
      {
        id: 'boundary-casing',
        slot: 'boundary',
        type: 'line',
        paint: { 'line-color': COLORS.background, 'line-width': 4, 'line-opacity': 0.4 },
      },
      {
        id: 'boundary-outline',
        slot: 'boundary',
        type: 'line',
        paint: { 'line-color': ['get', 'color'], 'line-width': 2, 'line-dasharray': [3.5, 2] },
      },
    ],
  };
}
