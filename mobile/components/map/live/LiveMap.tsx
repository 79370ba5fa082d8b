import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useLocationState } from '../../../hooks/hunts/live/useLiveState';
import { useEarlierHuntSources } from '../../../hooks/map/live/useEarlierHuntSources';
import { useLiveCamera } from '../../../hooks/map/live/useLiveCamera';
import { useLiveCoverage } from '../../../hooks/map/live/useLiveCoverage';
import { useLiveMarkers } from '../../../hooks/map/live/useLiveMarkers';
import { useMapLayout } from '../../../hooks/map/live/useMapLayout';
import { usePositionSources } from '../../../hooks/map/live/usePositionSources';
import { useGridLayer } from '../../../hooks/map/useGridLayer';
import { useMapSettings } from '../../../hooks/map/useMapSettings';
import { useOverlaySources } from '../../../hooks/overlays/useOverlaySources';
import { useBoundarySources } from '../../../hooks/permissions/useBoundarySources';
import { FieldMap } from '../FieldMap';
import { MapLegend } from '../tools/MapLegend';
import { MapButtons } from './MapButtons';

/** The minimum distance from the top panel to the center of the position dot. */
const POSITION_CLEARANCE = 28;

interface LiveMapProps {
  topPanelBottom: number;
  selectedMarkerId: string | null;
  onMarkersPress: (markerIds: string[]) => void;
}

export function LiveMap({ topPanelBottom, ...markerProps }: LiveMapProps): ReactElement {
  const { baseStyle, areEarlierHuntsVisible } = useMapSettings();
  const { actionRowTop } = useMapLayout();
  const screenHeight = useWindowDimensions().height;
  // `overflowHeight` extends the map below the screen, which moves its center clear of the panel.
  const overflowHeight = Math.max(0, 2 * (topPanelBottom + POSITION_CLEARANCE) - screenHeight);
  const latestFix = useLocationState((state) => state.latestFix);
  const { mapRef, ...camera } = useLiveCamera(latestFix);
  const earlierArea = areEarlierHuntsVisible ? camera.queryArea : null;

  const markers = useLiveMarkers(earlierArea);
  const boundarySources = useBoundarySources();
  const overlaySources = useOverlaySources(camera.queryArea);
  const earlierHuntSources = useEarlierHuntSources(earlierArea);
  const coverage = useLiveCoverage(camera.queryArea);
  const grid = useGridLayer(camera.queryArea);
  const positionSources = usePositionSources(latestFix);
  const sources = [
    ...boundarySources,
    ...overlaySources,
    ...earlierHuntSources,
    ...coverage.sources,
    ...grid.sources,
    ...positionSources,
  ];

  return (
    <>
      <View className="absolute left-0 right-0 top-0" style={{ bottom: -overflowHeight }}>
        <FieldMap
          {...markerProps}
          ref={mapRef}
          baseStyle={baseStyle}
          initialCamera={camera.initialCamera}
          sources={sources}
          markers={markers}
          ornamentInsets={{ bottom: actionRowTop + overflowHeight }}
          onCameraChange={camera.handleCameraChange}
          onTouchChange={camera.handleTouchChange}
        />
      </View>
      <MapLegend
        hasHeatmap={coverage.isHeatmap}
        gridStatus={grid.status}
        ornamentBottom={actionRowTop}
      />
      <MapButtons isFollowing={camera.isFollowing} onRecenter={camera.recenterCamera} />
    </>
  );
}
