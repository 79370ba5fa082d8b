import { buildHeatmapThumbnail, type HeatmapCell } from '@furrow/core';
import { HEATMAP_COLORS } from '@furrow/theme';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { buildHeatmapDrawing, HEATMAP_STROKE_WIDTH } from '../../../utils/hunts/heatmapDrawing';
import type { HuntEvent } from '../../../utils/hunts/huntEvents';
import { createThumbnailLocator } from '../../../utils/hunts/thumbnailLocator';
import { buildMapMarkers } from '../../../utils/map/mapMarkers';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { ThumbnailMarkers } from './ThumbnailMarkers';

/** A lower bound on the view box, which limits the cell size of a short hunt. */
const MIN_VIEW_BOX_HEIGHT = 8;

interface HeatmapThumbnailProps {
  cells: readonly HeatmapCell[];
  /** The finds, except trash, and the open flags are marked when they are on the searched ground. */
  events: readonly HuntEvent[];
}

export function HeatmapThumbnail({ cells, events }: HeatmapThumbnailProps): ReactElement {
  const { t } = useTranslation();
  const { columnCount, rowCount, isRotated, paths, projectCell, locateCell } = useMemo(() => {
    const thumbnail = buildHeatmapThumbnail(cells);
    return {
      ...buildHeatmapDrawing(thumbnail),
      locateCell: createThumbnailLocator(cells, thumbnail),
    };
  }, [cells]);
  const markers = buildMapMarkers(events)
    .filter(({ glyph, flag }) => (flag ? flag.isOpen : glyph !== 'trash'))
    .flatMap((marker) => {
      const cell = locateCell(marker.position);
      if (!cell) return [];
      const { x, y } = projectCell(cell);
      return { marker, offset: { x: x - columnCount / 2, y: y - rowCount / 2 } };
    });
  const height = Math.max(rowCount, MIN_VIEW_BOX_HEIGHT);

  return (
    <View
      accessible
      role="img"
      aria-label={t('hunts.heatmap.label')}
      className="flex-1 gap-2 px-5 pb-2.5 pt-4"
    >
      <View className="flex-1">
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 ${(rowCount - height) / 2} ${columnCount} ${height}`}
        >
          {HEATMAP_COLORS.map((color, index) => (
            <Path
              key={color}
              d={paths[index]}
              fill={color}
              stroke={color}
              strokeWidth={HEATMAP_STROKE_WIDTH}
              strokeLinejoin="round"
            />
          ))}
        </Svg>
        <ThumbnailMarkers markers={markers} viewBox={{ width: columnCount, height }} />
      </View>
      <View className="flex-row items-center gap-0.5">
        {HEATMAP_COLORS.map((color) => (
          <View key={color} className="h-2 w-2 rounded-sm" style={{ backgroundColor: color }} />
        ))}
        <Text variant="caption" maxFontSizeMultiplier={1.4} className="ml-1 flex-1">
          {t('hunts.heatmap.legend')}
        </Text>
        <Text variant="caption" maxFontSizeMultiplier={1.4}>
          {t('hunts.heatmap.north')}
        </Text>
        <Icon name={isRotated ? 'arrow-forward' : 'arrow-up'} size={12} color="secondary" />
      </View>
    </View>
  );
}
