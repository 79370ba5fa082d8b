import { computeBoundingBox, hasPosition, type BoundingBox } from '@furrow/core';
import { RADII, SPACING } from '@furrow/theme';
import {
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MapHandle } from '../../../adapters/map/mapView';
import { useHuntDetailLayout } from '../../../hooks/hunts/useHuntDetailLayout';
import { useMapSettings } from '../../../hooks/map/useMapSettings';
import { useBoundarySources } from '../../../hooks/permissions/useBoundarySources';
import { useGoBack } from '../../../hooks/useGoBack';
import type { TrimPlan } from '../../../services/hunts/corrections/trimPlan';
import { computeHuntBounds } from '../../../utils/hunts/huntBounds';
import type { HuntEvent } from '../../../utils/hunts/huntEvents';
import { excludeTrash } from '../../../utils/hunts/huntEvents';
import type { TimeRange } from '../../../utils/hunts/huntFigures';
import { selectKeptFixes } from '../../../utils/hunts/trimRange';
import { buildTrimSources } from '../../../utils/hunts/trimSources';
import { buildMapMarkers } from '../../../utils/map/mapMarkers';
import { FieldMap } from '../../map/FieldMap';
import { StatusBarScrim } from '../../map/StatusBarScrim';
import { IconButton } from '../../ui/IconButton';
import { ToastSlot } from '../../ui/ToastSlot';
import { TrailThumbnail } from '../TrailThumbnail';

/** The map continues behind the panel's rounded corners. */
const PANEL_OVERLAP = RADII.card;
/** Clears the close button and the stepper. */
const CAMERA_PADDING = { left: 64, right: 64, bottom: PANEL_OVERLAP + 64 };

interface TrailMapProps {
  plan: TrimPlan;
  events: readonly HuntEvent[];
  range: TimeRange;
}

interface TrimMapProps extends TrailMapProps {
  framedRange: TimeRange;
  /** Displayed at the bottom right. */
  children: ReactNode;
}

export function TrimMap({ framedRange, children, ...mapProps }: TrimMapProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { toolbarTop } = useHuntDetailLayout();
  const { plan, events } = mapProps;
  const bounds = useMemo(() => {
    const keptBounds = computeBoundingBox(selectKeptFixes(plan.fixes, framedRange));
    return computeHuntBounds(
      keptBounds ?? computeBoundingBox(plan.fixes),
      events.filter(hasPosition),
    );
  }, [events, framedRange, plan]);

  return (
    <View className="flex-1 bg-sheet" style={{ marginBottom: -PANEL_OVERLAP }}>
      {bounds ? (
        <TrailMap {...mapProps} bounds={bounds} />
      ) : (
        <TrailThumbnail simplifiedTrack={[]} />
      )}
      <StatusBarScrim />
      <View className="absolute left-3" style={{ top: toolbarTop }}>
        <IconButton icon="close" variant="glass" label={t('common.close')} onPress={goBack} />
      </View>
      <ToastSlot className="absolute left-[68px] right-3" style={{ top: toolbarTop }} />
      <View className="absolute right-3" style={{ bottom: PANEL_OVERLAP + SPACING.sm }}>
        {children}
      </View>
    </View>
  );
}

function TrailMap({
  plan,
  events,
  range,
  bounds,
}: TrailMapProps & { bounds: BoundingBox }): ReactElement {
  const { baseStyle, isTrashVisible } = useMapSettings();
  const { toolbarTop } = useHuntDetailLayout();
  const mapRef = useRef<MapHandle>(null);
  const boundarySources = useBoundarySources();
  const drawnRange = useDeferredValue(range);
  const sources = useMemo(
    () => buildTrimSources(plan.segments, plan.fixes, drawnRange),
    [drawnRange, plan],
  );
  const markers = useMemo(
    () => buildMapMarkers(isTrashVisible ? events : excludeTrash(events)),
    [events, isTrashVisible],
  );
  const camera = useMemo(
    () => ({ bounds, padding: { ...CAMERA_PADDING, top: toolbarTop + SPACING.xl } }),
    [bounds, toolbarTop],
  );

  useEffect(() => {
    mapRef.current?.fitBounds(camera);
  }, [camera]);

  return (
    <FieldMap
      ref={mapRef}
      baseStyle={baseStyle}
      initialCamera={camera}
      sources={[...boundarySources, ...sources]}
      markers={markers}
      ornamentInsets={{ bottom: PANEL_OVERLAP }}
    />
  );
}
