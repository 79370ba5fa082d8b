import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { useWearServices } from '../../hooks/useWearServices';

/** The event's own time keeps a double tap intact when JavaScript receives both taps at once. */
function getTouch({ nativeEvent }: GestureResponderEvent): { atMs: number; x: number; y: number } {
  return { atMs: nativeEvent.timestamp, x: nativeEvent.pageX, y: nativeEvent.pageY };
}

export function GestureSurface({ children }: PropsWithChildren): ReactElement {
  const { dispatchEvent } = useWearServices().gestureService;

  return (
    <View
      testID="watch-gesture-surface"
      style={styles.surface}
      onStartShouldSetResponder={() => true}
      onResponderStart={(event) => dispatchEvent({ type: 'touchStart', ...getTouch(event) })}
      onResponderMove={(event) => dispatchEvent({ type: 'touchMove', ...getTouch(event) })}
      onResponderRelease={(event) => dispatchEvent({ type: 'touchEnd', ...getTouch(event) })}
      onResponderTerminate={(event) => dispatchEvent({ type: 'touchCancel', ...getTouch(event) })}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // The face can change during a contact, and an unmounted target would never report the release.
  surface: { flex: 1, pointerEvents: 'box-only' },
});
