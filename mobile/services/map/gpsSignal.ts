import type { RecordingState } from '../../store/recordingStore';
import { getLocationProblem } from '../location/locationProblem';
import type { LocationService } from '../location/locationService';

/** `good` means that a flag or a find logged now would get a position. */
export type GpsSignal = 'good' | 'weak' | 'searching' | 'unavailable';

export type GpsWarning = 'waiting' | 'weak' | 'stopped';

export function getGpsSignal(locationService: LocationService): GpsSignal {
  const { access, latestFix, reportedAccuracyM } = locationService.store.getState();
  if (access && getLocationProblem(access)) return 'unavailable';
  if (locationService.getCurrentFix()) return 'good';
  const wasLastFixRejected =
    reportedAccuracyM !== null && reportedAccuracyM !== latestFix?.accuracyM;
  return wasLastFixRejected ? 'weak' : 'searching';
}

export function getGpsWarning(
  locationService: LocationService,
  { status, gpsStatus, isStalled }: RecordingState,
): GpsWarning | null {
  const signal = getGpsSignal(locationService);
  if (signal === 'unavailable' || status === 'paused' || status === 'interrupted') return null;
  // The background task can be silent while the foreground watch still has a good signal.
  if (gpsStatus === 'lost' || (isStalled && gpsStatus === 'waiting')) return 'stopped';
  if (signal === 'good') return null;
  if (signal === 'weak') return 'weak';
  // Without a hunt, the fix is briefly stale on every return to the map. That needs no warning.
  return status === 'idle' && locationService.store.getState().latestFix ? null : 'waiting';
}
