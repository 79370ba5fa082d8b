import { COLORS, HEATMAP_COLORS, ILLUSTRATION_COLORS } from '@furrow/theme';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { FieldBlock } from '../illustrations/FieldBlock';
import { MapPin, Sparkle } from '../illustrations/Shapes';

const WINDOW_HEIGHT_FRACTION = 0.19;
const FIELD_ORIGIN = 9;
const CELL_PITCH = 8;
const CELL_SIZE = 7;

/** Each digit is the number of passes over one cell. */
const PASS_COUNT_ROWS = [
  '12221122100',
  '23332233210',
  '23443234320',
  '12344333321',
  '01233210221',
  '12332100122',
  '23432101233',
  '23443212343',
  '12333223443',
  '01222223332',
  '00112112221',
];

const CELLS = PASS_COUNT_ROWS.flatMap((row, rowIndex) =>
  [...row].map((digit, columnIndex) => ({
    passCount: Number(digit),
    x: FIELD_ORIGIN + columnIndex * CELL_PITCH,
    y: FIELD_ORIGIN + rowIndex * CELL_PITCH,
  })),
);

const LEVELS = HEATMAP_COLORS.map((color, index) => ({
  color,
  path: CELLS.filter(({ passCount }) => passCount === index + 1)
    .map(({ x, y }) => `M${x} ${y}h${CELL_SIZE}v${CELL_SIZE}h-${CELL_SIZE}Z`)
    .join(''),
}));

export function HeatmapHero(): ReactElement {
  const height = Math.round(useWindowDimensions().height * WINDOW_HEIGHT_FRACTION);
  return (
    <View aria-hidden>
      <Svg width="100%" height={height} viewBox="0 40 320 246">
        <FieldBlock trailPath="">
          <Path d="M8 8H97V97H8Z" fill={ILLUSTRATION_COLORS.soilDark} />
          {LEVELS.map(({ color, path }) => (
            <Path key={color} d={path} fill={color} />
          ))}
        </FieldBlock>
        <MapPin name="relic" x={110} y={152} />
        <MapPin name="flag" x={176} y={164} />
        <Sparkle x={58} y={74} size={20} />
        <Sparkle x={262} y={64} size={28} color={COLORS.accent} />
      </Svg>
    </View>
  );
}
