import type { ProgressTotals } from '@furrow/core';
import { COLORS, MATERIAL_COLORS } from '@furrow/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatNumber } from '../../utils/measureFormatters';
import { BarCard } from './BarCard';

export function FindCountsCard({ totals }: { totals: ProgressTotals }): ReactElement | null {
  const { t } = useTranslation();
  if (totals.findCount === 0) return null;

  const categoryBars = totals.categoryCounts.map(({ value, findCount }) => ({
    key: value,
    label: t(`finds.categories.plural.${value}`),
    amount: findCount,
    amountText: formatNumber(findCount),
    color: COLORS[value],
  }));
  const materialBars = totals.materialCounts.flatMap(({ value, findCount }) => {
    if (value === null) return [];
    return {
      key: value,
      label: t(`finds.materials.${value}`),
      amount: findCount,
      amountText: formatNumber(findCount),
      color: value === 'other' ? COLORS.neutral : MATERIAL_COLORS[value],
    };
  });
  const unknown = totals.materialCounts.find(({ value }) => value === null);

  return (
    <BarCard
      title={t('progress.finds.title')}
      charts={[
        { label: t('progress.finds.category'), bars: categoryBars },
        {
          label: t('progress.finds.material'),
          bars: materialBars,
          footnote: unknown && t('progress.finds.noMaterial', { count: unknown.findCount }),
        },
      ]}
    />
  );
}
