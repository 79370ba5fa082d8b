import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { DISPLAY_BLACK } from '../../constants/colors';
import { BASE_DIAMETER_DP, ScaleContext } from '../../hooks/useScale';

/** Fills its container and provides the scale that `useScale` reads. */
export function ScaledDisplay({ children }: PropsWithChildren): ReactElement {
  const [scale, setScale] = useState(1);

  function updateScale({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const diameter = Math.min(layout.width, layout.height);
    // A scale below 1 would take text under 12 sp.
    setScale(Math.max(1, diameter / BASE_DIAMETER_DP));
  }

  return (
    <View style={styles.display} onLayout={updateScale}>
      <ScaleContext value={scale}>{children}</ScaleContext>
    </View>
  );
}

const styles = StyleSheet.create({
  display: { flex: 1, overflow: 'hidden', backgroundColor: DISPLAY_BLACK },
});
