import type { Hunt, Track } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTrimFigures } from '../../../hooks/hunts/trim/useTrimFigures';
import { useFormatters } from '../../../hooks/useFormatters';
import type { TimeRange } from '../../../utils/hunts/huntFigures';
import type { RangeEdge } from '../../../utils/hunts/trimRange';
import { Stat } from '../../ui/Stat';

interface TrimFiguresProps {
  hunt: Hunt;
  track: Track;
  range: TimeRange;
  edgeTimes: Record<RangeEdge, string>;
}

export function TrimFigures({ hunt, track, range, edgeTimes }: TrimFiguresProps): ReactElement {
  const { t } = useTranslation();
  const { formatArea, formatDistance } = useFormatters();
  const { figures, isStale } = useTrimFigures(hunt, track, range);
  const figureClasses = isStale ? 'grow opacity-50' : 'grow';

  return (
    <View aria-busy={isStale} className="flex-row flex-wrap gap-2">
      <View className="grow flex-row gap-2">
        <Stat
          isLive
          value={edgeTimes.startMs}
          label={t('hunts.trim.edges.startMs.name')}
          className="grow"
        />
        <Stat
          isLive
          value={edgeTimes.endMs}
          label={t('hunts.trim.edges.endMs.name')}
          className="grow"
        />
      </View>
      <View className="grow flex-row gap-2">
        <Stat
          isLive
          {...formatDistance(figures.distanceM)}
          label={t('hunts.figures.distance')}
          className={figureClasses}
        />
        <Stat
          isLive
          {...formatArea(figures.areaM2)}
          label={t('hunts.figures.covered')}
          className={figureClasses}
        />
      </View>
    </View>
  );
}
