import type { Position } from '@furrow/core';
import { COLORS } from '@furrow/theme';
import type { MultiLineString } from 'geojson';

import type { GeoJsonMapSource, MapSlot } from '../../adapters/map/mapSource';
import { toLineCoordinates } from './lineCoordinates';
import { buildGroundSize } from './mercator';

const BAND_WIDTH_M = 2;
const CASING_WIDTH_RATIO = 1.7;

type TrailSegments = readonly (readonly Position[])[];

interface TrailStyle {
  color: string;
  bandSlot: MapSlot;
  bandOpacity: number;
  /** A dark edge, which keeps the line legible on the light outdoors style. */
  casingOpacity: number;
  lineSlot: MapSlot;
  lineOpacity: number;
  lineWidth: number;
}

const CURRENT_STYLE: TrailStyle = {
  color: COLORS.accent,
  bandSlot: 'trailBand',
  bandOpacity: 0.26,
  casingOpacity: 0.42,
  lineSlot: 'trail',
  lineOpacity: 1,
  lineWidth: 2.5,
};
const FAINT_STYLE: TrailStyle = {
  color: COLORS.neutral,
  bandSlot: 'earlierHunt',
  bandOpacity: 0.16,
  casingOpacity: 0.3,
  lineSlot: 'earlierHunt',
  lineOpacity: 0.45,
  lineWidth: 1.25,
};

function buildSource(id: string, segments: TrailSegments, style: TrailStyle): GeoJsonMapSource {
  const lines = segments.filter((segment) => segment.length > 1);
  const data: MultiLineString = {
    type: 'MultiLineString',
    coordinates: lines.map(toLineCoordinates),
  };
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
        paint: {
          'line-color': style.color,
          'line-opacity': style.bandOpacity,
          'line-width': buildGroundSize(BAND_WIDTH_M, lines[0]?.[0]?.lat ?? 0),
        },
      },
      {
        id: `${id}-casing`,
        slot: style.lineSlot,
        type: 'line',
        layout: { 'line-cap': 'butt', 'line-join': 'round' },
        paint: {
          'line-color': COLORS.background,
          'line-opacity': style.casingOpacity,
          'line-width': style.lineWidth * CASING_WIDTH_RATIO,
        },
      },
      {
        id: `${id}-line`,
        slot: style.lineSlot,
        type: 'line',
        layout: { 'line-cap': 'round', 'line-join': 'round' },
        paint: {
          'line-color': style.color,
          'line-opacity': style.lineOpacity,
          'line-width': style.lineWidth,
        },
      },
    ],
  };
}

/** An accent line over the band of ground that it covers. Gaps between segments stay empty. */
export function buildTrailSource(id: string, segments: TrailSegments): GeoJsonMapSource {
  return buildSource(id, segments, CURRENT_STYLE);
}

/** For the part of a replay that is still to come. */
export function buildFaintTrailSource(id: string, segments: TrailSegments): GeoJsonMapSource {
  return buildSource(id, segments, FAINT_STYLE);
}

interface Chunk {
  index: number;
  segments: TrailSegments;
}

const sourcesByChunk = new WeakMap<Chunk, GeoJsonMapSource>();

/** An unchanged chunk keeps its source object, so a new fix rebuilds and sends only the last one. */
export function buildChunkedTrailSources(chunks: readonly Chunk[]): GeoJsonMapSource[] {
  return chunks.map((chunk) => {
    const source =
      sourcesByChunk.get(chunk) ?? buildTrailSource(`trail-${chunk.index}`, chunk.segments);
    sourcesByChunk.set(chunk, source);
    return source;
  });
}
