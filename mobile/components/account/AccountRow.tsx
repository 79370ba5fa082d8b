import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useSession } from '../../hooks/useSession';
import { getAccountName } from '../../utils/account/authTexts';
import { SettingsRow } from '../ui/SettingsRow';

export function AccountRow(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { user } = useSession();
  const isLargeText = useIsLargeText();

  return (
    <SettingsRow
      icon="person-circle-outline"
      label={t('account.title')}
      hint={user && !isLargeText ? getAccountName(user) : undefined}
      onPress={() => router.navigate('/account')}
    />
  );
}
