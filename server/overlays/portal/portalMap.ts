const MAPBOX_ORIGIN = 'https://api.mapbox.com';

const MAPBOX_ATTRIBUTION = [
  ['© Mapbox', 'https://www.mapbox.com/about/maps'],
  ['© OpenStreetMap', 'https://www.openstreetmap.org/copyright'],
  ['© Maxar', 'https://www.maxar.com'],
  ['Improve this map', 'https://apps.mapbox.com/feedback'],
]
  .map(([label, url]) => `<a href="${url}" target="_blank">${label}</a>`)
  .join(' ');

/** The base map of the overlay editor. */
export interface PortalMap {
  /** Returns a MapLibre style. */
  buildStyle(): object;
  /** The origins that the style loads from. The content security policy allows no other. */
  origins: readonly string[];
}

/** Leaves the editor with only the user's own trails and boundaries. */
export const BLANK_PORTAL_MAP: PortalMap = {
  buildStyle: () => ({ version: 8, sources: {}, layers: [] }),
  origins: [],
};

/** Satellite imagery with labels from the Static Tiles API. Browsers see `publicToken`. */
export function createMapboxPortalMap(publicToken: string): PortalMap {
  const query = new URLSearchParams({ access_token: publicToken });
  const source = {
    type: 'raster',
    tiles: [
      `${MAPBOX_ORIGIN}/styles/v1/mapbox/satellite-streets-v12/tiles/512/{z}/{x}/{y}@2x?${query}`,
    ],
    tileSize: 512,
    attribution: MAPBOX_ATTRIBUTION,
  };
  return {
    buildStyle: () => ({
      version: 8,
      sources: { satellite: source },
      layers: [{ id: 'satellite', type: 'raster', source: 'satellite' }],
    }),
    origins: [MAPBOX_ORIGIN],
  };
}
