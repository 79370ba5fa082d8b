import { SPACING } from '@furrow/theme';
import { useWindowDimensions } from 'react-native';

import { useFlagGuidance } from '../../flags/useFlagGuidance';
import { useBottomInset } from '../../useBottomInset';

const ACTION_ROW_HEIGHT = 64;
export const MAP_BUTTON_SIZE = 48;
const MIN_REGULAR_WIDTH = 360;
const MIN_WIDE_WIDTH = 390;
const MIN_REGULAR_HEIGHT = 700;

interface MapLayout {
  /** The distance from the screen's bottom edge to the top of the large buttons. */
  actionRowTop: number;
  mapButtonsBottom: number;
  /** The distance from the screen's bottom edge to the toast, which is above the map buttons. */
  toastBottom: number;
  isNarrow: boolean;
  isWide: boolean;
  isShort: boolean;
  areMapButtonsInRow: boolean;
}

/** Widths are relative to the text size, because large text crowds the map as a small phone does. */
export function useMapLayout(): MapLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const actionRowTop = useBottomInset() + ACTION_ROW_HEIGHT;
  const mapButtonsBottom = actionRowTop + SPACING.md;
  const isShort = height < MIN_REGULAR_HEIGHT;
  const hasGuidanceCard = useFlagGuidance().flag !== null;
  const areMapButtonsInRow = isShort && !hasGuidanceCard;
  const mapButtonRowCount = areMapButtonsInRow ? 1 : 2;
  return {
    actionRowTop,
    mapButtonsBottom,
    toastBottom: mapButtonsBottom + mapButtonRowCount * (MAP_BUTTON_SIZE + SPACING.sm),
    isNarrow: width / fontScale < MIN_REGULAR_WIDTH,
    isWide: width / fontScale >= MIN_WIDE_WIDTH,
    isShort,
    areMapButtonsInRow,
  };
}
