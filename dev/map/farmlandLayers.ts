import type { BaseStyle } from '@furrow/mobile/adapters/map/mapView';
import { buildGroundSize } from '@furrow/mobile/utils/map/mercator';
import type {
  CircleLayerSpecification,
  ExpressionSpecification,
  FillLayerSpecification,
  LayerSpecification,
  LineLayerSpecification,
} from 'maplibre-gl';

import type { FeatureKind } from './farmFeatures';
import { FARM_ORIGIN } from './farmGrid';

export const FARMLAND_SOURCE_ID = 'farmland';

const FEATURE_COLOR: ExpressionSpecification = ['get', 'color'];
const CROWNS: FeatureKind[] = ['bush', 'tree'];

/** Interpolates `buildValue(pointsPerMeter)` over the zoom range. */
function scaleWithGround(
  buildValue: (pointsPerMeter: number) => ExpressionSpecification,
): ExpressionSpecification {
  const [operator, curve, input, minZoom, minScale, maxZoom, maxScale] = buildGroundSize(
    1,
    FARM_ORIGIN.lat,
  );
  return [operator, curve, input, minZoom, buildValue(minScale), maxZoom, buildValue(maxScale)];
}

/** A positive `offsetM` points south-east, away from the light. */
function buildOffset(offsetM: number): ExpressionSpecification {
  return scaleWithGround((scale) => ['literal', [offsetM * scale, offsetM * scale]]);
}

function buildWidth(widthM: number): ExpressionSpecification {
  return buildGroundSize(widthM, FARM_ORIGIN.lat);
}

function selectKinds(kinds: FeatureKind[]): { source: string; filter: ExpressionSpecification } {
  return { source: FARMLAND_SOURCE_ID, filter: ['in', ['get', 'kind'], ['literal', kinds]] };
}

function buildFill(
  id: string,
  kinds: FeatureKind[],
  paint: FillLayerSpecification['paint'],
): LayerSpecification {
  return { id, type: 'fill', ...selectKinds(kinds), paint };
}

function buildLine(
  id: string,
  kind: FeatureKind,
  color: string,
  width: number | ExpressionSpecification,
  paint?: LineLayerSpecification['paint'],
): LayerSpecification {
  return {
    id,
    type: 'line',
    ...selectKinds([kind]),
    layout: { 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': width, ...paint },
  };
}

function buildCircle(
  id: string,
  kinds: FeatureKind[],
  radiusFactor: number,
  paint: CircleLayerSpecification['paint'],
): LayerSpecification {
  const radius = scaleWithGround((scale) => ['*', ['get', 'radiusM'], radiusFactor * scale]);
  return {
    id,
    type: 'circle',
    ...selectKinds(kinds),
    paint: { 'circle-radius': radius, ...paint },
  };
}

const SATELLITE_LAYERS: LayerSpecification[] = [
  { id: 'ground', type: 'background', paint: { 'background-color': '#2C3C20' } },
  buildFill('fields', ['ploughed', 'stubble', 'pasture', 'wood', 'farmyard'], {
    'fill-color': FEATURE_COLOR,
  }),
  buildCircle('light-patches', ['lightPatch'], 1, {
    'circle-color': 'rgba(196, 184, 120, 0.07)',
    'circle-blur': 1,
  }),
  buildCircle('dark-patches', ['darkPatch'], 1, {
    'circle-color': 'rgba(8, 12, 4, 0.15)',
    'circle-blur': 1,
  }),
  buildLine('ridges', 'ridge', 'rgba(170, 200, 110, 0.04)', buildWidth(4.5), {
    'line-blur': buildWidth(1.8),
  }),
  {
    ...buildLine('furrows', 'furrow', 'rgba(12, 8, 2, 0.2)', buildWidth(0.55), {
      'line-blur': buildWidth(0.2),
    }),
    minzoom: 16.5,
  },
  buildLine('tramlines', 'tramline', 'rgba(190, 165, 115, 0.08)', buildWidth(0.55)),
  {
    ...buildCircle('tussocks', ['tussock'], 1, {
      'circle-color': 'rgba(14, 28, 8, 0.28)',
      'circle-blur': 0.9,
    }),
    minzoom: 16.5,
  },
  buildLine('stream-banks', 'stream', '#22341A', buildWidth(12), { 'line-blur': buildWidth(2.5) }),
  buildLine('stream', 'stream', '#2F4B50', buildWidth(3.4), { 'line-blur': buildWidth(0.6) }),
  buildLine('verges', 'lane', '#344423', buildWidth(8)),
  buildLine('lanes', 'lane', '#6B644F', buildWidth(3.4), { 'line-blur': buildWidth(0.3) }),
  buildLine('lane-crowns', 'lane', 'rgba(66, 80, 42, 0.6)', buildWidth(1), {
    'line-blur': buildWidth(0.4),
  }),
  buildFill('yards', ['yard'], { 'fill-color': '#5E5948' }),
  buildFill('roof-shadows', ['roof'], {
    'fill-color': 'rgba(4, 8, 2, 0.45)',
    'fill-translate': buildOffset(1.3),
  }),
  buildFill('roofs', ['roof'], { 'fill-color': FEATURE_COLOR }),
  buildLine('hedges', 'hedge', '#172811', buildWidth(3)),
  buildCircle('crown-shadows', CROWNS, 1.25, {
    'circle-color': 'rgba(4, 9, 3, 0.45)',
    'circle-blur': 0.5,
    'circle-translate': buildOffset(0.9),
  }),
  buildCircle('crowns', CROWNS, 1, { 'circle-color': FEATURE_COLOR, 'circle-blur': 0.12 }),
  buildCircle('crown-highlights', CROWNS, 0.7, {
    'circle-color': 'rgba(110, 146, 62, 0.17)',
    'circle-blur': 0.8,
    'circle-translate': buildOffset(-0.4),
  }),
];

const OUTDOORS_LAYERS: LayerSpecification[] = [
  { id: 'ground', type: 'background', paint: { 'background-color': '#DDE7C4' } },
  buildFill('arable', ['ploughed', 'stubble'], { 'fill-color': '#EAE6CE' }),
  buildFill('pasture', ['pasture'], { 'fill-color': '#D2E3B5' }),
  buildFill('woods', ['wood'], { 'fill-color': '#B0D197' }),
  buildLine('contours', 'contour', 'rgba(150, 112, 56, 0.35)', 1),
  buildLine('hedges', 'hedge', '#93B87C', buildWidth(2)),
  buildCircle('trees', ['tree'], 0.5, { 'circle-color': '#93B87C' }),
  buildLine('stream', 'stream', '#86BFE6', buildWidth(3.4)),
  buildLine('lane-casings', 'lane', '#B9B29A', buildWidth(5.4)),
  buildFill('yards', ['yard'], { 'fill-color': '#F5F2E8' }),
  buildLine('lanes', 'lane', '#FFFFFF', buildWidth(4.2)),
  buildFill('roofs', ['roof'], { 'fill-color': '#C4B8A6' }),
];

export const FARMLAND_LAYERS: Record<BaseStyle, LayerSpecification[]> = {
  satellite: SATELLITE_LAYERS,
  outdoors: OUTDOORS_LAYERS,
};
