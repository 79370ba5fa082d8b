import { SPACING } from '@furrow/theme';
import type { ScrollViewProps } from 'react-native';

import { useDockedScrollProps } from '../useToastDock';

/** In screen heights. The default of 21 would keep some 200 photos decoded. */
const WINDOW_SIZE = 7;

/** The scrolling behavior that the hunt list and the find grid share. */
export function useHistoryListProps(): ScrollViewProps & { windowSize: number } {
  const scrollProps = useDockedScrollProps({ paddingHorizontal: SPACING.lg });
  return {
    ...scrollProps,
    windowSize: WINDOW_SIZE,
    indicatorStyle: 'white',
    keyboardDismissMode: 'on-drag',
    keyboardShouldPersistTaps: 'handled',
  };
}
