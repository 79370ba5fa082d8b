import { COLORS, GLYPH_PATHS, GLYPH_SIZE, type ColorName, type GlyphName } from '@furrow/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

interface GlyphProps {
  name: GlyphName;
  size?: number;
  /** Defaults to the color of the category or the flag. */
  color?: ColorName;
}

export function Glyph({ name, size = GLYPH_SIZE, color = name }: GlyphProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${GLYPH_SIZE} ${GLYPH_SIZE}`}>
        <Path d={GLYPH_PATHS[name]} fill={COLORS[color]} />
      </Svg>
    </View>
  );
}
