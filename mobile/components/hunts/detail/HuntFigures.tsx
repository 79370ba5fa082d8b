import type { Hunt } from '@furrow/core';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../ui/IconButton';
import { HuntStats } from '../HuntStats';

export function HuntFigures({ hunt }: { hunt: Hunt }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <View className="flex-row items-center gap-1">
      <View className="flex-1">
        <HuntStats hunt={hunt} size="small" />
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
