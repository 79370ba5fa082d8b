import type { Hunt } from '@furrow/core';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useConfirmDialog } from '../../../hooks/useConfirmDialog';
import { useAccount } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog';

export function DiscardHuntButton({ hunt }: { hunt: Hunt }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { huntService } = useAccount();
  const { showToast } = useToast();
  const [discardHunt] = useAsyncAction(
    'discardHunt',
    async () => {
      // Hunt Detail can be the screen below.
      router.dismissAll();
      await huntService.deleteHunt(hunt.id);
      showToast({ message: t('hunts.live.end.discarded') });
    },
    t('hunts.deletion.failed'),
  );
  const { openDialog, dialogProps } = useConfirmDialog({
    operation: 'discardHunt',
    afterConfirm: () => void discardHunt(),
  });

  return (
    <>
      <Button variant="secondary" label={t('hunts.summary.empty.discard')} onPress={openDialog} />
      <ConfirmDialog
        {...dialogProps}
        isDestructive
        icon="trash-outline"
        title={t('hunts.summary.empty.dialogTitle')}
        message={t('hunts.summary.empty.dialogMessage')}
        confirmLabel={t('hunts.summary.empty.confirm')}
      />
    </>
  );
}
