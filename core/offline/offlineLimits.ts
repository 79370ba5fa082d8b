import type { OfflineArea, OfflineRegion } from './offlineArea';
import { estimateDownload } from './tilePacks';

export const OFFLINE_LIMITS = {
  areaCount: 5,
  totalSizeBytes: 500_000_000,
  /** Mapbox fails a download that takes the phone past this count. */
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

/** The first limit that adding `region` to `areas` would exceed. */
export function findExceededOfflineLimit(
  areas: readonly OfflineArea[],
  region: OfflineRegion,
): OfflineLimit | null {
  if (areas.length >= OFFLINE_LIMITS.areaCount) return 'areaCount';
  if (estimateDownload(region).sizeBytes > getFreeOfflineBytes(areas)) return 'totalSizeBytes';

  const tilePackCount = [...areas, region].reduce(
    (totalCount, item) => totalCount + estimateDownload(item).tilePackCount,
    0,
  );
  return tilePackCount > OFFLINE_LIMITS.tilePackCount ? 'tilePackCount' : null;
}
