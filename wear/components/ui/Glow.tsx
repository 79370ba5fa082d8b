import { GLOW_COLORS, type Tone } from '@furrow/theme';
import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

const GRADIENT_STOPS = [
  { offset: 0, opacity: 0.5 },
  { offset: 0.3, opacity: 0.34 },
  { offset: 0.6, opacity: 0.12 },
  { offset: 0.8, opacity: 0.03 },
  { offset: 1, opacity: 0 },
];

const CIRCLES = {
  top: { cy: '-4%', r: '68%' },
  center: { cy: '48%', r: '48%' },
  bottom: { cy: '106%', r: '56%' },
};

export interface GlowProps {
  tone: Tone;
  origin: keyof typeof CIRCLES;
}

export function Glow({ tone, origin }: GlowProps): ReactElement {
  const gradientId = useId();

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={gradientId} cx="50%" {...CIRCLES[origin]}>
            {GRADIENT_STOPS.map(({ offset, opacity }) => (
              <Stop
                key={offset}
                offset={offset}
                stopColor={GLOW_COLORS[tone]}
                stopOpacity={opacity}
              />
            ))}
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
