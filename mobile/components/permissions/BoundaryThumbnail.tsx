import { drawBoundary, type Boundary } from '@furrow/core';
import { COLORS, type Tone } from '@furrow/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon } from '../ui/Icon';

const FRAME = { width: 114, height: 132, padding: 17 };

interface BoundaryThumbnailProps {
  boundary: Boundary | null;
  tone: Tone;
}

/** Fills its parent. */
export function BoundaryThumbnail({ boundary, tone }: BoundaryThumbnailProps): ReactElement {
  return (
    <View aria-hidden className="absolute inset-0 items-center justify-center">
      {boundary ? (
        <Svg width="100%" height="100%" viewBox={`0 0 ${FRAME.width} ${FRAME.height}`}>
          <Path
            d={drawBoundary(boundary, FRAME).path}
            fill={COLORS[tone]}
            fillOpacity={0.16}
            stroke={COLORS[tone]}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        </Svg>
      ) : (
        <Icon name="map-outline" size={32} color="placeholder" />
      )}
    </View>
  );
}
