import { wrapLongitude, type BoundingBox } from '@furrow/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapViewProps } from '../mapView';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];
const TARGET_SIZE = 48;

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: TARGET_SIZE,
    height: TARGET_SIZE,
    margin: -TARGET_SIZE / 2,
    pointerEvents: 'none',
  },
});

interface MapboxAnnotationsProps extends Pick<MapViewProps, 'annotations' | 'onPress'> {
  /** The ground that the parent view covers. */
  bounds: BoundingBox;
}

/**
 * Empty views over the map. They are not the library's `MarkerView`: iOS ignores every map gesture
 * that starts on one, and Android renders each one again on every frame of a pan.
 */
export function MapboxAnnotations({
  annotations = [],
  bounds: [west, south, east, north],
  onPress,
}: MapboxAnnotationsProps): ReactElement[] {
  return annotations.flatMap(({ id, position, accessibilityLabel }) => {
    const leftPercent = (100 * wrapLongitude(position.lon - west)) / wrapLongitude(east - west);
    const topPercent = (100 * (north - position.lat)) / (north - south);
    const isOnScreen = [leftPercent, topPercent].every((percent) => percent >= 0 && percent <= 100);
    if (!isOnScreen) return [];
    return (
      <View
        key={id}
        accessible
        role={onPress ? 'button' : 'img'}
        aria-label={accessibilityLabel}
        style={[styles.target, { left: `${leftPercent}%`, top: `${topPercent}%` }]}
        // VoiceOver activates through the tap handler, TalkBack through the action.
        onAccessibilityTap={() => onPress?.(position)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => onPress?.(position)}
      />
    );
  });
}
