import { computeTrashTotals, type Find, type Hunt } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../../hooks/useFormatters';
import { computeEfficiencyM2PerHour } from '../../../utils/hunts/huntFigures';
import { formatNumber } from '../../../utils/measureFormatters';
import { Stat } from '../../ui/Stat';

const STAT_PROPS = { isCentered: true, className: 'grow' };

export function SummaryFigures({
  hunt,
  finds,
}: {
  hunt: Hunt;
  finds: readonly Find[];
}): ReactElement {
  const { t } = useTranslation();
  const { formatArea, formatDistance } = useFormatters();
  const efficiencyM2PerHour = computeEfficiencyM2PerHour(hunt);
  const efficiency = formatArea(efficiencyM2PerHour ?? 0);

  return (
    <View className="flex-row flex-wrap gap-2">
      <Stat
        {...STAT_PROPS}
        {...formatDistance(hunt.distanceM)}
        label={t('hunts.figures.distance')}
      />
      <Stat {...STAT_PROPS} {...formatArea(hunt.areaM2)} label={t('hunts.figures.covered')} />
      <Stat
        {...STAT_PROPS}
        value={efficiencyM2PerHour === null ? t('hunts.figures.unavailable') : efficiency.value}
        label={t('hunts.figures.perHour', { unit: efficiency.unit })}
      />
      <TrashStat finds={finds} />
    </View>
  );
}

/** Shows the item count if every `weightKg` is null, and marks the total as partial if some are. */
function TrashStat({ finds }: { finds: readonly Find[] }): ReactElement {
  const { t } = useTranslation();
  const { formatWeight } = useFormatters();
  const { itemCount, weightKg } = computeTrashTotals(finds);
  const label = t('hunts.figures.trash');

  if (weightKg === 0) {
    const unit = t('hunts.figures.items', { count: itemCount });
    return <Stat {...STAT_PROPS} value={formatNumber(itemCount)} unit={unit} label={label} />;
  }
  const weight = formatWeight(weightKg);
  const isPartial = finds.some((find) => find.category === 'trash' && find.weightKg === null);
  const value = isPartial ? t('hunts.figures.atLeast', { value: weight.value }) : weight.value;
  return <Stat {...STAT_PROPS} value={value} unit={weight.unit} label={label} />;
}
