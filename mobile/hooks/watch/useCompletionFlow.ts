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
  /** Passes over the finds that have been deleted. */
  showNextFind: () => void;
}

/**
 * Steps through the quick finds that exist on mount. Neither an arrival nor an undo from the watch
 * replaces the open form.
 */
export function useCompletionFlow(huntId?: string): CompletionFlow {
  const { stores } = useAccount();
  const [initialFinds] = useState(() => selectQuickFinds(stores.find.getState().getAll(), huntId));
  const finds = useStore(
    stores.find,
    useShallow(({ getById }) => initialFinds.map(({ id }) => getById(id))),
  );
  const remainingCount = useStore(
    stores.find,
    ({ getAll }) => selectQuickFinds(getAll(), huntId).length,
  );
  const [stepIndex, setStepIndex] = useState(0);

  return {
    find: finds[stepIndex] ?? initialFinds[stepIndex],
    stepNumber: stepIndex + 1,
    stepCount: initialFinds.length,
    savedCount: finds.filter((find) => find?.needsCompletion === false).length,
    remainingCount,
    showNextFind: () => setStepIndex(finds.findIndex((find, index) => index > stepIndex && find)),
  };
}
