import { MS_PER_SECOND } from '../../../time';

export const MAX_WALKING_SPEED_MPS = 3;

/** Fixes that are further apart than this belong to different segments. */
export const MAX_FIX_INTERVAL_MS = 30_000;

export function isWalkingSpeed(distanceM: number, durationMs: number): boolean {
  return distanceM <= (MAX_WALKING_SPEED_MPS * durationMs) / MS_PER_SECOND;
}
