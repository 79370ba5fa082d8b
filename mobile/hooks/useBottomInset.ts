import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TAB_BAR_HEIGHT, TAB_BAR_MARGIN } from '../constants/tabBar';

/** The distance from the screen's bottom edge to the lowest control, with or without a home bar. */
export function useSafeBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, TAB_BAR_MARGIN);
}

/** The padding that clears the home bar and, on a tab screen, the tab capsule and a gap above it. */
export function useBottomInset(): number {
  const safeBottomInset = useSafeBottomInset();
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
  return isTabScreen ? safeBottomInset + TAB_BAR_HEIGHT + TAB_BAR_MARGIN : safeBottomInset;
}
