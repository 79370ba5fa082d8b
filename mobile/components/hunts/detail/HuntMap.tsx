import type { BoundingBox, Hunt, TrackAnalysis } from '@furrow/core';
import { RADII, SPACING } from '@furrow/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useHuntCoverage } from '../../../hooks/hunts/useHuntCoverage';
import { useHuntDetailLayout } from '../../../hooks/hunts/useHuntDetailLayout';
import { useReplayMarkers } from '../../../hooks/hunts/useReplayMarkers';
import { useMapSettings } from '../../../hooks/map/useMapSettings';
import { useBoundarySources } from '../../../hooks/permissions/useBoundarySources';
import type { ReplayStore } from '../../../store/replayStore';
import type { HuntEvent } from '../../../utils/hunts/huntEvents';
import { FieldMap } from '../../map/FieldMap';
import { StatusBarScrim } from '../../map/StatusBarScrim';
import { MapLegend } from '../../map/tools/MapLegend';

/** The map continues behind the panel's rounded corners. */
const PANEL_OVERLAP = RADII.card;

interface HuntMapProps {
  hunt: Hunt;
  events: readonly HuntEvent[];
  bounds: BoundingBox;
  analysis: TrackAnalysis | null;
  replayStore: ReplayStore;
  selectedMarkerId?: string;
  onMarkersPress: (markerIds: string[]) => void;
}

export function HuntMap({
  hunt,
  events,
  bounds,
  analysis,
  replayStore,
  ...markerProps
}: HuntMapProps): ReactElement {
  const { baseStyle } = useMapSettings();
  const { toolbarBottom, panelTop } = useHuntDetailLayout();
  const progress = useStore(replayStore, (replay) => replay.progress);
  const boundarySources = useBoundarySources();
  const { sources, isHeatmap } = useHuntCoverage(hunt, analysis, progress);
  const markers = useReplayMarkers(hunt, events, progress);
  const padding = {
    top: toolbarBottom,
    right: SPACING.xl,
    bottom: PANEL_OVERLAP + SPACING.lg,
    left: SPACING.xl,
  };

  return (
    <View style={{ height: panelTop + PANEL_OVERLAP }}>
      <FieldMap
        {...markerProps}
        baseStyle={baseStyle}
        initialCamera={{ bounds, padding }}
        sources={[...boundarySources, ...sources]}
        markers={markers}
        ornamentInsets={{ bottom: PANEL_OVERLAP }}
      />
      <MapLegend
        hasHeatmap={isHeatmap}
        insets={{ bottom: PANEL_OVERLAP + SPACING.xs, right: SPACING.md }}
      />
      <StatusBarScrim />
    </View>
  );
}
