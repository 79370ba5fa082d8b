import type { BaseStyle } from '@furrow/mobile/adapters/map/mapView';
import type { FeatureCollection } from 'geojson';
import type { StyleSpecification } from 'maplibre-gl';

import { createRandomSource } from '../simulation/randomSource';
import { buildLines, mergeCircles } from './farmFeatures';
import { FARMLAND_LAYERS, FARMLAND_SOURCE_ID } from './farmlandLayers';
import { buildLandmarks } from './farmLandmarks';
import { buildGround, buildGroundTexture, buildParcels } from './farmParcels';
import { buildVegetation, getHedges } from './farmVegetation';

const FARMLAND_SEED = 418_305;

const farmlandByHasScenery = new Map<boolean, FeatureCollection>();

function buildFarmland(hasScenery: boolean): FeatureCollection {
  const random = createRandomSource(FARMLAND_SEED);
  const parcels = buildParcels(random);
  const sceneryParcels = hasScenery ? parcels : [];
  return {
    type: 'FeatureCollection',
    features: [
      ...parcels.flatMap((parcel) => buildGround(parcel, random)),
      ...mergeCircles(sceneryParcels.flatMap((parcel) => buildGroundTexture(parcel, random))),
      ...mergeCircles(sceneryParcels.flatMap((parcel) => buildVegetation(parcel, random))),
      buildLines('hedge', parcels.flatMap(getHedges)),
      ...buildLandmarks(),
    ],
  };
}

/**
 * The sample farm as self-contained style JSON: it requests no tiles, sprites or fonts.
 * `hasScenery` adds the ground's texture and the vegetation.
 */
export function buildFarmlandStyle(baseStyle: BaseStyle, hasScenery = true): StyleSpecification {
  const farmland = farmlandByHasScenery.get(hasScenery) ?? buildFarmland(hasScenery);
  farmlandByHasScenery.set(hasScenery, farmland);
  return {
    version: 8,
    sources: { [FARMLAND_SOURCE_ID]: { type: 'geojson', data: farmland, maxzoom: 16 } },
    layers: FARMLAND_LAYERS[baseStyle],
    transition: { duration: 0 },
  };
}
