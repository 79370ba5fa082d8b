import { getDurationSeconds, type Hunt } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { formatDuration } from '../../utils/timeFormatters';
import { Stat } from '../ui/Stat';

export function HuntStats({ hunt, size }: { hunt: Hunt; size: 'small' | 'medium' }): ReactElement {
  const { t } = useTranslation();
  const { formatArea, formatDistance } = useFormatters();
  const statProps = { size, className: 'grow' };

  return (
    <View className="flex-row flex-wrap gap-2">
      <Stat
        {...statProps}
        value={formatDuration(getDurationSeconds(hunt))}
        label={t('hunts.figures.duration')}
      />
      <Stat
        {...statProps}
        {...formatDistance(hunt.distanceM)}
        label={t('hunts.figures.distance')}
      />
      <Stat {...statProps} {...formatArea(hunt.areaM2)} label={t('hunts.figures.covered')} />
    </View>
  );
}
