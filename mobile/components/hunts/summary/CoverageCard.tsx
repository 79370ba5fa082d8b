import type { Hunt } from '@furrow/core';
import { ILLUSTRATION_COLORS } from '@furrow/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useHuntEvents } from '../../../hooks/hunts/useHuntEvents';
import type { HuntTrack } from '../../../hooks/hunts/useHuntTrack';
import { isFind } from '../../../utils/hunts/huntEvents';
import { TrailThumbnail } from '../TrailThumbnail';
import { HeatmapThumbnail } from './HeatmapThumbnail';

const FURROW_PATH = Array.from({ length: 58 }, (_, index) => `M${index * 2} 0l-14 100`).join('');

/** The heatmap, or the simplified trail when the track file cannot be read. It needs no map tiles. */
export function CoverageCard({
  hunt,
  track,
}: {
  hunt: Hunt;
  track: HuntTrack;
}): ReactElement | null {
  const events = useHuntEvents(hunt.id);
  if (track.status === 'noTrail') return null;
  const cells = track.analysis?.heatmapCells ?? [];

  return (
    <View className="aspect-[5/3] overflow-hidden rounded-card border border-hairline">
      <View aria-hidden className="absolute inset-0">
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice">
          <Rect width={100} height={100} fill={ILLUSTRATION_COLORS.soilDark} />
          <Path
            d={FURROW_PATH}
            stroke={ILLUSTRATION_COLORS.soilDeep}
            strokeWidth={0.7}
            opacity={0.55}
          />
        </Svg>
      </View>
      {cells.length > 0 && <HeatmapThumbnail cells={cells} events={events} />}
      {cells.length === 0 && track.status !== 'loading' && (
        <TrailThumbnail simplifiedTrack={hunt.simplifiedTrack} finds={events.filter(isFind)} />
      )}
    </View>
  );
}
