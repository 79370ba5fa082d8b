import { HEATMAP_COLORS } from '@furrow/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MapInsets } from '../../../adapters/map/mapView';
import type { GridStatus } from '../../../hooks/map/useGridLayer';
import { useMapSettings } from '../../../hooks/map/useMapSettings';
import { useFormatters } from '../../../hooks/useFormatters';
import { GlassSurface } from '../../ui/GlassSurface';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';

const TEXT_PROPS = { variant: 'caption', color: 'foreground', maxFontSizeMultiplier: 1.3 } as const;

function HeatmapScale(): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('map.tools.heatmap.legend')}
      className="flex-row items-center gap-2"
    >
      <Text {...TEXT_PROPS}>{t('map.tools.heatmap.passes')}</Text>
      <View className="flex-row gap-0.5">
        {HEATMAP_COLORS.map((backgroundColor, index) => (
          <View
            key={backgroundColor}
            className="min-w-6 items-center rounded-md px-1 py-0.5"
            style={{ backgroundColor }}
          >
            <Text {...TEXT_PROPS} color="background" className="font-bold">
              {index === HEATMAP_COLORS.length - 1
                ? t('map.tools.heatmap.maxPassCount', { passCount: index + 1 })
                : index + 1}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

function GridScale({ isDrawn }: { isDrawn: boolean }): ReactElement {
  const { t } = useTranslation();
  const { gridSizeM } = useMapSettings();
  const size = useFormatters().formatDistance(gridSizeM).text;
  return (
    <View aria-live="polite" className="flex-row items-center gap-1.5">
      <Icon
        name={isDrawn ? 'grid-outline' : 'search'}
        size={14}
        color={isDrawn ? 'secondary' : 'accent'}
      />
      <Text {...TEXT_PROPS} className="shrink">
        {t(isDrawn ? 'map.tools.grid.legend' : 'map.tools.grid.zoomHint', { size })}
      </Text>
    </View>
  );
}

interface MapLegendProps {
  hasHeatmap: boolean;
  gridStatus?: GridStatus;
  /** Points from the map's edges. The logo and attribution, at the bottom left, must stay visible. */
  insets: Partial<MapInsets>;
}

export function MapLegend({
  hasHeatmap,
  gridStatus = 'off',
  insets,
}: MapLegendProps): ReactElement | null {
  if (!hasHeatmap && gridStatus === 'off') return null;

  return (
    <GlassSurface
      className="pointer-events-none absolute max-w-[58%] gap-1.5 rounded-row px-2.5 py-2"
      style={insets}
    >
      {hasHeatmap && <HeatmapScale />}
      {gridStatus !== 'off' && <GridScale isDrawn={gridStatus === 'drawn'} />}
    </GlassSurface>
  );
}
