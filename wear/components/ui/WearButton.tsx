import { useRef, type ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useAppearanceGuard } from '../../hooks/useAppearanceGuard';
import { useScale } from '../../hooks/useScale';

const MIN_TARGET_SIZE_DP = 48;

export interface WearButtonProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** Ignores a touch that starts just after it appeared. */
export function WearButton({
  style,
  onPress,
  onPressIn,
  ...pressableProps
}: WearButtonProps): ReactElement {
  const minHeight = MIN_TARGET_SIZE_DP * useScale();
  const canPress = useAppearanceGuard();
  const isTouchIgnored = useRef(false);

  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.button, { minHeight }, style, pressed && styles.pressed]}
      onPressIn={(event) => {
        isTouchIgnored.current = !canPress();
        if (!isTouchIgnored.current) onPressIn?.(event);
      }}
      onPress={(event) => {
        if (!isTouchIgnored.current) onPress?.(event);
        isTouchIgnored.current = false;
      }}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
