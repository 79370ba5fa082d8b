import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { Icon } from '../ui/Icon';
import type { OverlayProps } from '../ui/Overlay';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const SWEEP_RADIUS_M = 1;
const TOPICS = [
  { name: 'ring', icon: 'time-outline' },
  { name: 'area', icon: 'scan-outline' },
  { name: 'efficiency', icon: 'speedometer-outline' },
  { name: 'heatmap', icon: 'flame-outline' },
  { name: 'trash', icon: 'leaf-outline' },
] as const;

export function FigureGuideSheet(
  sheetProps: Pick<OverlayProps, 'isVisible' | 'onClose'>,
): ReactElement {
  const { t } = useTranslation();
  const sweep = useFormatters().formatDistance(SWEEP_RADIUS_M).text;

  return (
    <Sheet {...sheetProps} title={t('hunts.guide.title')}>
      {TOPICS.map(({ name, icon }) => (
        <View key={name} accessible className="flex-row gap-3">
          <Icon name={icon} size={22} color="accent" />
          <View className="flex-1">
            <Text variant="bodyBold">{t(`hunts.guide.${name}.title`)}</Text>
            <Text variant="footnote">{t(`hunts.guide.${name}.message`, { sweep })}</Text>
          </View>
        </View>
      ))}
    </Sheet>
  );
}
