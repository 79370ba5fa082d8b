import { toCoordinates, type LocationFix, type Position } from '@furrow/core';
import { COLORS, ILLUSTRATION_COLORS } from '@furrow/theme';
import type { Point } from 'geojson';

import type { GeoJsonMapSource } from '../../adapters/map/mapSource';
import { toLineCoordinates } from './lineCoordinates';
import { buildGroundSize } from './mercator';

function buildPoint(position: Position): Point {
  return { type: 'Point', coordinates: toCoordinates(position) };
}

/** The user's position inside a circle whose radius on the ground is `accuracyM`. */
export function buildPositionSource(
  fix: Omit<LocationFix, 'recordedAtMs'>,
  { isStale = false } = {},
): GeoJsonMapSource {
  return {
    type: 'geojson',
    id: 'position',
    data: buildPoint(fix),
    layers: [
      {
        id: 'position-accuracy',
        slot: 'halo',
        type: 'circle',
        paint: {
          'circle-color': COLORS.white,
          'circle-opacity': 0.14,
          'circle-radius': buildGroundSize(Math.max(fix.accuracyM ?? 0, 0), fix.lat),
          'circle-stroke-color': COLORS.position,
          'circle-stroke-opacity': 0.45,
          'circle-stroke-width': 1,
        },
      },
      {
        id: 'position-dot',
        slot: 'position',
        type: 'circle',
        paint: {
          'circle-color': isStale ? ILLUSTRATION_COLORS.stoneLight : COLORS.position,
          'circle-radius': 8,
          'circle-stroke-color': COLORS.white,
          'circle-stroke-width': 3,
        },
      },
    ],
  };
}

export function buildReplayPositionSource(position: Position): GeoJsonMapSource {
  return {
    type: 'geojson',
    id: 'replay-position',
    data: buildPoint(position),
    layers: [
      {
        id: 'replay-position',
        slot: 'position',
        type: 'circle',
        paint: {
          'circle-color': COLORS.primary,
          'circle-radius': 7,
          'circle-stroke-color': COLORS.background,
          'circle-stroke-width': 3,
        },
      },
    ],
  };
}

/** A dotted line from the user to the flag that they are going to. */
export function buildGuidanceSource(position: Position, flag: Position): GeoJsonMapSource {
  const lineLayer = { slot: 'drawing', type: 'line', layout: { 'line-cap': 'round' } } as const;
  // A dash array is in line widths, so both layers repeat every 9 points.
  return {
    type: 'geojson',
    id: 'guidance',
    data: { type: 'LineString', coordinates: toLineCoordinates([flag, position]) },
    layers: [
      {
        ...lineLayer,
        id: 'guidance-casing',
        paint: { 'line-color': COLORS.background, 'line-width': 6, 'line-dasharray': [0, 1.5] },
      },
      {
        ...lineLayer,
        id: 'guidance',
        paint: { 'line-color': COLORS.flag, 'line-width': 4, 'line-dasharray': [0, 2.25] },
      },
    ],
  };
}

/** A ring around the marker whose sheet is open. */
export function buildSelectionSource(position: Position): GeoJsonMapSource {
  const paint = {
    'circle-color': COLORS.selection,
    'circle-radius': 30,
    'circle-stroke-color': COLORS.primary,
    'circle-stroke-width': 2,
  };
  return {
    type: 'geojson',
    id: 'selection',
    data: buildPoint(position),
    layers: [{ id: 'selection', slot: 'halo', type: 'circle', paint }],
  };
}
