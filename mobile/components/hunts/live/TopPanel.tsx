import { SPACING } from '@furrow/theme';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface TopPanelProps {
  /** `bottom` is the distance from the top of the screen to the panel's bottom edge. */
  onBottomChange: (bottom: number) => void;
  children: ReactNode;
}

/** Holds the card and the banners. With large text they scroll instead of covering the map. */
export function TopPanel({ onBottomChange, children }: TopPanelProps): ReactElement {
  const top = useSafeAreaInsets().top + SPACING.sm;
  return (
    <View
      className="absolute left-3 right-3 max-h-[54%] overflow-hidden rounded-row"
      style={{ top }}
      onLayout={({ nativeEvent }) => onBottomChange(top + nativeEvent.layout.height)}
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
