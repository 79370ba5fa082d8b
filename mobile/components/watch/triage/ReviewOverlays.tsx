import type { ReactElement } from 'react';

import { WATCH_ITEM_STYLES } from '../../../constants/watchItems';
import type { WatchReview } from '../../../hooks/watch/useWatchReview';
import { PinPlacementModal } from '../../finds/PinPlacementModal';
import { DiscardItemDialog } from './DiscardItemDialog';
import { HuntChoiceSheet } from './HuntChoiceSheet';

export function ReviewOverlays({ review }: { review: WatchReview }): ReactElement | null {
  const { item, step, closeOverlay } = review;
  if (!item) return null;

  return (
    <>
      <HuntChoiceSheet
        isVisible={step === 'hunt'}
        item={item}
        onChoose={review.chooseHunt}
        onClose={closeOverlay}
        onClosed={review.handleHuntSheetClosed}
      />
      <PinPlacementModal
        isVisible={step === 'pin'}
        glyph={WATCH_ITEM_STYLES[item.type].glyph}
        initialFindspot={null}
        huntId={item.huntId}
        onConfirm={review.confirmPosition}
        onClose={closeOverlay}
      />
      <DiscardItemDialog
        isVisible={step === 'discard'}
        findNumber={item.findNumber}
        isPending={review.isDiscarding}
        onConfirm={review.confirmDiscard}
        onClose={closeOverlay}
      />
    </>
  );
}
