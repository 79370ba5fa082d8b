import type { OfflineArea } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { joinCaption } from '../../utils/measureFormatters';
import { formatAreaSize, formatDimensions } from '../../utils/offline/areaTexts';
import { Text } from '../ui/Text';

export function AreaFacts({ area }: { area: OfflineArea }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { bbox, baseStyle, minZoom, maxZoom } = area;
  return (
    <View>
      <Text variant="labelBold">
        {joinCaption([formatAreaSize(area), formatDimensions(bbox, formatters)])}
      </Text>
      <Text variant="footnote" color="foreground">
        {joinCaption([
          t(`hunts.live.layers.baseStyles.${baseStyle}`),
          t('offline.zoomRange', { minZoom, maxZoom }),
        ])}
      </Text>
    </View>
  );
}
