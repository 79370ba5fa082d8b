import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusPill } from '../ui/StatusPill';

/** The plain badge marks a Pro feature. With `hasIcon`, it marks a Pro user. */
export function ProBadge({ hasIcon = false }: { hasIcon?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusPill tone="accent" icon={hasIcon ? 'sparkles' : undefined} label={t('billing.badge')} />
  );
}
