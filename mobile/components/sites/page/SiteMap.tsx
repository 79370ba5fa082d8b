import { hasPosition, isTrash, type BoundingBox, type SiteSummary } from '@furrow/core';
import { RADII, SPACING } from '@furrow/theme';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useHuntDetailLayout } from '../../../hooks/hunts/useHuntDetailLayout';
import { useMapSettings } from '../../../hooks/map/useMapSettings';
import { useQueryArea } from '../../../hooks/map/useQueryArea';
import { useSearchedGroundSources } from '../../../hooks/sites/useSearchedGroundSources';
import { useSiteBoundarySources } from '../../../hooks/sites/useSiteBoundarySources';
import { buildMapMarkers } from '../../../utils/map/mapMarkers';
import { FieldMap } from '../../map/FieldMap';
import { StatusBarScrim } from '../../map/StatusBarScrim';

/** Fits the heading, the coverage, the totals and the footer on a short screen. */
export const MIN_PANEL_HEIGHT = 284;
/** The map continues behind the panel's rounded corners. */
const PANEL_OVERLAP = RADII.card;

interface SiteMapProps {
  summary: SiteSummary;
  bounds: BoundingBox;
  selectedMarkerId?: string;
  onMarkersPress: (markerIds: string[]) => void;
}

export function SiteMap({ summary, bounds, ...markerProps }: SiteMapProps): ReactElement {
  const { site, visits, finds, openFlags } = summary;
  const { baseStyle } = useMapSettings();
  const { toolbarBottom, panelTop } = useHuntDetailLayout(MIN_PANEL_HEIGHT);
  const { queryArea, trackViewport } = useQueryArea();
  const boundarySources = useSiteBoundarySources(site.id);
  const fillSources = useSearchedGroundSources(queryArea, visits);
  const markers = useMemo(() => buildMapMarkers(openFlags), [openFlags]);
  const dotFinds = useMemo(
    () => finds.filter((find) => !isTrash(find)).filter(hasPosition),
    [finds],
  );
  const padding = {
    top: toolbarBottom + SPACING.sm,
    right: SPACING.xl,
    bottom: PANEL_OVERLAP + SPACING.lg,
    left: SPACING.xl,
  };

  return (
    <View style={{ height: panelTop + PANEL_OVERLAP }}>
      <FieldMap
        // `initialCamera` is read on mount, so new `bounds` need a new `key`.
        key={bounds.join()}
        {...markerProps}
        baseStyle={baseStyle}
        initialCamera={{ bounds, padding }}
        sources={[...boundarySources, ...fillSources]}
        markers={markers}
        dotFinds={dotFinds}
        ornamentInsets={{ bottom: PANEL_OVERLAP }}
        onCameraChange={trackViewport}
      />
      <StatusBarScrim />
    </View>
  );
}
