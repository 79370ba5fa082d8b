import 'maplibre-gl/dist/maplibre-gl.css';

import {
  decodeSimplifiedTrack,
  toCoordinates,
  type BoundingBox,
  type PortalSite,
} from '@furrow/core';
import { COLORS } from '@furrow/theme';
import { Map as MapLibreMap, setWorkerUrl, type LineLayerSpecification } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-csp-worker.js?url';

import type { EditorResources } from '../../api/editorApi';

// The default worker is a `blob:` script, which the content security policy refuses.
setWorkerUrl(workerUrl);

/** Keeps the handles clear of the map's buttons and logo. */
const FIT_OPTIONS = { padding: { top: 88, right: 88, bottom: 80, left: 48 }, maxZoom: 18 };

const PAINT_BY_KIND: Record<PortalSite['kind'], LineLayerSpecification['paint']> = {
  hunt: { 'line-color': COLORS.accent, 'line-width': 1, 'line-opacity': 0.6 },
  permission: { 'line-color': COLORS.success, 'line-width': 2, 'line-dasharray': [3, 2] },
};

function addSiteLayers(map: MapLibreMap, sites: readonly PortalSite[]): void {
  for (const [kind, paint] of Object.entries(PAINT_BY_KIND)) {
    const coordinates = sites
      .filter((site) => site.kind === kind)
      .flatMap(({ polylines }) => decodeSimplifiedTrack(polylines))
      .map((line) => line.map(toCoordinates));
    map.addLayer({
      id: `site-${kind}`,
      type: 'line',
      source: { type: 'geojson', data: { type: 'MultiLineString', coordinates } },
      paint,
    });
  }
}

export function showArea(map: MapLibreMap, area: BoundingBox): void {
  map.fitBounds(area, FIT_OPTIONS);
}

/** The part of the viewport that `showArea` fills. */
export function getUnobstructedArea(map: MapLibreMap): BoundingBox {
  const { clientWidth, clientHeight } = map.getContainer();
  const { top, right, bottom, left } = FIT_OPTIONS.padding;
  const { lng: west, lat: north } = map.unproject([left, top]);
  const { lng: east, lat: south } = map.unproject([clientWidth - right, clientHeight - bottom]);
  return [west, south, east, north];
}

/** A north-up map. Its `container` is marked as busy until the first complete frame. */
export function createEditorMap(
  container: HTMLElement,
  { mapStyle, sites }: EditorResources,
  initialArea: BoundingBox,
): MapLibreMap {
  const map = new MapLibreMap({
    container,
    style: mapStyle,
    bounds: initialArea,
    fitBoundsOptions: FIT_OPTIONS,
    maxZoom: 20,
    maxPitch: 0,
    dragRotate: false,
    renderWorldCopies: false,
    attributionControl: { compact: false },
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.on('style.load', () => addSiteLayers(map, sites));
  container.setAttribute('aria-busy', 'true');
  map.on('idle', () => container.setAttribute('aria-busy', 'false'));
  return map;
}
