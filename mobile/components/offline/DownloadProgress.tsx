import type { OfflineArea } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDownloadPercent } from '../../hooks/offline/useOfflineAreas';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

export function DownloadProgress({ area }: { area: OfflineArea }): ReactElement {
  const { t } = useTranslation();
  const percent = useDownloadPercent(area.id);
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <ProgressBar
          fraction={percent / 100}
          accessibilityLabel={t('offline.progressLabel', { name: area.name })}
        />
      </View>
      <Text variant="labelBold" isTabular className="min-w-9 text-right">
        {t('offline.percent', { percent })}
      </Text>
    </View>
  );
}
