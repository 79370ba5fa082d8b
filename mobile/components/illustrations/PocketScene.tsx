import { COLORS, ILLUSTRATION_COLORS } from '@furrow/theme';
import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { GlowEllipse } from '../ui/GlowEllipse';
import { GlyphShape, Sparkle, Stroke } from './Shapes';

const { fabric, fabricLight, goldDark, soilDark, stoneLight } = ILLUSTRATION_COLORS;

const TRAIL_PATH = 'M-34 170V60a11 11 0 0 1 22 0V116a11 11 0 0 0 22 0V60a11 11 0 0 1 22 0V92';

export function PocketScene(): ReactElement {
  return (
    <>
      <GlowEllipse tone="flag" peakOpacity={0.32} cx={160} cy={150} rx={160} ry={145} />
      <G transform="translate(168 18) rotate(7)">
        <Stroke d="M-78 52a48 48 0 0 0 0 52M78 52a48 48 0 0 1 0 52" color={COLORS.flag} width={4} />
        <Stroke
          d="M-96 40a70 70 0 0 0 0 76M96 40a70 70 0 0 1 0 76"
          color={COLORS.flag}
          width={4}
          opacity={0.4}
        />
        <Rect
          x={-60}
          width={120}
          height={220}
          rx={24}
          fill={COLORS.background}
          stroke={stoneLight}
          strokeWidth={3}
        />
        <Rect x={-53} y={7} width={106} height={200} rx={18} fill={soilDark} />
        <Rect x={-20} y={14} width={40} height={12} rx={6} fill={COLORS.background} />
        <Circle cx={12} cy={20} r={2.5} fill={COLORS.flag} />
        <Stroke d={TRAIL_PATH} color={COLORS.accent} width={13} opacity={0.22} />
        <Stroke d={TRAIL_PATH} color={COLORS.accent} width={3.5} />
        <Circle cx={32} cy={94} r={16} fill={COLORS.white} opacity={0.18} />
        <Circle
          cx={32}
          cy={94}
          r={7}
          fill={COLORS.position}
          stroke={COLORS.white}
          strokeWidth={2.5}
        />
      </G>
      <Path
        d="M68 164H252V246Q252 258 241 263L168 291Q160 294 152 291L79 263Q68 258 68 246Z"
        fill={fabric}
      />
      <Rect x={63} y={158} width={194} height={32} rx={8} fill={fabricLight} />
      <Stroke
        d="M79 200V244Q79 251 86 254L160 282L234 254Q241 251 241 244V200M96 174H226"
        color={goldDark}
        width={1.8}
        strokeDasharray="5 6"
      />
      <GlyphShape name="other" x={160} y={232} size={40} color={fabricLight} />
      <Circle cx={79} cy={174} r={5} fill={COLORS.accent} stroke={goldDark} strokeWidth={2} />
      <Circle cx={241} cy={174} r={5} fill={COLORS.accent} stroke={goldDark} strokeWidth={2} />
      <Sparkle x={38} y={150} size={12} />
      <Sparkle x={284} y={196} size={14} color={COLORS.flag} />
    </>
  );
}
