import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { ParagraphSection } from '../ui/ParagraphSection';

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
    <ParagraphSection
      title={t('watch.tips.title')}
      tone="flag"
      paragraphs={tips.map(({ name, icon }) => ({
        icon,
        title: t(`watch.tips.${name}.title`),
        message: t(`watch.tips.${name}.text`),
      }))}
    />
  );
}
