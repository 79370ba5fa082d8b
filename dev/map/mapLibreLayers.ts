import { getAnchorLayerId, MAP_SLOTS, type MapSource } from '@furrow/mobile/adapters/map/mapSource';
import type { BaseStyle } from '@furrow/mobile/adapters/map/mapView';
import type { GeoJSONSource, Map as MapLibreMap } from 'maplibre-gl';

import { FARMLAND_LAYERS } from './farmlandLayers';

const SYMBOL_LAYOUT = {
  'icon-allow-overlap': true,
  'icon-ignore-placement': true,
  'symbol-z-order': 'source',
} as const;

export function addAnchorLayers(map: MapLibreMap): void {
  for (const slot of MAP_SLOTS) {
    map.addLayer({
      id: getAnchorLayerId(slot),
      type: 'background',
      layout: { visibility: 'none' },
    });
  }
}

/** Both base styles read one source, so switching replaces only their layers. */
export function replaceBaseLayers(map: MapLibreMap, previous: BaseStyle, next: BaseStyle): void {
  if (previous === next) return;
  for (const layer of FARMLAND_LAYERS[previous]) map.removeLayer(layer.id);
  for (const layer of FARMLAND_LAYERS[next]) map.addLayer(layer, getAnchorLayerId(MAP_SLOTS[0]));
}

function addLayers(map: MapLibreMap, source: MapSource): void {
  if (source.type === 'image') {
    map.addLayer(
      {
        id: source.id,
        type: 'raster',
        source: source.id,
        paint: { 'raster-opacity': source.opacity },
      },
      getAnchorLayerId('overlay'),
    );
    return;
  }
  for (const { slot, ...layer } of source.layers) {
    const specification =
      layer.type === 'symbol' ? { ...layer, layout: { ...layer.layout, ...SYMBOL_LAYOUT } } : layer;
    map.addLayer({ ...specification, source: source.id }, getAnchorLayerId(slot));
  }
}

function removeLayers(map: MapLibreMap, source: MapSource): void {
  const layers = source.type === 'image' ? [source] : source.layers;
  for (const { id } of layers) map.removeLayer(id);
}

function addSource(map: MapLibreMap, source: MapSource): void {
  map.addSource(
    source.id,
    source.type === 'image'
      ? { type: 'image', url: source.uri, coordinates: source.corners }
      : { type: 'geojson', data: source.data },
  );
  addLayers(map, source);
}

function removeSource(map: MapLibreMap, source: MapSource): void {
  removeLayers(map, source);
  map.removeSource(source.id);
}

function updateSource(map: MapLibreMap, previous: MapSource, next: MapSource): void {
  if (previous.type === 'image' || next.type === 'image') {
    removeSource(map, previous);
    addSource(map, next);
    return;
  }
  map.getSource<GeoJSONSource>(next.id)?.setData(next.data);
  if (JSON.stringify(previous.layers) !== JSON.stringify(next.layers)) {
    removeLayers(map, previous);
    addLayers(map, next);
  }
}

export function replaceSources(
  map: MapLibreMap,
  previousSources: readonly MapSource[],
  nextSources: readonly MapSource[],
): void {
  const previousById = new Map(previousSources.map((source) => [source.id, source]));
  const nextIds = new Set(nextSources.map(({ id }) => id));
  for (const previous of previousSources) {
    if (!nextIds.has(previous.id)) removeSource(map, previous);
  }
  for (const next of nextSources) {
    const previous = previousById.get(next.id);
    if (!previous) addSource(map, next);
    else if (previous !== next) updateSource(map, previous, next);
  }
}
