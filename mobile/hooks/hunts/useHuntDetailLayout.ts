import { SPACING } from '@furrow/theme';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

const MAP_HEIGHT_RATIO = 0.55;
const TOOLBAR_HEIGHT = 48;

/** Distances from the top of the screen, in points. */
interface HuntDetailLayout {
  toolbarTop: number;
  toolbarBottom: number;
  /** Where the collapsed panel begins. */
  panelTop: number;
}

export function useHuntDetailLayout(): HuntDetailLayout {
  const toolbarTop = useSafeAreaInsets().top + SPACING.sm;
  return {
    toolbarTop,
    toolbarBottom: toolbarTop + TOOLBAR_HEIGHT,
    panelTop: Math.round(useSafeAreaFrame().height * MAP_HEIGHT_RATIO),
  };
}
