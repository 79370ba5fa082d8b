import { COLORS, LOGO } from '@furrow/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Stroke } from './Shapes';

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${LOGO.size} ${LOGO.size}`}>
        <Stroke d={LOGO.furrowPath} width={LOGO.furrowWidth} />
        <Path d={LOGO.coinPath} fill={COLORS.accent} />
      </Svg>
    </View>
  );
}
