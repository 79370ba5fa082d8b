import { MS_PER_HOUR, type Find, type Hunt } from '@furrow/core';

import type { Clock } from '../../adapters/clock/clock';

/**
 * The UTC offset of a find at `atMs`. It is the phone's, unless the phone has since left the time
 * zone of `reference`, which is the find's hunt or its earlier version.
 */
export function getFindUtcOffset(clock: Clock, atMs: number, reference?: Find | Hunt): number {
  const phoneOffsetMinutes = clock.getUtcOffsetMinutes(atMs);
  if (!reference || clock.getNowMs() - atMs <= MS_PER_HOUR) return phoneOffsetMinutes;

  const referenceMs = Date.parse(
    'startedAt' in reference ? reference.startedAt : reference.createdAt,
  );
  const isSameZone = clock.getUtcOffsetMinutes(referenceMs) === reference.utcOffsetMinutes;
  return isSameZone ? phoneOffsetMinutes : reference.utcOffsetMinutes;
}
