import { hasPosition, isTrash, type Find } from '@furrow/core';
import { COLORS } from '@furrow/theme';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { buildTrailDrawing, TRAIL_DRAWING_SIZE } from '../../utils/hunts/trailDrawing';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const MAX_DOT_COUNT = 8;

interface TrailThumbnailProps {
  simplifiedTrack: readonly string[];
  /** Each find whose `category` is not `trash` is drawn as a dot. */
  finds?: readonly Find[];
}

/** Fills its parent. */
export function TrailThumbnail({ simplifiedTrack, finds = [] }: TrailThumbnailProps): ReactElement {
  const { t } = useTranslation();
  const drawing = useMemo(() => buildTrailDrawing(simplifiedTrack), [simplifiedTrack]);

  if (!drawing) {
    return (
      <View className="absolute inset-0 items-center justify-center gap-1">
        <Icon name="footsteps-outline" size={24} color="secondary" />
        <Text variant="caption" maxFontSizeMultiplier={1.4}>
          {t('hunts.track.noTrail')}
        </Text>
      </View>
    );
  }

  const dots = finds
    .filter((find) => !isTrash(find))
    .slice(0, MAX_DOT_COUNT)
    .filter(hasPosition)
    .map((find) => ({
      id: find.id,
      color: COLORS[find.category],
      ...drawing.projectPosition(find),
    }));

  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%" viewBox={`0 0 ${TRAIL_DRAWING_SIZE} ${TRAIL_DRAWING_SIZE}`}>
        <Path
          d={drawing.path}
          fill="none"
          stroke={COLORS.primary}
          strokeWidth={drawing.strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {dots.map(({ id, color, x, y }) => (
          <Circle
            key={id}
            cx={x}
            cy={y}
            r={3.8}
            fill={color}
            stroke={COLORS.background}
            strokeWidth={1.4}
          />
        ))}
      </Svg>
    </View>
  );
}
