import type { BaseStyle } from '../mapView';

/** Offline packs take only hosted styles. The map loads `outdoors`, and never `satellite`. */
export const STYLE_URLS: Record<BaseStyle, string> = {
  satellite: 'mapbox://styles/mapbox/satellite-v9',
  outdoors: 'mapbox://styles/mapbox/outdoors-v12',
};

/** Equals the only source of the hosted `satellite` style, so the map requests its pack's tiles. */
export const IMAGERY_SOURCE = { url: 'mapbox://mapbox.satellite', tileSize: 256 };
