import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useScale } from '../../hooks/useScale';

interface StackProps extends ViewProps {
  direction?: 'row' | 'column';
  gap?: number;
}

/** Centers its children, with a `gap` that scales with the display. */
export function Stack({
  direction = 'column',
  gap = 0,
  style,
  ...viewProps
}: StackProps): ReactElement {
  const scale = useScale();

  return (
    <View
      style={[styles.stack, { flexDirection: direction, gap: gap * scale }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  stack: { alignItems: 'center', justifyContent: 'center', maxWidth: '100%' },
});
