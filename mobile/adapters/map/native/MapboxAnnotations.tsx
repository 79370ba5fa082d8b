import { toCoordinates } from '@furrow/core';
import { MarkerView, PointAnnotation } from '@rnmapbox/maps';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { MapViewProps } from '../mapView';
import { parsePosition } from './mapboxCamera';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

export function MapboxAnnotations({
  annotations = [],
  pins = [],
  onPress,
}: Pick<MapViewProps, 'annotations' | 'pins' | 'onPress'>): ReactElement {
  return (
    <>
      {annotations.map(({ id, position, accessibilityLabel, content }) => (
        <MarkerView key={id} coordinate={toCoordinates(position)} allowOverlap pointerEvents="none">
          <View
            accessible
            role={onPress ? 'button' : 'img'}
            aria-label={accessibilityLabel}
            // VoiceOver activates through the tap handler, TalkBack through the action.
            onAccessibilityTap={() => onPress?.(position)}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={() => onPress?.(position)}
          >
            {content}
          </View>
        </MarkerView>
      ))}
      {pins.map(({ id, position, accessibilityLabel, content, onDragEnd }) => (
        <PointAnnotation
          key={id}
          id={id}
          coordinate={toCoordinates(position)}
          draggable
          onDragEnd={({ geometry }) => onDragEnd(parsePosition(geometry.coordinates))}
        >
          <View accessible role="img" aria-label={accessibilityLabel}>
            {content}
          </View>
        </PointAnnotation>
      ))}
    </>
  );
}
