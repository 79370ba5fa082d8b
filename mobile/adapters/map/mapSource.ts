import type { Coordinates } from '@furrow/core';
import type { Feature, FeatureCollection, Geometry } from 'geojson';

/** The stacking order, bottom first. Inside one slot, a layer added later draws on top. */
export const MAP_SLOTS = [
  'overlay',
  'boundary',
  'earlierHunt',
  'trailBand',
  'heatmap',
  'grid',
  'trail',
  'drawing',
  'findDot',
  'halo',
  'marker',
  'position',
] as const;
export type MapSlot = (typeof MAP_SLOTS)[number];

type PropertyExpression = ['get', string];
export type ZoomExpression = [
  'interpolate',
  ['exponential', number],
  ['zoom'],
  number,
  number,
  number,
  number,
];
type ColorValue = string | PropertyExpression;
type NumberValue = number | PropertyExpression | ZoomExpression;

interface LineLayer {
  type: 'line';
  layout?: { 'line-cap'?: 'butt' | 'round'; 'line-join'?: 'miter' | 'round' };
  paint: {
    'line-color': ColorValue;
    'line-width': NumberValue;
    'line-opacity'?: NumberValue;
    'line-dasharray'?: number[];
  };
}

interface FillLayer {
  type: 'fill';
  paint: { 'fill-color': ColorValue; 'fill-opacity'?: NumberValue; 'fill-antialias'?: boolean };
}

interface CircleLayer {
  type: 'circle';
  paint: {
    'circle-color': ColorValue;
    'circle-radius': NumberValue;
    'circle-opacity'?: NumberValue;
    'circle-stroke-color'?: ColorValue;
    'circle-stroke-width'?: NumberValue;
    'circle-stroke-opacity'?: NumberValue;
  };
}

/** Draws one of `MAP_SPRITES` per feature, in the features' order, and never hides one. */
interface SymbolLayer {
  type: 'symbol';
  layout: {
    'icon-image': PropertyExpression;
    'icon-size': PropertyExpression;
    /** `[x, y]` in pixels of the sprite. */
    'icon-offset': PropertyExpression;
    'icon-rotate': PropertyExpression;
  };
}

/** The subset of the style specification that both maps draw. `id` is unique in a map. */
export type MapLayer = { id: string; slot: MapSlot } & (
  LineLayer | FillLayer | CircleLayer | SymbolLayer
);

export interface GeoJsonMapSource {
  type: 'geojson';
  id: string;
  data: FeatureCollection | Feature | Geometry;
  layers: readonly MapLayer[];
}

/** Drawn by one raster layer in the `overlay` slot. */
export interface ImageMapSource {
  type: 'image';
  id: string;
  /** A local URI with its scheme: a bare path crashes Mapbox on Android. */
  uri: string;
  /** Top left, top right, bottom right, bottom left. */
  corners: [Coordinates, Coordinates, Coordinates, Coordinates];
  opacity: number;
}

export type MapSource = GeoJsonMapSource | ImageMapSource;

/** Each slot ends in an invisible anchor layer, below which the slot's layers are inserted. */
export function getAnchorLayerId(slot: MapSlot): string {
  return `anchor-${slot}`;
}
