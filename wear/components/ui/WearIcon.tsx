import Ionicons from '@expo/vector-icons/Ionicons';
import type { WatchItemType } from '@furrow/core';
import { COLORS, GLYPH_PATHS, GLYPH_SIZE, type ColorName } from '@furrow/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useScale } from '../../hooks/useScale';

export type WearIconName = WatchItemType | keyof typeof Ionicons.glyphMap;

const ITEM_PATHS: Record<WatchItemType, string> = {
  flag: GLYPH_PATHS.flag,
  find: GLYPH_PATHS.other,
  trash: GLYPH_PATHS.trash,
};

interface WearIconProps {
  name: WearIconName;
  size: number;
  color: ColorName;
}

export function WearIcon({ name, size, color }: WearIconProps): ReactElement {
  const scaledSize = size * useScale();

  return (
    <View aria-hidden>
      {name === 'flag' || name === 'find' || name === 'trash' ? (
        <Svg width={scaledSize} height={scaledSize} viewBox={`0 0 ${GLYPH_SIZE} ${GLYPH_SIZE}`}>
          <Path d={ITEM_PATHS[name]} fill={COLORS[color]} />
        </Svg>
      ) : (
        <Ionicons name={name} size={scaledSize} color={COLORS[color]} />
      )}
    </View>
  );
}
