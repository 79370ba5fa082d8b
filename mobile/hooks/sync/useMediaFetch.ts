import { useEffect, useState } from 'react';

import type { MediaFetchResult } from '../../services/sync/mediaDownloads';
import { useAccount } from '../useServices';
import { useSyncState } from './useSyncState';

export type MediaFetchStatus = MediaFetchResult | 'downloading';

/** Requests a file while the component is mounted, and again after each successful sync. */
export function useMediaFetch(mediaKey: string, isEnabled = true): MediaFetchStatus {
  const { syncService } = useAccount();
  const lastPulledAt = useSyncState((state) => state.lastPulledAt);
  const isOffline = useSyncState(({ failureCode }) => failureCode === 'offline');
  const [status, setStatus] = useState<MediaFetchStatus>('downloading');

  useEffect(() => {
    if (!isEnabled) return;
    const controller = new AbortController();
    void syncService.fetchMedia(mediaKey, controller.signal).then((result) => {
      if (!controller.signal.aborted) setStatus(result);
    });
    return () => {
      controller.abort();
      setStatus('downloading');
    };
  }, [syncService, mediaKey, isEnabled, lastPulledAt, isOffline]);

  return status;
}
