import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { PermissionList } from '../../../components/permissions/PermissionList';
import { Button } from '../../../components/ui/Button';

export default function PermissionsScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen
      header={<ScreenHeader title={t('permissions.title')} />}
      footer={
        <Button
          icon="add"
          label={t('permissions.newRequest')}
          onPress={() => router.navigate('/permissions/new')}
        />
      }
    >
      <PermissionList />
    </Screen>
  );
}
