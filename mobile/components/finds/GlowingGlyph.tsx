import type { GlyphName } from '@furrow/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Glow } from '../ui/Glow';
import { Glyph } from '../ui/Glyph';

/** Fills its parent in place of a photo. A rounded parent needs `overflow-hidden`. */
export function GlowingGlyph({ name, size }: { name: GlyphName; size: number }): ReactElement {
  return (
    <View className="absolute inset-0 items-center justify-center bg-surface">
      <Glow tone={name} peakOpacity={0.46} />
      <Glyph name={name} size={size} />
    </View>
  );
}
