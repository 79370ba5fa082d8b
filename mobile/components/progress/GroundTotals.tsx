import type { ProgressTotals } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { computeEfficiencyM2PerHour } from '../../utils/hunts/huntFigures';
import { SectionHeading } from '../ui/SectionHeading';
import { Stat } from '../ui/Stat';

export function GroundTotals({ totals }: { totals: ProgressTotals }): ReactElement {
  const { t } = useTranslation();
  const { formatArea, formatDistance } = useFormatters();
  const efficiencyM2PerHour = computeEfficiencyM2PerHour(totals);
  const efficiency =
    efficiencyM2PerHour === null
      ? { value: t('hunts.figures.unavailable') }
      : formatArea(efficiencyM2PerHour);

  return (
    <View className="gap-2 rounded-card bg-surface px-5 py-4">
      <SectionHeading title={t('progress.ground.title')} />
      <View className="flex-row flex-wrap justify-between gap-2">
        <Stat {...formatDistance(totals.distanceM)} label={t('progress.ground.walked')} />
        <Stat {...formatArea(totals.areaM2)} label={t('progress.ground.covered')} />
        <Stat {...efficiency} label={t('progress.ground.efficiency')} />
      </View>
    </View>
  );
}
