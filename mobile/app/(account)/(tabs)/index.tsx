import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ActionRow } from '../../../components/liveHunt/ActionRow';
import { EndHuntDialog } from '../../../components/liveHunt/EndHuntDialog';
import { GpsBanner } from '../../../components/liveHunt/GpsBanner';
import { HuntStatusBanner } from '../../../components/liveHunt/HuntStatusBanner';
import { IdleCard } from '../../../components/liveHunt/IdleCard';
import { LiveCard } from '../../../components/liveHunt/LiveCard';
import { LiveMap } from '../../../components/liveHunt/LiveMap';
import { LocationBanner } from '../../../components/liveHunt/LocationBanner';
import { StartHuntSheet } from '../../../components/liveHunt/StartHuntSheet';
import { TopPanel } from '../../../components/liveHunt/TopPanel';
import { UnsavedTrackBanner } from '../../../components/liveHunt/UnsavedTrackBanner';
import { StatusBarScrim } from '../../../components/map/StatusBarScrim';
import { MarkerSheet } from '../../../components/markers/MarkerSheet';
import { useRecordingState } from '../../../hooks/liveHunt/useLiveState';
import { usePositionWatch } from '../../../hooks/liveHunt/usePositionWatch';

export default function MapScreen(): ReactElement {
  const huntId = useRecordingState((state) => state.huntId);
  const [overlay, setOverlay] = useState<'start' | 'end' | null>(null);
  const [markerIds, setMarkerIds] = useState<string[]>([]);
  const [topPanelBottom, setTopPanelBottom] = useState(0);
  usePositionWatch();

  return (
    <View className="flex-1 overflow-hidden bg-background">
      <LiveMap
        topPanelBottom={topPanelBottom}
        selectedMarkerId={markerIds[0] ?? null}
        onMarkersPress={setMarkerIds}
      />
      <StatusBarScrim />
      <TopPanel onBottomChange={setTopPanelBottom}>
        {huntId ? <LiveCard huntId={huntId} onEndPress={() => setOverlay('end')} /> : <IdleCard />}
        <UnsavedTrackBanner />
        <LocationBanner />
        <GpsBanner />
        <HuntStatusBanner />
      </TopPanel>
      <ActionRow
        huntId={huntId}
        onStartPress={() => setOverlay('start')}
        onEndPress={() => setOverlay('end')}
      />
      <StartHuntSheet isVisible={overlay === 'start'} onClose={() => setOverlay(null)} />
      <EndHuntDialog isVisible={overlay === 'end'} onClose={() => setOverlay(null)} />
      <MarkerSheet markerIds={markerIds} onClose={() => setMarkerIds([])} />
    </View>
  );
}
