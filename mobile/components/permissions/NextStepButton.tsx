import { getUnsignedAgreementType } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PermissionActions } from '../../hooks/permissions/usePermissionActions';
import { useStatusTimeMs } from '../../hooks/permissions/usePermissionEntries';
import type { PermissionEntry } from '../../utils/permissions/permissionList';
import { getSendErrors } from '../../validation/permissionSchemas';
import { Button } from '../ui/Button';

interface NextStepButtonProps {
  entry: PermissionEntry;
  actions: PermissionActions;
}

/** The main action of a permission that is not granted. */
export function NextStepButton({ entry, actions }: NextStepButtonProps): ReactElement {
  const { t } = useTranslation();
  const nowMs = useStatusTimeMs();
  const { permission, state, status } = entry;

  if (status === 'requested') {
    return (
      <Button
        icon="paper-plane-outline"
        label={
          state === 'unsent' ? t('permissions.detail.sendLink') : t('permissions.detail.sendAgain')
        }
        isLoading={actions.isLoadingLink}
        onPress={actions.reviewLink}
      />
    );
  }
  if (status === 'expired' && getUnsignedAgreementType(permission)) {
    return (
      <Button
        icon="calendar-outline"
        label={t('permissions.detail.renew')}
        onPress={actions.openForm}
      />
    );
  }
  if (status !== 'draft') {
    return (
      <Button
        icon="copy-outline"
        label={t('permissions.detail.copy')}
        onPress={actions.copyPermission}
      />
    );
  }
  if (getSendErrors(permission, nowMs).length > 0) {
    return <Button label={t('permissions.detail.finish')} onPress={actions.openForm} />;
  }
  return (
    <Button
      icon="paper-plane-outline"
      label={t('permissions.detail.send')}
      onPress={() => actions.setDialog({ type: 'send', shareUrl: null })}
    />
  );
}
