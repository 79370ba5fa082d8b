import {
  toCoordinates,
  wrapLongitude,
  type Coordinates,
  type Find,
  type FindCategory,
  type Position,
} from '@furrow/core';
import { COLORS } from '@furrow/theme';

import type { GeoJsonMapSource } from '../../adapters/map/mapSource';
import { getPointsPerDegree } from './mercator';

const DOT_RADIUS_POINTS = 5;
/** iOS parses a source on its main thread. */
const MAX_DOT_COUNT = 800;
/** Squares share a key only when they are this many apart, which is hundreds of screens. */
const CELL_KEY_STRIDE = 2 ** 15;

export type PlacedFind = Find & Position;

/** One find per square of `cellPoints` on screen. The squares grow until `MAX_DOT_COUNT` remain. */
function thinFinds(
  finds: readonly PlacedFind[],
  zoom: number,
  cellPoints: number,
): readonly PlacedFind[] {
  const [firstFind] = finds;
  if (!firstFind || finds.length <= MAX_DOT_COUNT) return finds;

  const scale = getPointsPerDegree(firstFind.lat, zoom);
  const findsByCell = new Map<number, PlacedFind>();
  finds.forEach((find) => {
    const column = Math.floor((find.lon * scale.x) / cellPoints) % CELL_KEY_STRIDE;
    const row = Math.floor((find.lat * scale.y) / cellPoints) % CELL_KEY_STRIDE;
    findsByCell.set(row * CELL_KEY_STRIDE + column, find);
  });
  return thinFinds([...findsByCell.values()], zoom, cellPoints * 2);
}

/** A dot in its category's color for each of `finds`, or for a sample where they crowd at `zoom`. */
export function buildFindDotsSource(finds: readonly PlacedFind[], zoom: number): GeoJsonMapSource {
  const coordinatesByCategory = new Map<FindCategory, Coordinates[]>();
  for (const find of thinFinds(finds, zoom, 2 * DOT_RADIUS_POINTS)) {
    const coordinates = coordinatesByCategory.get(find.category) ?? [];
    coordinates.push(toCoordinates(find));
    coordinatesByCategory.set(find.category, coordinates);
  }
  return {
    type: 'geojson',
    id: 'find-dots',
    data: {
      type: 'FeatureCollection',
      features: Array.from(coordinatesByCategory, ([category, coordinates]) => ({
        type: 'Feature',
        properties: { color: COLORS[category] },
        geometry: { type: 'MultiPoint', coordinates },
      })),
    },
    layers: [
      {
        id: 'find-dots',
        slot: 'findDot',
        type: 'circle',
        paint: {
          'circle-color': ['get', 'color'],
          'circle-radius': DOT_RADIUS_POINTS,
          'circle-stroke-color': COLORS.background,
          'circle-stroke-width': 1.5,
        },
      },
    ],
  };
}

/** The finds within `radiusPoints` of `position` on screen, nearest first. */
export function findDotsNear(
  finds: readonly PlacedFind[],
  position: Position,
  zoom: number,
  radiusPoints: number,
): PlacedFind[] {
  const scale = getPointsPerDegree(position.lat, zoom);
  const minLat = position.lat - radiusPoints / scale.y;
  const maxLat = position.lat + radiusPoints / scale.y;
  const getDistance = ({ lat, lon }: Position): number =>
    Math.hypot(wrapLongitude(lon - position.lon) * scale.x, (lat - position.lat) * scale.y);
  return finds
    .filter(({ lat }) => lat > minLat && lat < maxLat)
    .map((find) => ({ find, distance: getDistance(find) }))
    .filter(({ distance }) => distance < radiusPoints)
    .sort((first, second) => first.distance - second.distance)
    .map(({ find }) => find);
}
