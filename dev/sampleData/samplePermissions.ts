import {
  buildBoundary,
  formatTimestamp,
  getLocalDate,
  MS_PER_DAY,
  PERMISSION_DEFAULTS,
  type Boundary,
  type Payload,
  type SyncRecord,
} from '@furrow/core';

import { getCellCorners, toPosition } from '../map/farmGrid';
import { HEADLAND_FRACTION, SAMPLE_FIELDS, type SampleField } from '../map/sampleFields';

const TIME_ZONE = 'UTC';
const [longMeadow, churchPiece, millGround, , brookFurlong] = SAMPLE_FIELDS;

interface PermissionPlan {
  id: string;
  field: SampleField;
  ownerName: string;
  ownerContact: string;
  conditions: string;
  /** In days after today. */
  dayOffsets: { created: number; validFrom: number; validTo: number };
  /** Set when the landowner has approved. */
  signatureName?: string;
  isVerbal?: boolean;
}

const PERMISSION_PLANS: PermissionPlan[] = [
  {
    id: '00000000-0000-4000-8000-000000000101',
    field: longMeadow,
    ownerName: 'Manor Farm',
    ownerContact: 'manor-farm@example.com',
    conditions:
      'Text the day before each visit.\nFill every hole and take all scrap away.\nShow all finds. Any reward is split 50/50.',
    dayOffsets: { created: -102, validFrom: -100, validTo: 265 },
    signatureName: 'Manor Farm Partners',
  },
  {
    id: '00000000-0000-4000-8000-000000000102',
    field: churchPiece,
    ownerName: 'Glebe Estate',
    ownerContact: 'glebe-estate@example.com',
    conditions:
      'Daylight only, and not once the field is sown.\nGates left as found, and every hole filled.\nAll finds shown to the estate office.',
    dayOffsets: { created: -2, validFrom: 7, validTo: 188 },
  },
  {
    id: '00000000-0000-4000-8000-000000000103',
    field: millGround,
    ownerName: 'Mill Farm',
    ownerContact: '07700 900142',
    conditions: 'Park by the barn, clear of the track.\nNo digging below plow depth.',
    dayOffsets: { created: -123, validFrom: -120, validTo: -1 },
    signatureName: 'Mill Farm Office',
  },
  {
    id: '00000000-0000-4000-8000-000000000104',
    field: brookFurlong,
    ownerName: 'Brook Farm',
    ownerContact: '07700 900318',
    conditions: 'Not while the ewes are in.\nKnock at the farmhouse first.',
    dayOffsets: { created: -106, validFrom: -106, validTo: 259 },
    isVerbal: true,
  },
];

export function buildFieldBoundary(field: SampleField): Boundary | null {
  return buildBoundary(getCellCorners(field, HEADLAND_FRACTION / 4).map(toPosition));
}

function buildPermission(plan: PermissionPlan, nowMs: number): SyncRecord<'permission'> {
  const { id, field, dayOffsets, signatureName, isVerbal, ...terms } = plan;
  const getOffsetMs = (dayOffset: number): number => nowMs + dayOffset * MS_PER_DAY;
  const updatedAt = formatTimestamp(getOffsetMs(dayOffsets.created + 1));
  const request: Payload<'permission'> = {
    ...terms,
    ...PERMISSION_DEFAULTS,
    requesterName: 'Sample Detectorist',
    siteName: field.name,
    boundary: buildFieldBoundary(field),
    validFrom: getLocalDate(getOffsetMs(dayOffsets.validFrom), TIME_ZONE),
    validTo: getLocalDate(getOffsetMs(dayOffsets.validTo), TIME_ZONE),
    timeZone: TIME_ZONE,
    status: isVerbal ? 'granted' : 'requested',
    agreementType: isVerbal ? 'verbal' : null,
    createdAt: formatTimestamp(getOffsetMs(dayOffsets.created)),
  };
  const payload: Payload<'permission'> = signatureName
    ? {
        ...request,
        status: 'granted',
        answer: 'granted',
        agreementType: 'signed',
        signatureName,
        respondedAt: updatedAt,
      }
    : request;
  return { entity: 'permission', id, updatedAt, deletedAt: null, payload };
}

/** Signed, requested, ended yesterday and verbal. The server adds the requests' share tokens. */
export function buildSamplePermissions(nowMs: number): SyncRecord<'permission'>[] {
  return PERMISSION_PLANS.map((plan) => buildPermission(plan, nowMs));
}

export function getSamplePermissionId(field: SampleField): string | null {
  return PERMISSION_PLANS.find((plan) => plan.field === field)?.id ?? null;
}

/** The permission that the sample hunts in `field` link to. */
export function getGrantedPermissionId(field: SampleField): string | null {
  const grantedPlans = PERMISSION_PLANS.filter((plan) => plan.signatureName ?? plan.isVerbal);
  return grantedPlans.find((plan) => plan.field === field)?.id ?? null;
}
