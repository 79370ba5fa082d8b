import { countFinds, getDominantCategory, getDurationSeconds, type Hunt } from '@furrow/core';
import { useRouter } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useHuntRecords } from '../../hooks/useRecords';
import { getHuntTitle } from '../../utils/hunts/huntTitle';
import { joinCaption } from '../../utils/measureFormatters';
import { formatDuration, formatLocalTime } from '../../utils/timeFormatters';
import { TrailThumbnail } from '../hunts/TrailThumbnail';
import { GlowCard } from '../ui/GlowCard';
import { Text } from '../ui/Text';
import { CategoryPills } from './CategoryPills';

const NO_BREAK_SPACE = '\u00a0';

export const HuntCard = memo(function HuntCard({ hunt }: { hunt: Hunt }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatArea, formatDistance } = useFormatters();
  const finds = useHuntRecords('find', hunt.id);
  const title = getHuntTitle(hunt);
  const day = formatLocalTime(hunt.startedAt, hunt.utcOffsetMinutes, 'day');
  const figures = [
    formatDuration(getDurationSeconds(hunt)),
    formatDistance(hunt.distanceM).text,
    formatArea(hunt.areaM2).text,
  ];
  const findCount = t('hunts.findCount', { count: countFinds(finds) });

  return (
    <GlowCard
      tone={getDominantCategory(finds.filter((find) => !find.needsCompletion)) ?? 'neutral'}
      accessibilityLabel={[title, day, ...figures, findCount].join(', ')}
      onPress={() => router.navigate(`/hunt/${hunt.id}`)}
      className="min-h-[148px] flex-row gap-2 p-3 pl-5"
    >
      <View className="flex-1 justify-between gap-3 pb-1 pt-2">
        <View className="gap-0.5">
          <Text variant="overline">{day}</Text>
          <Text variant="heading" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="footnote" color="foreground">
            {joinCaption(figures.map((figure) => figure.replaceAll(' ', NO_BREAK_SPACE)))}
          </Text>
        </View>
        {finds.length > 0 ? (
          <CategoryPills finds={finds} />
        ) : (
          <Text variant="footnote" color="foreground">
            {findCount}
          </Text>
        )}
      </View>
      <View className="w-[28%] overflow-hidden rounded-tile bg-background/60 min-[360px]:w-[34%]">
        <TrailThumbnail simplifiedTrack={hunt.simplifiedTrack} finds={finds} />
      </View>
    </GlowCard>
  );
});
