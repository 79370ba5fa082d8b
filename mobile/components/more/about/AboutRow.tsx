import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '../../ui/SettingsRow';

export function AboutRow(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <SettingsRow
      icon="information-circle-outline"
      label={t('more.about.title')}
      onPress={() => router.navigate('/about')}
    />
  );
}
