import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePreferences } from '../../hooks/usePreferences';
import { SettingsRow } from '../ui/SettingsRow';

export function ContributionsRow(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { contributeAnonData } = usePreferences();

  return (
    <SettingsRow
      icon="eye-off-outline"
      label={t('contributions.title')}
      value={contributeAnonData ? t('contributions.on') : t('contributions.off')}
      onPress={() => router.navigate('/contributions')}
    />
  );
}
