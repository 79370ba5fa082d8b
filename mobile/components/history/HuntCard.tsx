import { getDurationSeconds, type Hunt } from '@furrow/core';
import { useRouter } from 'expo-router';
import { memo, type ReactElement } from 'react';

import { useFormatters } from '../../hooks/useFormatters';
import { useHuntRecords } from '../../hooks/useRecords';
import { getHuntTitle } from '../../utils/hunts/huntTitle';
import { formatDuration, formatLocalTime } from '../../utils/timeFormatters';
import { TrailThumbnail } from '../hunts/TrailThumbnail';
import { HistoryCard } from './HistoryCard';

export const HuntCard = memo(function HuntCard({ hunt }: { hunt: Hunt }): ReactElement {
  const router = useRouter();
  const { formatArea, formatDistance } = useFormatters();
  const finds = useHuntRecords('find', hunt.id);

  return (
    <HistoryCard
      overline={formatLocalTime(hunt.startedAt, hunt.utcOffsetMinutes, 'day')}
      title={getHuntTitle(hunt)}
      figures={[
        formatDuration(getDurationSeconds(hunt)),
        formatDistance(hunt.distanceM).text,
        formatArea(hunt.areaM2).text,
      ]}
      finds={finds}
      thumbnail={<TrailThumbnail simplifiedTrack={hunt.simplifiedTrack} finds={finds} />}
      onPress={() => router.navigate(`/hunt/${hunt.id}`)}
    />
  );
});
