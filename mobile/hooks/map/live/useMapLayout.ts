import { SPACING } from '@furrow/theme';
import { useWindowDimensions } from 'react-native';

import { useBottomInset } from '../../useBottomInset';

const ACTION_ROW_HEIGHT = 64;
const MAP_BUTTON_HEIGHT = 48;
const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 700;
const MIN_WIDTH_FOR_ACTION_ICONS = 280;

interface MapLayout {
  /** The distance from the screen's bottom edge to the top of the large buttons. */
  actionRowTop: number;
  mapButtonsBottom: number;
  /** The distance from the screen's bottom edge to the toast, which is above the map buttons. */
  toastBottom: number;
  isNarrow: boolean;
  isShort: boolean;
  hasActionIcons: boolean;
}

/** Widths are relative to the text size, because large text crowds the map as a small phone does. */
export function useMapLayout(): MapLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const actionRowTop = useBottomInset() + ACTION_ROW_HEIGHT;
  const mapButtonsBottom = actionRowTop + SPACING.md;
  const isShort = height < MIN_REGULAR_HEIGHT;
  const mapButtonRowCount = isShort ? 1 : 2;
  return {
    actionRowTop,
    mapButtonsBottom,
    toastBottom: mapButtonsBottom + mapButtonRowCount * (MAP_BUTTON_HEIGHT + SPACING.sm),
    isNarrow: width / fontScale < MIN_REGULAR_WIDTH,
    isShort,
    hasActionIcons: width / fontScale >= MIN_WIDTH_FOR_ACTION_ICONS,
  };
}
