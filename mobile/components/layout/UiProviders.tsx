import { COLORS } from '@furrow/theme';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useToast } from '../../hooks/useToast';
import type { Toast } from '../../store/toastStore';
import { TapShield } from '../ui/TapShield';

function announceToast({ message, detail }: Toast): void {
  AccessibilityInfo.announceForAccessibility(detail ? `${message}. ${detail.title}` : message);
}

/** The safe-area provider is not here, because `ExpoRoot` mounts one. */
export function UiProviders({ children }: PropsWithChildren): ReactElement {
  const toastStore = useToast();

  useEffect(
    () =>
      toastStore.subscribe(({ toast }, previousState) => {
        if (toast && toast !== previousState.toast) announceToast(toast);
      }),
    [toastStore],
  );

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: COLORS.background }}>
      <KeyboardProvider>{children}</KeyboardProvider>
      <TapShield />
    </GestureHandlerRootView>
  );
}
