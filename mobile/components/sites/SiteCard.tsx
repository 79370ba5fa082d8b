import { countFinds, getDominantCategory, isTrash, type SiteSummary } from '@furrow/core';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '../../hooks/useServices';
import { joinCaption } from '../../utils/measureFormatters';
import { formatFindRate, formatVisitDate } from '../../utils/sites/siteTexts';
import { CategoryPills } from '../history/CategoryPills';
import { GlowCard } from '../ui/GlowCard';
import { Text } from '../ui/Text';
import { SiteThumbnail } from './SiteThumbnail';

export function SiteCard({ summary }: { summary: SiteSummary }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { clock } = useAdapters();
  const { site, visits, findsPerHour } = summary;
  const finds = summary.finds.filter((find) => !isTrash(find));
  const [lastVisit] = visits;
  const visitCount = t('sites.visitCount', { count: visits.length });
  const overline = lastVisit
    ? t('sites.list.lastVisit', { date: formatVisitDate(lastVisit, clock.getNowMs()) })
    : visitCount;
  const caption = joinCaption([
    lastVisit && visitCount,
    findsPerHour !== null && t('sites.findRate', { rate: formatFindRate(findsPerHour) }),
  ]);
  const findCount = t('hunts.findCount', { count: countFinds(finds) });

  return (
    <GlowCard
      tone={getDominantCategory(finds.filter((find) => !find.needsCompletion)) ?? 'neutral'}
      accessibilityLabel={[site.name, overline, caption, findCount].filter(Boolean).join(', ')}
      onPress={() => router.navigate(`/site/${site.id}`)}
      className="min-h-[148px] flex-row gap-2 p-3 pl-5"
    >
      <View className="flex-1 justify-between gap-3 pb-1 pt-2">
        <View className="gap-0.5">
          <Text variant="overline">{overline}</Text>
          <Text variant="heading" numberOfLines={2}>
            {site.name}
          </Text>
          {caption ? (
            <Text variant="footnote" color="foreground">
              {caption}
            </Text>
          ) : null}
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
        <SiteThumbnail summary={summary} />
      </View>
    </GlowCard>
  );
}
