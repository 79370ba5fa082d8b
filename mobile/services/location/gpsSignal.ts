import type { AccountServices } from '../openAccount';
import { getLocationProblem } from './locationProblem';

/** `good` and `poor` give a trail. `weak` fixes are too coarse, and `jumping` ones disagree. */
export type GpsSignal = 'good' | 'poor' | 'weak' | 'jumping' | 'searching' | 'unavailable';

export type GpsWarning = 'waiting' | 'poor' | 'weak' | 'jumping' | 'stopped';

export function getGpsSignal({ locationService, recordingService }: AccountServices): GpsSignal {
  const { access, latestFix, reportedAccuracyM, isSignalPoor } = locationService.store.getState();
  if (access && getLocationProblem(access)) return 'unavailable';
  if (locationService.getCurrentFix()) return isSignalPoor ? 'poor' : 'good';
  if (locationService.isPositionJumping()) return 'jumping';
  if (recordingService.store.getState().gpsStatus === 'lost') return 'searching';
  const wasLastFixRejected =
    reportedAccuracyM !== null && reportedAccuracyM !== latestFix?.accuracyM;
  return wasLastFixRejected ? 'weak' : 'searching';
}

export function getGpsWarning(account: AccountServices): GpsWarning | null {
  const { status, gpsStatus, isStalled, reminder } = account.recordingService.store.getState();
  const { latestFix } = account.locationService.store.getState();
  const signal = getGpsSignal(account);
  if (signal === 'unavailable' || status === 'paused' || status === 'interrupted') return null;
  // The background task can be silent while the foreground watch still has a good signal.
  if (gpsStatus === 'lost' || (isStalled && gpsStatus === 'waiting')) return 'stopped';
  if (signal === 'good') return null;
  // The fixes of a drive jump too. The `leftField` reminder has its own banner.
  const isOnFoot = status === 'recording' && reminder !== 'leftField';
  if (signal === 'poor' || signal === 'jumping') return isOnFoot ? signal : null;
  if (signal === 'weak') return 'weak';
  // Without a hunt, the fix is briefly stale on every return to the map. That needs no warning.
  return status === 'idle' && latestFix ? null : 'waiting';
}
