import type { Hunt } from '@furrow/core';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../../hooks/useFormatters';
import { getDurationSeconds } from '../../../utils/hunts/huntFigures';
import { formatDuration } from '../../../utils/timeFormatters';
import { IconButton } from '../../ui/IconButton';
import { Stat } from '../../ui/Stat';

export function HuntFigures({ hunt }: { hunt: Hunt }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatArea, formatDistance } = useFormatters();

  return (
    <View className="flex-row items-center gap-1">
      <View className="flex-1 flex-row flex-wrap gap-2">
        <Stat
          value={formatDuration(getDurationSeconds(hunt))}
          label={t('hunts.figures.duration')}
          className="grow"
        />
        <Stat
          {...formatDistance(hunt.distanceM)}
          label={t('hunts.figures.distance')}
          className="grow"
        />
        <Stat {...formatArea(hunt.areaM2)} label={t('hunts.figures.covered')} className="grow" />
      </View>
      <IconButton
        icon="stats-chart-outline"
        iconSize={20}
        label={t('hunts.detail.viewSummary')}
        onPress={() => router.navigate(`/hunt/${hunt.id}/summary`)}
        className="bg-surface"
      />
    </View>
  );
}
