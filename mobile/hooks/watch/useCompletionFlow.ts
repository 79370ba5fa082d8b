import type { Find } from '@furrow/core';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { selectQuickFinds } from '../../services/watch/watchItems';
import { useAccount } from '../useServices';

interface CompletionFlow {
  /** Undefined once every find has been saved, skipped or discarded. */
  find: Find | undefined;
  stepNumber: number;
  stepCount: number;
  savedCount: number;
  remainingCount: number;
  showNextFind: () => void;
}

/** Steps through the quick finds that exist on mount, so that an arrival never replaces the form. */
export function useCompletionFlow(huntId?: string): CompletionFlow {
  const { stores } = useAccount();
  const [findIds] = useState(() =>
    selectQuickFinds(stores.find.getState().getAll(), huntId).map(({ id }) => id),
  );
  const finds = useStore(
    stores.find,
    useShallow((records) => findIds.map(records.getById)),
  );
  const [firstOpenIndex, setFirstOpenIndex] = useState(0);
  // A find that is deleted, here or by an undo on the watch, is skipped.
  const stepIndex = finds.findIndex((find, index) => index >= firstOpenIndex && find !== undefined);

  return {
    find: finds[stepIndex],
    stepNumber: stepIndex + 1,
    stepCount: findIds.length,
    savedCount: finds.filter((find) => find?.needsCompletion === false).length,
    remainingCount: finds.filter((find) => find?.needsCompletion).length,
    showNextFind: () => setFirstOpenIndex(stepIndex + 1),
  };
}
