import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useScale } from '../../hooks/useScale';

const MIN_TARGET_SIZE_DP = 48;

interface WearButtonProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

export function WearButton({ style, ...pressableProps }: WearButtonProps): ReactElement {
  const minHeight = MIN_TARGET_SIZE_DP * useScale();

  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        styles.button,
        { minHeight },
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
