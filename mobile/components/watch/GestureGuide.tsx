import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { WATCH_ITEM_STYLES } from '../../constants/watchItems';
import { GlowCard } from '../ui/GlowCard';
import { SectionHeading } from '../ui/SectionHeading';
import { Text } from '../ui/Text';
import { DialAnimation } from './DialAnimation';
import { GestureAnimation } from './GestureAnimation';

const ITEM_TYPES = ['flag', 'find'] as const;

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
      <GlowCard tone="trash" className="flex-row items-center gap-3 py-3 pl-3 pr-4">
        <DialAnimation />
        <View className="flex-1">
          <Text variant="heading" maxFontSizeMultiplier={1.4}>
            {t('watch.guide.dial.gesture')}
          </Text>
          <Text variant="footnote" color="foreground">
            {t('watch.guide.dial.result')}
          </Text>
        </View>
      </GlowCard>
    </View>
  );
}
