import {
  MAX_ZOOM,
  type BaseStyle,
  type InitialCamera,
  type MapViewport,
} from '@furrow/mobile/adapters/map/mapView';
import { Map as MapLibreMap } from 'maplibre-gl';

import { FARM_ORIGIN } from './farmGrid';
import { buildFarmlandStyle } from './farmlandStyle';

/** The style has no data outside the farm, so a lower initial zoom becomes `FARM_OVERVIEW`. */
const MIN_INITIAL_ZOOM = 10;
const FARM_OVERVIEW = { center: FARM_ORIGIN, zoom: 15.5 };

export function getViewport(map: MapLibreMap): MapViewport {
  const { lat, lng } = map.getCenter().wrap();
  const bounds = map.getBounds();
  return {
    center: { lat, lon: lng },
    zoom: map.getZoom(),
    bounds: [bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()],
  };
}

/** Keeps `data-lat`, `data-lon`, `data-zoom` and `data-idle` current on `container`, for tests. */
export function createMapLibreMap(
  container: HTMLElement,
  baseStyle: BaseStyle,
  initialCamera: InitialCamera,
  hasScenery: boolean,
): MapLibreMap {
  const isBelowMinZoom = 'zoom' in initialCamera && initialCamera.zoom < MIN_INITIAL_ZOOM;
  const camera = isBelowMinZoom ? FARM_OVERVIEW : initialCamera;
  const map = new MapLibreMap({
    container,
    style: buildFarmlandStyle(baseStyle, hasScenery),
    ...('center' in camera
      ? camera
      : { bounds: camera.bounds, fitBoundsOptions: { padding: camera.padding } }),
    maxZoom: MAX_ZOOM,
    maxPitch: 0,
    dragRotate: false,
    attributionControl: false,
    fadeDuration: 0,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();

  function publishState(isIdle: boolean): void {
    const { center, zoom } = getViewport(map);
    Object.assign(container.dataset, {
      lat: center.lat.toFixed(6),
      lon: center.lon.toFixed(6),
      zoom: String(Number(zoom.toFixed(2))),
      idle: String(isIdle),
    });
  }
  publishState(false);
  map.on('movestart', () => publishState(false));
  map.on('render', () => publishState(false));
  map.on('idle', () => publishState(true));
  return map;
}
