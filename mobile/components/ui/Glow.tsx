import type { Tone } from '@furrow/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { GlowEllipse } from './GlowEllipse';

interface GlowProps {
  tone: Tone;
  edge?: 'top' | 'bottom';
  peakOpacity?: number;
}

/** Fills its parent with light from one edge. A rounded parent needs `overflow-hidden`. */
export function Glow({ tone, edge = 'bottom', peakOpacity = 0.5 }: GlowProps): ReactElement {
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <GlowEllipse
          tone={tone}
          peakOpacity={peakOpacity}
          cx={50}
          cy={edge === 'top' ? 0 : 100}
          rx={70}
          ry={100}
        />
      </Svg>
    </View>
  );
}
