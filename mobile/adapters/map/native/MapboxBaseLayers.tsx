import { Images, LineLayer, RasterLayer, RasterSource, ShapeSource } from '@rnmapbox/maps';
import type { FeatureCollection } from 'geojson';
import { memo, type ReactElement } from 'react';

import { getAnchorLayerId, MAP_SLOTS } from '../mapSource';
import { MAP_SPRITES } from '../mapSprites';
import { IMAGERY_SOURCE } from './mapboxStyles';

const EMPTY_SHAPE: FeatureCollection = { type: 'FeatureCollection', features: [] };
const IMAGERY_ANCHOR_ID = 'anchor-imagery';
const ANCHOR_IDS = [IMAGERY_ANCHOR_ID, ...MAP_SLOTS.map(getAnchorLayerId)];

/** The sprites, the slots' anchor layers and, below them, the satellite imagery. */
export const MapboxBaseLayers = memo(function MapboxBaseLayers({
  hasImagery,
}: {
  hasImagery: boolean;
}): ReactElement {
  return (
    <>
      <Images images={MAP_SPRITES} />
      <ShapeSource id="anchors" shape={EMPTY_SHAPE}>
        {ANCHOR_IDS.map((id) => (
          <LineLayer key={id} id={id} />
        ))}
      </ShapeSource>
      {hasImagery && (
        <RasterSource id="imagery" {...IMAGERY_SOURCE}>
          <RasterLayer id="imagery" belowLayerID={IMAGERY_ANCHOR_ID} style={{}} />
        </RasterSource>
      )}
    </>
  );
});
