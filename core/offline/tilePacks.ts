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

export function hasDetailBand({ baseStyle, maxZoom }: OfflineRegion): boolean {
  return getBand(baseStyle, maxZoom) === DETAIL_BAND;
}

function countTiles([west, south, east, north]: BoundingBox, zoom: number): number {
  const sideTileCount = 2 ** zoom;
  const getColumn = (lon: number): number => Math.floor((sideTileCount * lon) / 360);
  function getRow(lat: number): number {
    const latRad = (Math.max(-MAX_MERCATOR_LAT, Math.min(lat, MAX_MERCATOR_LAT)) * Math.PI) / 180;
    return Math.floor((sideTileCount * Math.asinh(Math.tan(latRad))) / (2 * Math.PI));
  }
  const columnCount = getColumn(east < west ? east + 360 : east) - getColumn(west) + 1;
  return columnCount * (getRow(north) - getRow(south) + 1);
}

export function estimateDownload(region: OfflineRegion): DownloadEstimate {
  const { bbox, baseStyle, minZoom, maxZoom } = region;
  const estimate = { sizeBytes: STYLE_SIZES_BYTES[baseStyle], tilePackCount: 0 };
  for (const band of new Set([getBand(baseStyle, minZoom), getBand(baseStyle, maxZoom)])) {
    const tilePackCount = countTiles(bbox, band.minZoom);
    const levelCount = band.maxZoom - band.minZoom + 1;
    const tilesPerPack = (4 ** levelCount - 1) / 3;
    estimate.tilePackCount += tilePackCount;
    estimate.sizeBytes += tilePackCount * tilesPerPack * TILE_SIZES_BYTES[baseStyle];
  }
  return estimate;
}
