import { useEffect, useId, type PropsWithChildren, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ModalIdContext, useToast } from '../../hooks/useToast';
import { TapShield } from './TapShield';

/** A native modal is a separate window, so it needs its own gesture root, toast and `TapShield`. */
export function ModalRoot({
  isVisible,
  children,
}: PropsWithChildren<{ isVisible: boolean }>): ReactElement {
  const { registerModal } = useToast();
  const modalId = useId();

  useEffect(
    () => (isVisible ? registerModal(modalId) : undefined),
    [isVisible, modalId, registerModal],
  );

  return (
    <GestureHandlerRootView>
      <ModalIdContext value={modalId}>{children}</ModalIdContext>
      <TapShield />
    </GestureHandlerRootView>
  );
}
