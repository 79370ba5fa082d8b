import type { StoreName } from '@furrow/core';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import type { Paywall } from '../../hooks/billing/usePaywall';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAdapters } from '../../hooks/useServices';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { ManageSubscriptionButton } from './ManageSubscriptionButton';

/** Pro is sold under each store's standard terms. */
const TERMS_URLS: Record<StoreName, string> = {
  appStore: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
  playStore: 'https://play.google.com/about/play-terms/',
};

export function PaywallTerms({ paywall }: { paywall: Paywall }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { storeName } = useAdapters().billing;
  const [openTerms] = useAsyncAction(
    'openTerms',
    () => Linking.openURL(TERMS_URLS[storeName]),
    t('billing.openFailed'),
  );

  return (
    <View className="gap-2">
      {paywall.proState !== 'active' && (
        <Button
          variant="secondary"
          size="compact"
          label={t('billing.restore')}
          isLoading={paywall.isRestoring}
          isDisabled={paywall.isPurchasing}
          onPress={paywall.restorePurchases}
        />
      )}
      {paywall.proState === 'lapsed' && (
        <ManageSubscriptionButton variant="secondary" paywall={paywall} />
      )}
      <Text variant="caption" className="mt-2 text-center">
        {t('billing.renewalTerms', { store: t(`billing.stores.${storeName}`) })}
      </Text>
      <View className="flex-row flex-wrap justify-center">
        <Button variant="text" size="compact" label={t('billing.terms')} onPress={openTerms} />
        <Button
          variant="text"
          size="compact"
          label={t('billing.privacy')}
          onPress={() => router.navigate('/privacy')}
        />
      </View>
    </View>
  );
}
