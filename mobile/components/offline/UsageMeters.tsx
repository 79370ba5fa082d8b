import { getOfflineUsage, type OfflineArea, type OfflineRegion } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

/** In `AreaPicker`, wrapping would resize the map and so change `region`. */
const TEXT_PROPS = { variant: 'caption', numberOfLines: 1, maxFontSizeMultiplier: 1.3 } as const;

function UsageMeter({ label, fraction }: { label: string; fraction: number }): ReactElement {
  const { t } = useTranslation();
  const isExceeded = fraction > 1;
  return (
    <View className="flex-1 gap-1">
      <View className="flex-row justify-between gap-2">
        <Text {...TEXT_PROPS}>{label}</Text>
        <Text {...TEXT_PROPS} isTabular color={isExceeded ? 'error' : 'foreground'}>
          {isExceeded
            ? t('offline.usage.exceeded')
            : t('offline.percent', { percent: Math.round(100 * fraction) })}
        </Text>
      </View>
      <ProgressBar
        color={isExceeded ? 'error' : 'info'}
        fraction={fraction}
        accessibilityLabel={label}
      />
    </View>
  );
}

interface UsageMetersProps {
  areas: readonly OfflineArea[];
  /** The selection of `AreaPicker`, which counts as used. */
  region?: OfflineRegion;
}

export function UsageMeters({ areas, region }: UsageMetersProps): ReactElement {
  const { t } = useTranslation();
  const usage = getOfflineUsage(areas, region);
  return (
    <View className="flex-row gap-4">
      <UsageMeter label={t('offline.usage.totalSizeBytes')} fraction={usage.totalSizeBytes} />
      <UsageMeter label={t('offline.usage.tilePackCount')} fraction={usage.tilePackCount} />
    </View>
  );
}
