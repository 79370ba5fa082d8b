import { isEmptyHunt, type Hunt } from '@furrow/core';

import { useWatchLink } from '../watch/useWatchLink';
import { useHuntEvents } from './useHuntEvents';

/** False while a watch that took part in the hunt is away, because it can still hold the trail. */
export function useIsEmptyHunt(hunt: Hunt): boolean {
  const eventCount = useHuntEvents(hunt.id).length;
  const { status, lastContactAtMs } = useWatchLink();
  const isWatchAway = status === 'outOfRange' || status === 'unreachable';
  const hasWatchTakenPart = (lastContactAtMs ?? 0) >= Date.parse(hunt.startedAt);
  return isEmptyHunt(hunt, eventCount) && !(isWatchAway && hasWatchTakenPart);
}
