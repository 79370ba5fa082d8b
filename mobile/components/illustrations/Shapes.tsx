import { COLORS, GLYPH_PATHS, GLYPH_SIZE, type GlyphName } from '@furrow/theme';
import type { ReactElement } from 'react';
import { Ellipse, G, Path, type PathProps } from 'react-native-svg';

interface Point {
  x: number;
  y: number;
}

/** `x` and `y` are the shape's center. */
interface ShapeProps extends Point {
  size: number;
  color?: string;
}

interface StrokeProps extends Pick<PathProps, 'd' | 'fill' | 'opacity' | 'strokeDasharray'> {
  color?: string;
  width?: number;
}

export function Stroke({
  color = COLORS.primary,
  width = 3,
  ...pathProps
}: StrokeProps): ReactElement {
  return (
    <Path
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
      {...pathProps}
    />
  );
}

export function GlyphShape({
  name,
  x,
  y,
  size,
  color = COLORS[name],
}: ShapeProps & { name: GlyphName }): ReactElement {
  return (
    <Path
      d={GLYPH_PATHS[name]}
      fill={color}
      transform={`translate(${x - size / 2} ${y - size / 2}) scale(${size / GLYPH_SIZE})`}
    />
  );
}

export function Sparkle({ x, y, size, color = COLORS.primary }: ShapeProps): ReactElement {
  return (
    <Path
      d="M0 -10Q1.5 -1.5 10 0Q1.5 1.5 0 10Q-1.5 1.5 -10 0Q-1.5 -1.5 0 -10Z"
      fill={color}
      transform={`translate(${x} ${y}) scale(${size / 20})`}
    />
  );
}

/** `x` and `y` are the pin's tip. */
export function MapPin({ name, x, y }: Point & { name: GlyphName }): ReactElement {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Ellipse rx={9} ry={4} fill={COLORS.background} opacity={0.5} />
      <Path
        d="M0 0L-9.5 -12A17 17 0 1 1 9.5 -12Z"
        fill={COLORS[name]}
        stroke={COLORS.background}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <GlyphShape name={name} x={0} y={-26} size={20} color={COLORS.background} />
    </G>
  );
}
