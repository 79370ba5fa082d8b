import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Paywall } from '../../hooks/billing/usePaywall';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Text } from '../ui/Text';
import { HeatmapHero } from './HeatmapHero';

export function PaywallHeading({ paywall }: { paywall: Paywall }): ReactElement {
  const { t } = useTranslation();
  const { proState, expiry } = paywall;
  const isLargeText = useIsLargeText();
  return (
    <View className="gap-1">
      {!isLargeText && <HeatmapHero />}
      <Text role="heading" variant="title" className="mt-2 text-center">
        {t(`billing.headings.${proState}.title`)}
      </Text>
      <Text variant="footnote" className="text-center">
        {t(`billing.headings.${proState}.message`, { date: expiry?.date ?? '' })}
      </Text>
    </View>
  );
}
