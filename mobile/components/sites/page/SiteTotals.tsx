import { countFinds, type SiteSummary } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { formatNumber } from '../../../utils/measureFormatters';
import { formatHours } from '../../../utils/progress/achievementTexts';
import { formatFindRate } from '../../../utils/sites/siteTexts';
import { Stat } from '../../ui/Stat';

export function SiteTotals({ summary }: { summary: SiteSummary }): ReactElement {
  const { t } = useTranslation();
  const widthClass = useIsLargeText() ? 'w-[47%]' : 'min-w-[19%]';
  const visitCount = summary.visits.length;
  const findCount = countFinds(summary.finds);
  const stats = [
    { value: formatNumber(visitCount), label: t('sites.page.visits', { count: visitCount }) },
    { value: formatHours(summary.durationSeconds), label: t('progress.totals.hours') },
    { value: formatNumber(findCount), label: t('progress.totals.finds', { count: findCount }) },
    { value: formatFindRate(summary.findsPerHour), label: t('sites.page.findRate') },
  ];

  return (
    <View className="flex-row flex-wrap gap-2">
      {stats.map((stat) => (
        <Stat key={stat.label} {...stat} size="medium" className={`grow ${widthClass}`} />
      ))}
    </View>
  );
}
