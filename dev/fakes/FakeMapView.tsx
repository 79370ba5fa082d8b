import type { BoundsTarget, CameraTarget, MapViewProps } from '@furrow/mobile/adapters/map/mapView';
import { useImperativeHandle, useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

/**
 * A map for Jest. The view with test id `map` carries the map's props and its latest `camera`
 * target, so a test can read `sources` or fire `press`, `cameraChange` and `touchChange` on it.
 * A pin is found by its label and takes `dragEnd` and `press`.
 */
export function FakeMapView({
  ref,
  annotations = [],
  pins = [],
  ...mapProps
}: MapViewProps): ReactElement {
  const [camera, setCamera] = useState<CameraTarget | BoundsTarget>(mapProps.initialCamera);
  useImperativeHandle(ref, () => ({ moveCamera: setCamera, fitBounds: setCamera }), []);
  const inspectableProps = { ...mapProps, camera };

  return (
    <View testID="map" {...inspectableProps}>
      {annotations.map(({ id, position, accessibilityLabel }) => (
        <Pressable
          key={id}
          role={mapProps.onPress ? 'button' : 'img'}
          aria-label={accessibilityLabel}
          onPress={() => mapProps.onPress?.(position)}
        />
      ))}
      {pins.map(({ id, content, ...pinProps }) => (
        <View key={id} accessible role="img" {...pinProps}>
          {content}
        </View>
      ))}
    </View>
  );
}
