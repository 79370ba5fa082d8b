import { decodeSimplifiedTrack } from '@furrow/core';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { MapSource } from '../../adapters/map/mapSource';
import { buildChunkedTrailSources, buildTrailSource } from '../../utils/map/trailSources';
import { useRecord } from '../useRecords';
import { useAccount } from '../useServices';

/** The trail of a finished or active hunt, without reading its track file. */
export function useHuntTrailSources(huntId: string | null): MapSource[] {
  const { recordingService } = useAccount();
  const simplifiedTrack = useRecord('hunt', huntId)?.simplifiedTrack;
  const liveChunks = useStore(recordingService.store, (recording) =>
    huntId !== null && recording.huntId === huntId ? recording.trailChunks : null,
  );

  return useMemo(() => {
    if (liveChunks) return buildChunkedTrailSources(liveChunks);
    if (!simplifiedTrack) return [];
    return [buildTrailSource('trail', decodeSimplifiedTrack(simplifiedTrack))];
  }, [liveChunks, simplifiedTrack]);
}
