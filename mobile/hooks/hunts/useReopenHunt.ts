import type { Hunt } from '@furrow/core';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { getLocationProblem } from '../../services/location/locationProblem';
import { playHaptic } from '../../utils/haptics';
import { canReopenHunt } from '../../utils/hunts/canReopenHunt';
import { useAsyncAction } from '../useAsyncAction';
import { useRecords } from '../useRecords';
import { useAccount, useAdapters } from '../useServices';
import { useToast } from '../useToast';
import { useIsHuntInProgress } from './live/useIsHuntInProgress';

export interface ReopenAction {
  canReopen: boolean;
  isReopening: boolean;
  /** Opens the Map once the hunt is recording. */
  reopenHunt: () => Promise<void>;
}

/** Resumes a hunt that was ended by mistake. */
export function useReopenHunt(hunt: Hunt): ReopenAction {
  const { t } = useTranslation();
  const router = useRouter();
  const { clock } = useAdapters();
  const { locationService, recordingService, syncService } = useAccount();
  const { showToast } = useToast();
  const hunts = useRecords('hunt');
  const isHuntInProgress = useIsHuntInProgress();

  /** Resolves to the reason why the hunt cannot record, or to null. */
  async function prepareRecording(): Promise<string | null> {
    const problem = getLocationProblem(await locationService.requestWhileInUsePermission());
    if (problem) return t(`hunts.live.banners.${problem}.message`);
    const fetchResult = await syncService.fetchMedia(hunt.trackKey);
    if (fetchResult === 'available') return null;
    return t('hunts.reopening.missingTrack', { hint: t(`sync.fetchHints.${fetchResult}`) });
  }

  const [reopenHunt, isReopening] = useAsyncAction(
    'reopenHunt',
    async () => {
      const message = await prepareRecording();
      if (message) return showToast({ kind: 'error', message });
      await recordingService.reopenHunt(hunt.id);
      playHaptic('impact');
      router.dismissTo('/');
    },
    t('hunts.reopening.failed'),
  );

  const canReopen = !isHuntInProgress && canReopenHunt(hunt, hunts, clock.getNowMs());
  return { canReopen, isReopening, reopenHunt };
}
