import { hasPosition, isTrash, listSearchedHunts, type SiteSummary } from '@furrow/core';
import { COLORS } from '@furrow/theme';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useSiteIndex } from '../../hooks/sites/useSites';
import { computeSiteBounds } from '../../utils/sites/siteBounds';
import { buildSiteDrawing, SITE_DRAWING_SIZE } from '../../utils/sites/siteDrawing';
import { Icon } from '../ui/Icon';

const MAX_DOT_COUNT = 20;

/** The boundary, the latest visits' ground and some findspots. Fills its parent. */
export function SiteThumbnail({ summary }: { summary: SiteSummary }): ReactElement {
  const siteIndex = useSiteIndex();
  const drawing = useMemo(() => {
    const bounds = computeSiteBounds(summary);
    const hunts = listSearchedHunts(summary.visits, siteIndex);
    return bounds && buildSiteDrawing(bounds, summary.site.boundary, hunts);
  }, [siteIndex, summary]);
  const dotFinds = summary.finds
    .filter((find) => !isTrash(find))
    .filter(hasPosition)
    .slice(0, MAX_DOT_COUNT);

  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 items-center justify-center">
      {drawing ? (
        <Svg width="100%" height="100%" viewBox={`0 0 ${SITE_DRAWING_SIZE} ${SITE_DRAWING_SIZE}`}>
          <Path
            d={drawing.trackPath}
            fill="none"
            stroke={COLORS.searched}
            strokeOpacity={0.7}
            strokeWidth={drawing.trackWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Path
            d={drawing.boundaryPath}
            fill="none"
            stroke={COLORS.primary}
            strokeWidth={14}
            strokeLinejoin="round"
          />
          {dotFinds.map((find) => {
            const { x, y } = drawing.projectPosition(find);
            return (
              <Circle
                key={find.id}
                cx={x}
                cy={y}
                r={26}
                fill={COLORS[find.category]}
                stroke={COLORS.background}
                strokeWidth={10}
              />
            );
          })}
        </Svg>
      ) : (
        <Icon name="map-outline" size={32} color="placeholder" />
      )}
    </View>
  );
}
