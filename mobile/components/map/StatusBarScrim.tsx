import { COLORS } from '@furrow/theme';
import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

const FADE_HEIGHT = 96;
/** Enough for the outdoors style and for a pale overlay. */
const OPACITY = 0.6;

/** Keeps the light status bar legible. Dark icons would vanish whenever the tiles fail to load. */
export function StatusBarScrim(): ReactElement {
  const statusBarHeight = useSafeAreaInsets().top;
  const gradientId = useId();
  const height = statusBarHeight + FADE_HEIGHT;

  return (
    <View aria-hidden className="pointer-events-none absolute left-0 right-0 top-0">
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop
              offset={statusBarHeight / height}
              stopColor={COLORS.background}
              stopOpacity={OPACITY}
            />
            <Stop offset={1} stopColor={COLORS.background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
