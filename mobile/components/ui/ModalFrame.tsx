import { SPACING } from '@furrow/theme';
import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { ModalRoot } from './ModalRoot';
import { ModalToastArea } from './ModalToastArea';
import { Pressable } from './Pressable';

const OPEN_DURATION_MS = 260;
const CLOSE_DURATION_MS = 200;

export interface ModalProps {
  isVisible: boolean;
  /** Called for the backdrop, Android's back button and the screen reader's escape gesture. */
  onClose: () => void;
  /** Called once the modal has left the screen. iOS cannot present another modal before that. */
  onClosed?: () => void;
  title: string;
  children?: ReactNode;
}

/** The modal behind `Sheet` and `ConfirmDialog`. */
export function ModalFrame({
  isVisible,
  onClose,
  onClosed,
  title,
  placement,
  children,
}: ModalProps & { placement: 'bottom' | 'center' }): ReactElement {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const shouldSlide = placement === 'bottom' && !isMotionReduced;
  // On iOS `onModalHide` precedes the view controller's dismissal. Android has no `onDismiss`.
  const closedEventName = Platform.OS === 'ios' ? 'onDismiss' : 'onModalHide';

  return (
    <Modal
      isVisible={isVisible}
      aria-label={title}
      onBackButtonPress={() => onClose()}
      {...{ [closedEventName]: () => onClosed?.() }}
      animationIn={shouldSlide ? 'slideInUp' : 'fadeIn'}
      animationOut={shouldSlide ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={OPEN_DURATION_MS}
      animationOutTiming={CLOSE_DURATION_MS}
      backdropTransitionInTiming={OPEN_DURATION_MS}
      backdropTransitionOutTiming={CLOSE_DURATION_MS}
      customBackdrop={<View className="flex-1 bg-background" />}
      // On the JavaScript driver, the backdrop flashes when the modal closes.
      useNativeDriverForBackdrop
      deviceWidth={frame.width}
      deviceHeight={frame.height}
      statusBarTranslucent
      style={{ margin: 0 }}
    >
      <ModalRoot isVisible={isVisible}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          onAccessibilityEscape={onClose}
          style={{ flex: 1, paddingTop: insets.top + SPACING.md }}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={() => onClose()}
            className="absolute inset-0"
          />
          <ModalToastArea>{children}</ModalToastArea>
          {placement === 'center' && <View className="pointer-events-none flex-1" />}
        </KeyboardAvoidingView>
      </ModalRoot>
    </Modal>
  );
}
