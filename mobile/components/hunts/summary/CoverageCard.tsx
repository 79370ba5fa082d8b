import type { Hunt } from '@furrow/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { HuntTrack } from '../../../hooks/hunts/useHuntTrack';
import { getOutlineStyle } from '../../ui/getOutlineStyle';
import { Glow } from '../../ui/Glow';
import { Skeleton } from '../../ui/Skeleton';
import { TrailThumbnail } from '../TrailThumbnail';
import { HeatmapThumbnail } from './HeatmapThumbnail';

/** The heatmap, or the simplified trail when the track file cannot be read. */
export function CoverageCard({
  hunt,
  track,
}: {
  hunt: Hunt;
  track: HuntTrack;
}): ReactElement | null {
  if (track.status === 'noTrail') return null;
  if (track.status === 'loading') return <Skeleton className="h-48 rounded-card" />;
  const cells = track.analysis?.heatmapCells ?? [];

  return (
    <View className="h-48 overflow-hidden rounded-card border" style={getOutlineStyle('accent')}>
      <Glow tone="accent" peakOpacity={0.14} />
      {cells.length > 0 ? (
        <HeatmapThumbnail cells={cells} />
      ) : (
        <TrailThumbnail simplifiedTrack={hunt.simplifiedTrack} />
      )}
    </View>
  );
}
