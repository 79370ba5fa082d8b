import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageScreen } from '../layout/MessageScreen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { Button } from '../ui/Button';

export function PermissionNotFound(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <MessageScreen
      header={<ScreenHeader />}
      illustration="notFound"
      title={t('permissions.notFound.title')}
      message={t('permissions.notFound.message')}
    >
      <Button
        label={t('permissions.notFound.action')}
        onPress={() => router.dismissTo('/permissions')}
      />
    </MessageScreen>
  );
}
