import { toCoordinates } from '@furrow/core';
import { PointAnnotation } from '@rnmapbox/maps';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { MapViewProps } from '../mapView';
import { parsePosition } from './mapboxCamera';

export function MapboxPins({ pins = [] }: Pick<MapViewProps, 'pins'>): ReactElement[] {
  return pins.map(({ id, position, accessibilityLabel, content, onPress, onDragEnd }) => (
    <PointAnnotation
      key={id}
      id={id}
      coordinate={toCoordinates(position)}
      draggable
      onSelected={() => onPress?.()}
      onDragEnd={({ geometry }) => onDragEnd(parsePosition(geometry.coordinates))}
    >
      <View accessible role="img" aria-label={accessibilityLabel}>
        {content}
      </View>
    </PointAnnotation>
  ));
}
