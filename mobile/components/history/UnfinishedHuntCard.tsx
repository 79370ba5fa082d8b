import { countFinds, type Hunt } from '@furrow/core';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRecordingState } from '../../hooks/hunts/live/useLiveState';
import { useHuntRecords } from '../../hooks/useRecords';
import { getHuntTitle } from '../../utils/hunts/huntTitle';
import { joinCaption } from '../../utils/measureFormatters';
import { formatLocalTime } from '../../utils/timeFormatters';
import { GlowCard } from '../ui/GlowCard';
import { Icon } from '../ui/Icon';
import { StatusPill } from '../ui/StatusPill';
import { Text } from '../ui/Text';

const STATUS_TONES = {
  recording: 'success',
  paused: 'warning',
  interrupted: 'warning',
  otherDevice: 'info',
} as const;

/** Opens the live map for this phone's hunt, and Hunt Detail for another phone's. */
export function UnfinishedHuntCard({ hunt }: { hunt: Hunt }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const findCount = countFinds(useHuntRecords('find', hunt.id));
  const status = useRecordingState((recording) =>
    recording.huntId === hunt.id && recording.status !== 'idle' ? recording.status : 'otherDevice',
  );
  const caption = joinCaption([
    t('history.startedAt', {
      day: formatLocalTime(hunt.startedAt, hunt.utcOffsetMinutes, 'day'),
      time: formatLocalTime(hunt.startedAt, hunt.utcOffsetMinutes, 'time'),
    }),
    findCount > 0 && t('hunts.findCount', { count: findCount }),
  ]);

  return (
    <GlowCard
      tone={STATUS_TONES[status]}
      onPress={() => router.navigate(status === 'otherDevice' ? `/hunt/${hunt.id}` : '/')}
      className="flex-row items-center gap-3"
    >
      <View className="flex-1 gap-0.5">
        <StatusPill
          label={t(`history.statuses.${status}`)}
          tone={STATUS_TONES[status]}
          className="mb-1.5"
        />
        <Text variant="heading" numberOfLines={3}>
          {getHuntTitle(hunt)}
        </Text>
        <Text variant="footnote" color="foreground">
          {caption}
        </Text>
      </View>
      <Icon name="chevron-forward" />
    </GlowCard>
  );
}
