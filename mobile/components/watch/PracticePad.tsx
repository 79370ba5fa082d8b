import { buildGestureResponder } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { WATCH_ITEM_STYLES } from '../../constants/watchItems';
import { usePracticePad } from '../../hooks/watch/usePracticePad';
import { Glow } from '../ui/Glow';
import { Icon } from '../ui/Icon';
import { mergeClasses } from '../ui/mergeClasses';
import { SectionHeading } from '../ui/SectionHeading';
import { Text } from '../ui/Text';
import { ItemDisc } from './ItemDisc';

const IDLE_ICONS = { ready: 'radio-button-on-outline', ignored: 'close-circle-outline' } as const;

export function PracticePad(): ReactElement {
  const { t } = useTranslation();
  const { outcome, isSequenceOpen, dispatchEvent } = usePracticePad();
  const isItem = outcome === 'flag' || outcome === 'find';

  return (
    <View className="gap-3">
      <SectionHeading title={t('watch.practice.title')} detail={t('watch.practice.detail')} />
      <View className="items-center gap-3 rounded-card bg-surface px-4 pb-3 pt-5">
        <View
          {...buildGestureResponder(dispatchEvent)}
          accessible
          role="button"
          aria-label={t('watch.practice.label')}
          className={mergeClasses(
            'h-52 w-52 items-center justify-center gap-2 overflow-hidden rounded-full border-[6px] border-selection bg-background px-3',
            isSequenceOpen && 'border-primary',
          )}
          // The content can change during a contact, and an unmounted target reports no release.
          style={{ pointerEvents: 'box-only' }}
        >
          {isItem && <Glow tone={WATCH_ITEM_STYLES[outcome].tone} edge="top" />}
          <View className="h-14 justify-center">
            {isItem ? (
              <ItemDisc type={outcome} size={56} />
            ) : (
              <Icon name={IDLE_ICONS[outcome]} size={48} color="secondary" />
            )}
          </View>
          <Text variant="bodyBold" maxFontSizeMultiplier={1.4} className="select-none text-center">
            {t(`watch.practice.${outcome}.title`)}
          </Text>
        </View>
        <Text variant="footnote" aria-live="polite" className="min-h-10 text-center">
          {t(`watch.practice.${outcome}.hint`)}
        </Text>
      </View>
    </View>
  );
}
