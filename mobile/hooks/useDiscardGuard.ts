import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { Keyboard } from 'react-native';

import { useConfirmDialog, type ConfirmDialogState } from './useConfirmDialog';

export interface DiscardGuard {
  /** Calls `onLeave`, after a confirmation if there are changes. */
  leaveForm: (onLeave: () => void) => void;
  /** Turns the guard off before the next render, for a navigation that directly follows a save. */
  disableGuard: () => void;
  /** For `DiscardChangesDialog`. The dialog of a sheet or a modal is rendered inside it. */
  dialogProps: ConfirmDialogState['dialogProps'];
}

interface DiscardGuardOptions {
  /** Deletes changes that are stored outside the form. */
  onDiscard?: () => Promise<void>;
  /** A modal closes only through `leaveForm`, so its screen's navigation is not guarded. */
  isModal?: boolean;
}

/** Asks before a form with `hasChanges` is left, whichever control or gesture leaves it. */
export function useDiscardGuard(
  hasChanges: boolean,
  { onDiscard, isModal = false }: DiscardGuardOptions = {},
): DiscardGuard {
  const navigation = useNavigation();
  const isDisabledRef = useRef(false);
  const { openDialog, dialogProps } = useConfirmDialog<() => void>({
    operation: 'discardChanges',
    onConfirm: onDiscard,
    afterConfirm(onLeave) {
      disableGuard();
      onLeave();
    },
  });

  function disableGuard(): void {
    isDisabledRef.current = true;
  }

  function leaveForm(onLeave: () => void): void {
    if (!hasChanges || isDisabledRef.current) return onLeave();
    Keyboard.dismiss();
    openDialog(onLeave);
  }

  usePreventRemove(hasChanges && !isModal, ({ data }) =>
    leaveForm(() => navigation.dispatch(data.action)),
  );

  return { leaveForm, disableGuard, dialogProps };
}
