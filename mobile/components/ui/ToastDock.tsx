import { SPACING } from '@furrow/theme';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { useBottomInset } from '../../hooks/useBottomInset';
import { useVisibleToast } from '../../hooks/useToast';
import { ToastDockContext } from '../../hooks/useToastDock';
import { ToastSlot } from './ToastSlot';

interface ToastDockProps {
  /** A `ScreenFooter` follows, and clears the home bar. */
  hasFooter?: boolean;
  /** Their scroll view takes `useDockedScrollProps`. */
  children: ReactNode;
}

/** Shows the toast below `children`, which it shortens, so that every control scrolls into view. */
export function ToastDock({ hasFooter = false, children }: ToastDockProps): ReactElement {
  const screenInset = useBottomInset();
  const hasToast = useVisibleToast() !== null;
  const [measuredHeight, setMeasuredHeight] = useState(0);
  const [maxDockHeight, setMaxDockHeight] = useState(0);
  const bottomInset = hasFooter ? SPACING.sm : screenInset;
  const layout = useMemo(
    () => ({
      bottomInset,
      dockHeight: hasToast ? measuredHeight : 0,
      maxDockHeight,
      hasShownToast: hasToast || maxDockHeight > 0,
    }),
    [bottomInset, hasToast, maxDockHeight, measuredHeight],
  );

  function measureDock({ nativeEvent }: LayoutChangeEvent): void {
    setMeasuredHeight(nativeEvent.layout.height);
    setMaxDockHeight(Math.max(maxDockHeight, nativeEvent.layout.height));
  }

  return (
    <ToastDockContext value={layout}>
      <View className="flex-1">{children}</View>
      {hasToast && (
        <KeyboardStickyView offset={{ opened: screenInset - SPACING.md }}>
          <View
            onLayout={measureDock}
            className="bg-background px-3 pt-2"
            style={{ paddingBottom: bottomInset }}
          >
            <ToastSlot />
          </View>
        </KeyboardStickyView>
      )}
    </ToastDockContext>
  );
}
