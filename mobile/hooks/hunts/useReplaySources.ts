import { getPositionAtTime, type Hunt, type TrackAnalysis } from '@furrow/core';
import { useMemo } from 'react';

import type { MapSource } from '../../adapters/map/mapSource';
import { getHuntTimeRange } from '../../utils/hunts/huntFigures';
import { getTimeAtProgress, sliceTrail } from '../../utils/hunts/huntReplay';
import { buildReplayPositionSource } from '../../utils/map/pointSources';
import { buildFaintTrailSource, buildTrailSource } from '../../utils/map/trailSources';
import { useHuntTrailSources } from './useHuntTrailSources';

/** Checkpoints are evenly spaced in time. A frame updates only the trail after the latest one. */
const CHECKPOINT_COUNT = 32;

/** The trail at `progress`. Without an `analysis` it is the whole simplified or live trail. */
export function useReplaySources(
  hunt: Hunt,
  analysis: TrackAnalysis | null,
  progress: number,
): MapSource[] {
  const fallbackSources = useHuntTrailSources(hunt.id);
  const segments = analysis?.segments;
  const range = useMemo(() => getHuntTimeRange(hunt), [hunt]);
  const checkpointProgress = Math.floor(progress * CHECKPOINT_COUNT) / CHECKPOINT_COUNT;

  const upcomingSource = useMemo(
    () => buildFaintTrailSource('trail-upcoming', segments ?? []),
    [segments],
  );
  const checkpoint = useMemo(() => {
    const atMs = getTimeAtProgress(range, checkpointProgress);
    const trail = sliceTrail(segments ?? [], { startMs: range.startMs, endMs: atMs });
    return { atMs, source: buildTrailSource('trail', trail) };
  }, [checkpointProgress, range, segments]);

  if (!segments) return fallbackSources;
  const atMs = getTimeAtProgress(range, progress);
  const position = getPositionAtTime(segments, atMs);
  if (!position) return fallbackSources;
  if (progress === 1) return [checkpoint.source];

  const recentTrail = sliceTrail(segments, { startMs: checkpoint.atMs, endMs: atMs });
  return [
    upcomingSource,
    checkpoint.source,
    buildTrailSource('trail-recent', recentTrail),
    buildReplayPositionSource(position),
  ];
}
