import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../constants/theme';

/** Holds the card and the banners. With large text they scroll instead of covering the map. */
export function TopPanel({ children }: PropsWithChildren): ReactElement {
  const top = useSafeAreaInsets().top + SPACING.sm;
  return (
    <View
      className="absolute left-3 right-3 max-h-[54%] overflow-hidden rounded-row"
      style={{ top }}
    >
      <ScrollView
        alwaysBounceVertical={false}
        indicatorStyle="white"
        contentContainerClassName="gap-2"
      >
        {children}
      </ScrollView>
    </View>
  );
}
