import type { OfflineRegion } from '@furrow/core';

export type DownloadEvent =
  | { type: 'progress'; fraction: number }
  | { type: 'complete'; sizeBytes: number }
  | { type: 'error'; message: string };

export type DownloadListener = (event: DownloadEvent) => void;

/** Base map tiles stored on the phone. `MapView` uses them automatically. */
export interface OfflinePacks {
  /**
   * Resolves once the download has started. An existing `packId` resumes from what is stored.
   * `listener` receives nothing after a `complete` or `error` event.
   */
  startDownload(packId: string, region: OfflineRegion, listener: DownloadListener): Promise<void>;
  /** Also cancels the download. Does nothing for an unknown `packId`. */
  deletePack(packId: string): Promise<void>;
}
