import { buildGestureResponder } from '@furrow/core';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWearServices } from '../../hooks/useWearServices';

export function GestureSurface({ children }: PropsWithChildren): ReactElement {
  const { dispatchEvent } = useWearServices().gestureService;

  return (
    <View
      testID="watch-gesture-surface"
      style={styles.surface}
      {...buildGestureResponder(dispatchEvent)}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // The face can change during a contact, and an unmounted target would never report the release.
  surface: { flex: 1, pointerEvents: 'box-only' },
});
