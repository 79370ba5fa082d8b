import { COLORS, ILLUSTRATION_COLORS } from '@furrow/theme';
import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { GlowEllipse } from '../ui/GlowEllipse';
import { Sparkle, Stroke } from './Shapes';

const { goldLight, goldDark, goldDeep, soil, soilLight, soilDeep } = ILLUSTRATION_COLORS;

const COIN_OUTLINE =
  'M-2 -68C34 -70 67 -42 68 -4C71 34 40 66 4 68C-36 71 -66 40 -68 4C-71 -32 -40 -65 -2 -68Z';
const QUADRANT_ANGLES = [0, 90, 180, 270];
const LEGEND_LETTERS = [
  { angle: 22, path: 'M-4 -57L0 -47L4 -57' },
  { angle: 38, path: 'M0 -57V-47M-2 -57H2M-2 -47H2' },
  { angle: 53, path: 'M-3 -57V-47H3' },
  { angle: 69, path: 'M-4 -47L0 -57L4 -47M-2 -50H2' },
];

function HammeredCoin(): ReactElement {
  return (
    <G transform="translate(160 134) rotate(-14)">
      <Path d={COIN_OUTLINE} fill={goldDeep} transform="translate(1 6)" />
      <Path d={COIN_OUTLINE} fill={COLORS.accent} />
      <Circle
        r={40}
        fill={goldDark}
        fillOpacity={0.3}
        stroke={goldDeep}
        strokeWidth={3}
        strokeLinecap="round"
        strokeDasharray="0.1 5.6"
      />
      {QUADRANT_ANGLES.map((quadrantAngle) => (
        <G key={quadrantAngle} transform={`rotate(${quadrantAngle})`}>
          <Path d="M-3.5 0V-48L-7 -60H7L3.5 -48V0Z" fill={goldDeep} />
          <Stroke d="M13 -13h0.1M24 -14h0.1M14 -24h0.1" color={goldDeep} width={8} />
          {LEGEND_LETTERS.map(({ angle, path }) => (
            <G key={angle} transform={`rotate(${angle})`}>
              <Stroke d={path} color={goldDeep} width={2.2} />
            </G>
          ))}
        </G>
      ))}
      <Stroke d="M-61 -18A65 65 0 0 1 -18 -61" color={goldLight} width={2.5} />
    </G>
  );
}

export function CameraScene(): ReactElement {
  return (
    <>
      <GlowEllipse tone="accent" peakOpacity={0.5} cx={160} cy={150} rx={160} ry={150} />
      <Rect
        x={42}
        y={22}
        width={236}
        height={240}
        rx={32}
        fill={soilDeep}
        stroke={soilLight}
        strokeWidth={1.5}
      />
      <GlowEllipse tone="accent" peakOpacity={0.4} cx={160} cy={134} rx={116} ry={110} />
      <Stroke
        d="M66 110h5M250 150h4M110 46h3M236 192h6M72 176h2M196 44h5M252 104h1M92 204h3"
        color={soil}
        width={6}
      />
      <HammeredCoin />
      <Stroke d="M60 72V56a16 16 0 0 1 16 -16H92M228 40h16a16 16 0 0 1 16 16V72" width={4} />
      <Stroke d="M260 212v16a16 16 0 0 1 -16 16H228M92 244H76a16 16 0 0 1 -16 -16V212" width={4} />
      <Rect
        x={115}
        y={220}
        width={90}
        height={7}
        fill={COLORS.background}
        stroke={COLORS.primary}
      />
      <Path d="M115 220h18v7h-18ZM151 220h18v7h-18ZM187 220h18v7h-18Z" fill={COLORS.primary} />
      <Circle
        cx={160}
        cy={266}
        r={25}
        fill={COLORS.background}
        stroke={COLORS.primary}
        strokeWidth={3}
      />
      <Circle cx={160} cy={266} r={19} fill={COLORS.primary} />
      <Sparkle x={212} y={84} size={32} color={COLORS.white} />
      <Sparkle x={234} y={108} size={11} color={goldLight} />
    </>
  );
}
