import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { WATCH_ITEM_STYLES } from '../../constants/watchItems';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { GlowCard } from '../ui/GlowCard';
import { mergeClasses } from '../ui/mergeClasses';
import { SectionHeading } from '../ui/SectionHeading';
import { Text } from '../ui/Text';
import { DialAnimation } from './DialAnimation';
import { GestureAnimation } from './GestureAnimation';

const ITEM_TYPES = ['flag', 'find'] as const;

export function GestureGuide(): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const dialTextClass = isLargeText ? 'text-center' : undefined;

  return (
    <View className="gap-3">
      <SectionHeading title={t('watch.guide.title')} />
      <View className={mergeClasses('gap-3', !isLargeText && 'flex-row')}>
        {ITEM_TYPES.map((type) => (
          <GlowCard
            key={type}
            tone={WATCH_ITEM_STYLES[type].tone}
            className={mergeClasses('items-center px-3 pb-4 pt-2', !isLargeText && 'flex-1')}
          >
            <GestureAnimation type={type} />
            <Text variant="heading" className="mt-1 text-center">
              {t(`watch.guide.${type}.gesture`)}
            </Text>
            <Text variant="footnote" color="foreground" className="text-center">
              {t(`watch.guide.${type}.result`)}
            </Text>
          </GlowCard>
        ))}
      </View>
      <GlowCard
        tone="trash"
        className={mergeClasses('items-center gap-x-3 py-3 pl-3 pr-4', !isLargeText && 'flex-row')}
      >
        <DialAnimation />
        <View className="shrink">
          <Text variant="heading" className={dialTextClass}>
            {t('watch.guide.dial.gesture')}
          </Text>
          <Text variant="footnote" color="foreground" className={dialTextClass}>
            {t('watch.guide.dial.result')}
          </Text>
        </View>
      </GlowCard>
    </View>
  );
}
