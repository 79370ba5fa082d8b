import type { Achievement, ProgressTotals, TrashTotals } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { formatNumber, joinCaption } from '../../utils/measureFormatters';
import { GlowCard } from '../ui/GlowCard';
import { ProgressBar } from '../ui/ProgressBar';
import { StatusPill } from '../ui/StatusPill';
import { Text } from '../ui/Text';

interface EcoImpactCardProps {
  totals: ProgressTotals;
  achievements: Achievement[];
}

/** Counts items when no trash was weighed. */
export function EcoImpactCard({ totals, achievements }: EcoImpactCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeight } = useFormatters();
  const { trash } = totals;
  const hasWeight = trash.weightKg > 0;
  const itemCaption = joinCaption([
    trash.itemCount > 0 && t('progress.eco.itemCount', { count: trash.itemCount }),
    trash.unweighedCount > 0 && t('progress.eco.unweighedCount', { count: trash.unweighedCount }),
  ]);

  return (
    <GlowCard tone="success" className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <StatusPill tone="success" icon="leaf" label={t('progress.eco.label')} />
        {hasWeight && <Text variant="caption">{itemCaption}</Text>}
      </View>
      <View accessible className="flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="largeTitle">
          {hasWeight ? formatWeight(trash.weightKg).text : formatNumber(trash.itemCount)}
        </Text>
        <Text>
          {hasWeight
            ? t('progress.eco.weightSuffix')
            : t('progress.eco.itemSuffix', { count: trash.itemCount })}
        </Text>
      </View>
      <NextTarget trash={trash} achievements={achievements} />
    </GlowCard>
  );
}

function NextTarget({
  trash,
  achievements,
}: {
  trash: TrashTotals;
  achievements: Achievement[];
}): ReactElement {
  const { t } = useTranslation();
  const { formatWeight } = useFormatters();
  const nextAchievement = achievements.find(
    ({ metric, unlockedAt }) => metric === 'trashWeightKg' && !unlockedAt,
  );
  if (!nextAchievement) return <Text variant="label">{t('progress.eco.complete')}</Text>;
  if (trash.itemCount === 0 && trash.weightKg === 0) {
    return <Text variant="label">{t('progress.eco.noTrash')}</Text>;
  }

  const { code, progress, target } = nextAchievement;
  const name = t(`progress.achievements.${code}.name`);
  if (progress === 0) return <Text variant="label">{t('progress.eco.noWeights', { name })}</Text>;

  const weight = formatWeight(target - progress).text;
  return (
    <>
      <ProgressBar color="success" fraction={progress / target} accessibilityLabel={name} />
      <Text variant="label">{t('progress.eco.remaining', { weight, name })}</Text>
    </>
  );
}
