import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '../ui/SettingsRow';

export function ImportRow(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <SettingsRow
      icon="download-outline"
      label={t('import.title')}
      onPress={() => router.navigate('/import')}
    />
  );
}
