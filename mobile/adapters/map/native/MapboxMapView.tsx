import type { BoundingBox } from '@furrow/core';
import { Camera, MapView, type MapState } from '@rnmapbox/maps';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import type { Connectivity } from '../../connectivity/connectivity';
import { MAX_ZOOM, type MapViewProps } from '../mapView';
import { MapboxAnnotations } from './MapboxAnnotations';
import { MapboxBaseLayers } from './MapboxBaseLayers';
import { parsePosition, parseViewport } from './mapboxCamera';
import { MapboxPins } from './MapboxPins';
import { MapboxSource } from './MapboxSource';
import { useMapboxCamera } from './useMapboxCamera';
import { useMapboxStyle } from './useMapboxStyle';

const ORNAMENT_MARGIN = 8;
const LOGO_WIDTH = 88;

export function MapboxMapView({
  ref,
  baseStyle,
  initialCamera,
  sources = [],
  annotations,
  pins,
  isInteractive = true,
  ornamentInsets,
  onCameraChange,
  onTouchChange,
  onPress,
  connectivity,
}: MapViewProps & { connectivity: Connectivity }): ReactElement {
  const { cameraRef, defaultStop, restoreTarget, clearTarget } = useMapboxCamera(
    ref,
    initialCamera,
  );
  const { styleUrl, isLocal, handleLoad, handleError } = useMapboxStyle(baseStyle, connectivity);
  const [idleBounds, setIdleBounds] = useState<BoundingBox | null>(null);
  const bottom = (ornamentInsets?.bottom ?? 0) + ORNAMENT_MARGIN;
  const left = (ornamentInsets?.left ?? 0) + ORNAMENT_MARGIN;

  function handleStyleLoad(): void {
    handleLoad();
    restoreTarget();
  }

  function handleIdle(state: MapState): void {
    const viewport = parseViewport(state);
    setIdleBounds(viewport.bounds);
    onCameraChange?.({ ...viewport, isGesture: false });
  }

  function handleTouchStart(): void {
    clearTarget();
    onTouchChange?.(true);
  }

  function handleTouchEnd({ nativeEvent }: GestureResponderEvent): void {
    if (nativeEvent.touches.length === 0) onTouchChange?.(false);
  }

  return (
    <View
      testID="map"
      style={StyleSheet.absoluteFill}
      pointerEvents={isInteractive ? 'auto' : 'none'}
      onTouchStart={handleTouchStart}
      onTouchEnd={handleTouchEnd}
      onTouchCancel={() => onTouchChange?.(false)}
    >
      <MapView
        style={StyleSheet.absoluteFill}
        styleURL={styleUrl}
        projection="mercator"
        // Android's SurfaceView ignores rounded corners and screen transitions.
        surfaceView={false}
        requestDisallowInterceptTouchEvent={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        scaleBarEnabled={false}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        logoPosition={{ bottom, left }}
        attributionPosition={{ bottom, left: left + LOGO_WIDTH }}
        onDidFinishLoadingStyle={handleStyleLoad}
        onDidFinishLoadingMap={restoreTarget}
        onMapLoadingError={handleError}
        onCameraChanged={(state) =>
          onCameraChange?.({ ...parseViewport(state), isGesture: state.gestures.isGestureActive })
        }
        onMapIdle={handleIdle}
        onPress={({ geometry }) => onPress?.(parsePosition(geometry.coordinates))}
      >
        <Camera ref={cameraRef} defaultSettings={defaultStop} maxZoomLevel={MAX_ZOOM} />
        <MapboxBaseLayers hasImagery={isLocal} />
        {sources.map((source) => (
          <MapboxSource key={source.id} source={source} />
        ))}
        <MapboxPins pins={pins} />
      </MapView>
      {idleBounds && (
        <MapboxAnnotations annotations={annotations} bounds={idleBounds} onPress={onPress} />
      )}
    </View>
  );
}
