import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '../ui/SettingsRow';

export function PrivacyRow(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <SettingsRow
      icon="lock-closed-outline"
      label={t('account.privacy.title')}
      onPress={() => router.navigate('/privacy')}
    />
  );
}
