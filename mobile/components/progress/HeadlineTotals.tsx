import type { ProgressTotals } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatNumber } from '../../utils/measureFormatters';
import { formatHours } from '../../utils/progress/achievementTexts';
import { Stat } from '../ui/Stat';

export function HeadlineTotals({ totals }: { totals: ProgressTotals }): ReactElement {
  const { t } = useTranslation();
  const { huntCount, durationSeconds, findCount } = totals;
  const stats = [
    { value: formatNumber(huntCount), label: t('progress.totals.hunts', { count: huntCount }) },
    { value: formatHours(durationSeconds), label: t('progress.totals.hours') },
    { value: formatNumber(findCount), label: t('progress.totals.finds', { count: findCount }) },
  ];

  return (
    <View className="flex-row flex-wrap gap-2">
      {stats.map((stat) => (
        <Stat key={stat.label} {...stat} size="large" className="min-w-[30%] grow" />
      ))}
    </View>
  );
}
