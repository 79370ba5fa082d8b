import { describe, expect, test } from 'vitest';

import { buildFindInput } from '../../../../test-utils/buildFindInput';
import { buildFinishedHunt, insertHunt } from '../../../../test-utils/buildFinishedHunt';
import { createTestApp, TEST_START_MS } from '../../../../test-utils/createTestApp';
import { insertPermission } from '../../../../test-utils/insertPermission';
import {
  disconnectPhone,
  restartPhone,
  setUpSyncServer,
  syncPhones,
} from '../../../../test-utils/syncedApps';
import { createMeasureFormatters } from '../../../../utils/measureFormatters';
import { listPermissionEntries } from '../../../../utils/permissions/permissionList';
import { buildSummaryMessage } from '../../../../utils/permissions/shareMessages';

const { signInPhone } = await setUpSyncServer();

function getEntry({ account }) {
  return listPermissionEntries(account.stores.permission.getState().getAll(), TEST_START_MS)[0];
}

async function createPhoneWithDraft() {
  const phone = await signInPhone();
  await insertPermission(phone);
  return phone;
}

function sendLink(phone, composerResult) {
  phone.adapters.shareSheet.result = composerResult;
  return phone.account.sharingService.sendPermissionLink(getEntry(phone).permission);
}

describe('a permission link', () => {
  test('goes to the landowner’s address', async () => {
    const phone = await createPhoneWithDraft();

    await sendLink(phone, 'shared');

    expect(phone.adapters.shareSheet.sentMessages).toMatchObject([
      {
        target: { channel: 'mail', address: 'manor-farm@example.com' },
        body: expect.stringContaining(`/p/${getEntry(phone).permission.shareToken}`),
      },
    ]);
  });

  test('stays unsent across a relaunch when the composer is dismissed', async () => {
    const phone = await createPhoneWithDraft();

    await sendLink(phone, 'dismissed');

    expect(getEntry(await restartPhone(phone)).state).toBe('unsent');
  });

  test.each([
    ['dismissed', 'shared'],
    ['shared', 'dismissed'],
  ])('awaits a reply after being %s and then %s', async (firstResult, secondResult) => {
    const phone = await createPhoneWithDraft();

    await sendLink(phone, firstResult);
    await sendLink(phone, secondResult);

    expect(getEntry(phone).state).toBe('requested');
  });

  test.each([
    ['dismissed', 'unsent'],
    ['shared', 'requested'],
  ])('that is %s is %s on both phones', async (composerResult, expectedState) => {
    const phone = await createPhoneWithDraft();
    const otherPhone = await signInPhone(phone.email);

    await sendLink(phone, composerResult);
    await syncPhones(phone, otherPhone);

    expect([getEntry(phone).state, getEntry(otherPhone).state]).toEqual([
      expectedState,
      expectedState,
    ]);
  });

  test('leaves a draft when the phone is offline', async () => {
    const phone = await createPhoneWithDraft();
    await disconnectPhone(phone);

    await expect(sendLink(phone, 'shared')).rejects.toMatchObject({ code: 'offline' });

    expect(getEntry(phone).state).toBe('draft');
  });
});

describe('a hunt summary', () => {
  const recipient = { name: 'Manor Farm', target: { channel: 'other' } } as const;
  const formatters = createMeasureFormatters('metric');

  test.each([
    ['shared', '2027-01-02T09:00:00.000Z'],
    ['dismissed', null],
  ] as const)('that is %s has summarySharedAt %s', async (composerResult, expectedTime) => {
    const { account, adapters } = await createTestApp();
    const hunt = await insertHunt({ account });
    adapters.shareSheet.result = composerResult;

    await account.sharingService.sendHuntSummary(
      hunt.id,
      buildSummaryMessage(hunt, [], recipient, formatters),
    );

    expect(account.repository.getRecord('hunt', hunt.id).summarySharedAt).toBe(expectedTime);
  });

  test.each([
    ['Finds: none', [], null],
    [
      'Finds: 1 piece of jewelry and 1 other find',
      [{ category: 'jewelry' }, { category: 'other' }],
      null,
    ],
    [
      'Finds: 6 coins, 1 button and 1 token',
      [{ quantity: 6 }, { category: 'button' }, { category: 'token' }],
      null,
    ],
    [
      'Trash removed: 2 pieces, weighing at least 1.5 kg',
      [{ category: 'trash', weightKg: 1.5 }, { category: 'trash' }],
      null,
    ],
    ['Trash removed: 2.5 kg', [], 2.5],
  ])('says "%s"', (expectedLine, findOverrides, trashKg) => {
    const finds = findOverrides.map((overrides) => buildFindInput(overrides));

    const { body } = buildSummaryMessage(
      buildFinishedHunt({ trashKg }),
      finds,
      recipient,
      formatters,
    );

    expect(body.split('\n')).toContain(expectedLine);
  });

  test('holds the totals, and no title, note or position', () => {
    const finds = [
      buildFindInput({ category: 'coin', title: 'Stater', notes: 'By the oak' }),
      buildFindInput({ category: 'coin' }),
      buildFindInput({ category: 'relic' }),
      buildFindInput({ category: 'trash', weightKg: 1.5 }),
    ];

    const { body } = buildSummaryMessage(buildFinishedHunt(), finds, recipient, formatters);

    expect(body.split(/\n+/)).toEqual([
      'Hello Manor Farm,',
      'Here is a summary of my visit to Long Meadow on 2 Jan 2027.',
      'Time on site: 1h 00m',
      'Distance walked: 900 m',
      'Area searched: 1,500 m²',
      'Finds: 2 coins and 1 relic',
      'Trash removed: 1 piece, weighing 1.5 kg',
      'Thank you for having me.',
    ]);
  });
});
