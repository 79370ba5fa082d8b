import type { Tone } from '@furrow/theme';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Glow } from '../ui/Glow';

export interface ScreenProps {
  /** A `TabHeader` or a `ScreenHeader`. It does not scroll. */
  header?: ReactNode;
  /** The color of the glow at the top of the screen. */
  glowTone?: Tone;
  children?: ReactNode;
}

/** Clears the status bar only. A list inside it pads its own content with `useBottomInset`. */
export function Screen({ header, glowTone, children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      {glowTone && (
        <View className="pointer-events-none absolute left-0 right-0 top-0 h-72">
          <Glow tone={glowTone} edge="top" peakOpacity={0.42} />
        </View>
      )}
      {header}
      {children}
    </View>
  );
}
