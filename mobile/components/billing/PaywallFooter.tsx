import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Paywall } from '../../hooks/billing/usePaywall';
import { useGoBack } from '../../hooks/useGoBack';
import { useAdapters } from '../../hooks/useServices';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

export function PaywallFooter({ paywall }: { paywall: Paywall }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { storeName } = useAdapters().billing;
  const { proState, notice, plans, selectedPlan: plan, isPurchasing, isRestoring } = paywall;

  if (proState === 'active' || notice === 'pending') {
    // The App Store does not report a declined request, so `pending` can be outdated.
    const canAskAgain = notice === 'pending' && storeName === 'appStore';
    return (
      <>
        <Button label={t('common.done')} onPress={goBack} />
        {canAskAgain && plan && (
          <Button
            variant="text"
            size="compact"
            label={t('billing.askAgain')}
            isLoading={isPurchasing}
            onPress={() => paywall.purchasePlan(plan.period)}
          />
        )}
      </>
    );
  }
  if (notice === 'unconfirmed') {
    return (
      <Button
        label={t('common.tryAgain')}
        isLoading={paywall.isResubmitting}
        onPress={paywall.resubmitPurchases}
      />
    );
  }
  if (plans === 'unreachable') {
    return <Button label={t('common.tryAgain')} onPress={paywall.reloadBilling} />;
  }

  const label = plan
    ? t('billing.subscribeFor', {
        price: plan.displayPrice,
        unit: t(`billing.plans.${plan.period}.unit`),
      })
    : t('billing.subscribe');
  return (
    <>
      <Button
        variant="accent"
        label={label}
        isLoading={isPurchasing}
        isDisabled={!plan || isRestoring}
        onPress={() => plan && paywall.purchasePlan(plan.period)}
      />
      <Text variant="caption" maxFontSizeMultiplier={1.5} className="text-center">
        {t('billing.renewalSummary')}
      </Text>
    </>
  );
}
