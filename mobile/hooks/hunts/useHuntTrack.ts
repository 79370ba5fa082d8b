import type { Hunt, TrackAnalysis } from '@furrow/core';

import { useAccount } from '../useServices';
import { useTrackFile, type TrackFile } from './useTrackFile';

type AnalysisFile = TrackFile<TrackAnalysis>;

export interface HuntTrack extends Pick<AnalysisFile, 'fetchStatus' | 'reloadTrack'> {
  status: AnalysisFile['status'] | 'noTrail';
  /** Null unless `status` is `loaded`. */
  analysis: TrackAnalysis | null;
}

/** Analyzes a finished hunt's track file, and downloads it when it is not on this phone. */
export function useHuntTrack(hunt: Hunt): HuntTrack {
  const { huntService } = useAccount();
  const hasTrail = hunt.simplifiedTrack.length > 0;
  const { status, content, ...file } = useTrackFile(hunt, huntService.loadTrack, hasTrail);
  return { ...file, status: hasTrail ? status : 'noTrail', analysis: content };
}
