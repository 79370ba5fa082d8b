import { COLORS, ILLUSTRATION_COLORS } from '@furrow/theme';
import { useId, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

/** The drawing's size in display diameters. */
const WIDTH_RATIO = 1.3;
const HEIGHT_RATIO = 1.6;
const STRAP_PATH =
  'M-26 -80H26C26 -62 29 -54 36 -42V42C29 54 26 62 26 80H-26C-26 62 -29 54 -36 42V-42C-29 -54 -26 -62 -26 -80Z';

interface WatchIllustrationProps {
  diameter: number;
  /** Centered on the display. */
  children: ReactNode;
}

export function WatchIllustration({ diameter, children }: WatchIllustrationProps): ReactElement {
  const strapId = useId();
  const { fabricLight, stone, stoneLight } = ILLUSTRATION_COLORS;

  return (
    <View aria-hidden className="items-center justify-center">
      <Svg
        width={diameter * WIDTH_RATIO}
        height={diameter * HEIGHT_RATIO}
        viewBox="-65 -80 130 160"
      >
        <Defs>
          <LinearGradient id={strapId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={fabricLight} stopOpacity={0} />
            <Stop offset={0.15} stopColor={fabricLight} />
            <Stop offset={0.85} stopColor={fabricLight} />
            <Stop offset={1} stopColor={fabricLight} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path d={STRAP_PATH} fill={`url(#${strapId})`} />
        <Rect x={54} y={-9} width={9} height={18} rx={3} fill={stoneLight} />
        <Circle r={57} fill={stone} stroke={stoneLight} strokeWidth={1.5} />
        <Circle r={52} fill={COLORS.background} />
      </Svg>
      <View
        className="absolute items-center justify-center overflow-hidden rounded-full"
        style={{ width: diameter, height: diameter }}
      >
        {children}
      </View>
    </View>
  );
}
