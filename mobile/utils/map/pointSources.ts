import { toCoordinates, type LocationFix, type Position } from '@furrow/core';
import { COLORS, ILLUSTRATION_COLORS } from '@furrow/theme';
import type { Point } from 'geojson';

import type { GeoJsonMapSource } from '../../adapters/map/mapSource';
import type { MapMarker } from './markerStacks';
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
        slot: 'position',
        type: 'circle',
        paint: {
          'circle-color': COLORS.white,
          'circle-opacity': 0.18,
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

export function buildEarlierFlagsSource(flags: readonly Position[]): GeoJsonMapSource {
  return {
    type: 'geojson',
    id: 'earlier-flags',
    data: { type: 'MultiPoint', coordinates: flags.map(toCoordinates) },
    layers: [
      {
        id: 'earlier-flags',
        slot: 'earlierHunt',
        type: 'circle',
        paint: {
          'circle-color': COLORS.flag,
          'circle-opacity': 0.3,
          'circle-radius': 4.5,
          'circle-stroke-color': COLORS.flag,
          'circle-stroke-opacity': 0.65,
          'circle-stroke-width': 1.5,
        },
      },
    ],
  };
}

/** Plain dots, which show wherever a marker has no view of its own. */
export function buildMarkerDotsSource(markers: readonly MapMarker[]): GeoJsonMapSource {
  return {
    type: 'geojson',
    id: 'marker-dots',
    data: {
      type: 'FeatureCollection',
      features: markers.map(({ glyph, position }) => ({
        type: 'Feature',
        properties: { color: COLORS[glyph] },
        geometry: buildPoint(position),
      })),
    },
    layers: [
      {
        id: 'marker-dots',
        slot: 'marker',
        type: 'circle',
        paint: {
          'circle-color': ['get', 'color'],
          'circle-radius': 6,
          'circle-stroke-color': COLORS.background,
          'circle-stroke-width': 2,
        },
      },
    ],
  };
}
