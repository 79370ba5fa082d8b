import {
  getFreeOfflineBytes,
  OFFLINE_LIMITS,
  type BoundingBox,
  type OfflineArea,
  type OfflineLimit,
} from '@furrow/core';

import { i18n } from '../../i18n/i18n';
import { formatNumber, type MeasureFormatters } from '../measureFormatters';
import { getAreaDimensions } from './areaGeometry';

const BYTES_PER_MEGABYTE = 1_000_000;

export function formatMegabytes(sizeBytes: number): string {
  const value = formatNumber(Math.round(sizeBytes / BYTES_PER_MEGABYTE));
  return i18n.t('offline.megabytes', { value });
}

export function formatEstimate(sizeBytes: number): string {
  return i18n.t('offline.estimate', { size: formatMegabytes(sizeBytes) });
}

export function formatAreaSize({ sizeBytes, status }: OfflineArea): string {
  return status === 'ready' ? formatMegabytes(sizeBytes) : formatEstimate(sizeBytes);
}

export function formatDimensions(bbox: BoundingBox, { formatDistance }: MeasureFormatters): string {
  const { widthM, heightM } = getAreaDimensions(bbox);
  return i18n.t('offline.dimensions', {
    width: formatDistance(widthM).text,
    height: formatDistance(heightM).text,
  });
}

export function describeLimit(limit: OfflineLimit, areas: readonly OfflineArea[]): string {
  return i18n.t(`offline.limits.${limit}`, {
    maxAreaCount: OFFLINE_LIMITS.areaCount,
    freeSize: formatMegabytes(getFreeOfflineBytes(areas)),
  });
}
