import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { WATCH_ITEM_STYLES } from '../../constants/watchItems';
import { GlowCard } from '../ui/GlowCard';
import { Icon } from '../ui/Icon';
import { SectionHeading } from '../ui/SectionHeading';
import { Text } from '../ui/Text';
import { GestureAnimation } from './GestureAnimation';

const ITEM_TYPES = ['flag', 'find'] as const;
const TIPS = [
  { name: 'bag', icon: 'pricetag-outline' },
  { name: 'undo', icon: 'arrow-undo-outline' },
  { name: 'controls', icon: 'rainy-outline' },
] as const;

export function GestureGuide(): ReactElement {
  const { t } = useTranslation();

  return (
    <View className="gap-3">
      <SectionHeading title={t('watch.guide.title')} />
      <View className="flex-row gap-3">
        {ITEM_TYPES.map((type) => (
          <GlowCard
            key={type}
            tone={WATCH_ITEM_STYLES[type].tone}
            className="flex-1 items-center px-3 pb-4 pt-2"
          >
            <GestureAnimation type={type} />
            <Text variant="heading" maxFontSizeMultiplier={1.4} className="mt-1 text-center">
              {t(`watch.guide.${type}.gesture`)}
            </Text>
            <Text variant="footnote" color="foreground" className="text-center">
              {t(`watch.guide.${type}.result`)}
            </Text>
          </GlowCard>
        ))}
      </View>
      <View className="gap-3 rounded-tile bg-surface p-4">
        {TIPS.map(({ name, icon }) => (
          <View key={name} className="flex-row gap-3">
            <Icon name={icon} color="flag" />
            <Text variant="footnote" className="flex-1">
              {t(`watch.guide.tips.${name}`)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
