import 'maplibre-gl/dist/maplibre-gl.css';

import type { MapSource } from '@furrow/mobile/adapters/map/mapSource';
import { CAMERA_ANIMATION_MS, type MapViewProps } from '@furrow/mobile/adapters/map/mapView';
import type { LngLat, Map as MapLibreMap } from 'maplibre-gl';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';

import { createMapLibreMap, getViewport } from './createMapLibreMap';
import { loadSprites } from './loadSprites';
import { MapLibreAnnotation } from './MapLibreAnnotation';
import { addAnchorLayers, replaceBaseLayers, replaceSources } from './mapLibreLayers';
import { observePointers } from './observePointers';

/** The preview's map. Its container has test id `map` and lists its source ids in `data-sources`. */
export function MapLibreMapView({
  ref,
  baseStyle,
  initialCamera,
  sources = [],
  annotations = [],
  pins = [],
  isInteractive = true,
  onCameraChange,
  onTouchChange,
  onPress,
  hasScenery,
}: MapViewProps & { hasScenery: boolean }): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<MapLibreMap>(null);
  const drawnStyleRef = useRef(baseStyle);
  const drawnSourcesRef = useRef<readonly MapSource[]>([]);
  const [mountCamera] = useState(initialCamera);
  const [loadedMap, setLoadedMap] = useState<MapLibreMap | null>(null);

  const reportCamera = useEffectEvent((map: MapLibreMap, isGesture: boolean) =>
    onCameraChange?.({ ...getViewport(map), isGesture }),
  );
  const reportPress = useEffectEvent(({ lat, lng }: LngLat) => onPress?.({ lat, lon: lng }));
  const reportTouch = useEffectEvent((isTouching: boolean) => onTouchChange?.(isTouching));

  useEffect(() => {
    const container = containerRef.current;
    if (!container) return;
    const map = createMapLibreMap(container, drawnStyleRef.current, mountCamera, hasScenery);
    mapRef.current = map;
    drawnSourcesRef.current = [];
    void Promise.all([loadSprites(), map.once('style.load')]).then(([sprites]) => {
      if (mapRef.current !== map) return;
      for (const { name, image } of sprites) map.addImage(name, image);
      addAnchorLayers(map);
      setLoadedMap(map);
      reportCamera(map, false);
    });
    // Frames of a wheel zoom do not all carry the wheel event.
    map.on('move', ({ originalEvent }) =>
      reportCamera(map, originalEvent !== undefined || map.scrollZoom.isZooming()),
    );
    map.on('click', ({ lngLat }) => reportPress(lngLat.wrap()));
    const stopObserving = observePointers(container, (isTouching) => reportTouch(isTouching));
    return () => {
      stopObserving();
      mapRef.current = null;
      map.remove();
    };
  }, [mountCamera, hasScenery]);

  useEffect(() => {
    if (!loadedMap || loadedMap !== mapRef.current) return;
    replaceBaseLayers(loadedMap, drawnStyleRef.current, baseStyle);
    replaceSources(loadedMap, drawnSourcesRef.current, sources);
    drawnStyleRef.current = baseStyle;
    drawnSourcesRef.current = sources;
  }, [loadedMap, baseStyle, sources]);

  useImperativeHandle(
    ref,
    () => ({
      moveCamera: ({ center, zoom }) =>
        mapRef.current?.easeTo({
          center,
          zoom: zoom ?? mapRef.current.getZoom(),
          duration: CAMERA_ANIMATION_MS,
        }),
      fitBounds: ({ bounds, padding }) =>
        mapRef.current?.fitBounds(bounds, { padding, linear: true, duration: CAMERA_ANIMATION_MS }),
    }),
    [],
  );

  return (
    <div
      ref={containerRef}
      data-testid="map"
      data-base-style={baseStyle}
      data-sources={sources.map(({ id }) => id).join(' ')}
      style={{
        position: 'absolute',
        inset: 0,
        isolation: 'isolate',
        pointerEvents: isInteractive ? 'auto' : 'none',
      }}
    >
      {loadedMap &&
        annotations.map((annotation) => (
          <MapLibreAnnotation
            key={annotation.id}
            {...annotation}
            map={loadedMap}
            onActivate={onPress}
          />
        ))}
      {loadedMap && pins.map((pin) => <MapLibreAnnotation key={pin.id} {...pin} map={loadedMap} />)}
    </div>
  );
}
