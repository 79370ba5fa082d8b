import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { NewPermissionButtons } from '../../../components/permissions/NewPermissionButtons';
import { PermissionList } from '../../../components/permissions/PermissionList';

export default function PermissionsScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen
      header={<ScreenHeader title={t('permissions.title')} />}
      footer={<NewPermissionButtons onOpenForm={router.navigate} />}
    >
      <PermissionList />
    </Screen>
  );
}
