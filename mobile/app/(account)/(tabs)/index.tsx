import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ActionRow } from '../../../components/hunts/live/ActionRow';
import { EndHuntDialog } from '../../../components/hunts/live/EndHuntDialog';
import { GpsBanner } from '../../../components/hunts/live/GpsBanner';
import { HuntStatusBanner } from '../../../components/hunts/live/HuntStatusBanner';
import { IdleCard } from '../../../components/hunts/live/IdleCard';
import { LiveCard } from '../../../components/hunts/live/LiveCard';
import { LocationBanner } from '../../../components/hunts/live/LocationBanner';
import { ReminderBanner } from '../../../components/hunts/live/ReminderBanner';
import { StartHuntSheet } from '../../../components/hunts/live/StartHuntSheet';
import { TopPanel } from '../../../components/hunts/live/TopPanel';
import { UnsavedTrackBanner } from '../../../components/hunts/live/UnsavedTrackBanner';
import { LiveMap } from '../../../components/map/live/LiveMap';
import { MarkerSheet } from '../../../components/map/markers/MarkerSheet';
import { StatusBarScrim } from '../../../components/map/StatusBarScrim';
import { PermissionWarningBanner } from '../../../components/permissions/PermissionWarningBanner';
import { useEndHuntDialog } from '../../../hooks/hunts/live/useEndHuntDialog';
import { useRecordingState } from '../../../hooks/hunts/live/useLiveState';
import { usePositionWatch } from '../../../hooks/location/usePositionWatch';
import { useStartHuntLink } from '../../../hooks/map/live/useStartHuntLink';

export default function MapScreen(): ReactElement {
  const huntId = useRecordingState((state) => state.huntId);
  const endDialog = useEndHuntDialog();
  const [isStartSheetVisible, setIsStartSheetVisible] = useState(false);
  const [markerIds, setMarkerIds] = useState<string[]>([]);
  const [topPanelBottom, setTopPanelBottom] = useState(0);
  const [coveredBottom, setCoveredBottom] = useState(0);
  usePositionWatch();
  useStartHuntLink(() => setIsStartSheetVisible(true));

  function openEndDialog(): void {
    if (huntId) endDialog.openDialog(huntId);
  }

  return (
    <View className="flex-1 overflow-hidden bg-background">
      <LiveMap
        topPanelBottom={topPanelBottom}
        coveredBottom={coveredBottom}
        selectedMarkerId={markerIds[0] ?? null}
        onMarkersPress={setMarkerIds}
      />
      <StatusBarScrim />
      <TopPanel onBottomChange={setTopPanelBottom} onCoveredBottomChange={setCoveredBottom}>
        {huntId ? <LiveCard huntId={huntId} onEndPress={openEndDialog} /> : <IdleCard />}
        <UnsavedTrackBanner />
        <LocationBanner />
        <PermissionWarningBanner />
        <ReminderBanner onEndPress={openEndDialog} />
        <GpsBanner />
        <HuntStatusBanner />
      </TopPanel>
      <ActionRow
        huntId={huntId}
        onStartPress={() => setIsStartSheetVisible(true)}
        onEndPress={openEndDialog}
      />
      <StartHuntSheet
        isVisible={isStartSheetVisible}
        onClose={() => setIsStartSheetVisible(false)}
      />
      <EndHuntDialog {...endDialog.dialogProps} />
      <MarkerSheet markerIds={markerIds} onClose={() => setMarkerIds([])} />
    </View>
  );
}
