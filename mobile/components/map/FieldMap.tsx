import type { Position } from '@furrow/core';
import { useMemo, type ReactElement } from 'react';

import type { CameraChange, MapViewProps } from '../../adapters/map/mapView';
import { useMarkerLayout } from '../../hooks/map/useMarkerLayout';
import { useAdapters } from '../../hooks/useServices';
import type { PlacedFind } from '../../utils/map/findDots';
import type { MapMarker } from '../../utils/map/markerStacks';
import { buildSelectionSource } from '../../utils/map/pointSources';

const NO_MARKERS: readonly MapMarker[] = [];
const NO_FINDS: readonly PlacedFind[] = [];

interface FieldMapProps extends Omit<MapViewProps, 'annotations'> {
  /** Compared by identity. */
  markers?: readonly MapMarker[];
  /** Drawn as small dots below `markers`. Compared by identity. */
  dotFinds?: readonly PlacedFind[];
  selectedMarkerId?: string | null;
  /** Receives every marker or dot under the finger, nearest first. `onPress` gets other presses. */
  onMarkersPress?: (markerIds: string[]) => void;
}

/** The injected map, with find and flag markers. It fills its parent. */
export function FieldMap({
  markers = NO_MARKERS,
  dotFinds = NO_FINDS,
  selectedMarkerId,
  sources = [],
  onMarkersPress,
  onCameraChange,
  onPress,
  ...mapProps
}: FieldMapProps): ReactElement {
  const { MapView } = useAdapters();
  const layout = useMarkerLayout(markers, dotFinds, mapProps.initialCamera);
  const selectionSources = useMemo(() => {
    if (!selectedMarkerId) return [];
    const isSelected = ({ id }: { id: string }): boolean => id === selectedMarkerId;
    const position = markers.find(isSelected)?.position ?? dotFinds.find(isSelected);
    return position ? [buildSelectionSource(position)] : [];
  }, [dotFinds, markers, selectedMarkerId]);

  function handleCameraChange(change: CameraChange): void {
    layout.trackCamera(change);
    onCameraChange?.(change);
  }

  function handlePress(position: Position): void {
    const markerIds = layout.findPressedIds(position);
    if (onMarkersPress && markerIds.length > 0) onMarkersPress(markerIds);
    else onPress?.(position);
  }

  return (
    <MapView
      {...mapProps}
      sources={[...layout.sources, ...selectionSources, ...sources]}
      annotations={layout.annotations}
      onCameraChange={handleCameraChange}
      onPress={onMarkersPress || onPress ? handlePress : undefined}
    />
  );
}
