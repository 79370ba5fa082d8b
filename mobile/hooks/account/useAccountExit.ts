import { useStore } from 'zustand';

import { getUnsyncedCount } from '../../services/sync/syncState';
import { useIsHuntInProgress } from '../hunts/live/useIsHuntInProgress';
import { useConfirmDialog, type ConfirmDialogState } from '../useConfirmDialog';
import { useAccount } from '../useServices';

interface AccountExit extends ConfirmDialogState {
  /** Why the exit can lose data: a hunt is in progress, or `unsyncedCount` is above 0. */
  warning: 'endsHunt' | 'unsynced' | null;
}

/** The confirmation of a sign-out or a deletion. When `action` fails, the dialog stays open. */
export function useAccountExit(
  operation: string,
  action: () => Promise<void>,
  errorMessage?: string,
): AccountExit {
  const dialog = useConfirmDialog({ operation, errorMessage, onConfirm: action });
  const isHuntInProgress = useIsHuntInProgress();
  const unsyncedCount = useStore(useAccount().syncService.store, getUnsyncedCount);
  const syncWarning = unsyncedCount > 0 ? 'unsynced' : null;

  return {
    ...dialog,
    warning: isHuntInProgress ? 'endsHunt' : syncWarning,
  };
}
