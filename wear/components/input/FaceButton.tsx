import { buildGestureResponder, type GestureEvent } from '@furrow/core';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useAppearanceGuard } from '../../hooks/useAppearanceGuard';
import { useWearServices } from '../../hooks/useWearServices';

interface FaceButtonProps extends Pick<ViewProps, 'style' | 'children'> {
  onPress(): void;
}

/**
 * Sends its touches to the gesture reducer, so that a double tap on it still logs a find. Just after
 * it appeared, a single tap counts as a tap on the face too.
 */
export function FaceButton({ style, children, onPress }: FaceButtonProps): ReactElement {
  const { clock, gestureService } = useWearServices();
  const canPress = useAppearanceGuard();
  const [isPressed, setIsPressed] = useState(false);

  function handleEvent(event: GestureEvent): void {
    setIsPressed(event.type === 'touchStart' || event.type === 'touchMove');
    gestureService.dispatchEvent(event, canPress() ? onPress : undefined);
  }

  // An unmounted view never reports its release.
  const handleUnmount = useEffectEvent(() => {
    if (isPressed) gestureService.dispatchEvent({ type: 'touchEnd', atMs: clock.getMonotonicMs() });
  });
  useEffect(() => () => handleUnmount(), []);

  return (
    <View
      accessible
      role="button"
      accessibilityActions={[{ name: 'activate' }]}
      style={[styles.button, style, isPressed && styles.pressed]}
      onAccessibilityAction={() => onPress()}
      {...buildGestureResponder(handleEvent)}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-only',
  },
  pressed: { opacity: 0.6 },
});
