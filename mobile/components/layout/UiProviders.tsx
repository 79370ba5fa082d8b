import { COLORS } from '@furrow/theme';
import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ToastProvider } from '../ui/ToastProvider';

/** The safe-area provider is not here, because `ExpoRoot` mounts one. */
export function UiProviders({ children }: PropsWithChildren): ReactElement {
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: COLORS.background }}>
      <KeyboardProvider>
        <ToastProvider>{children}</ToastProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
