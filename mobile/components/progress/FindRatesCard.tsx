import { sortByFindRate } from '@furrow/core';
import { COLORS } from '@furrow/theme';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatHours } from '../../utils/progress/achievementTexts';
import type { NamedRate, Progress } from '../../utils/progress/computeProgress';
import { formatFindRate } from '../../utils/sites/siteTexts';
import { BarCard, type BarChart } from './BarCard';

const MAX_BAR_COUNT = 8;

export function FindRatesCard({
  siteRates,
  detectorRates,
}: Pick<Progress, 'siteRates' | 'detectorRates'>): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();

  function buildChart(group: 'site' | 'detector', rates: NamedRate[], color: string): BarChart {
    const bars = sortByFindRate(rates).flatMap(
      ({ name, siteId, durationSeconds, findsPerHour }) => {
        if (findsPerHour === null) return [];
        return {
          key: siteId ?? name,
          label: name,
          detail: t('sites.hours', { hours: formatHours(durationSeconds) }),
          amount: findsPerHour,
          amountText: formatFindRate(findsPerHour),
          color,
          onPress: siteId ? () => router.push(`/site/${siteId}`) : undefined,
        };
      },
    );
    const chart = { label: t(`progress.rates.${group}.label`), bars: bars.slice(0, MAX_BAR_COUNT) };
    if (bars.length === 0) return { ...chart, footnote: t(`progress.rates.${group}.empty`) };
    const count = bars.length - MAX_BAR_COUNT;
    return count > 0 ? { ...chart, footnote: t('progress.rates.more', { count }) } : chart;
  }

  const charts = [
    buildChart('site', siteRates, COLORS.searched),
    buildChart('detector', detectorRates, COLORS.accent),
  ] as const;
  if (charts.every(({ bars }) => bars.length === 0)) return null;
  return <BarCard title={t('progress.rates.title')} charts={charts} />;
}
