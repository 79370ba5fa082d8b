import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionHeading } from '../ui/SectionHeading';
import { Text } from '../ui/Text';
import { FeatureRow } from './FeatureRow';

const FEATURES = [
  { name: 'heatmap', icon: 'flame-outline', tone: 'accent' },
  { name: 'grid', icon: 'grid-outline', tone: 'flag' },
  { name: 'offline', icon: 'cloud-download-outline', tone: 'info' },
  { name: 'overlays', icon: 'layers-outline', tone: 'relic' },
  { name: 'compliance', icon: 'shield-checkmark-outline', tone: 'success' },
  { name: 'export', icon: 'archive-outline', tone: 'token' },
] as const;

export function ProFeatures(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-3">
      <SectionHeading title={t('billing.featuresTitle')} />
      {FEATURES.map(({ name, icon, tone }) => (
        <FeatureRow
          key={name}
          icon={icon}
          tone={tone}
          title={t(`billing.features.${name}.title`)}
          hint={t(`billing.features.${name}.hint`)}
        />
      ))}
      <Text variant="footnote">{t('billing.alwaysFree')}</Text>
    </View>
  );
}
