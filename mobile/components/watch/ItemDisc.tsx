import type { WatchItemType } from '@furrow/core';
import { COLORS } from '@furrow/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { WATCH_ITEM_STYLES } from '../../constants/watchItems';
import { Glyph } from '../ui/Glyph';

/** The mark that the watch shows when it has saved an item. */
export function ItemDisc({ type, size }: { type: WatchItemType; size: number }): ReactElement {
  const { glyph, tone } = WATCH_ITEM_STYLES[type];

  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: COLORS[tone] }}
    >
      <Glyph name={glyph} size={size * 0.55} color="background" />
    </View>
  );
}
