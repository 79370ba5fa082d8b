import type { BoundingBox } from '../records/fields';
import type { OfflineRegion } from './offlineArea';

const MAX_MERCATOR_LAT = 85.05;

/** Assumed averages for farmland. They have not been calibrated against real downloads. */
const TILE_SIZES_BYTES = { satellite: 60_000, outdoors: 15_000 };
const STYLE_SIZES_BYTES = { satellite: 0, outdoors: 3_000_000 };

interface ZoomRange {
  minZoom: number;
  maxZoom: number;
}

/**
 * A Mapbox tile pack holds one tile at its band's `minZoom` and all tiles under it to `maxZoom`.
 * There is no band above 16, and a pack of the band below 11 is hundreds of kilometers wide.
 */
const OVERVIEW_BAND: ZoomRange = { minZoom: 11, maxZoom: 14 };
const DETAIL_BAND: ZoomRange = { minZoom: 15, maxZoom: 16 };

/** The bounds are inclusive. */
interface TileRange {
  minColumn: number;
  maxColumn: number;
  minRow: number;
  maxRow: number;
}

interface DownloadEstimate {
  sizeBytes: number;
  tilePackCount: number;
}

/** Imagery tiles are 256 points wide, so the map requests them one level above its own zoom. */
function getBand(baseStyle: OfflineRegion['baseStyle'], mapZoom: number): ZoomRange {
  const tileZoom = baseStyle === 'satellite' ? mapZoom + 1 : mapZoom;
  return tileZoom < DETAIL_BAND.minZoom ? OVERVIEW_BAND : DETAIL_BAND;
}

/** The tile zoom levels to download for a region: the nearest whole bands. */
export function getTileZoomRange({ baseStyle, minZoom, maxZoom }: OfflineRegion): ZoomRange {
  return {
    minZoom: getBand(baseStyle, minZoom).minZoom,
    maxZoom: getBand(baseStyle, maxZoom).maxZoom,
  };
}

function listBands({ baseStyle, minZoom, maxZoom }: OfflineRegion): ZoomRange[] {
  return [...new Set([getBand(baseStyle, minZoom), getBand(baseStyle, maxZoom)])];
}

function getTileRange([west, south, east, north]: BoundingBox, zoom: number): TileRange {
  const sideTileCount = 2 ** zoom;
  const getColumn = (lon: number): number => Math.floor((sideTileCount * lon) / 360);
  function getRow(lat: number): number {
    const latRad = (Math.max(-MAX_MERCATOR_LAT, Math.min(lat, MAX_MERCATOR_LAT)) * Math.PI) / 180;
    return Math.floor((sideTileCount * Math.asinh(Math.tan(latRad))) / (2 * Math.PI));
  }
  return {
    minColumn: getColumn(west),
    maxColumn: getColumn(east < west ? east + 360 : east),
    minRow: getRow(south),
    maxRow: getRow(north),
  };
}

function countTiles({ minColumn, maxColumn, minRow, maxRow }: TileRange): number {
  return Math.max(maxColumn - minColumn + 1, 0) * Math.max(maxRow - minRow + 1, 0);
}

function intersectRanges(first: TileRange, second: TileRange): TileRange {
  return {
    minColumn: Math.max(first.minColumn, second.minColumn),
    maxColumn: Math.min(first.maxColumn, second.maxColumn),
    minRow: Math.max(first.minRow, second.minRow),
    maxRow: Math.min(first.maxRow, second.maxRow),
  };
}

/** By inclusion-exclusion, whose cost is independent of the size of a range. */
function countUniqueTiles([range, ...otherRanges]: TileRange[]): number {
  if (!range) return 0;
  const overlaps = otherRanges.map((otherRange) => intersectRanges(range, otherRange));
  return countTiles(range) + countUniqueTiles(otherRanges) - countUniqueTiles(overlaps);
}

/** Regions of one `baseStyle` share the tile packs where they overlap. */
export function countUniqueTilePacks(regions: readonly OfflineRegion[]): number {
  const rangesByLayer = new Map<string, TileRange[]>();
  for (const region of regions) {
    for (const { minZoom } of listBands(region)) {
      const layerKey = `${region.baseStyle}/${minZoom}`;
      const ranges = rangesByLayer.get(layerKey) ?? [];
      rangesByLayer.set(layerKey, [...ranges, getTileRange(region.bbox, minZoom)]);
    }
  }
  return [...rangesByLayer.values()].reduce((count, ranges) => count + countUniqueTiles(ranges), 0);
}

export function estimateDownload(region: OfflineRegion): DownloadEstimate {
  const { bbox, baseStyle } = region;
  const estimate = { sizeBytes: STYLE_SIZES_BYTES[baseStyle], tilePackCount: 0 };
  for (const band of listBands(region)) {
    const tilePackCount = countTiles(getTileRange(bbox, band.minZoom));
    const levelCount = band.maxZoom - band.minZoom + 1;
    const tilesPerPack = (4 ** levelCount - 1) / 3;
    estimate.tilePackCount += tilePackCount;
    estimate.sizeBytes += tilePackCount * tilesPerPack * TILE_SIZES_BYTES[baseStyle];
  }
  return estimate;
}
