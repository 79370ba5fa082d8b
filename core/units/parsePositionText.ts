import OsGridRef from 'geodesy/osgridref.js';

import type { Position } from '../records/fields';
import { roundToDigits } from './measures';

export interface ParsedPosition extends Position {
  /** For a grid reference, the distance from the center of its square to a corner. */
  accuracyM: number | null;
}

type Axis = keyof Position;

const MAX_TEXT_LENGTH = 100;
const MAX_DEGREES = { lat: 90, lon: 180 };
const HEMISPHERES = { lat: 'NS', lon: 'EW' };
const FULL_GRID_DIGIT_COUNT = 5;

const LETTERED_GRID_PATTERN = /^([HNOST][A-HJ-Z])[ ,]*(\d+)(?:[ ,/]+(\d+))?$/;
const NUMERIC_GRID_PATTERN = /^E? ?(\d{5,6})(?:[.,]\d{1,3})?[ ,;E]+N? ?(\d{4,7})(?:[.,]\d+)? ?N?$/;
const ANGLE_PATTERN = /^([NSEW]?) ?([-+]?) ?(\d*\.?\d+(?: \d*\.?\d+){0,2}) ?([NSEW]?)$/;

/** Each divides a text into two angles. The first one that matches decides. */
const PAIR_PATTERNS = [
  /^([NSEW][^NSEW]+?)[ ,;/]*([NSEW][^NSEW]+)$/,
  /^([^NSEW]+[NSEW])[ ,;/]*([^NSEW]+[NSEW])$/,
  /^([^;/]+)[;/]([^;/]+)$/,
  /^(.+), (.+)$/,
  /^([^°]+°[^°]*?)[ ,]+([-+]?[\d.,]+ ?°[^°]*)$/,
  /^([^ ]+[.,]\d+) ([^ ]+[.,]\d+)$/,
  // Without a point, "52,1" is one number with a decimal comma.
  /^([^,]+\.[^,]+),([^,]+)$/,
];

function normalizeText(text: string): string {
  return text
    .toUpperCase()
    .replace(/[−–—]/g, '-')
    .replace(/[º˚]|DEG(REES)?/g, '°')
    .replace(/\b(NORTH|SOUTH|EAST|WEST)\b/g, (word) => word.charAt(0))
    .replace(/\b(LAT(ITUDE)?|LON(G|GITUDE)?|LNG|NGR)\b[:=]?/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Parses one latitude or longitude: "-1,391", "W1 23.46" or "1°23'28"W". */
export function parseAngleText(text: string, axis: Axis): number | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  const plainText = normalizeText(text)
    .replaceAll(',', '.')
    .replace(/[°'"′″‘’“”´: ]+/g, ' ');
  const [, prefix = '', sign, numbers, suffix = ''] = ANGLE_PATTERN.exec(plainText.trim()) ?? [];
  const hemisphere = prefix + suffix;
  if (!numbers || hemisphere.length > 1 || !HEMISPHERES[axis].includes(hemisphere)) return null;

  const [degrees = 0, minutes = 0, seconds = 0] = numbers.split(' ').map(Number);
  const hasInnerFraction = /\.\d+ /.test(numbers);
  const angleDeg = degrees + minutes / 60 + seconds / 3600;
  if (hasInnerFraction || minutes >= 60 || seconds > 60 || angleDeg > MAX_DEGREES[axis]) {
    return null;
  }
  const isNegative = sign === '-' || hemisphere === 'S' || hemisphere === 'W';
  return roundToDigits(isNegative ? -angleDeg : angleDeg, 9);
}

function convertGridSquare(corner: OsGridRef, sizeM: number): ParsedPosition {
  const center = new OsGridRef(corner.easting + sizeM / 2, corner.northing + sizeM / 2).toLatLon();
  return {
    lat: roundToDigits(center.lat, 7),
    lon: roundToDigits(center.lon, 7),
    accuracyM: Math.round(sizeM * Math.SQRT1_2),
  };
}

function parseGridReference(text: string): ParsedPosition | null {
  const [, easting, northing] = NUMERIC_GRID_PATTERN.exec(text) ?? [];
  const [, letters, firstDigits = '', secondDigits = ''] = LETTERED_GRID_PATTERN.exec(text) ?? [];
  const digitCount = (firstDigits.length + secondDigits.length) / 2;
  try {
    if (easting) return convertGridSquare(new OsGridRef(Number(easting), Number(northing)), 1);
    if (!letters || digitCount < 2 || digitCount > FULL_GRID_DIGIT_COUNT) return null;
    const corner = OsGridRef.parse(`${letters} ${firstDigits} ${secondDigits}`);
    return convertGridSquare(corner, 10 ** (FULL_GRID_DIGIT_COUNT - digitCount));
  } catch {
    // `OsGridRef` throws for unequal digit counts and for a square outside the grid.
    return null;
  }
}

function parseAnglePair(text: string, isLongitudeLabelFirst: boolean): ParsedPosition | null {
  const pattern = PAIR_PATTERNS.find((candidate) => candidate.test(text));
  const [, first = '', second = ''] = pattern?.exec(text) ?? [];
  const isLongitudeFirst = isLongitudeLabelFirst || /[EW]/.test(first);
  const lat = parseAngleText(isLongitudeFirst ? second : first, 'lat');
  const lon = parseAngleText(isLongitudeFirst ? first : second, 'lon');
  return lat === null || lon === null ? null : { lat, lon, accuracyM: null };
}

/**
 * Parses decimal degrees, degrees with minutes and seconds, or an Ordnance Survey grid reference,
 * which gives the center of its square. Latitude comes first unless `text` labels the axes.
 */
export function parsePositionText(text: string): ParsedPosition | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  const normalizedText = normalizeText(text.trim().replace(/^\(([^()]*)\)$/, '$1'));
  return (
    parseGridReference(normalizedText) ??
    parseAnglePair(normalizedText, /^\W*(lon|lng)/i.test(text))
  );
}
