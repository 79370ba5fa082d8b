import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import type { DraftEditor, DraftState } from '../../services/finds/draftEditor';
import { hasDraftChanges } from '../../services/finds/findDraft';
import { useAsyncAction } from '../useAsyncAction';

interface DiscardGuard {
  leaveForm: (onLeft: () => void) => void;
  dialogProps: {
    isVisible: boolean;
    isPending: boolean;
    onConfirm: () => void;
    onClose: () => void;
    onClosed: () => void;
  };
}

function hasUnsavedInput({ draft, isClosed, pendingPhotoCount }: DraftState): boolean {
  return !isClosed && (hasDraftChanges(draft) || pendingPhotoCount > 0);
}

/** Asks before input is lost to the close button, Android's back button or the swipe gesture. */
export function useDiscardGuard(editor: DraftEditor): DiscardGuard {
  const navigation = useNavigation();
  const isGuarded = useStore(editor.store, hasUnsavedInput);
  const [isVisible, setIsVisible] = useState(false);
  const onLeftRef = useRef<() => void>(null);
  const [confirmDiscard, isPending] = useAsyncAction('discardDraft', async () => {
    await editor.discardDraft();
    setIsVisible(false);
  });

  function leaveForm(onLeft: () => void): void {
    if (hasUnsavedInput(editor.store.getState())) {
      Keyboard.dismiss();
      onLeftRef.current = onLeft;
      setIsVisible(true);
    } else {
      void editor.discardDraft();
      onLeft();
    }
  }

  usePreventRemove(isGuarded, ({ data }) => leaveForm(() => navigation.dispatch(data.action)));

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        // A draft without changes can still be stored, or own the files of removed photos.
        if (!hasUnsavedInput(editor.store.getState())) void editor.discardDraft();
      }),
    [editor, navigation],
  );

  return {
    leaveForm,
    dialogProps: {
      isVisible,
      isPending,
      onConfirm: confirmDiscard,
      onClose: () => setIsVisible(false),
      onClosed() {
        if (editor.store.getState().isClosed) onLeftRef.current?.();
      },
    },
  };
}
