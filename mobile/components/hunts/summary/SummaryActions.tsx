import { isOpenFlag, type Departure, type Hunt } from '@furrow/core';
import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useHuntEvents } from '../../../hooks/hunts/useHuntEvents';
import { useFormatters } from '../../../hooks/useFormatters';
import { useHuntRecords } from '../../../hooks/useRecords';
import { getHuntTimeRange } from '../../../utils/hunts/huntFigures';
import { selectDeparture } from '../../../utils/hunts/trimRange';
import { formatLocalTime } from '../../../utils/timeFormatters';
import { MarkerSheet } from '../../map/markers/MarkerSheet';
import { SettingsRow } from '../../ui/SettingsRow';
import { TrashWeightSheet } from './TrashWeightSheet';

interface SummaryActionsProps {
  hunt: Hunt;
  departures: readonly Departure[];
}

/** What is left to do after a hunt: dig its flags, weigh its trash and trim its trail. */
export function SummaryActions({ hunt, departures }: SummaryActionsProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatWeight } = useFormatters();
  const openFlags = useHuntRecords('flag', hunt.id).filter(isOpenFlag);
  const departure = selectDeparture(departures, getHuntTimeRange(hunt), useHuntEvents(hunt.id));
  const [markerIds, setMarkerIds] = useState<string[]>([]);
  const [isWeighing, setIsWeighing] = useState(false);

  return (
    <View className="gap-2 pt-1">
      {openFlags.length > 0 && (
        <SettingsRow
          icon="flag-outline"
          label={t('hunts.summary.openFlags')}
          value={String(openFlags.length)}
          onPress={() => setMarkerIds(openFlags.map(({ id }) => id))}
        />
      )}
      <SettingsRow
        icon="scale-outline"
        label={hunt.trashKg ? t('hunts.summary.trash.label') : t('hunts.summary.trash.title')}
        value={hunt.trashKg ? formatWeight(hunt.trashKg).text : undefined}
        onPress={() => setIsWeighing(true)}
      />
      <SettingsRow
        icon="cut-outline"
        label={t('hunts.trim.action')}
        hint={
          departure &&
          t(`hunts.trim.departures.${departure.reason}`, {
            time: formatLocalTime(departure.atMs, hunt.utcOffsetMinutes, 'time'),
          })
        }
        onPress={() => router.push(`/hunt/${hunt.id}/trim`)}
      />
      <MarkerSheet
        markerIds={markerIds}
        listTitle={t('hunts.summary.openFlags')}
        onClose={() => setMarkerIds([])}
      />
      {isWeighing && <TrashWeightSheet hunt={hunt} onClose={() => setIsWeighing(false)} />}
    </View>
  );
}
