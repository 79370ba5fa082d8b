import { COLORS, ILLUSTRATION_COLORS } from '@furrow/theme';
import type { ReactElement, ReactNode } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { GlowEllipse } from '../ui/GlowEllipse';
import { GlyphShape, Stroke } from './Shapes';

const { soilLight, soil, soilDark, soilDeep, leafLight, leaf, leafDark } = ILLUSTRATION_COLORS;

// Isometric projections. The top face is 100 by 100, and each side face is 144 by 56.
const TOP_FACE = 'matrix(1.44 0.74 -1.44 0.74 160 78)';
const LEFT_FACE = 'matrix(1 0.514 0 1 16 152)';
const RIGHT_FACE = 'matrix(1 -0.514 0 1 160 226)';

const FURROWS_PATH = Array.from({ length: 17 }, (_, index) => `M${12 + index * 5} 11V94`).join('');
const SUBSOIL_PATH = 'M0 38Q20 30 40 38T80 40T116 36T144 38V56H0Z';
const TURF_PATH = `M0 0H144V5${'q-6 5 -12 0'.repeat(12)}Z`;
const PEBBLES_PATH = 'M12 20h3M26 46h4M70 18h2M78 48h3M128 22h3M122 47h2M66 32h1M10 48h1';

const TREES = [
  { x: 160, y: 82, radius: 15 },
  { x: 138, y: 93, radius: 10 },
  { x: 181, y: 93, radius: 11 },
  { x: 121, y: 102, radius: 8 },
  { x: 198, y: 102, radius: 8 },
  { x: 252, y: 129, radius: 9 },
  { x: 271, y: 139, radius: 14 },
  { x: 288, y: 149, radius: 8 },
  { x: 52, y: 137, radius: 12 },
  { x: 35, y: 147, radius: 8 },
];

function SideFace({
  transform,
  topsoilColor,
  children,
}: {
  transform: string;
  topsoilColor: string;
  children: ReactNode;
}): ReactElement {
  return (
    <G transform={transform}>
      <Rect width={144} height={56} fill={topsoilColor} />
      <Path d={SUBSOIL_PATH} fill={soilDeep} opacity={0.6} />
      <Path d={TURF_PATH} fill={leafDark} />
      <Stroke d={PEBBLES_PATH} color={soilLight} />
      {children}
    </G>
  );
}

interface FieldBlockProps {
  /** In the coordinates of the top face, as are `children`. */
  trailPath: string;
  children?: ReactNode;
}

/** A cutaway of a plowed field, with a trail on top and finds in the soil. */
export function FieldBlock({ trailPath, children }: FieldBlockProps): ReactElement {
  return (
    <>
      <SideFace transform={LEFT_FACE} topsoilColor={soil}>
        <GlowEllipse tone="coin" peakOpacity={0.4} cx={100} cy={30} rx={28} ry={25} />
        <GlyphShape name="coin" x={100} y={30} size={24} />
        <GlyphShape name="button" x={42} y={28} size={17} />
      </SideFace>
      <SideFace transform={RIGHT_FACE} topsoilColor={soilDark}>
        <GlowEllipse tone="jewelry" peakOpacity={0.3} cx={44} cy={30} rx={26} ry={24} />
        <GlyphShape name="jewelry" x={44} y={30} size={22} />
        <GlyphShape name="token" x={102} y={29} size={17} />
      </SideFace>
      <G transform={TOP_FACE}>
        <Rect width={100} height={100} fill={leaf} />
        <Rect x={8} y={8} width={89} height={89} rx={3} fill={soilLight} />
        <Stroke d={FURROWS_PATH} color={soil} width={2} />
        <Stroke d={trailPath} color={COLORS.accent} width={7} opacity={0.22} />
        <Stroke d={trailPath} color={COLORS.accent} width={2} />
        {children}
      </G>
      {TREES.map(({ x, y, radius }) => (
        <G key={x} transform={`translate(${x} ${y}) scale(${radius / 10})`}>
          <Ellipse rx={8} ry={3} fill={leafDark} />
          <Stroke d="M0 0V-8" color={soilDeep} width={2.4} />
          <Circle cy={-14} r={10} fill={leaf} />
          <Circle cx={-2} cy={-16} r={7.2} fill={leafLight} />
        </G>
      ))}
    </>
  );
}
