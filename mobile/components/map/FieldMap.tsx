import type { Position } from '@furrow/core';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CameraChange, MapAnnotation, MapViewProps } from '../../adapters/map/mapView';
import { useMarkerStacks } from '../../hooks/useMarkerStacks';
import { useAdapters } from '../../hooks/useServices';
import type { MapMarker, MarkerStack } from '../../services/map/markerStacks';
import { buildMarkerDotsSource } from '../../services/map/pointSources';
import { MarkerDisc } from './MarkerDisc';

const NO_MARKERS: readonly MapMarker[] = [];

interface FieldMapProps extends Omit<MapViewProps, 'annotations'> {
  /** Compared by identity. */
  markers?: readonly MapMarker[];
  selectedMarkerId?: string | null;
  /** Receives every marker under the finger, nearest first. `onPress` gets the other presses. */
  onMarkersPress?: (markerIds: string[]) => void;
}

/** The injected map, with find and flag markers. It fills its parent. */
export function FieldMap({
  markers = NO_MARKERS,
  selectedMarkerId,
  sources = [],
  onMarkersPress,
  onCameraChange,
  onPress,
  ...mapProps
}: FieldMapProps): ReactElement {
  const { MapView } = useAdapters();
  const { t } = useTranslation();
  const { stacks, viewStacks, trackCamera, findMarkersAt } = useMarkerStacks(
    markers,
    mapProps.initialCamera,
  );
  const dotsSource = useMemo(
    () => buildMarkerDotsSource(stacks.map(({ topMarker }) => topMarker)),
    [stacks],
  );

  function buildAnnotation(stack: MarkerStack): MapAnnotation {
    const { id, position, glyph, accessibilityLabel: label } = stack.topMarker;
    const hiddenCount = stack.markers.length - 1;
    return {
      id,
      position,
      accessibilityLabel: hiddenCount > 0 ? t('map.markerStack', { label, hiddenCount }) : label,
      content: (
        <MarkerDisc
          glyph={glyph}
          markerCount={stack.markers.length}
          isHighlighted={stack.markers.some((marker) => marker.id === selectedMarkerId)}
        />
      ),
    };
  }

  function handleCameraChange(change: CameraChange): void {
    trackCamera(change);
    onCameraChange?.(change);
  }

  function handlePress(position: Position): void {
    const markerIds = findMarkersAt(position).map(({ id }) => id);
    if (onMarkersPress && markerIds.length > 0) onMarkersPress(markerIds);
    else onPress?.(position);
  }

  return (
    <MapView
      {...mapProps}
      sources={[dotsSource, ...sources]}
      annotations={viewStacks.map(buildAnnotation)}
      onCameraChange={handleCameraChange}
      onPress={onMarkersPress || onPress ? handlePress : undefined}
    />
  );
}
