import { useRef, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

const MIN_SWIPE_DISTANCE_DP = 36;

interface SwipeAreaProps extends PropsWithChildren {
  onSwipeLeft(): void;
  onSwipeRight(): void;
}

/** Takes a touch from its children once it is a horizontal swipe. */
export function SwipeArea({ onSwipeLeft, onSwipeRight, children }: SwipeAreaProps): ReactElement {
  const origin = useRef({ x: 0, y: 0 });

  function recordOrigin({ nativeEvent }: GestureResponderEvent): boolean {
    origin.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
    return false;
  }

  function isSwipe({ nativeEvent }: GestureResponderEvent): boolean {
    const distanceX = Math.abs(nativeEvent.pageX - origin.current.x);
    const distanceY = Math.abs(nativeEvent.pageY - origin.current.y);
    return (
      nativeEvent.touches.length === 1 && distanceX > Math.max(MIN_SWIPE_DISTANCE_DP, 2 * distanceY)
    );
  }

  function handleSwipe({ nativeEvent }: GestureResponderEvent): void {
    if (nativeEvent.pageX < origin.current.x) onSwipeLeft();
    else onSwipeRight();
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponderCapture={recordOrigin}
      onMoveShouldSetResponderCapture={isSwipe}
      onResponderGrant={handleSwipe}
    >
      {children}
    </View>
  );
}
