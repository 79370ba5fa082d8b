import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProAccess } from '../../hooks/billing/useProAccess';
import { ProBadge } from '../billing/ProBadge';
import { SettingsRow } from '../ui/SettingsRow';

export function ExportRow(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { hasPro, runProAction } = useProAccess();
  return (
    <SettingsRow
      icon="archive-outline"
      label={t('export.title')}
      trailing={!hasPro && <ProBadge />}
      onPress={() => runProAction(() => router.navigate('/export'))}
    />
  );
}
