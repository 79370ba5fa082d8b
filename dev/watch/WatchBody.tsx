import { useId, type ReactElement } from 'react';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

/** The drawing's size in display diameters. The display is centered in it. */
export const BODY_WIDTH_RATIO = 1.32;
export const BODY_HEIGHT_RATIO = 1.6;

const BODY_COLORS = {
  strap: '#4A4D36',
  metalLight: '#77776F',
  metalMedium: '#3A3A36',
  metalDark: '#1A1A18',
  bezel: '#0A0A09',
} as const;

const STRAP_PATH =
  'M-54 -160H54C54 -125 60 -108 74 -84V84C60 108 54 125 54 160H-54C-54 125 -60 108 -74 84V-84C-60 -108 -54 -125 -54 -160Z';

/** A strap, crown and case around a display of radius 100. */
export function WatchBody(): ReactElement {
  const strapId = useId();
  const metalId = useId();

  return (
    <Svg width="100%" height="100%" viewBox="-132 -160 264 320">
      <Defs>
        <LinearGradient id={strapId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={BODY_COLORS.strap} stopOpacity={0} />
          <Stop offset={0.13} stopColor={BODY_COLORS.strap} />
          <Stop offset={0.87} stopColor={BODY_COLORS.strap} />
          <Stop offset={1} stopColor={BODY_COLORS.strap} stopOpacity={0} />
        </LinearGradient>
        <LinearGradient id={metalId} x1="0.2" y1="0" x2="0.8" y2="1">
          <Stop offset={0} stopColor={BODY_COLORS.metalLight} />
          <Stop offset={0.35} stopColor={BODY_COLORS.metalMedium} />
          <Stop offset={0.7} stopColor={BODY_COLORS.metalDark} />
          <Stop offset={1} stopColor={BODY_COLORS.metalMedium} />
        </LinearGradient>
      </Defs>
      <Path d={STRAP_PATH} fill={`url(#${strapId})`} />
      <Rect x={108} y={-17} width={18} height={34} rx={6} fill={`url(#${metalId})`} />
      <Circle r={116} fill={`url(#${metalId})`} stroke={BODY_COLORS.metalMedium} />
      <Circle r={109} fill={BODY_COLORS.bezel} />
    </Svg>
  );
}
