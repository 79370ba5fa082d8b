import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useIsHuntInProgress } from '../../hooks/hunts/live/useIsHuntInProgress';
import { useIsInForeground } from '../../hooks/useIsInForeground';
import { useAccount } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { playHaptic } from '../../utils/haptics';

/** Delays a prompt until the action that caused it has displayed its own toast or screen. */
const PROMPT_DELAY_MS = 1500;

/** Announces achievements, then requests a due store rating, while no toast or modal is open. */
export function MilestonePrompts(): null {
  const { t } = useTranslation();
  const { achievementService, storeRatingService } = useAccount();
  const toastStore = useToast();
  const { unannouncedCodes } = useStore(achievementService.store);
  const isRatingDue = useStore(storeRatingService.store, ({ status }) => status === 'due');
  const hasToastOrModal = useStore(
    toastStore,
    ({ toast, modalIds }) => !!toast || modalIds.length > 0,
  );
  const isHuntInProgress = useIsHuntInProgress();
  const isScreenIdle = useIsInForeground() && !hasToastOrModal;
  const shouldAnnounce = isScreenIdle && unannouncedCodes.length > 0;
  const shouldRequestRating = isScreenIdle && isRatingDue && !shouldAnnounce && !isHuntInProgress;

  useEffect(() => {
    if (!shouldAnnounce) return;
    const timeoutId = setTimeout(() => {
      // A toast can open between the last render and this timeout.
      if (toastStore.getState().toast) return;
      const names = unannouncedCodes.map((code) => t(`progress.achievements.${code}.name`));
      const values = { count: names.length, names: names.join(', ') };
      toastStore.showToast({ message: t('progress.badges.announcement', values) });
      playHaptic('success');
      achievementService.markAnnounced();
    }, PROMPT_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [achievementService, shouldAnnounce, t, toastStore, unannouncedCodes]);

  useEffect(() => {
    if (!shouldRequestRating) return;
    const timeoutId = setTimeout(storeRatingService.requestDueReview, PROMPT_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [storeRatingService, shouldRequestRating]);

  return null;
}
