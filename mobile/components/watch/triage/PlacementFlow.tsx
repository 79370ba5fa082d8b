import { hasPosition, type WatchItemPosition } from '@furrow/core';
import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { WATCH_ITEM_STYLES } from '../../../constants/watchItems';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useModalFlow } from '../../../hooks/useModalFlow';
import { useAccount } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import type { WatchRecord } from '../../../services/watch/watchItems';
import { playHaptic } from '../../../utils/haptics';
import { formatWatchItemText } from '../../../utils/watch/watchItemText';
import { PinPlacementModal } from '../../finds/PinPlacementModal';
import { HuntChoiceSheet } from './HuntChoiceSheet';

interface PlacementFlowProps {
  item: WatchRecord;
  /** Called after a save or a cancellation. It must unmount the flow. */
  onEnd: () => void;
}

/** Asks for the item's hunt, its position, or both, and then saves them. */
export function PlacementFlow({ item, onEnd }: PlacementFlowProps): ReactElement {
  const router = useRouter();
  const { showToast } = useToast();
  const { watchItemService } = useAccount();
  const [huntId, setHuntId] = useState(item.huntId);
  const flow = useModalFlow<'hunt' | 'pin'>(item.huntId ? 'pin' : 'hunt', onEnd);

  const [placeItem] = useAsyncAction(
    'placeWatchItem',
    async (chosenHuntId: string, position?: WatchItemPosition) => {
      await watchItemService.placeItem(item, chosenHuntId, position);
      // `endFlow` waits for `onClosed`, which only the sheet has.
      if (position) onEnd();
      else flow.endFlow();
      playHaptic('success');
      showToast({ message: formatWatchItemText('watch.triage.unplaced.saved', item) });
    },
  );

  function chooseHunt(chosenHuntId: string): void {
    setHuntId(chosenHuntId);
    if (hasPosition(item)) void placeItem(chosenHuntId);
    else flow.switchModal('pin');
  }

  return (
    <>
      <HuntChoiceSheet
        {...flow.getModalProps('hunt')}
        item={item}
        onChoose={chooseHunt}
        onAddDetails={() => flow.endFlow(() => router.push(`/find/${item.id}/edit`))}
        onClose={() => flow.endFlow()}
      />
      {huntId && (
        <PinPlacementModal
          isVisible={flow.getModalProps('pin').isVisible}
          glyph={WATCH_ITEM_STYLES[item.type].glyph}
          initialFindspot={null}
          huntId={huntId}
          onConfirm={(position) => placeItem(huntId, position)}
          onClose={onEnd}
        />
      )}
    </>
  );
}
