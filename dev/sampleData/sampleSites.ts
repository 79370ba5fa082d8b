import {
  formatTimestamp,
  getLocalDate,
  MS_PER_DAY,
  SITE_DEFAULTS,
  type Payload,
  type SyncRecord,
} from '@furrow/core';

import { SAMPLE_FIELDS, type SampleField } from '../map/sampleFields';
import { buildFieldBoundary, getSamplePermissionId } from './samplePermissions';

const [longMeadow, , millGround, , , barnLeys] = SAMPLE_FIELDS;
const DAYS_SINCE_PLOWING = 45;

export function getSampleSiteId(field: SampleField): string {
  return `00000000-0000-4000-8000-00000000020${SAMPLE_FIELDS.indexOf(field)}`;
}

export function buildSampleSites(nowMs: number): SyncRecord<'site'>[] {
  const plowedAtMs = nowMs - DAYS_SINCE_PLOWING * MS_PER_DAY;
  const overridesByField = new Map<SampleField, Partial<Payload<'site'>>>([
    [longMeadow, { notes: 'Park at the south gate. The old footpath ran along the east hedge.' }],
    [millGround, { coverageStartDate: getLocalDate(plowedAtMs, 'UTC') }],
    [barnLeys, { boundary: null }],
  ]);

  return SAMPLE_FIELDS.map((field) => ({
    entity: 'site',
    id: getSampleSiteId(field),
    updatedAt: formatTimestamp(plowedAtMs),
    deletedAt: null,
    payload: {
      ...SITE_DEFAULTS,
      name: field.name,
      boundary: buildFieldBoundary(field),
      permissionId: getSamplePermissionId(field),
      ...overridesByField.get(field),
    },
  }));
}
