import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { PaywallFooter } from '../../components/pro/PaywallFooter';
import { PaywallHeading } from '../../components/pro/PaywallHeading';
import { PaywallTerms } from '../../components/pro/PaywallTerms';
import { PlanPicker } from '../../components/pro/PlanPicker';
import { ProFeatures } from '../../components/pro/ProFeatures';
import { SubscriptionCard } from '../../components/pro/SubscriptionCard';
import { usePaywall } from '../../hooks/pro/usePaywall';

export default function PaywallScreen(): ReactElement {
  const { t } = useTranslation();
  const paywall = usePaywall();
  const hasPro = paywall.proState === 'active';

  return (
    <ScrollScreen
      // The key returns the scroll position to the top when a purchase completes.
      key={paywall.proState}
      glowTone="accent"
      header={<ScreenHeader leading="close" title={t('pro.name')} />}
      footer={<PaywallFooter paywall={paywall} />}
    >
      <PaywallHeading paywall={paywall} />
      {hasPro ? <SubscriptionCard paywall={paywall} /> : <PlanPicker paywall={paywall} />}
      <ProFeatures />
      <PaywallTerms paywall={paywall} />
    </ScrollScreen>
  );
}
