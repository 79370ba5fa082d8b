import { SPACING } from '@furrow/theme';
import { useWindowDimensions } from 'react-native';

import { useBottomInset } from '../../useBottomInset';

const ACTION_ROW_HEIGHT = 64;
const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 700;
const MIN_WIDTH_FOR_ACTION_ICONS = 280;

interface MapLayout {
  /** The distance from the screen's bottom edge to the top of the large buttons. */
  actionRowTop: number;
  mapButtonsBottom: number;
  isNarrow: boolean;
  isShort: boolean;
  hasActionIcons: boolean;
}

/** Widths are relative to the text size, because large text crowds the map as a small phone does. */
export function useMapLayout(): MapLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const actionRowTop = useBottomInset() + ACTION_ROW_HEIGHT;
  return {
    actionRowTop,
    mapButtonsBottom: actionRowTop + SPACING.md,
    isNarrow: width / fontScale < MIN_REGULAR_WIDTH,
    isShort: height < MIN_REGULAR_HEIGHT,
    hasActionIcons: width / fontScale >= MIN_WIDTH_FOR_ACTION_ICONS,
  };
}
