import { useState } from 'react';
import { useStore } from 'zustand';

import { getUnsyncedCount } from '../../services/sync/syncState';
import { useIsHuntInProgress } from '../hunts/live/useIsHuntInProgress';
import { useAsyncAction } from '../useAsyncAction';
import { useAccount } from '../useServices';

interface AccountExit {
  openDialog: () => void;
  dialogProps: {
    isVisible: boolean;
    isPending: boolean;
    onClose: () => void;
    onConfirm: () => void;
  };
  /** What the server does not have yet. */
  warning: 'endsHunt' | 'unsynced' | null;
}

/** The confirmation of a sign-out or a deletion. When `action` fails, the dialog stays open. */
export function useAccountExit(
  operation: string,
  action: () => Promise<void>,
  errorMessage?: string,
): AccountExit {
  const [isVisible, setIsVisible] = useState(false);
  const [onConfirm, isPending] = useAsyncAction(operation, action, errorMessage);
  const isHuntInProgress = useIsHuntInProgress();
  const unsyncedCount = useStore(useAccount().syncService.store, getUnsyncedCount);
  const syncWarning = unsyncedCount > 0 ? 'unsynced' : null;

  return {
    openDialog: () => setIsVisible(true),
    dialogProps: { isVisible, isPending, onConfirm, onClose: () => setIsVisible(false) },
    warning: isHuntInProgress ? 'endsHunt' : syncWarning,
  };
}
