import type { Hunt, TrackAnalysis } from '@furrow/core';
import { useEffect, useState } from 'react';

import { useMediaDownload } from '../sync/useMediaDownload';
import { useAccount, useServices } from '../useServices';

interface TrackState {
  /** `missing`: the track file is not on this phone. `failed`: it could not be read. */
  status: 'loading' | 'loaded' | 'missing' | 'failed' | 'noTrail';
  /** Null unless `status` is `loaded`. */
  analysis: TrackAnalysis | null;
}

export interface HuntTrack extends TrackState {
  reloadTrack: () => void;
}

const LOADING_STATE: TrackState = { status: 'loading', analysis: null };
const NO_TRAIL_STATE: TrackState = { status: 'noTrail', analysis: null };

/** Reads a finished hunt's track file. The calling component is keyed by the hunt's id. */
export function useHuntTrack({ id, simplifiedTrack, trackKey }: Hunt): HuntTrack {
  const { errorLog } = useServices();
  const { huntService } = useAccount();
  const [state, setState] = useState(LOADING_STATE);
  const hasTrail = simplifiedTrack.length > 0;
  const shouldLoad = hasTrail && state.status === 'loading';
  const reloadTrack = (): void => setState(LOADING_STATE);
  useMediaDownload(trackKey, reloadTrack);

  useEffect(() => {
    if (!shouldLoad) return;
    huntService.loadTrack(id).then(
      (analysis) => setState({ status: analysis ? 'loaded' : 'missing', analysis }),
      (error: unknown) => {
        errorLog.logError('loadTrack', error);
        setState({ status: 'failed', analysis: null });
      },
    );
  }, [errorLog, huntService, id, shouldLoad]);

  return { ...(hasTrail ? state : NO_TRAIL_STATE), reloadTrack };
}
