import { COLORS } from '@furrow/theme';
import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { GlowEllipse } from '../ui/GlowEllipse';
import { FieldBlock } from './FieldBlock';
import { MapPin, Sparkle, Stroke } from './Shapes';

const LANE_PAIR = 'V24a6.5 6.5 0 0 1 13 0V81a6.5 6.5 0 0 0 13 0';
const PARTIAL_TRAIL = `M20 88${LANE_PAIR}${LANE_PAIR}V52`;
const FULL_TRAIL = `${PARTIAL_TRAIL}V24a6.5 6.5 0 0 1 13 0V88`;
const DOME_PATH = 'M16 152A144 128 0 0 1 304 152L160 226Z';

export function WelcomeScene(): ReactElement {
  return (
    <>
      <GlowEllipse tone="accent" peakOpacity={0.4} cx={160} cy={160} rx={160} ry={140} />
      <FieldBlock trailPath={FULL_TRAIL} />
      <MapPin name="flag" x={94} y={142} />
      <MapPin name="relic" x={222} y={172} />
      <G transform="translate(156 163) scale(1.45)">
        <MapPin name="coin" x={0} y={0} />
      </G>
      <Sparkle x={228} y={62} size={20} color={COLORS.accent} />
      <Sparkle x={250} y={84} size={9} />
      <Sparkle x={78} y={68} size={12} />
    </>
  );
}

export function PrivacyScene(): ReactElement {
  return (
    <>
      <GlowEllipse tone="success" peakOpacity={0.3} cx={160} cy={150} rx={160} ry={140} />
      <FieldBlock trailPath={FULL_TRAIL} />
      <MapPin name="coin" x={112} y={171} />
      <MapPin name="relic" x={214} y={176} />
      <Path d={DOME_PATH} fill={COLORS.success} opacity={0.1} />
      <Stroke d={DOME_PATH} color={COLORS.success} width={1.5} opacity={0.8} />
      <Stroke d="M39 107A128 112 0 0 1 84 58M94 52L101 48" width={4} opacity={0.3} />
      <G transform="translate(160 4)">
        <Path
          d="M0 0Q16 12 36 13V42Q36 72 0 88Q-36 72 -36 42V13Q-16 12 0 0Z"
          fill={COLORS.success}
          stroke={COLORS.background}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        <Path d="M0 0Q16 12 36 13V42Q36 72 0 88Z" fill={COLORS.background} opacity={0.12} />
        <Stroke d="M-8 39V32a8 8 0 0 1 16 0V39" color={COLORS.background} width={4} />
        <Rect x={-14} y={38} width={28} height={22} rx={5} fill={COLORS.background} />
        <Stroke d="M0 46V52" color={COLORS.success} width={4} />
      </G>
    </>
  );
}

export function LocationScene(): ReactElement {
  return (
    <>
      <GlowEllipse tone="info" peakOpacity={0.35} cx={160} cy={160} rx={160} ry={140} />
      <FieldBlock trailPath={PARTIAL_TRAIL}>
        <Circle
          cx={72}
          cy={52}
          r={22}
          fill={COLORS.info}
          fillOpacity={0.18}
          stroke={COLORS.info}
          strokeWidth={0.6}
        />
        <Circle cx={72} cy={52} r={12} fill={COLORS.info} opacity={0.35} />
      </FieldBlock>
      <Stroke d="M237 68L196 155" color={COLORS.info} width={2.5} strokeDasharray="0.5 7" />
      <Circle
        cx={189}
        cy={168}
        r={10}
        fill={COLORS.position}
        stroke={COLORS.white}
        strokeWidth={3.5}
      />
      <MapPin name="coin" x={112} y={151} />
      <G transform="translate(252 36) rotate(25)">
        <Stroke d="M-16 0H16" width={2} />
        <Rect x={-44} y={-9} width={29} height={18} rx={3} fill={COLORS.info} />
        <Rect x={15} y={-9} width={29} height={18} rx={3} fill={COLORS.info} />
        <Stroke
          d="M-34 -9V9M-25 -9V9M25 -9V9M34 -9V9M-44 0H-15M15 0H44"
          color={COLORS.background}
          width={1}
          opacity={0.5}
        />
        <Rect x={-9} y={-14} width={18} height={26} rx={5} fill={COLORS.primary} />
        <Path d="M-10 23a10 9 0 0 1 20 0Z" fill={COLORS.neutral} />
      </G>
      <Sparkle x={84} y={56} size={14} />
      <Sparkle x={58} y={82} size={8} color={COLORS.info} />
      <Sparkle x={170} y={22} size={8} color={COLORS.info} />
    </>
  );
}
