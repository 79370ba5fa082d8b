import type { Hunt, TrackAnalysis } from '@furrow/core';
import { useEffect, useState } from 'react';

import { useMediaDownload } from '../sync/useMediaDownload';
import { useMediaFetch, type MediaFetchStatus } from '../sync/useMediaFetch';
import { useAccount, useServices } from '../useServices';

interface TrackState {
  /** `missing`: the track file is not on this phone. `failed`: it could not be read. */
  status: 'loading' | 'loaded' | 'missing' | 'failed' | 'noTrail';
  /** Null unless `status` is `loaded`. */
  analysis: TrackAnalysis | null;
}

export interface HuntTrack extends TrackState {
  /** The state of the download that the status `missing` starts. */
  fetchStatus: MediaFetchStatus;
  reloadTrack: () => void;
}

const LOADING_STATE: TrackState = { status: 'loading', analysis: null };
const NO_TRAIL_STATE: TrackState = { status: 'noTrail', analysis: null };

/** Reads a finished hunt's track file, and downloads it when it is not on this phone. */
export function useHuntTrack({ id, simplifiedTrack, trackKey }: Hunt): HuntTrack {
  const { errorLog } = useServices();
  const { huntService } = useAccount();
  const [result, setResult] = useState<TrackState & { trackKey: string }>();
  const state = result?.trackKey === trackKey ? result : LOADING_STATE;
  const hasTrail = simplifiedTrack.length > 0;
  const shouldLoad = hasTrail && state.status === 'loading';
  const reloadTrack = (): void => setResult(undefined);
  useMediaDownload(trackKey, reloadTrack);
  const fetchStatus = useMediaFetch(trackKey, state.status === 'missing');

  useEffect(() => {
    if (!shouldLoad) return;
    let isCurrent = true;
    huntService.loadTrack(id).then(
      (analysis) => {
        if (isCurrent) setResult({ trackKey, status: analysis ? 'loaded' : 'missing', analysis });
      },
      (error: unknown) => {
        errorLog.logError('loadTrack', error);
        if (isCurrent) setResult({ trackKey, status: 'failed', analysis: null });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [errorLog, huntService, id, shouldLoad, trackKey]);

  return { ...(hasTrail ? state : NO_TRAIL_STATE), fetchStatus, reloadTrack };
}
