import { toCoordinates, type Position } from '@furrow/core';
import { SPRITE_METRICS, SPRITE_PIXEL_RATIO } from '@furrow/theme';
import type { Feature } from 'geojson';

import type { GeoJsonMapSource, MapSlot } from '../../adapters/map/mapSource';
import type { MapMarker, MarkerStack } from './markerStacks';

const { markerHeight, digitWidth, flagBaseWidth, flagNumberOffsetX, maxFlagDigitCount } =
  SPRITE_METRICS;
const MAX_BADGE_COUNT = 9;
const BADGE_TEXT_SCALE = 0.75;
/** From the corner of a marker to the center of its badge, on both axes. */
const BADGE_INSET = 3;

/** One of `MAP_SPRITES`, `x` points right of and `y` points below its position. */
interface Sprite {
  name: string;
  x?: number;
  y?: number;
  scale?: number;
  rotationDeg?: number;
}

function buildFeature(
  position: Position,
  { name, x = 0, y = 0, scale = 1, rotationDeg = 0 }: Sprite,
): Feature {
  const size = scale / SPRITE_PIXEL_RATIO;
  return {
    type: 'Feature',
    // The map multiplies `icon-offset` by `icon-size`.
    properties: { name, size, rotationDeg, offset: [x / size, y / size] },
    geometry: { type: 'Point', coordinates: toCoordinates(position) },
  };
}

function buildSource(id: string, slot: MapSlot, features: Feature[]): GeoJsonMapSource {
  return {
    type: 'geojson',
    id,
    data: { type: 'FeatureCollection', features },
    layers: [
      {
        id,
        slot,
        type: 'symbol',
        layout: {
          'icon-image': ['get', 'name'],
          'icon-size': ['get', 'size'],
          'icon-offset': ['get', 'offset'],
          'icon-rotate': ['get', 'rotationDeg'],
        },
      },
    ],
  };
}

/** Centers `text`, which holds digits and `+`, on `x` and `y`. */
function layOutText(
  text: string,
  { x, y, scale }: { x: number; y: number; scale: number },
): Sprite[] {
  return [...text].map((character, index) => ({
    name: character === '+' ? 'plus' : `digit-${character}`,
    x: x + (index - (text.length - 1) / 2) * digitWidth * scale,
    y,
    scale,
  }));
}

function layOutMarker({ flag, glyph }: MapMarker): { width: number; sprites: Sprite[] } {
  const digits = flag ? String(flag.flagNumber) : '';
  if (!flag || digits.length > maxFlagDigitCount)
    return { width: markerHeight, sprites: [{ name: glyph }] };
  return {
    width: flagBaseWidth + digits.length * digitWidth,
    sprites: [
      { name: `${flag.isOpen ? 'flag' : 'dug-flag'}-${digits.length}` },
      ...layOutText(digits, { x: flagNumberOffsetX, y: 0, scale: 1 }),
    ],
  };
}

function layOutStack({ topMarker, markers }: MarkerStack): Sprite[] {
  const { width, sprites } = layOutMarker(topMarker);
  if (markers.length === 1) return sprites;

  const center = { x: width / 2 - BADGE_INSET, y: BADGE_INSET - markerHeight / 2 };
  const text = markers.length > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(markers.length);
  return [
    ...sprites,
    { name: 'badge', ...center },
    ...layOutText(text, { ...center, scale: BADGE_TEXT_SCALE }),
  ];
}

/** The first of `stacks` is drawn on top. */
export function buildMarkersSource(stacks: readonly MarkerStack[]): GeoJsonMapSource {
  const features = [...stacks]
    .reverse()
    .flatMap((stack) =>
      layOutStack(stack).map((sprite) => buildFeature(stack.topMarker.position, sprite)),
    );
  return buildSource('markers', 'marker', features);
}

/** A cone from `position` toward `headingDeg`. */
export function buildHeadingSource(position: Position, headingDeg: number): GeoJsonMapSource {
  return buildSource('heading', 'halo', [
    buildFeature(position, { name: 'heading', rotationDeg: headingDeg }),
  ]);
}
