import { hasDetailBand, OFFLINE_MAX_ZOOM, type OfflineRegion } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

interface ZoomStepperProps {
  region: OfflineRegion;
  maxFontSizeMultiplier: number;
  onMaxZoomChange: (maxZoom: number) => void;
}

export function ZoomStepper({
  region,
  onMaxZoomChange,
  ...textProps
}: ZoomStepperProps): ReactElement {
  const { t } = useTranslation();
  const { minZoom, maxZoom } = region;
  return (
    <View className="flex-row items-center gap-2 rounded-full bg-surface p-1">
      <IconButton
        isRepeatable
        icon="remove"
        variant="secondary"
        label={t('offline.picker.lessDetail')}
        isDisabled={maxZoom <= minZoom}
        onPress={() => onMaxZoomChange(maxZoom - 1)}
      />
      <View accessible aria-live="polite" className="flex-1 items-center">
        <Text {...textProps} variant="labelBold" isTabular>
          {t('offline.zoomRange', { minZoom, maxZoom })}
        </Text>
        <Text {...textProps} variant="caption">
          {t(`offline.picker.detail.${hasDetailBand(region) ? 'full' : 'overview'}`)}
        </Text>
      </View>
      <IconButton
        isRepeatable
        icon="add"
        variant="secondary"
        label={t('offline.picker.moreDetail')}
        isDisabled={maxZoom >= OFFLINE_MAX_ZOOM}
        onPress={() => onMaxZoomChange(maxZoom + 1)}
      />
    </View>
  );
}
