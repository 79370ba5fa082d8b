import { Camera, MapView } from '@rnmapbox/maps';
import { useImperativeHandle, useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import {
  CAMERA_ANIMATION_MS,
  MAX_ZOOM,
  type BoundsTarget,
  type CameraTarget,
  type MapViewProps,
} from '../mapView';
import { MapboxAnnotations } from './MapboxAnnotations';
import { MapboxBaseLayers } from './MapboxBaseLayers';
import { buildCameraStop, parsePosition, parseViewport } from './mapboxCamera';
import { MapboxSource } from './MapboxSource';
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
}: MapViewProps): ReactElement {
  const cameraRef = useRef<ComponentRef<typeof Camera>>(null);
  const [defaultTarget, setDefaultTarget] = useState<CameraTarget | BoundsTarget>(initialCamera);
  const { styleUrl, isLocal, handleLoad, handleError } = useMapboxStyle(baseStyle);
  const bottom = (ornamentInsets?.bottom ?? 0) + ORNAMENT_MARGIN;
  const left = (ornamentInsets?.left ?? 0) + ORNAMENT_MARGIN;

  useImperativeHandle(ref, () => {
    function animateCamera(target: CameraTarget | BoundsTarget): void {
      // The library mounts its children, the camera included, only after the first layout.
      if (!cameraRef.current) {
        setDefaultTarget((current) =>
          'center' in current && 'center' in target
            ? { center: target.center, zoom: target.zoom ?? current.zoom }
            : target,
        );
        return;
      }
      cameraRef.current.setCamera({
        ...buildCameraStop(target),
        animationMode: 'easeTo',
        animationDuration: CAMERA_ANIMATION_MS,
      });
    }
    return { moveCamera: animateCamera, fitBounds: animateCamera };
  }, []);

  function handleTouchEnd({ nativeEvent }: GestureResponderEvent): void {
    if (nativeEvent.touches.length === 0) onTouchChange?.(false);
  }

  return (
    <View
      testID="map"
      style={StyleSheet.absoluteFill}
      pointerEvents={isInteractive ? 'auto' : 'none'}
      onTouchStart={() => onTouchChange?.(true)}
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
        onDidFinishLoadingStyle={handleLoad}
        onMapLoadingError={handleError}
        onCameraChanged={(state) =>
          onCameraChange?.({ ...parseViewport(state), isGesture: state.gestures.isGestureActive })
        }
        onMapIdle={(state) => onCameraChange?.({ ...parseViewport(state), isGesture: false })}
        onPress={({ geometry }) => onPress?.(parsePosition(geometry.coordinates))}
      >
        <Camera
          ref={cameraRef}
          defaultSettings={buildCameraStop(defaultTarget)}
          maxZoomLevel={MAX_ZOOM}
        />
        <MapboxBaseLayers hasImagery={isLocal} />
        {sources.map((source) => (
          <MapboxSource key={source.id} source={source} />
        ))}
        <MapboxAnnotations annotations={annotations} pins={pins} onPress={onPress} />
      </MapView>
    </View>
  );
}
