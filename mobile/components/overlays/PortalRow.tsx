import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProAccess } from '../../hooks/billing/useProAccess';
import { ProBadge } from '../billing/ProBadge';
import { SettingsRow } from '../ui/SettingsRow';

export function PortalRow(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { hasPro } = useProAccess();

  return (
    <SettingsRow
      icon="desktop-outline"
      label={t('overlays.portal.title')}
      hint={t('overlays.portal.rowHint')}
      trailing={!hasPro && <ProBadge />}
      onPress={() => router.navigate('/portal')}
    />
  );
}
