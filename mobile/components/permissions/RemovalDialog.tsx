import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useGoBack } from '../../hooks/useGoBack';
import { useModalFlow } from '../../hooks/useModalFlow';
import { useAccount } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { ConfirmDialog } from '../ui/ConfirmDialog';

interface RemovalDialogProps {
  permissionId: string;
  removal: 'revoke' | 'delete';
  onClose: () => void;
}

/** Opens on mount. `applyRemoval` runs after it has closed, because a deletion unmounts its screen. */
export function RemovalDialog({
  permissionId,
  removal,
  onClose,
}: RemovalDialogProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { permissionService } = useAccount();
  const { showToast } = useToast();
  const flow = useModalFlow('confirm', onClose);
  const [applyRemoval] = useAsyncAction(`${removal}Permission`, async () => {
    if (removal === 'revoke') {
      await permissionService.revokePermission(permissionId);
    } else {
      goBack();
      await permissionService.deletePermission(permissionId);
    }
    showToast({ message: t(`permissions.${removal}.done`) });
  });

  return (
    <ConfirmDialog
      {...flow.getModalProps('confirm')}
      isDestructive
      icon={removal === 'revoke' ? 'ban-outline' : 'trash-outline'}
      title={t(`permissions.${removal}.title`)}
      message={t(`permissions.${removal}.message`)}
      confirmLabel={t(`permissions.${removal}.confirm`)}
      onConfirm={() => flow.endFlow(() => void applyRemoval())}
      onClose={() => flow.endFlow()}
    />
  );
}
