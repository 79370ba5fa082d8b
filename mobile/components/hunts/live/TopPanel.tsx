import { SPACING } from '@furrow/theme';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAP_CONTROL_MAX_FONT_SCALE } from '../../../constants/mapCard';
import { useMapLayout } from '../../../hooks/map/live/useMapLayout';
import { useVisibleToast } from '../../../hooks/useToast';
import { passThroughStyle } from '../../ui/passThroughStyle';
import { MaxFontScaleContext } from '../../ui/Text';
import { ToastSlot } from '../../ui/ToastSlot';

const MAX_HEIGHT_FRACTION = 0.54;

interface TopPanelProps {
  /** `bottom` is the distance from the top of the screen to the panel's bottom edge. */
  onBottomChange: (bottom: number) => void;
  /** As `onBottomChange`, but `bottom` includes a toast that is directly below the panel. */
  onCoveredBottomChange: (bottom: number) => void;
  children: ReactNode;
}

/** Holds the card and the banners, which scroll when they would cover the map or the toast. */
export function TopPanel({
  onBottomChange,
  onCoveredBottomChange,
  children,
}: TopPanelProps): ReactElement {
  const top = useSafeAreaInsets().top + SPACING.sm;
  const maxHeight = useSafeAreaFrame().height * MAX_HEIGHT_FRACTION;
  const { toastBottom, isShort, isWide } = useMapLayout();
  const toast = useVisibleToast();
  // At `toastBottom`, these toasts would cover the user's position.
  const isToastAtTop = isShort || !isWide || Boolean(toast?.detail ?? toast?.suggestion);

  return (
    <MaxFontScaleContext value={MAP_CONTROL_MAX_FONT_SCALE}>
      <View
        className="absolute left-3 right-3 justify-between gap-2"
        style={[passThroughStyle, { top, bottom: toastBottom }]}
      >
        <View
          className="shrink gap-2"
          style={passThroughStyle}
          onLayout={({ nativeEvent }) => onCoveredBottomChange(top + nativeEvent.layout.height)}
        >
          <View
            className="shrink overflow-hidden rounded-row"
            style={{ maxHeight }}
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
          {isToastAtTop && <ToastSlot />}
        </View>
        {!isToastAtTop && <ToastSlot />}
      </View>
    </MaxFontScaleContext>
  );
}
