import {
  computeBoundingBox,
  doBoundingBoxesIntersect,
  type BoundingBox,
  type HeatmapCell,
  type HeatmapChunk,
  type Position,
} from '@furrow/core';
import { COLORS, HEATMAP_COLORS } from '@furrow/theme';
import type { Feature } from 'geojson';

import type { GeoJsonMapSource } from '../../adapters/map/mapSource';
import { toLineCoordinates } from './lineCoordinates';

/** iOS parses a source on its main thread. */
const MAX_RUNS_PER_SOURCE = 200;

/** Adjacent cells of one row that have one color. */
interface CellRun {
  colorIndex: number;
  westCell: HeatmapCell;
  eastCell: HeatmapCell;
}

function compareCells(first: HeatmapCell, second: HeatmapCell): number {
  return (
    first.regionIndex - second.regionIndex || first.row - second.row || first.column - second.column
  );
}

function isEastNeighbor(cell: HeatmapCell, { regionIndex, row, column }: HeatmapCell): boolean {
  return cell.regionIndex === regionIndex && cell.row === row && cell.column === column + 1;
}

/** The last color also stands for every higher pass count. */
function mergeCells(cells: readonly HeatmapCell[]): CellRun[] {
  const runs: CellRun[] = [];
  for (const cell of [...cells].sort(compareCells)) {
    const colorIndex = Math.min(cell.passCount, HEATMAP_COLORS.length) - 1;
    const run = runs.at(-1);
    if (run?.colorIndex === colorIndex && isEastNeighbor(cell, run.eastCell)) run.eastCell = cell;
    else runs.push({ colorIndex, westCell: cell, eastCell: cell });
  }
  return runs;
}

function buildRing({ westCell, eastCell }: CellRun): Position[] {
  const southWest = westCell.corners.slice(0, 1);
  return [
    ...southWest,
    ...eastCell.corners.slice(1, 3),
    ...westCell.corners.slice(3),
    ...southWest,
  ];
}

/** One feature per color. */
function buildSource(id: string, runs: readonly CellRun[]): GeoJsonMapSource {
  const features = HEATMAP_COLORS.flatMap((color, colorIndex): Feature[] => {
    const coordinates = runs
      .filter((run) => run.colorIndex === colorIndex)
      .map((run) => [toLineCoordinates(buildRing(run))]);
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
      // Below the fills of all sources, so only the outer edge shows. It is for pale maps.
      {
        id: `${id}-outline`,
        slot: 'trailBand',
        type: 'line',
        paint: { 'line-color': COLORS.background, 'line-opacity': 0.8, 'line-width': 3.5 },
      },
    ],
  };
}

/** A whole hunt, in sources of bounded size. */
export function buildHeatmapSources(cells: readonly HeatmapCell[]): GeoJsonMapSource[] {
  const runs = mergeCells(cells);
  return Array.from({ length: Math.ceil(runs.length / MAX_RUNS_PER_SOURCE) }, (_, index) => {
    const start = index * MAX_RUNS_PER_SOURCE;
    return buildSource(`heatmap-${index}`, runs.slice(start, start + MAX_RUNS_PER_SOURCE));
  });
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
    sourcesByChunk.get(chunk) ?? buildSource(`heatmap-${chunk.id}`, mergeCells(chunk.cells));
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
