import { describe, expect, test } from 'vitest';

import { buildPermissionPayload } from '../../../../../core/permissions/__tests__/permissionFixtures';
import { listLandownerPermissions, parseShareTarget } from '../recipients';

describe('parseShareTarget', () => {
  test.each([
    [' Farm@Example.com ', { channel: 'mail', address: 'farm@example.com' }],
    ['07700 900142', { channel: 'sms', address: '07700900142' }],
    ['+44 (0)7700 900142', { channel: 'sms', address: '+447700900142' }],
    ['\u202a(202) 555\u20110142\u202c', { channel: 'sms', address: '2025550142' }],
    ['  ', { channel: 'other' }],
  ])('reads %j', (contact, expectedTarget) => {
    expect(parseShareTarget(contact)).toEqual(expectedTarget);
  });

  test.each(['farm@example', 'a@example.com, b@example.com', '07700 900142 / 07700 900143', '123'])(
    'refuses %j',
    (contact) => {
      expect(parseShareTarget(contact)).toBeNull();
    },
  );
});

describe('listLandownerPermissions', () => {
  const permissions = [
    { ...buildPermissionPayload({ agreementType: 'signed' }), id: 'manor' },
    { ...buildPermissionPayload({ agreementType: 'signed' }), id: 'manor-renewal' },
    { ...buildPermissionPayload({ agreementType: 'signed', ownerName: 'Mill Farm' }), id: 'mill' },
    { ...buildPermissionPayload({ answer: 'declined', ownerName: 'Hill Farm' }), id: 'hill' },
  ];

  test('lists each approving landowner once', () => {
    expect(listLandownerPermissions(permissions, null).map(({ id }) => id)).toEqual([
      'manor',
      'mill',
    ]);
  });

  test('puts the linked permission first', () => {
    expect(listLandownerPermissions(permissions, 'mill')[0].id).toBe('mill');
  });
});
