import { createLocalProjection } from '../geo/localProjection';
import type { BoundingBox, Position } from '../records/fields';

export const GRID_SIZES_M = [5, 10, 25] as const;
export type GridSizeM = (typeof GRID_SIZES_M)[number];

/** A multiple of every cell size, so that the three grids share a line at this interval. */
const BLOCK_SIZE_M = 50;
/** Meridians converge, so each band of latitude (about 11 km) has its own column spacing. */
const BANDS_PER_DEGREE = 10;

type GridLine = [Position, Position];

interface GridLines {
  /** West to east. */
  rowLines: GridLine[];
  /** South to north. */
  columnLines: GridLine[];
}

/** A whole number of blocks fits the band's height and its length around the globe. */
function getCellSpan(bandIndex: number, sizeM: GridSizeM): { latDeg: number; lonDeg: number } {
  const bandSpanDeg = 1 / BANDS_PER_DEGREE;
  const lat = (bandIndex + 0.5) * bandSpanDeg;
  const { toLocalPoint } = createLocalProjection({ lat, lon: 0 });
  const heightM = 2 * toLocalPoint({ lat: lat + bandSpanDeg / 2, lon: 0 }).northM;
  const lengthM = 360 * BANDS_PER_DEGREE * toLocalPoint({ lat, lon: bandSpanDeg }).eastM;
  const countCells = (spanM: number): number =>
    Math.round(spanM / BLOCK_SIZE_M) * (BLOCK_SIZE_M / sizeM);
  return { latDeg: bandSpanDeg / countCells(heightM), lonDeg: 360 / countCells(lengthM) };
}

/** The multiples of `step` from `min` inclusive to `max` exclusive. */
function listMultiples(step: number, min: number, max: number): number[] {
  // The tolerance assigns a line on a band's edge to exactly one band despite rounding errors.
  const getIndex = (value: number): number => Math.ceil(value / step - 1e-6);
  const firstIndex = getIndex(min);
  return Array.from(
    { length: getIndex(max) - firstIndex },
    (_, offset) => (firstIndex + offset) * step,
  );
}

/**
 * The lines of a north-aligned grid of `sizeM` squares inside `bbox`. Their positions depend on
 * `sizeM` alone, never on `bbox`. Past the antimeridian, longitudes continue above 180.
 */
export function computeGridLines(bbox: BoundingBox, sizeM: GridSizeM): GridLines {
  const [west, south, wrappedEast, north] = bbox;
  const east = wrappedEast < west ? wrappedEast + 360 : wrappedEast;
  const lines: GridLines = { rowLines: [], columnLines: [] };

  const firstBandIndex = Math.floor(south * BANDS_PER_DEGREE);
  for (let bandIndex = firstBandIndex; bandIndex < north * BANDS_PER_DEGREE; bandIndex += 1) {
    const { latDeg, lonDeg } = getCellSpan(bandIndex, sizeM);
    const minLat = Math.max(south, bandIndex / BANDS_PER_DEGREE);
    const maxLat = Math.min(north, (bandIndex + 1) / BANDS_PER_DEGREE);
    for (const lat of listMultiples(latDeg, minLat, maxLat)) {
      lines.rowLines.push([
        { lat, lon: west },
        { lat, lon: east },
      ]);
    }
    for (const lon of listMultiples(lonDeg, west, east)) {
      lines.columnLines.push([
        { lat: minLat, lon },
        { lat: maxLat, lon },
      ]);
    }
  }
  return lines;
}
