import { toCoordinates, type AccurateFix, type TrackPoint } from '@furrow/core';
import { COLORS } from '@furrow/theme';

import type { GeoJsonMapSource } from '../../adapters/map/mapSource';
import { toLineCoordinates } from '../map/lineCoordinates';
import { buildTrailSource } from '../map/trailSources';
import type { TimeRange } from './huntFigures';
import { sliceTrail } from './huntReplay';

function buildErasedSource(lines: readonly AccurateFix[][]): GeoJsonMapSource {
  const lineLayer = { slot: 'trailBand', type: 'line', layout: { 'line-cap': 'round' } } as const;
  // A dash array is in line widths, so both layers repeat every 7.5 points.
  return {
    type: 'geojson',
    id: 'trail-erased',
    data: { type: 'MultiLineString', coordinates: lines.map(toLineCoordinates) },
    layers: [
      {
        ...lineLayer,
        id: 'trail-erased-casing',
        paint: {
          'line-color': COLORS.background,
          'line-opacity': 0.5,
          'line-width': 5,
          'line-dasharray': [0.3, 1.2],
        },
      },
      {
        ...lineLayer,
        id: 'trail-erased',
        paint: { 'line-color': COLORS.neutral, 'line-width': 2.5, 'line-dasharray': [0.6, 2.4] },
      },
    ],
  };
}

function buildCutSource(cutFixes: readonly AccurateFix[]): GeoJsonMapSource {
  const paint = {
    'circle-color': COLORS.primary,
    'circle-radius': 7,
    'circle-stroke-color': COLORS.background,
    'circle-stroke-width': 3,
  };
  return {
    type: 'geojson',
    id: 'trail-cuts',
    data: { type: 'MultiPoint', coordinates: cutFixes.map(toCoordinates) },
    layers: [{ id: 'trail-cuts', slot: 'position', type: 'circle', paint }],
  };
}

/** The trail within `range`, a dotted line through the other fixes, and a dot where they meet. */
export function buildTrimSources(
  segments: readonly TrackPoint[][],
  fixes: readonly AccurateFix[],
  range: TimeRange,
): GeoJsonMapSource[] {
  const earlierCount = fixes.filter(({ recordedAtMs }) => recordedAtMs < range.startMs).length;
  const laterCount = fixes.filter(({ recordedAtMs }) => recordedAtMs > range.endMs).length;
  // Each line includes the nearest kept fix.
  const earlierLine = earlierCount > 0 ? fixes.slice(0, earlierCount + 1) : [];
  const laterLine = laterCount > 0 ? fixes.slice(-laterCount - 1) : [];

  return [
    buildErasedSource([earlierLine, laterLine].filter((line) => line.length > 1)),
    buildTrailSource('trail', sliceTrail(segments, range)),
    buildCutSource([...earlierLine.slice(-1), ...laterLine.slice(0, 1)]),
  ];
}
