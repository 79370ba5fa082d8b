import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

export interface UnsavedChangesGuard {
  /** Turns the guard off at once, for a navigation that directly follows a save. */
  disableGuard: () => void;
  dialogProps: {
    isVisible: boolean;
    onConfirm: () => void;
    onClose: () => void;
    onClosed: () => void;
  };
}

/** Asks before a screen with `hasChanges` is removed, whichever control or gesture removes it. */
export function useUnsavedChangesGuard(hasChanges: boolean): UnsavedChangesGuard {
  const navigation = useNavigation();
  const [isVisible, setIsVisible] = useState(false);
  const isDisabledRef = useRef(false);
  const resumeNavigationRef = useRef<() => void>(null);

  function disableGuard(): void {
    isDisabledRef.current = true;
  }

  usePreventRemove(hasChanges, ({ data }) => {
    if (isDisabledRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    Keyboard.dismiss();
    resumeNavigationRef.current = () => navigation.dispatch(data.action);
    setIsVisible(true);
  });

  return {
    disableGuard,
    dialogProps: {
      isVisible,
      onConfirm() {
        disableGuard();
        setIsVisible(false);
      },
      onClose: () => setIsVisible(false),
      onClosed() {
        if (isDisabledRef.current) resumeNavigationRef.current?.();
      },
    },
  };
}
