import { toCoordinates, type Position } from '@furrow/core';

import { COLORS } from '@furrow/theme';
import type { GeoJsonMapSource } from '../../../adapters/map/mapSource';
import { toLineCoordinates } from '../lineCoordinates';
import type { DrawingMeasurement } from './measureDrawing';

const LINE_LAYOUT = { 'line-cap': 'round', 'line-join': 'round' } as const;
const NO_DATA: GeoJsonMapSource['data'] = { type: 'FeatureCollection', features: [] };

function buildFillSource(polygon: DrawingMeasurement['polygon']): GeoJsonMapSource {
  const paint = { 'fill-color': COLORS.primary, 'fill-opacity': 0.18 };
  return {
    type: 'geojson',
    id: 'drawing-fill',
    data: polygon ?? NO_DATA,
    layers: [{ id: 'drawing-fill', slot: 'drawing', type: 'fill', paint }],
  };
}

function buildOutlineSource(path: readonly Position[], color: string): GeoJsonMapSource {
  const lineLayer = { slot: 'drawing', type: 'line', layout: LINE_LAYOUT } as const;
  return {
    type: 'geojson',
    id: 'drawing-outline',
    data: path.length > 1 ? { type: 'LineString', coordinates: toLineCoordinates(path) } : NO_DATA,
    layers: [
      {
        ...lineLayer,
        id: 'drawing-casing',
        paint: { 'line-color': COLORS.background, 'line-width': 6, 'line-opacity': 0.6 },
      },
      { ...lineLayer, id: 'drawing-outline', paint: { 'line-color': color, 'line-width': 3 } },
    ],
  };
}

function buildCrossingsSource(crossings: readonly Position[]): GeoJsonMapSource {
  const paint = {
    'circle-color': COLORS.error,
    'circle-radius': 16,
    'circle-opacity': 0.35,
    'circle-stroke-color': COLORS.white,
    'circle-stroke-width': 2,
  };
  return {
    type: 'geojson',
    id: 'drawing-crossings',
    data:
      crossings.length > 0
        ? { type: 'MultiPoint', coordinates: crossings.map(toCoordinates) }
        : NO_DATA,
    layers: [{ id: 'drawing-crossings', slot: 'drawing', type: 'circle', paint }],
  };
}

/** Returns every source even when it is empty, so that the layers keep their order. */
export function buildDrawingSources({
  path,
  polygon,
  crossings,
}: DrawingMeasurement): GeoJsonMapSource[] {
  const hasCrossings = crossings.length > 0;
  return [
    // The triangulation of a self-crossing `polygon` can extend outside its outline.
    buildFillSource(hasCrossings ? null : polygon),
    buildOutlineSource(path, hasCrossings ? COLORS.error : COLORS.primary),
    buildCrossingsSource(crossings),
  ];
}
