import type { Find } from '../../records';
import { parseAngleText, parsePositionText, type ParsedPosition } from '../../units';

const FIND_NUMBER_PATTERN = /^(?:no\.?|#)? ?0*([1-9]\d{0,5})(?:[.,]0{1,2})?([a-z])?$/i;
/** Google My Maps and QGIS write a position as well-known text, with the longitude first. */
const WKT_POINT_PATTERN = /^point ?z? ?\((\S+) ([^\s)]+)/i;
const PLACEHOLDER_PATTERN = /^([-–—?]+|#?n\/?a|none|null|unknown)$/i;

export function isPlaceholder(cell: string): boolean {
  return PLACEHOLDER_PATTERN.test(cell);
}

export function parseFindNumber(
  cell: string,
): Pick<Find, 'findNumber' | 'findNumberSuffix'> | null {
  const [, digits, suffix] = FIND_NUMBER_PATTERN.exec(cell) ?? [];
  return digits
    ? { findNumber: Number(digits), findNumberSuffix: suffix?.toLowerCase() ?? null }
    : null;
}

export function parsePositionCell(cell: string): ParsedPosition | null {
  const [, lon, lat] = WKT_POINT_PATTERN.exec(cell) ?? [];
  return parsePositionText(lat ? `${lat}; ${lon}` : cell);
}

/** A spreadsheet writes a longitude near Greenwich as -5E-05. */
function expandExponent(cell: string): string {
  return /^-?\d([.,]\d+)?e[+-]\d+$/i.test(cell) ? Number(cell.replace(',', '.')).toFixed(9) : cell;
}

export function parseAngleCells(latText: string, lonText: string): ParsedPosition | null {
  const lat = parseAngleText(expandExponent(latText), 'lat');
  const lon = parseAngleText(expandExponent(lonText), 'lon');
  return lat === null || lon === null ? null : { lat, lon, accuracyM: null };
}

/** A spreadsheet drops the leading zeros of the figures inside a lettered `square`. */
export function parseGridCells(
  square: string,
  easting: string,
  northing: string,
): ParsedPosition | null {
  if (!easting || !northing) return null;
  const digitCount = square ? Math.max(easting.length, northing.length) : 0;
  const figures = [easting, northing].map((text) => text.padStart(digitCount, '0')).join(' ');
  const position = parsePositionText(`${square} ${figures}`);
  // Without an `accuracyM`, the figures were degrees, of which the easting is the longitude.
  return position?.accuracyM ? position : parseAngleCells(northing, easting);
}
