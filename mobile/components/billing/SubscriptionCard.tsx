import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Paywall } from '../../hooks/billing/usePaywall';
import { useAdapters } from '../../hooks/useServices';
import { GlowCard } from '../ui/GlowCard';
import { StatusPill } from '../ui/StatusPill';
import { Text } from '../ui/Text';
import { ManageSubscriptionButton } from './ManageSubscriptionButton';

export function SubscriptionCard({ paywall }: { paywall: Paywall }): ReactElement {
  const { t } = useTranslation();
  const { billing } = useAdapters();
  const { expiry, subscription } = paywall;
  const renewalKey = subscription?.willRenew ? 'renews' : 'runs';
  const futureKey = subscription ? renewalKey : 'paid';
  const isFromOtherStore = subscription !== null && subscription.storeName !== billing.storeName;

  return (
    <GlowCard tone="accent" className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-3">
        <StatusPill tone="accent" icon="checkmark" label={t('billing.states.active')} />
        {subscription && (
          <Text variant="label">{t(`billing.plans.${subscription.period}.name`)}</Text>
        )}
      </View>
      <View className="gap-1">
        {expiry && (
          <Text variant="heading">
            {t(`billing.subscription.${expiry.isPast ? 'overdue' : futureKey}`, {
              date: expiry.date,
            })}
          </Text>
        )}
        {subscription && (
          <Text variant="footnote" color="foreground">
            {t('billing.subscription.billedBy', {
              store: t(`billing.stores.${subscription.storeName}`),
            })}
          </Text>
        )}
      </View>
      {!isFromOtherStore && <ManageSubscriptionButton variant="glass" paywall={paywall} />}
    </GlowCard>
  );
}
