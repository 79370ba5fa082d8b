import { SPACING } from '@furrow/theme';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { useBottomInset } from '../../hooks/useBottomInset';

/** Holds a screen's main buttons at its bottom edge, and rises with the keyboard. */
export function ScreenFooter({
  children,
  onLayout,
}: Pick<ViewProps, 'children' | 'onLayout'>): ReactElement {
  const paddingBottom = useBottomInset();
  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - SPACING.md }}>
      <View
        onLayout={onLayout}
        className="gap-2 border-t border-divider bg-background px-4 pt-3"
        style={{ paddingBottom }}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}
