import { isEntity, type Entity, type Payload } from '../records';

/** The fields of one unit share a time, and a merge takes them all from the same version. */
type SharedUnit =
  'agreement' | 'closure' | 'consent' | 'label' | 'photos' | 'position' | 'track' | 'validity';

const POSITION_UNITS = { lat: 'position', lon: 'position', accuracyM: 'position' } as const;
const PHOTO_UNITS = { photoKeys: 'photos', removedPhotoKeys: 'photos' } as const;
const IMPORT_UNITS = { importId: null, importKey: null } as const;

/** Null for a field that is a unit by itself. The names of units are stored in `fieldTimes`. */
const MERGE_UNITS: { [E in Entity]: Record<keyof Payload<E>, SharedUnit | null> } = {
  find: {
    ...POSITION_UNITS,
    ...PHOTO_UNITS,
    ...IMPORT_UNITS,
    findNumber: 'label',
    findNumberSuffix: 'label',
    huntId: null,
    siteId: null,
    groupId: null,
    category: null,
    title: null,
    notes: null,
    material: null,
    quantity: null,
    estAge: null,
    depthCm: null,
    weightKg: null,
    detectorReading: null,
    region: null,
    complianceStatus: null,
    reportStatus: null,
    reportReference: null,
    source: null,
    needsCompletion: null,
    createdAt: null,
    utcOffsetMinutes: null,
  },
  flag: {
    ...POSITION_UNITS,
    ...IMPORT_UNITS,
    closedAt: 'closure',
    outcome: 'closure',
    huntId: null,
    siteId: null,
    flagNumber: null,
    note: null,
    source: null,
    createdAt: null,
    utcOffsetMinutes: null,
  },
  hunt: {
    ...IMPORT_UNITS,
    trackKey: 'track',
    supersededTrackKeys: 'track',
    status: 'track',
    recordingDeviceId: 'track',
    startedAt: 'track',
    endedAt: 'track',
    utcOffsetMinutes: 'track',
    activeSeconds: 'track',
    idleSeconds: 'track',
    pausedSeconds: 'track',
    distanceM: 'track',
    areaM2: 'track',
    bbox: 'track',
    simplifiedTrack: 'track',
    figuresVersion: 'track',
    erasedRanges: null,
    siteId: null,
    siteName: null,
    detectorDescription: null,
    notes: null,
    permissionId: null,
    trashKg: null,
    summarySharedAt: null,
  },
  overlay: { name: null, imageKey: null, bounds: null, opacity: null, createdAt: null },
  permission: {
    ...PHOTO_UNITS,
    ...IMPORT_UNITS,
    agreementType: 'agreement',
    status: 'agreement',
    shareToken: 'agreement',
    answer: 'agreement',
    respondedAt: 'agreement',
    signatureName: 'agreement',
    validFrom: 'validity',
    validTo: 'validity',
    isLinkUnsent: null,
    requesterName: null,
    ownerName: null,
    ownerContact: null,
    siteName: null,
    boundary: null,
    conditions: null,
    timeZone: null,
    createdAt: null,
  },
  preferences: {
    contributeAnonData: 'consent',
    withdrawalCount: 'consent',
    contributionSecrets: null,
    findNumberReset: null,
    unitSystem: null,
    region: null,
  },
  site: {
    ...IMPORT_UNITS,
    name: null,
    boundary: null,
    notes: null,
    permissionId: null,
    mergedIntoId: null,
    coverageStartDate: null,
  },
};

/** A field that this release does not know is a unit by itself. */
export function getMergeUnit(entity: string, field: string): string {
  const units: Record<string, SharedUnit | null> = isEntity(entity) ? MERGE_UNITS[entity] : {};
  return units[field] ?? field;
}

/** Each unit's fields are in alphabetical order. */
export function groupFieldsByUnit(entity: string, fields: string[]): Map<string, string[]> {
  const fieldsByUnit = new Map<string, string[]>();
  for (const field of [...fields].sort()) {
    const unit = getMergeUnit(entity, field);
    fieldsByUnit.set(unit, [...(fieldsByUnit.get(unit) ?? []), field]);
  }
  return fieldsByUnit;
}
