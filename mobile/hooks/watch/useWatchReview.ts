import type { WatchItemPosition } from '@furrow/core';
import { useState } from 'react';

import type { ItemPlacement } from '../../services/watch/watchRecords';
import type { UnassignedItem } from '../../services/watch/watchReviewService';
import { playHaptic } from '../../utils/haptics';
import { formatWatchItemText } from '../../utils/watch/watchItemText';
import { useAsyncAction } from '../useAsyncAction';
import { useAccount } from '../useServices';
import { useToast } from '../useToast';

/** `huntChosen` lasts while the hunt sheet closes, because iOS cannot open the map before that. */
type ReviewStep = 'closed' | 'hunt' | 'huntChosen' | 'pin' | 'discard';

export interface WatchReview {
  /** The item under review. It stays set while its overlay closes. */
  item: UnassignedItem | null;
  step: ReviewStep;
  isDiscarding: boolean;
  /** Asks for the item's hunt, its position, or both, and then saves it. */
  startPlacement: (item: UnassignedItem) => void;
  startDiscard: (item: UnassignedItem) => void;
  chooseHunt: (huntId: string | null) => void;
  handleHuntSheetClosed: () => void;
  confirmPosition: (position: WatchItemPosition) => void;
  confirmDiscard: () => void;
  closeOverlay: () => void;
}

export function useWatchReview(): WatchReview {
  const { showToast } = useToast();
  const { watchReviewService } = useAccount();
  const [item, setItem] = useState<UnassignedItem | null>(null);
  const [step, setStep] = useState<ReviewStep>('closed');

  function openStep(nextItem: UnassignedItem, nextStep: ReviewStep): void {
    setItem(nextItem);
    setStep(nextStep);
  }

  const [saveItem] = useAsyncAction('saveWatchItem', async (placement: ItemPlacement) => {
    // A closing overlay still takes presses.
    if (!item || step === 'closed') return;
    await watchReviewService.saveItem(item, placement);
    setStep('closed');
    playHaptic('success');
    showToast({ message: formatWatchItemText('watch.triage.review.saved', item.findNumber) });
  });

  const [confirmDiscard, isDiscarding] = useAsyncAction('discardWatchItem', async () => {
    if (item) await watchReviewService.discardItem(item);
    setStep('closed');
  });

  return {
    item,
    step,
    isDiscarding,
    confirmDiscard,
    startPlacement: (nextItem) => openStep(nextItem, nextItem.huntId ? 'pin' : 'hunt'),
    startDiscard: (nextItem) => openStep(nextItem, 'discard'),
    handleHuntSheetClosed: () => setStep((current) => (current === 'huntChosen' ? 'pin' : current)),
    confirmPosition: (position) => saveItem({ huntId: item?.huntId ?? null, position }),
    closeOverlay: () => setStep('closed'),

    chooseHunt(huntId) {
      if (!item || step !== 'hunt') return;
      if (item.position) void saveItem({ huntId, position: item.position });
      else openStep({ ...item, huntId }, 'huntChosen');
    },
  };
}
