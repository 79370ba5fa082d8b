import type { Position } from '@furrow/core';
import { useMemo, type ReactElement } from 'react';

import type { CameraChange, MapAnnotation, MapViewProps } from '../../adapters/map/mapView';
import { useMarkerStacks } from '../../hooks/map/useMarkerStacks';
import { useAdapters } from '../../hooks/useServices';
import { i18n } from '../../i18n/i18n';
import type { MapMarker, MarkerStack } from '../../utils/map/markerStacks';
import { buildMarkerDotsSource } from '../../utils/map/pointSources';
import { MarkerDisc } from './MarkerDisc';

const NO_MARKERS: readonly MapMarker[] = [];

interface FieldMapProps extends Omit<MapViewProps, 'annotations'> {
  /** Compared by identity. */
  markers?: readonly MapMarker[];
  selectedMarkerId?: string | null;
  /** Receives every marker under the finger, nearest first. `onPress` gets the other presses. */
  onMarkersPress?: (markerIds: string[]) => void;
}

function buildAnnotation(
  { topMarker, markers }: MarkerStack,
  selectedMarkerId: FieldMapProps['selectedMarkerId'],
): MapAnnotation {
  const label = topMarker.getAccessibilityLabel();
  const hiddenCount = markers.length - 1;
  return {
    id: topMarker.id,
    position: topMarker.position,
    accessibilityLabel: hiddenCount > 0 ? i18n.t('map.markerStack', { label, hiddenCount }) : label,
    content: (
      <MarkerDisc
        glyph={topMarker.glyph}
        markerCount={markers.length}
        isHighlighted={markers.some(({ id }) => id === selectedMarkerId)}
      />
    ),
  };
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
  const { stacks, viewStacks, trackCamera, findMarkersAt } = useMarkerStacks(
    markers,
    mapProps.initialCamera,
  );
  const dotsSource = useMemo(
    () => buildMarkerDotsSource(stacks.map(({ topMarker }) => topMarker)),
    [stacks],
  );
  const annotations = useMemo(
    () => viewStacks.map((stack) => buildAnnotation(stack, selectedMarkerId)),
    [selectedMarkerId, viewStacks],
  );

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
      annotations={annotations}
      onCameraChange={handleCameraChange}
      onPress={onMarkersPress || onPress ? handlePress : undefined}
    />
  );
}
