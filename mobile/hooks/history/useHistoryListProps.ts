import { SPACING } from '@furrow/theme';
import type { ScrollViewProps } from 'react-native';

import { useBottomInset } from '../useBottomInset';

/** In screen heights. The default of 21 would keep some 200 photos decoded. */
const WINDOW_SIZE = 7;

/** The scrolling behavior that the hunt list and the find grid share. */
export function useHistoryListProps(): ScrollViewProps & { windowSize: number } {
  const paddingBottom = useBottomInset();
  return {
    windowSize: WINDOW_SIZE,
    indicatorStyle: 'white',
    keyboardDismissMode: 'on-drag',
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingBottom },
  };
}
