import { useTranslation } from 'react-i18next';

import { playHaptic } from '../../../utils/haptics';
import { useAsyncAction } from '../../useAsyncAction';
import { useAccount } from '../../useServices';

export function useResumeHunt(): [resumeHunt: () => Promise<void>, isResuming: boolean] {
  const { t } = useTranslation();
  const { recordingService } = useAccount();

  return useAsyncAction(
    'resumeHunt',
    async () => {
      await recordingService.resumeHunt();
      playHaptic('impact');
    },
    t('hunts.live.start.failed'),
  );
}
