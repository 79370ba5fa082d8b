import { SPACING } from '@furrow/theme';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useArrivalVibration, useFlagGuidance } from '../../../hooks/flags/useFlagGuidance';
import { useLocationState } from '../../../hooks/hunts/live/useLiveState';
import { useGroundSources } from '../../../hooks/map/live/useGroundSources';
import { useLiveCamera } from '../../../hooks/map/live/useLiveCamera';
import { useLiveCoverage } from '../../../hooks/map/live/useLiveCoverage';
import { useLiveMarkers } from '../../../hooks/map/live/useLiveMarkers';
import { useLivePosition } from '../../../hooks/map/live/useLivePosition';
import { MAP_BUTTON_SIZE, useMapLayout } from '../../../hooks/map/live/useMapLayout';
import { useGridLayer } from '../../../hooks/map/useGridLayer';
import { useMapSettings } from '../../../hooks/map/useMapSettings';
import { GuidanceCard } from '../../flags/GuidanceCard';
import { FieldMap } from '../FieldMap';
import { MapLegend } from '../tools/MapLegend';
import { MapButtons } from './MapButtons';
import { ScaleBar } from './ScaleBar';

/** The minimum distance from `coveredBottom` to the center of the position dot. */
const POSITION_CLEARANCE = 28;
/** From the top panel to the legend, which is below the scale bar. */
const LEGEND_OFFSET = 40;
const GUIDANCE_CARD_INSETS = { left: SPACING.md, right: MAP_BUTTON_SIZE + 2 * SPACING.md };

interface LiveMapProps {
  topPanelBottom: number;
  /** `topPanelBottom`, or the bottom edge of a toast that is directly below the panel. */
  coveredBottom: number;
  selectedMarkerId: string | null;
  onMarkersPress: (markerIds: string[]) => void;
}

export function LiveMap({
  topPanelBottom,
  coveredBottom,
  ...markerProps
}: LiveMapProps): ReactElement {
  const { baseStyle } = useMapSettings();
  const { actionRowTop, mapButtonsBottom } = useMapLayout();
  const screenHeight = useWindowDimensions().height;
  // `overflowHeight` extends the map below the screen, so its center is below `coveredBottom`.
  const overflowHeight = Math.max(0, 2 * (coveredBottom + POSITION_CLEARANCE) - screenHeight);
  const latestFix = useLocationState((state) => state.latestFix);
  const { mapRef, queryArea, ...camera } = useLiveCamera(latestFix);
  const { flag, hasArrived } = useFlagGuidance();
  const [guidanceCardHeight, setGuidanceCardHeight] = useState(0);
  const ornamentBottom = flag ? mapButtonsBottom + guidanceCardHeight : actionRowTop;
  useArrivalVibration();

  const { markers, dotFinds } = useLiveMarkers(queryArea);
  const groundSources = useGroundSources(queryArea);
  const coverage = useLiveCoverage(queryArea);
  const grid = useGridLayer(queryArea);
  const position = useLivePosition(latestFix);

  return (
    <>
      <View className="absolute left-0 right-0 top-0" style={{ bottom: -overflowHeight }}>
        <FieldMap
          {...markerProps}
          ref={mapRef}
          baseStyle={baseStyle}
          initialCamera={camera.initialCamera}
          sources={[...groundSources, ...coverage.sources, ...grid.sources, ...position.sources]}
          markers={markers}
          dotFinds={dotFinds}
          ornamentInsets={{ bottom: ornamentBottom + overflowHeight }}
          onCameraChange={camera.handleCameraChange}
          onTouchChange={camera.handleTouchChange}
        />
      </View>
      <ScaleBar top={topPanelBottom + SPACING.sm} />
      {/* On a small screen, the legend would cover the flag that the user is going to. */}
      {!flag && (
        <MapLegend
          hasHeatmap={coverage.isHeatmap}
          gridStatus={grid.status}
          insets={{ top: topPanelBottom + LEGEND_OFFSET, left: SPACING.md }}
        />
      )}
      {flag && (
        <GuidanceCard
          flag={flag}
          hasArrived={hasArrived}
          position={position.currentFix}
          headingDeg={position.headingDeg}
          style={{ ...GUIDANCE_CARD_INSETS, bottom: mapButtonsBottom }}
          onLayout={({ nativeEvent }) => setGuidanceCardHeight(nativeEvent.layout.height)}
        />
      )}
      <MapButtons isFollowing={camera.isFollowing} onRecenter={camera.recenterCamera} />
    </>
  );
}
