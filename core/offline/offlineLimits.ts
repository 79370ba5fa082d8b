import type { OfflineArea, OfflineRegion } from './offlineArea';
import { countUniqueTilePacks, estimateDownload } from './tilePacks';

export const OFFLINE_LIMITS = {
  areaCount: 5,
  totalSizeBytes: 500_000_000,
  /** Mapbox fails a download that takes the phone past this count of unique packs. */
  tilePackCount: 750,
} as const;

export type OfflineLimit = keyof typeof OFFLINE_LIMITS;

/** Includes the estimated `sizeBytes` of each area whose `status` is not `ready`. */
export function getUsedOfflineBytes(areas: readonly OfflineArea[]): number {
  return areas.reduce((totalBytes, { sizeBytes }) => totalBytes + sizeBytes, 0);
}

export function getFreeOfflineBytes(areas: readonly OfflineArea[]): number {
  return Math.max(OFFLINE_LIMITS.totalSizeBytes - getUsedOfflineBytes(areas), 0);
}

/** The fraction of each limit that `areas` use, together with `region` when it is given. */
export function getOfflineUsage(
  areas: readonly OfflineArea[],
  region?: OfflineRegion,
): Record<'totalSizeBytes' | 'tilePackCount', number> {
  const sizeBytes = getUsedOfflineBytes(areas) + (region ? estimateDownload(region).sizeBytes : 0);
  const tilePackCount = countUniqueTilePacks(region ? [...areas, region] : areas);
  return {
    totalSizeBytes: sizeBytes / OFFLINE_LIMITS.totalSizeBytes,
    tilePackCount: tilePackCount / OFFLINE_LIMITS.tilePackCount,
  };
}

/** The first limit that adding `region` to `areas` would exceed. */
export function findExceededOfflineLimit(
  areas: readonly OfflineArea[],
  region: OfflineRegion,
): OfflineLimit | null {
  if (areas.length >= OFFLINE_LIMITS.areaCount) return 'areaCount';
  if (estimateDownload(region).sizeBytes > getFreeOfflineBytes(areas)) return 'totalSizeBytes';
  return getOfflineUsage(areas, region).tilePackCount > 1 ? 'tilePackCount' : null;
}
