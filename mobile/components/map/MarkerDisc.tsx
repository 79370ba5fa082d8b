import { COLORS, type GlyphName } from '@furrow/theme';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Glyph } from '../ui/Glyph';

interface MarkerDiscProps {
  glyph: GlyphName;
  /** Adds a halo, for a draggable pin. */
  isHighlighted?: boolean;
}

export const MarkerDisc = memo(function MarkerDisc({
  glyph,
  isHighlighted = false,
}: MarkerDiscProps): ReactElement {
  return (
    <View className={`items-center justify-center ${isHighlighted ? 'h-12 w-12' : 'h-10 w-10'}`}>
      {isHighlighted && (
        <View className="absolute h-12 w-12 rounded-full border-2 border-primary bg-selection" />
      )}
      <View
        className="h-8 w-8 items-center justify-center rounded-full border-[2.5px] border-background"
        style={{ backgroundColor: COLORS[glyph] }}
      >
        <Glyph name={glyph} size={17} color="background" />
      </View>
    </View>
  );
});
