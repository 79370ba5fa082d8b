import type { PermissionStatus } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PERMISSION_STATUS_STYLES } from '../../constants/permissionStatus';
import { StatusPill } from '../ui/StatusPill';

export function PermissionStatusPill({ status }: { status: PermissionStatus }): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusPill {...PERMISSION_STATUS_STYLES[status]} label={t(`permissions.status.${status}`)} />
  );
}
