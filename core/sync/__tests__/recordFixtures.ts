import { buildPermissionPayload } from '../../permissions/__tests__/permissionFixtures';
import { FIND_DEFAULTS, HUNT_DEFAULTS } from '../../records';

export const CREATED_MS = Date.parse('2027-01-02T10:00:00.000Z');

function buildRecord(entity, payload) {
  return { entity, id: 'id', updatedAt: '2027-01-02T10:00:00.000Z', deletedAt: null, payload };
}

export const FIND = buildRecord('find', {
  ...FIND_DEFAULTS,
  category: 'coin',
  lat: 52,
  lon: 1,
  accuracyM: 4,
  photoKeys: ['front', 'back'],
});
export const HUNT = buildRecord('hunt', { ...HUNT_DEFAULTS, trackKey: 'whole', distanceM: 900 });
export const PERMISSION = buildRecord('permission', buildPermissionPayload());
export const PREFERENCES = buildRecord('preferences', {
  unitSystem: 'metric',
  region: null,
  contributeAnonData: false,
  withdrawalCount: 0,
});

export const REQUEST = { status: 'requested', shareToken: 'token' };
export const ANSWER = {
  ...REQUEST,
  status: 'granted',
  answer: 'granted',
  agreementType: 'signed',
  signatureName: 'Farm Office',
  respondedAt: '2027-01-03T10:00:00.000Z',
};

export function recomputeFigures(hunt, distanceM) {
  const figuresVersion = hunt.payload.figuresVersion + 1;
  return { ...hunt, payload: { ...hunt.payload, distanceM, figuresVersion } };
}
