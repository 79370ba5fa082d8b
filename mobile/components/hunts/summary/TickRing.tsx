import { COLORS, type ColorName } from '@furrow/theme';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

const DIAMETER = 180;
const RADIUS = DIAMETER / 2;
const TICK_WIDTH = 3.5;
const TICK_INSET = 4;

interface TickRingProps {
  /** Clockwise from the top. */
  ticks: readonly { color: ColorName; length: number }[];
  children: ReactNode;
}

export function TickRing({ ticks, children }: TickRingProps): ReactElement {
  return (
    <View>
      <Svg width={DIAMETER} height={DIAMETER}>
        {ticks.map(({ color, length }, index) => (
          <Line
            key={index}
            x1={RADIUS}
            x2={RADIUS}
            y1={TICK_INSET}
            y2={TICK_INSET + length}
            stroke={COLORS[color]}
            strokeWidth={TICK_WIDTH}
            strokeLinecap="round"
            transform={`rotate(${(360 * index) / ticks.length} ${RADIUS} ${RADIUS})`}
          />
        ))}
      </Svg>
      <View accessible className="absolute inset-5 items-center justify-center">
        {children}
      </View>
    </View>
  );
}
