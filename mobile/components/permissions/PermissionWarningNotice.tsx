import type { PermissionWarning } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../ui/Notice';

export function PermissionWarningNotice({ permission, reason }: PermissionWarning): ReactElement {
  const { t } = useTranslation();
  const { siteName, ownerName } = permission;
  return (
    <Notice
      icon="warning-outline"
      title={t(`permissions.hunt.warningTitles.${reason}`)}
      message={t('permissions.hunt.warning', { siteName, ownerName })}
    />
  );
}
