import type { LocationAccess } from '../../adapters/location/locationProvider';

export type LocationProblem = 'undetermined' | 'denied' | 'serviceDisabled' | 'approximate';

/** The highest-priority problem of `access` that prevents recording, or null. */
export function getLocationProblem(access: LocationAccess): LocationProblem | null {
  // iOS reports the permission as denied while the service is off, so the service comes first.
  if (!access.isServiceEnabled) return 'serviceDisabled';
  if (access.permission === 'undetermined' || access.permission === 'denied') {
    return access.permission;
  }
  return access.isPrecise ? null : 'approximate';
}

export class LocationAccessError extends Error {
  constructor(readonly problem: LocationProblem) {
    super(`Cannot record a hunt: location access is ${problem}`);
    this.name = 'LocationAccessError';
  }
}
