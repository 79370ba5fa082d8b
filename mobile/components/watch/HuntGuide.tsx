import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Icon } from '../ui/Icon';
import { SectionHeading } from '../ui/SectionHeading';
import { Text } from '../ui/Text';

const TIPS = [
  { name: 'start', icon: 'car-outline' },
  { name: 'bag', icon: 'pricetag-outline' },
  { name: 'controls', icon: 'apps-outline' },
  { name: 'flags', icon: 'navigate-outline' },
  { name: 'rainLock', icon: 'rainy-outline' },
  { name: 'undo', icon: 'arrow-undo-outline' },
] as const;
const APPLE_WATCH_TIP = { name: 'wristFlick', icon: 'settings-outline' } as const;

export function HuntGuide(): ReactElement {
  const { t } = useTranslation();
  const tips = Platform.OS === 'ios' ? [...TIPS, APPLE_WATCH_TIP] : TIPS;

  return (
    <View className="gap-3">
      <SectionHeading title={t('watch.tips.title')} />
      <View className="gap-4 rounded-card bg-surface p-4">
        {tips.map(({ name, icon }) => (
          <View key={name} accessible className="flex-row gap-3">
            <View className="h-10 w-10 items-center justify-center rounded-full bg-background">
              <Icon name={icon} size={20} color="flag" />
            </View>
            <View className="flex-1">
              <Text variant="bodyBold">{t(`watch.tips.${name}.title`)}</Text>
              <Text variant="footnote">{t(`watch.tips.${name}.text`)}</Text>
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}
