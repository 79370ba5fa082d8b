import type { AccountServices } from '../openAccount';
import { getLocationProblem } from './locationProblem';

/** `good` means that a flag or a find logged now would get a position. */
export type GpsSignal = 'good' | 'weak' | 'searching' | 'unavailable';

export type GpsWarning = 'waiting' | 'weak' | 'stopped';

export function getGpsSignal({ locationService, recordingService }: AccountServices): GpsSignal {
  const { access, latestFix, reportedAccuracyM } = locationService.store.getState();
  if (access && getLocationProblem(access)) return 'unavailable';
  if (locationService.getCurrentFix()) return 'good';
  if (recordingService.store.getState().gpsStatus === 'lost') return 'searching';
  const wasLastFixRejected =
    reportedAccuracyM !== null && reportedAccuracyM !== latestFix?.accuracyM;
  return wasLastFixRejected ? 'weak' : 'searching';
}

export function getGpsWarning(account: AccountServices): GpsWarning | null {
  const { status, gpsStatus, isStalled } = account.recordingService.store.getState();
  const { latestFix } = account.locationService.store.getState();
  const signal = getGpsSignal(account);
  if (signal === 'unavailable' || status === 'paused' || status === 'interrupted') return null;
  // The background task can be silent while the foreground watch still has a good signal.
  if (gpsStatus === 'lost' || (isStalled && gpsStatus === 'waiting')) return 'stopped';
  if (signal === 'good') return null;
  if (signal === 'weak') return 'weak';
  // Without a hunt, the fix is briefly stale on every return to the map. That needs no warning.
  return status === 'idle' && latestFix ? null : 'waiting';
}
