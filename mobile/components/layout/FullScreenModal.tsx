import { COLORS } from '@furrow/theme';
import type { ReactElement, ReactNode } from 'react';
import { Modal, View } from 'react-native';

import { ModalRoot } from '../ui/ModalRoot';

interface FullScreenModalProps {
  isVisible: boolean;
  /** Read by screen readers; not displayed. */
  title: string;
  /** Called for Android's back button and the screen reader's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/** Covers a screen that stays mounted. `children` mount again on each opening. */
export function FullScreenModal({
  isVisible,
  title,
  onClose,
  children,
}: FullScreenModalProps): ReactElement {
  return (
    <Modal
      visible={isVisible}
      aria-label={title}
      animationType="fade"
      backdropColor={COLORS.background}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => onClose()}
    >
      <ModalRoot isVisible={isVisible}>
        <View className="flex-1 bg-background" onAccessibilityEscape={onClose}>
          {children}
        </View>
      </ModalRoot>
    </Modal>
  );
}
