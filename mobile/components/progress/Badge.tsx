import type { Achievement } from '@furrow/core';
import { COLORS } from '@furrow/theme';
import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, RadialGradient, Stop } from 'react-native-svg';

import { BADGES, METAL_COLORS } from '../../constants/badges';
import { Icon } from '../ui/Icon';

/** The disc has a radius of 50 around the origin. The rest of the view box holds its glow. */
const VIEW_BOX = '-65 -65 130 130';
const CANVAS_SCALE = 1.3;
const ICON_SCALE = 0.44;
const ARC_RADIUS = 47;
const ARC_LENGTH = 2 * Math.PI * ARC_RADIUS;

export function Badge({
  achievement,
  size,
}: {
  achievement: Achievement;
  size: number;
}): ReactElement {
  const isUnlocked = achievement.unlockedAt !== null;
  const Disc = isUnlocked ? MetalDisc : LockedDisc;

  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <View className="pointer-events-none absolute">
        <Svg width={size * CANVAS_SCALE} height={size * CANVAS_SCALE} viewBox={VIEW_BOX}>
          <Disc {...achievement} />
        </Svg>
      </View>
      <Icon
        name={BADGES[achievement.code].icon}
        size={Math.round(size * ICON_SCALE)}
        color={isUnlocked ? 'background' : 'placeholder'}
      />
    </View>
  );
}

function MetalDisc({ tier }: Achievement): ReactElement {
  const id = useId();
  const { light, base, dark } = METAL_COLORS[tier];
  return (
    <>
      <Defs>
        <RadialGradient id={`${id}glow`}>
          <Stop offset={0.7} stopColor={base} stopOpacity={0.34} />
          <Stop offset={0.86} stopColor={base} stopOpacity={0.08} />
          <Stop offset={1} stopColor={base} stopOpacity={0} />
        </RadialGradient>
        <LinearGradient id={`${id}rim`} x1={0} y1={0} x2={1} y2={1}>
          <Stop offset={0} stopColor={dark} />
          <Stop offset={0.5} stopColor={base} />
          <Stop offset={1} stopColor={light} />
        </LinearGradient>
        <LinearGradient id={`${id}face`} x1={0} y1={0} x2={1} y2={1}>
          <Stop offset={0} stopColor={light} />
          <Stop offset={0.3} stopColor={base} />
          <Stop offset={0.5} stopColor={light} />
          <Stop offset={0.68} stopColor={base} />
          <Stop offset={1} stopColor={dark} />
        </LinearGradient>
      </Defs>
      <Circle cy={2} r={63} fill={`url(#${id}glow)`} />
      <Circle r={50} fill={`url(#${id}rim)`} />
      <Circle r={41} fill={`url(#${id}face)`} />
    </>
  );
}

function LockedDisc({ tier, progress, target }: Achievement): ReactElement {
  return (
    <>
      <Circle r={50} fill={COLORS.surface} />
      <Circle r={ARC_RADIUS} fill="none" stroke={COLORS.divider} strokeWidth={6} />
      {progress > 0 && (
        <Circle
          r={ARC_RADIUS}
          fill="none"
          stroke={METAL_COLORS[tier].base}
          strokeWidth={6}
          strokeLinecap="round"
          strokeDasharray={[(ARC_LENGTH * progress) / target, ARC_LENGTH]}
          transform="rotate(-90)"
        />
      )}
    </>
  );
}
