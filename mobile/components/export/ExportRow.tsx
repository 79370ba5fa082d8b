import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProAccess } from '../../hooks/pro/useProAccess';
import { ProBadge } from '../pro/ProBadge';
import { SettingsRow } from '../ui/SettingsRow';

export function ExportRow(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { hasPro, runProAction } = useProAccess();
  return (
    <SettingsRow
      icon="archive-outline"
      label={t('dataExport.title')}
      trailing={!hasPro && <ProBadge />}
      onPress={() => runProAction(() => router.navigate('/export'))}
    />
  );
}
