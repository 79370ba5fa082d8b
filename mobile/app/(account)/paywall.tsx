import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PaywallFooter } from '../../components/billing/PaywallFooter';
import { PaywallHeading } from '../../components/billing/PaywallHeading';
import { PaywallNotice } from '../../components/billing/PaywallNotice';
import { PaywallTerms } from '../../components/billing/PaywallTerms';
import { PlanPicker } from '../../components/billing/PlanPicker';
import { ProFeatures } from '../../components/billing/ProFeatures';
import { SubscriptionCard } from '../../components/billing/SubscriptionCard';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { usePaywall } from '../../hooks/billing/usePaywall';
import { usePendingProAction } from '../../hooks/billing/useProAccess';
import { useIsLargeText } from '../../hooks/useIsLargeText';

export default function PaywallScreen(): ReactElement {
  const { t } = useTranslation();
  const paywall = usePaywall();
  const hasPro = paywall.proState === 'active';
  const isLargeText = useIsLargeText();
  const notice = paywall.notice && <PaywallNotice name={paywall.notice} />;
  usePendingProAction();

  return (
    <ScrollScreen
      // The key returns the scroll position to the top after a purchase, or for a notice there.
      key={`${paywall.proState}:${isLargeText && paywall.notice}`}
      glowTone="accent"
      header={<ScreenHeader leading="close" title={t('billing.name')} />}
      footer={
        <>
          {!isLargeText && notice}
          <PaywallFooter paywall={paywall} />
        </>
      }
    >
      {isLargeText && notice}
      <PaywallHeading paywall={paywall} />
      {hasPro ? <SubscriptionCard paywall={paywall} /> : <PlanPicker paywall={paywall} />}
      <ProFeatures />
      <PaywallTerms paywall={paywall} />
    </ScrollScreen>
  );
}
