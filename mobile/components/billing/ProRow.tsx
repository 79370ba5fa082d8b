import { getProState } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProAccess } from '../../hooks/billing/useProAccess';
import { useSession } from '../../hooks/useSession';
import { SettingsRow } from '../ui/SettingsRow';

export function ProRow(): ReactElement {
  const { t } = useTranslation();
  const { openPaywall } = useProAccess();
  const proState = getProState(useSession().user);
  return (
    <SettingsRow
      icon="sparkles-outline"
      label={t('billing.name')}
      value={t(`billing.states.${proState}`)}
      onPress={openPaywall}
    />
  );
}
