import type { Position } from '@furrow/core';
import { COLORS } from '@furrow/theme';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { buildTrailDrawing, TRAIL_DRAWING_SIZE } from '../../../utils/hunts/trailDrawing';
import { Icon } from '../../ui/Icon';

interface TrailPositionProps {
  position: Position;
  /** When it is undefined or empty, a watch icon replaces the drawing. */
  simplifiedTrack: readonly string[] | undefined;
}

/** A whole hunt's trail with one position marked on it. */
export function TrailPosition({ position, simplifiedTrack }: TrailPositionProps): ReactElement {
  const drawing = useMemo(() => buildTrailDrawing(simplifiedTrack ?? []), [simplifiedTrack]);
  const point = drawing?.projectPosition(position);

  return (
    <View aria-hidden className="h-24 w-24 items-center justify-center rounded-tile bg-glass">
      {drawing && point ? (
        <Svg width="100%" height="100%" viewBox={`0 0 ${TRAIL_DRAWING_SIZE} ${TRAIL_DRAWING_SIZE}`}>
          <Path
            d={drawing.path}
            fill="none"
            stroke={COLORS.placeholder}
            strokeWidth={drawing.strokeWidth}
            strokeLinejoin="round"
          />
          <Circle cx={point.x} cy={point.y} r={11} fill={COLORS.flag} opacity={0.3} />
          <Circle
            cx={point.x}
            cy={point.y}
            r={6}
            fill={COLORS.flag}
            stroke={COLORS.background}
            strokeWidth={2}
          />
        </Svg>
      ) : (
        <Icon name="watch-outline" size={36} color="flag" />
      )}
    </View>
  );
}
