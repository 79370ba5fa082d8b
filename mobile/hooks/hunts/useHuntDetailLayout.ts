import { SPACING } from '@furrow/theme';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsLargeText } from '../useIsLargeText';

const MAP_HEIGHT_RATIO = 0.55;
const LARGE_TEXT_MAP_HEIGHT_RATIO = 0.4;
const TOOLBAR_HEIGHT = 48;

/** Distances from the top of the screen, in points. */
interface HuntDetailLayout {
  toolbarTop: number;
  toolbarBottom: number;
  /** Where the collapsed panel begins. */
  panelTop: number;
}

export function useHuntDetailLayout(minPanelHeight = 0): HuntDetailLayout {
  const toolbarTop = useSafeAreaInsets().top + SPACING.sm;
  const { height } = useSafeAreaFrame();
  const mapHeightRatio = useIsLargeText() ? LARGE_TEXT_MAP_HEIGHT_RATIO : MAP_HEIGHT_RATIO;
  return {
    toolbarTop,
    toolbarBottom: toolbarTop + TOOLBAR_HEIGHT,
    panelTop: Math.min(Math.round(height * mapHeightRatio), height - minPanelHeight),
  };
}
