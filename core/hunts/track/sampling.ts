import { getDistanceM } from '../../geo/distance';
import type { LocationFix } from './locationFix';

const SAMPLE_INTERVAL_MS = 3000;
const SAMPLE_DISTANCE_M = 2;

/** Whether `fix` belongs in the track file. It can be older than `lastSample`, in a late batch. */
export function isSampleDue(lastSample: LocationFix | null, fix: LocationFix): boolean {
  return (
    lastSample === null ||
    Math.abs(fix.recordedAtMs - lastSample.recordedAtMs) >= SAMPLE_INTERVAL_MS ||
    getDistanceM(lastSample, fix) >= SAMPLE_DISTANCE_M
  );
}
