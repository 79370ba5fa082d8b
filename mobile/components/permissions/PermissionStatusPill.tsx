import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PERMISSION_STATUS_STYLES } from '../../constants/permissionStatus';
import type { DisplayStatus } from '../../utils/permissions/permissionList';
import { StatusPill } from '../ui/StatusPill';

export function PermissionStatusPill({ status }: { status: DisplayStatus }): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusPill {...PERMISSION_STATUS_STYLES[status]} label={t(`permissions.status.${status}`)} />
  );
}
