import { COLORS, type GlyphName } from '@furrow/theme';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Glyph } from '../ui/Glyph';
import { Text } from '../ui/Text';

interface MarkerDiscProps {
  glyph: GlyphName;
  /** Shown as a badge when it is above 1. */
  markerCount?: number;
  /** Adds a halo, for a selected marker or a draggable pin. */
  isHighlighted?: boolean;
}

export const MarkerDisc = memo(function MarkerDisc({
  glyph,
  markerCount = 1,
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
      {markerCount > 1 && (
        <View className="absolute right-0 top-0 h-[18px] min-w-[18px] items-center justify-center rounded-full border border-background bg-primary px-1">
          <Text allowFontScaling={false} className="font-bold text-xs text-background">
            {markerCount}
          </Text>
        </View>
      )}
    </View>
  );
});
