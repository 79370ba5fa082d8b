import type { Find } from '@furrow/core';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { selectQuickFinds } from '../../services/watch/quickFinds';
import { useAsyncAction } from '../useAsyncAction';
import { useAccount } from '../useServices';

interface CompletionFlow {
  /** Undefined once every find has been saved, skipped or discarded. */
  find: Find | undefined;
  stepNumber: number;
  stepCount: number;
  savedCount: number;
  remainingCount: number;
  showNextFind: () => void;
  startDiscard: () => void;
  discardDialog: {
    findNumber: number | null;
    isVisible: boolean;
    isPending: boolean;
    onConfirm: () => void;
    onClose: () => void;
  };
}

/** Steps through the quick finds that exist on mount, so that an arrival never replaces the form. */
export function useCompletionFlow(huntId?: string): CompletionFlow {
  const { findService, stores } = useAccount();
  const [findIds] = useState(() =>
    selectQuickFinds(stores.find.getState().getAll(), huntId).map(({ id }) => id),
  );
  const finds = useStore(
    stores.find,
    useShallow((records) => findIds.map(records.getById)),
  );
  const [firstOpenIndex, setFirstOpenIndex] = useState(0);
  const [discardTarget, setDiscardTarget] = useState<Find>();
  const [isDiscardVisible, setIsDiscardVisible] = useState(false);
  // A find that is deleted, here or by an undo on the watch, is passed over.
  const stepIndex = finds.findIndex((find, index) => index >= firstOpenIndex && find !== undefined);

  const [confirmDiscard, isDiscarding] = useAsyncAction('discardQuickFind', async () => {
    if (discardTarget && stores.find.getState().getById(discardTarget.id)) {
      await findService.deleteFind(discardTarget.id);
    }
    setIsDiscardVisible(false);
  });

  return {
    find: finds[stepIndex],
    stepNumber: stepIndex + 1,
    stepCount: findIds.length,
    savedCount: finds.filter((find) => find?.needsCompletion === false).length,
    remainingCount: finds.filter((find) => find?.needsCompletion).length,
    showNextFind: () => setFirstOpenIndex(stepIndex + 1),
    startDiscard() {
      setDiscardTarget(finds[stepIndex]);
      setIsDiscardVisible(true);
    },
    discardDialog: {
      findNumber: discardTarget?.findNumber ?? null,
      isVisible: isDiscardVisible,
      isPending: isDiscarding,
      onConfirm: confirmDiscard,
      onClose: () => setIsDiscardVisible(false),
    },
  };
}
