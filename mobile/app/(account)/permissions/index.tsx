import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { NewPermissionButtons } from '../../../components/permissions/NewPermissionButtons';
import { PermissionList } from '../../../components/permissions/PermissionList';
import { useIsLargeText } from '../../../hooks/useIsLargeText';

export default function PermissionsScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const isLargeText = useIsLargeText();
  const buttons = <NewPermissionButtons onOpenForm={router.navigate} />;
  return (
    <Screen
      header={<ScreenHeader title={t('permissions.title')} />}
      footer={!isLargeText && buttons}
    >
      <PermissionList footer={isLargeText ? buttons : null} />
    </Screen>
  );
}
