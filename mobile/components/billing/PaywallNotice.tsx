import type { Tone } from '@furrow/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PaywallNoticeName } from '../../hooks/billing/usePaywall';
import { useAdapters } from '../../hooks/useServices';
import type { IconName } from '../ui/Icon';
import { Notice } from '../ui/Notice';

const APPEARANCES: Record<PaywallNoticeName, { tone: Tone; icon: IconName }> = {
  pending: { tone: 'accent', icon: 'time-outline' },
  unconfirmed: { tone: 'accent', icon: 'time-outline' },
  cancelled: { tone: 'neutral', icon: 'close-circle-outline' },
  inactive: { tone: 'neutral', icon: 'search-outline' },
  inUse: { tone: 'warning', icon: 'person-circle-outline' },
  purchaseFailed: { tone: 'error', icon: 'alert-circle-outline' },
  restoreFailed: { tone: 'warning', icon: 'cloud-offline-outline' },
  unavailable: { tone: 'warning', icon: 'cloud-offline-outline' },
  pricesUnreachable: { tone: 'warning', icon: 'cloud-offline-outline' },
  statusUnreachable: { tone: 'neutral', icon: 'cloud-offline-outline' },
};

export function PaywallNotice({ name }: { name: PaywallNoticeName }): ReactElement {
  const { t } = useTranslation();
  const store = t(`billing.stores.${useAdapters().billing.storeName}`);
  return (
    <Notice
      {...APPEARANCES[name]}
      title={t(`billing.notices.${name}.title`, { store })}
      message={t(`billing.notices.${name}.message`, { store })}
    />
  );
}
