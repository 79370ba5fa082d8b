import type { ReactElement } from 'react';

import { useEarlierHuntSources } from '../../hooks/useEarlierHuntSources';
import { useLiveCamera } from '../../hooks/useLiveCamera';
import { useLiveMarkers } from '../../hooks/useLiveMarkers';
import { useLocationState, useRecordingState } from '../../hooks/useLiveState';
import { useMapLayout } from '../../hooks/useMapLayout';
import { useMapSettings } from '../../hooks/useMapSettings';
import { usePositionSources } from '../../hooks/usePositionSources';
import { buildChunkedTrailSources } from '../../services/map/trailSources';
import { FieldMap } from '../map/FieldMap';
import { MapButtons } from './MapButtons';

interface LiveMapProps {
  selectedMarkerId: string | null;
  onMarkersPress: (markerIds: string[]) => void;
}

export function LiveMap(markerProps: LiveMapProps): ReactElement {
  const { baseStyle, areEarlierHuntsVisible } = useMapSettings();
  const { actionRowTop } = useMapLayout();
  const latestFix = useLocationState((state) => state.latestFix);
  const trailChunks = useRecordingState((state) => state.trailChunks);
  const { mapRef, ...camera } = useLiveCamera(latestFix);
  const earlierArea = areEarlierHuntsVisible ? camera.queryArea : null;

  const markers = useLiveMarkers(earlierArea);
  const earlierHuntSources = useEarlierHuntSources(earlierArea);
  const positionSources = usePositionSources(latestFix);
  const sources = [
    ...earlierHuntSources,
    ...buildChunkedTrailSources(trailChunks),
    ...positionSources,
  ];

  return (
    <>
      <FieldMap
        {...markerProps}
        ref={mapRef}
        baseStyle={baseStyle}
        initialCamera={camera.initialCamera}
        sources={sources}
        markers={markers}
        ornamentInsets={{ bottom: actionRowTop }}
        onCameraChange={camera.handleCameraChange}
        onTouchChange={camera.handleTouchChange}
      />
      <MapButtons isFollowing={camera.isFollowing} onRecenter={camera.recenterCamera} />
    </>
  );
}
