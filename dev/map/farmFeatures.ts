import { toCoordinates, type Coordinates } from '@furrow/core';
import type { Feature } from 'geojson';

import { toPosition, type FarmPoint } from './farmGrid';
import type { LandUse } from './sampleFields';

/** The `kind` property, by which style layers select features. */
export type FeatureKind =
  | LandUse
  | 'furrow'
  | 'tramline'
  | 'ridge'
  | 'lightPatch'
  | 'darkPatch'
  | 'tussock'
  | 'hedge'
  | 'bush'
  | 'tree'
  | 'lane'
  | 'stream'
  | 'yard'
  | 'roof'
  | 'contour';

export interface Circle {
  kind: FeatureKind;
  center: FarmPoint;
  radiusM: number;
  color?: string;
}

const RADIUS_STEP_M = 0.25;

export function buildArray<T>(length: number, buildItem: (index: number) => T): T[] {
  return Array.from({ length }, (_, index) => buildItem(index));
}

/** Seven decimals resolve about 1 cm. */
function toLine(points: readonly FarmPoint[]): Coordinates[] {
  return points.map((point) => {
    const [lon, lat] = toCoordinates(toPosition(point));
    return [Math.round(lon * 1e7) / 1e7, Math.round(lat * 1e7) / 1e7];
  });
}

export function buildPolygon(
  kind: FeatureKind,
  ring: readonly FarmPoint[],
  color?: string,
): Feature {
  const coordinates = [toLine([...ring, ...ring.slice(0, 1)])];
  return {
    type: 'Feature',
    properties: color ? { kind, color } : { kind },
    geometry: { type: 'Polygon', coordinates },
  };
}

export function buildLines(kind: FeatureKind, lines: readonly (readonly FarmPoint[])[]): Feature {
  return {
    type: 'Feature',
    properties: { kind },
    geometry: { type: 'MultiLineString', coordinates: lines.map(toLine) },
  };
}

/** Merges circles of equal appearance into one feature, which MapLibre indexes faster. */
export function mergeCircles(circles: readonly Circle[]): Feature[] {
  const groups = new Map<string, { properties: Omit<Circle, 'center'>; centers: FarmPoint[] }>();
  for (const { center, ...appearance } of circles) {
    const radiusM = Math.ceil(appearance.radiusM / RADIUS_STEP_M) * RADIUS_STEP_M;
    const key = `${appearance.kind} ${appearance.color} ${radiusM}`;
    const group = groups.get(key) ?? { properties: { ...appearance, radiusM }, centers: [] };
    group.centers.push(center);
    groups.set(key, group);
  }
  return [...groups.values()].map(({ properties, centers }) => ({
    type: 'Feature',
    properties,
    geometry: { type: 'MultiPoint', coordinates: toLine(centers) },
  }));
}
