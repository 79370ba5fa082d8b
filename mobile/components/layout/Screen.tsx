import { SPACING, type Tone } from '@furrow/theme';
import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '../../hooks/useBottomInset';
import { Glow } from '../ui/Glow';
import { ToastDock } from '../ui/ToastDock';
import { ToastSlot } from '../ui/ToastSlot';

export interface ScreenProps {
  /** A `TabHeader` or a `ScreenHeader`. It does not scroll. */
  header?: ReactNode;
  /** The color of the glow at the top of the screen. */
  glowTone?: Tone;
  /** Buttons pinned below the content and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

interface ScreenLayoutProps extends ScreenProps {
  /** `top` draws the toast over the top of `children`, which must have no control there. */
  toastPlacement?: 'docked' | 'top';
  onFooterLayout?: ViewProps['onLayout'];
}

/** Clears the status bar and shows the toast. A list inside it takes `useDockedScrollProps`. */
export function Screen({
  header,
  glowTone,
  footer,
  toastPlacement = 'docked',
  onFooterLayout,
  children,
}: ScreenLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      {glowTone && (
        <View className="pointer-events-none absolute left-0 right-0 top-0 h-72">
          <Glow tone={glowTone} edge="top" peakOpacity={0.42} />
        </View>
      )}
      {header}
      {toastPlacement === 'docked' ? (
        <ToastDock hasFooter={Boolean(footer)}>{children}</ToastDock>
      ) : (
        <View className="flex-1">
          {children}
          <ToastSlot className="absolute left-3 right-3 top-2" />
        </View>
      )}
      {footer ? <ScreenFooter onLayout={onFooterLayout}>{footer}</ScreenFooter> : null}
    </View>
  );
}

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
