import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Paywall } from '../../hooks/billing/usePaywall';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAdapters } from '../../hooks/useServices';
import { Button } from '../ui/Button';

interface ManageSubscriptionButtonProps {
  paywall: Paywall;
  variant: 'glass' | 'secondary';
}

export function ManageSubscriptionButton({
  paywall,
  variant,
}: ManageSubscriptionButtonProps): ReactElement {
  const { t } = useTranslation();
  const { billing } = useAdapters();
  const [openSettings] = useAsyncAction(
    'openSubscriptionSettings',
    // iOS shows the settings as a sheet inside the app, so no foreground event follows.
    () =>
      billing.openSubscriptionSettings(paywall.subscription?.period).then(paywall.reloadBilling),
    t('billing.openFailed'),
  );
  return (
    <Button variant={variant} size="compact" label={t('billing.manage')} onPress={openSettings} />
  );
}
