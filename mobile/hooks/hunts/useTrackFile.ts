import type { Hunt } from '@furrow/core';
import { useEffect, useState } from 'react';

import { useMediaDownload } from '../sync/useMediaDownload';
import { useMediaFetch, type MediaFetchStatus } from '../sync/useMediaFetch';
import { useServices } from '../useServices';

interface LoadState<Content> {
  /** `missing`: the track file is not on this phone. `failed`: it could not be read. */
  status: 'loading' | 'loaded' | 'missing' | 'failed';
  /** Null unless `status` is `loaded`. */
  content: Content | null;
}

export interface TrackFile<Content> extends LoadState<Content> {
  /** The state of the download that the status `missing` starts. */
  fetchStatus: MediaFetchStatus;
  reloadTrack: () => void;
}

const LOADING_STATE = { status: 'loading', content: null } as const;

/** Calls `loadContent` for each version of the track, and downloads the file when it gives null. */
export function useTrackFile<Content>(
  { id, trackKey }: Hunt,
  loadContent: (huntId: string) => Promise<Content | null>,
  isEnabled = true,
): TrackFile<Content> {
  const { errorLog } = useServices();
  const [result, setResult] = useState<LoadState<Content> & { trackKey: string }>();
  const { status, content } = result?.trackKey === trackKey ? result : LOADING_STATE;
  const shouldLoad = isEnabled && status === 'loading';
  const reloadTrack = (): void => setResult(undefined);
  useMediaDownload(trackKey, reloadTrack);
  const fetchStatus = useMediaFetch(trackKey, status === 'missing');

  useEffect(() => {
    if (!shouldLoad) return;
    let isCurrent = true;
    loadContent(id).then(
      (loaded) => {
        if (isCurrent)
          setResult({ trackKey, status: loaded ? 'loaded' : 'missing', content: loaded });
      },
      (error: unknown) => {
        errorLog.logError('loadTrack', error);
        if (isCurrent) setResult({ trackKey, status: 'failed', content: null });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [errorLog, id, loadContent, shouldLoad, trackKey]);

  return { status, content, fetchStatus, reloadTrack };
}
