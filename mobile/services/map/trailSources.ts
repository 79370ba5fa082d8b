import type { Position } from '@furrow/core';
import type { MultiLineString } from 'geojson';

import { toCoordinates, type GeoJsonMapSource, type MapSlot } from '../../adapters/map/mapSource';
import { COLORS } from '../../constants/theme';
import { buildGroundSize } from './mercator';

const BAND_WIDTH_M = 2;

export type TrailSegments = readonly (readonly Position[])[];

interface TrailStyle {
  color: string;
  bandSlot: MapSlot;
  bandOpacity: number;
  lineSlot: MapSlot;
  lineOpacity: number;
  lineWidth: number;
}

const CURRENT_STYLE: TrailStyle = { color: COLORS.accent, bandSlot: 'trailBand', bandOpacity: 0.24, lineSlot: 'trail', lineOpacity: 1, lineWidth: 2.5 };
const FAINT_STYLE: TrailStyle = { color: COLORS.white, bandSlot: 'earlierHunt', bandOpacity: 0.11, lineSlot: 'earlierHunt', lineOpacity: 0.32, lineWidth: 1.25 };

function buildSource(id: string, segments: TrailSegments, style: TrailStyle): GeoJsonMapSource {
  const lines = segments.filter((segment) => segment.length > 1);
  const data: MultiLineString = { type: 'MultiLineString', coordinates: lines.map((line) => line.map(toCoordinates)) };
  return {
    type: 'geojson',
    id,
    data,
    layers: [
      {
        id: `${id}-band`,
        slot: style.bandSlot,
        type: 'line',
        // Round caps would overlap where two chunks meet, and show as a darker spot.
        layout: { 'line-cap': 'butt', 'line-join': 'round' },
        paint: { 'line-color': style.color, 'line-opacity': style.bandOpacity, 'line-width': buildGroundSize(BAND_WIDTH_M, lines[0]?.[0]?.lat ?? 0) },
      },
      {
        id: `${id}-line`,
        slot: style.lineSlot,
        type: 'line',
        layout: { 'line-cap': 'round', 'line-join': 'round' },
        paint: { 'line-color': style.color, 'line-opacity': style.lineOpacity, 'line-width': style.lineWidth },
      },
    ],
  };
}

/** An accent line over the band of ground that it covers. Gaps between segments stay empty. */
export function buildTrailSource(id: string, segments: TrailSegments): GeoJsonMapSource {
  return buildSource(id, segments, CURRENT_STYLE);
}

/** For earlier hunts, and for the part of a replay that is still to come. */
export function buildFaintTrailSource(id: string, segments: TrailSegments): GeoJsonMapSource {
  return buildSource(id, segments, FAINT_STYLE);
}
