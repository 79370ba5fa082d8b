import { useRouter } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAccount } from '../../../hooks/useServices';
import { playHaptic } from '../../../utils/haptics';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import type { ModalProps } from '../../ui/ModalFrame';

export function EndHuntDialog({
  isVisible,
  onClose,
}: Pick<ModalProps, 'isVisible' | 'onClose'>): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { recordingService } = useAccount();
  const endedHuntIdRef = useRef<string>(null);
  const [endHunt, isEnding] = useAsyncAction('endHunt', async () => {
    const hunt = await recordingService.endHunt();
    endedHuntIdRef.current = hunt.id;
    playHaptic('success');
    onClose();
  });

  function openSummary(): void {
    if (endedHuntIdRef.current) router.push(`/hunt/${endedHuntIdRef.current}/summary`);
    endedHuntIdRef.current = null;
  }

  return (
    <ConfirmDialog
      icon="stop-circle-outline"
      title={t('hunts.live.end.title')}
      message={t('hunts.live.end.message')}
      confirmLabel={t('hunts.live.end.confirm')}
      cancelLabel={t('hunts.live.end.cancel')}
      isVisible={isVisible}
      isPending={isEnding}
      onConfirm={endHunt}
      onClose={onClose}
      onClosed={openSummary}
    />
  );
}
