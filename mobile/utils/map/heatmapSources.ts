import {
  computeBoundingBox,
  doBoundingBoxesIntersect,
  toCoordinates,
  type BoundingBox,
  type Coordinates,
  type HeatmapCell,
  type HeatmapChunk,
} from '@furrow/core';
import { COLORS, HEATMAP_COLORS } from '@furrow/theme';
import type { Feature } from 'geojson';

import type { GeoJsonMapSource } from '../../adapters/map/mapSource';
import { buildGroundSize } from './mercator';

/** The outline keeps the first of `HEATMAP_COLORS` visible on brown satellite imagery. */
const CELL_OUTLINE_WIDTH_M = 0.25;

function buildPolygon({ corners }: HeatmapCell): Coordinates[][] {
  return [[...corners, ...corners.slice(0, 1)].map(toCoordinates)];
}

/** One feature per color. The last color also stands for every higher pass count. */
export function buildHeatmapSource(id: string, cells: readonly HeatmapCell[]): GeoJsonMapSource {
  const features = HEATMAP_COLORS.flatMap((color, colorIndex): Feature[] => {
    const coordinates = cells
      .filter(({ passCount }) => Math.min(passCount, HEATMAP_COLORS.length) === colorIndex + 1)
      .map(buildPolygon);
    if (coordinates.length === 0) return [];
    return [
      { type: 'Feature', properties: { color }, geometry: { type: 'MultiPolygon', coordinates } },
    ];
  });
  return {
    type: 'geojson',
    id,
    data: { type: 'FeatureCollection', features },
    layers: [
      {
        id: `${id}-fill`,
        slot: 'heatmap',
        type: 'fill',
        paint: { 'fill-color': ['get', 'color'] },
      },
      {
        id: `${id}-outline`,
        slot: 'heatmap',
        type: 'line',
        paint: {
          'line-color': COLORS.background,
          'line-opacity': 0.6,
          'line-width': buildGroundSize(CELL_OUTLINE_WIDTH_M, cells[0]?.corners[0]?.lat ?? 0),
        },
      },
    ],
  };
}

const boundsByChunk = new WeakMap<HeatmapChunk, BoundingBox | null>();
const sourcesByChunk = new WeakMap<HeatmapChunk, GeoJsonMapSource>();

function isChunkInside(chunk: HeatmapChunk, bbox: BoundingBox): boolean {
  const bounds =
    boundsByChunk.get(chunk) ?? computeBoundingBox(chunk.cells.flatMap(({ corners }) => corners));
  boundsByChunk.set(chunk, bounds);
  return bounds !== null && doBoundingBoxesIntersect(bounds, bbox);
}

function getChunkSource(chunk: HeatmapChunk): GeoJsonMapSource {
  const source =
    sourcesByChunk.get(chunk) ?? buildHeatmapSource(`heatmap-${chunk.id}`, chunk.cells);
  sourcesByChunk.set(chunk, source);
  return source;
}

/** The chunks that touch `bbox`. An unchanged chunk keeps its source object and is not sent again. */
export function buildChunkedHeatmapSources(
  chunks: readonly HeatmapChunk[],
  bbox: BoundingBox,
): GeoJsonMapSource[] {
  return chunks.filter((chunk) => isChunkInside(chunk, bbox)).map(getChunkSource);
}
