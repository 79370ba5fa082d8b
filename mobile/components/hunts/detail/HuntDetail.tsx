import type { Hunt } from '@furrow/core';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useHuntDetail } from '../../../hooks/hunts/useHuntDetail';
import { useMapSettings } from '../../../hooks/map/useMapSettings';
import { excludeTrash } from '../../../utils/hunts/huntEvents';
import { MarkerSheet } from '../../map/markers/MarkerSheet';
import { HeatmapToggle } from '../../map/tools/HeatmapToggle';
import { SectionHeading } from '../../ui/SectionHeading';
import { Text } from '../../ui/Text';
import { TrackNotice } from '../TrackNotice';
import { HuntEventList } from './HuntEventList';
import { HuntFigures } from './HuntFigures';
import { HuntHeading } from './HuntHeading';
import { HuntMap } from './HuntMap';
import { HuntPanel, PanelToggle } from './HuntPanel';
import { HuntToolbar } from './HuntToolbar';
import { ReplayBar } from './ReplayBar';
import { UnfinishedHuntNotice } from './UnfinishedHuntNotice';

export function HuntDetail({ hunt }: { hunt: Hunt }): ReactElement {
  const { t } = useTranslation();
  const { events, bounds, track, replayStore, pressedMarkerIds, setPressedMarkerIds, openEvent } =
    useHuntDetail(hunt);
  const [isExpanded, setIsExpanded] = useState(hunt.status !== 'finished');
  const [isTrashVisible, setIsTrashVisible] = useState(useMapSettings().isTrashVisible);
  const findsAndFlags = useMemo(() => excludeTrash(events), [events]);
  const visibleEvents = isTrashVisible ? events : findsAndFlags;
  const hasReplay = track.status === 'loading' || track.status === 'loaded';

  return (
    <View className="flex-1 bg-background">
      {bounds && (
        <HuntMap
          hunt={hunt}
          events={visibleEvents}
          bounds={bounds}
          analysis={track.analysis}
          replayStore={replayStore}
          selectedMarkerId={pressedMarkerIds[0]}
          onMarkersPress={setPressedMarkerIds}
        />
      )}
      <HuntToolbar hunt={hunt}>{bounds && hasReplay && <HeatmapToggle />}</HuntToolbar>
      <HuntPanel isExpanded={isExpanded || !bounds}>
        {hasReplay && (
          <ReplayBar
            hunt={hunt}
            events={visibleEvents}
            replayStore={replayStore}
            isLoading={track.status === 'loading'}
          />
        )}
        <HuntEventList
          hunt={hunt}
          events={visibleEvents}
          isTrashVisible={isTrashVisible}
          onTrashVisibleChange={setIsTrashVisible}
          onEventPress={openEvent}
        >
          <HuntHeading hunt={hunt}>
            {bounds && <PanelToggle isExpanded={isExpanded} onChange={setIsExpanded} />}
          </HuntHeading>
          {hunt.status === 'finished' ? (
            <>
              <HuntFigures hunt={hunt} />
              <TrackNotice track={track} />
            </>
          ) : (
            <UnfinishedHuntNotice hunt={hunt} />
          )}
          <TextSection title={t('sites.hunt.detector')} text={hunt.detectorDescription} />
          <TextSection title={t('hunts.form.notes')} text={hunt.notes} />
        </HuntEventList>
      </HuntPanel>
      <MarkerSheet markerIds={pressedMarkerIds} onClose={() => setPressedMarkerIds([])} />
    </View>
  );
}

function TextSection({ title, text }: { title: string; text: string | null }): ReactElement | null {
  if (!text) return null;
  return (
    <View className="gap-1">
      <SectionHeading title={title} />
      <Text selectable variant="footnote" color="foreground">
        {text}
      </Text>
    </View>
  );
}
