import { getTrackKey, HUNT_DEFAULTS } from '@furrow/core';

/** A hunt from another phone, with totals but no trail. */
export function buildFinishedHunt(overrides = {}) {
  const id = overrides.id ?? crypto.randomUUID();
  return {
    ...HUNT_DEFAULTS,
    id,
    trackKey: getTrackKey(id),
    recordingDeviceId: crypto.randomUUID(),
    siteName: 'Long Meadow',
    status: 'finished',
    startedAt: '2027-01-02T09:00:00.000Z',
    endedAt: '2027-01-02T10:00:00.000Z',
    utcOffsetMinutes: 0,
    activeSeconds: 1800,
    idleSeconds: 900,
    distanceM: 900,
    areaM2: 1500,
    ...overrides,
  };
}

export function insertHunt({ account }, overrides = {}) {
  const hunt = buildFinishedHunt(overrides);
  return account.repository.insertRecord('hunt', hunt.id, hunt);
}
