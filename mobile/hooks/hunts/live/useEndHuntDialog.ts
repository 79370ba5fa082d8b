import { useRouter } from 'expo-router';

import { playHaptic } from '../../../utils/haptics';
import { useConfirmDialog, type ConfirmDialogState } from '../../useConfirmDialog';
import { useAccount } from '../../useServices';

/** `openDialog` takes the id of the hunt in progress, whose summary opens once it has ended. */
export function useEndHuntDialog(): ConfirmDialogState<string> {
  const router = useRouter();
  const { recordingService } = useAccount();

  return useConfirmDialog<string>({
    operation: 'endHunt',
    async onConfirm() {
      await recordingService.endHunt();
      playHaptic('success');
    },
    afterConfirm: (huntId) => router.push(`/hunt/${huntId}/summary`),
  });
}
