import { useEffect, useEffectEvent } from 'react';

import { useAccount } from '../useServices';

/** Calls `onDownload` when sync has stored the file of `mediaKey`. */
export function useMediaDownload(mediaKey: string, onDownload: () => void): void {
  const { syncService } = useAccount();
  const handleDownload = useEffectEvent((downloadedKey: string) => {
    if (downloadedKey === mediaKey) onDownload();
  });

  useEffect(() => syncService.onMediaDownload((key) => handleDownload(key)), [syncService]);
}
