import { GLOW_COLORS, type Tone } from '@furrow/theme';
import { useId, type ReactElement } from 'react';
import { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';

const FALLOFF_STOPS = [
  { offset: 0, opacity: 1 },
  { offset: 0.25, opacity: 0.84 },
  { offset: 0.5, opacity: 0.47 },
  { offset: 0.7, opacity: 0.19 },
  { offset: 0.85, opacity: 0.06 },
  { offset: 1, opacity: 0 },
];

interface GlowEllipseProps {
  tone: Tone;
  peakOpacity: number;
  cx: number;
  cy: number;
  rx: number;
  ry: number;
}

/** Must be a descendant of an `Svg`. */
export function GlowEllipse({ tone, peakOpacity, ...geometry }: GlowEllipseProps): ReactElement {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          {FALLOFF_STOPS.map(({ offset, opacity }) => (
            <Stop
              key={offset}
              offset={offset}
              stopColor={GLOW_COLORS[tone]}
              stopOpacity={opacity * peakOpacity}
            />
          ))}
        </RadialGradient>
      </Defs>
      <Ellipse {...geometry} fill={`url(#${gradientId})`} />
    </>
  );
}
